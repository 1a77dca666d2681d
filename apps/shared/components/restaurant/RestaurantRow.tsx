import {
  cautionLine,
  closureLine,
  displayName,
  gradeName,
  isAwarded,
  isLetter,
  type Listing,
  STANDING_LABELS,
  standingOf,
  streetAddress,
} from '@placard/domain';
import { type ComponentType, memo, type ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import { useTheme } from '../../contexts';
import { AppText } from '../base/AppText';
import { GradeBadge } from './GradeBadge';

export interface RestaurantRowProps extends Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  restaurant: Listing;
  onOpen: (id: string) => void;
  isSelected?: boolean;
  distance?: string;
  /** An extra line. `accessibilityDetail` is its text for screen readers. */
  children?: ReactNode;
  accessibilityDetail?: string;
  /** A swipeable row passes Gesture Handler's Pressable, which ignores a swipe. */
  PressableComponent?: ComponentType<PressableProps>;
}

function getStatusLine(restaurant: Listing): string | null {
  if (!restaurant.listed) return STANDING_LABELS.Unlisted;
  return restaurant.status === 'closed' ? closureLine(restaurant) : null;
}

function getLastGradeLine(restaurant: Listing): string | null {
  if (standingOf(restaurant) !== 'Closed' || !isAwarded(restaurant.currentGrade)) return null;
  return `Last grade on record: ${gradeName(restaurant.currentGrade)}`;
}

function getGradeAccessibilityLabel({ currentGrade }: Listing): string {
  return isLetter(currentGrade) ? `grade ${currentGrade}` : STANDING_LABELS[currentGrade];
}

export const RestaurantRow = memo(function RestaurantRow({
  restaurant,
  onOpen,
  isSelected,
  distance,
  children,
  accessibilityDetail,
  PressableComponent = Pressable,
  ...accessibilityProps
}: RestaurantRowProps) {
  const { colors } = useTheme();
  const name = displayName(restaurant);
  const address = streetAddress(restaurant);
  const statusLine = getStatusLine(restaurant);
  const lastGradeLine = getLastGradeLine(restaurant);
  const caution = restaurant.listed ? cautionLine(restaurant) : null;
  const summary = [distance, restaurant.cuisine, restaurant.borough].filter(Boolean).join(' · ');
  const labelParts = [
    name,
    statusLine ?? getGradeAccessibilityLabel(restaurant),
    lastGradeLine,
    caution,
    accessibilityDetail,
    address,
    restaurant.borough,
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
      <GradeBadge standing={standingOf(restaurant)} isDecorative />
      <View style={styles.lines}>
        <AppText variant="rowTitle" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="caption" color="secondary">
          {summary ? `${address}\n${summary}` : address}
        </AppText>
        {children}
        {statusLine !== null && (
          <AppText variant="captionStrong" color={restaurant.listed ? 'danger' : 'text'}>
            {statusLine}
          </AppText>
        )}
        {lastGradeLine !== null && (
          <AppText variant="caption" color="secondary">
            {lastGradeLine}
          </AppText>
        )}
        {caution !== null && (
          <AppText variant="captionStrong" color="caution">
            {caution}
          </AppText>
        )}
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
