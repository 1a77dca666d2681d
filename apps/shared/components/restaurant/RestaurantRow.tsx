import { getHighlight, getStanding, isAwarded, isLetter, type Listing } from '@placard/domain';
import {
  displayName,
  formatCuisine,
  formatDistance,
  formatDistanceFromPlace,
  formatHighlight,
  formatLocality,
  gradeName,
  type SearchPlace,
  STANDING_LABELS,
  streetAddress,
} from '@placard/messages';
import { type ComponentType, memo, type ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import { useTheme, useToday } from '../../contexts';
import { AppText } from '../base/AppText';
import { GradeBadge } from './GradeBadge';
import { HighlightLine } from './HighlightLine';

export interface RestaurantRowProps extends Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  restaurant: Listing & { distanceMeters?: number | null };
  /** Where `distanceMeters` is measured from, if that needs saying. */
  distanceOrigin?: SearchPlace | null;
  onOpen: (id: string) => void;
  isSelected?: boolean;
  /** An extra line. `accessibilityDetail` is its text for screen readers. */
  children?: ReactNode;
  accessibilityDetail?: string;
  /** A swipeable row passes Gesture Handler's Pressable, which ignores a swipe. */
  PressableComponent?: ComponentType<PressableProps>;
}

const joinFacts = (facts: (string | null)[]) => facts.filter(Boolean).join(' · ');

function getDistanceLabel(meters?: number | null, origin?: SearchPlace | null): string | null {
  if (typeof meters !== 'number') return null;
  return origin ? formatDistanceFromPlace(meters, origin) : formatDistance(meters);
}

function getLastGradeLabel(restaurant: Listing): string | null {
  if (getStanding(restaurant) !== 'Closed' || !isAwarded(restaurant.currentGrade)) return null;
  return `Last on record: ${gradeName(restaurant.currentGrade)}`;
}

/** Returns null where the highlight states the standing. */
function getGradeAccessibilityLabel(restaurant: Listing): string | null {
  const { currentGrade } = restaurant;
  if (getStanding(restaurant) !== currentGrade) return null;
  return isLetter(currentGrade) ? `grade ${currentGrade}` : STANDING_LABELS[currentGrade];
}

export const RestaurantRow = memo(function RestaurantRow({
  restaurant,
  distanceOrigin,
  onOpen,
  isSelected,
  children,
  accessibilityDetail,
  PressableComponent = Pressable,
  ...accessibilityProps
}: RestaurantRowProps) {
  const { colors } = useTheme();
  const today = useToday();
  const name = displayName(restaurant);
  const address = streetAddress(restaurant);
  const locality = formatLocality(restaurant);
  const distance = getDistanceLabel(restaurant.distanceMeters, distanceOrigin);
  const lastGrade = getLastGradeLabel(restaurant);
  const highlight = getHighlight(restaurant);
  const highlightText = highlight ? formatHighlight(highlight, today) : '';
  const captionLines = [
    distanceOrigin ? address : joinFacts([address, distance]),
    joinFacts([formatCuisine(restaurant.cuisine), locality, lastGrade]),
    // On its own line, so that wrapping cannot separate the distance from its origin.
    distanceOrigin && distance,
  ];
  const labelParts = [
    name,
    getGradeAccessibilityLabel(restaurant),
    highlightText,
    lastGrade,
    accessibilityDetail,
    address,
    locality,
    distance,
  ];

  return (
    <PressableComponent
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onOpen(restaurant.id)}
      style={({ pressed }) => [
        styles.row,
        {
          borderColor: colors.border,
          backgroundColor: pressed || isSelected ? colors.surface : colors.background,
        },
      ]}
      {...accessibilityProps}
    >
      <GradeBadge standing={getStanding(restaurant)} isDecorative />
      <View style={styles.lines}>
        <AppText variant="rowTitle" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="caption" color="secondary">
          {captionLines.filter(Boolean).join('\n')}
        </AppText>
        {children}
        {highlight && <HighlightLine highlight={highlight} text={highlightText} />}
      </View>
    </PressableComponent>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  lines: { flex: 1, gap: 2 },
});
