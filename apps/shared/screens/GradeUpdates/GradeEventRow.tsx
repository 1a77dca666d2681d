import { type Change, getStanding, type GradeEvent } from '@placard/domain';
import {
  formatBorough,
  formatDate,
  formatName,
  formatStreetAddress,
  joinFacts,
  speakStanding,
} from '@placard/messages';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  BadgeRow,
  type BadgeRowProps,
  ChangeLabel,
  getChangeAccessibilityLabel,
} from '../../components';
import { useLanguage, useToday, useTranslate } from '../../contexts';
import { useTextLayout } from '../../hooks';
import { listEventLines } from './event.lines';

interface GradeEventRowProps extends Pick<BadgeRowProps, 'onOpen' | 'isSelected'> {
  event: GradeEvent;
}

function getGradeChange({ kind, fromGrade, toGrade }: GradeEvent): Change | null {
  return kind === 'graded' ? { kind, from: fromGrade ?? 'None', to: toGrade ?? 'None' } : null;
}

interface LocationLineProps {
  address: string | null;
  borough: string | null;
  shouldWrap: boolean;
}

/** Without `shouldWrap`, truncates `address` so that `borough` stays visible. */
function LocationLine({ address, borough, shouldWrap }: LocationLineProps) {
  if (shouldWrap) {
    return (
      <AppText variant="caption" color="secondary">
        {joinFacts([address, borough])}
      </AppText>
    );
  }
  return (
    <View style={styles.location}>
      <AppText variant="caption" color="secondary" numberOfLines={1} style={styles.address}>
        {address}
      </AppText>
      {borough && <AppText variant="caption" color="secondary">{` · ${borough}`}</AppText>}
    </View>
  );
}

export const GradeEventRow = memo(function GradeEventRow({ event, ...props }: GradeEventRowProps) {
  const t = useTranslate();
  const { restaurant } = event;
  const name = formatName(t, restaurant);
  const address = formatStreetAddress(t, restaurant);
  const borough = restaurant.borough && formatBorough(t, restaurant.borough);
  const change = getGradeChange(event);
  const lines = listEventLines(t, event, useToday());
  const language = useLanguage();
  // On a narrow line or in a translation, truncating would leave too little to read.
  const shouldWrap = useTextLayout().isNarrow || language !== 'en';
  const numberOfLines = shouldWrap ? undefined : 1;
  const labelParts = [
    name,
    speakStanding(t, getStanding(restaurant)),
    formatDate(t, event.date),
    change && getChangeAccessibilityLabel(t, change),
    ...lines.map(line => line.text),
    address,
    borough,
  ];
  const title = (
    <AppText variant="rowTitle" numberOfLines={numberOfLines}>
      {name}
    </AppText>
  );

  return (
    <BadgeRow restaurant={restaurant} title={title} labelParts={labelParts} {...props}>
      <LocationLine address={address} borough={borough} shouldWrap={shouldWrap} />
      {change && <ChangeLabel change={change} />}
      {lines.map(({ text, color }, index) => {
        // The event's own line is never truncated, because it can end in a date.
        const isEventLine = index === 0 && !change;
        return (
          <AppText
            key={index}
            variant={isEventLine ? 'captionStrong' : 'caption'}
            color={color}
            numberOfLines={isEventLine ? undefined : numberOfLines}
          >
            {text}
          </AppText>
        );
      })}
    </BadgeRow>
  );
});

const styles = StyleSheet.create({
  location: { flexDirection: 'row' },
  address: { flexShrink: 1 },
});
