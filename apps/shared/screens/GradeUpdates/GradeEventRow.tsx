import { type Change, getStanding, type GradeEvent } from '@placard/domain';
import { displayName, formatDate, speakStanding, streetAddress } from '@placard/messages';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  AppText,
  BadgeRow,
  type BadgeRowProps,
  ChangeLabel,
  getChangeAccessibilityLabel,
} from '../../components';
import { useToday } from '../../contexts';
import { listEventLines } from './event.lines';

interface GradeEventRowProps extends Pick<BadgeRowProps, 'onOpen' | 'isSelected'> {
  event: GradeEvent;
}

function getGradeChange({ kind, fromGrade, toGrade }: GradeEvent): Change | null {
  return kind === 'graded' ? { kind, from: fromGrade ?? 'None', to: toGrade ?? 'None' } : null;
}

export const GradeEventRow = memo(function GradeEventRow({ event, ...props }: GradeEventRowProps) {
  const { restaurant } = event;
  const name = displayName(restaurant);
  const address = streetAddress(restaurant);
  const change = getGradeChange(event);
  const lines = listEventLines(event, useToday());
  // Enlarged text wraps, since truncating it would leave too little to read.
  const numberOfLines = useWindowDimensions().fontScale > 1 ? undefined : 1;
  const labelParts = [
    name,
    speakStanding(getStanding(restaurant)),
    formatDate(event.date),
    change && getChangeAccessibilityLabel(change),
    ...lines.map(line => line.text),
    address,
    restaurant.borough,
  ];

  return (
    <BadgeRow restaurant={restaurant} labelParts={labelParts} {...props}>
      <AppText variant="rowTitle" numberOfLines={numberOfLines}>
        {name}
      </AppText>
      <View style={styles.location}>
        <AppText
          variant="caption"
          color="secondary"
          numberOfLines={numberOfLines}
          style={styles.address}
        >
          {address}
        </AppText>
        {restaurant.borough && (
          <AppText variant="caption" color="secondary">{` · ${restaurant.borough}`}</AppText>
        )}
      </View>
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
