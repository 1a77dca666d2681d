import { getStanding, type Listing } from '@placard/domain';
import type { ComponentType, ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import { useTheme } from '../../contexts';
import { GradeBadge } from './GradeBadge';

export interface BadgeRowProps extends Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  restaurant: Listing;
  /** Joined into the row's text for screen readers. Empty parts are skipped. */
  labelParts: (string | null | undefined)[];
  onOpen: (id: string) => void;
  isSelected?: boolean;
  /** A swipeable row passes Gesture Handler's Pressable, which ignores a swipe. */
  PressableComponent?: ComponentType<PressableProps>;
  children?: ReactNode;
}

/** A list row that opens `restaurant`: its badge, with `children` as the lines beside it. */
export function BadgeRow({
  restaurant,
  labelParts,
  onOpen,
  isSelected,
  PressableComponent = Pressable,
  children,
  ...accessibilityProps
}: BadgeRowProps) {
  const { colors } = useTheme();
  return (
    <PressableComponent
      accessibilityRole="button"
      // Gesture Handler's Pressable does not map `aria-label` to the native prop.
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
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
      <View style={styles.lines}>{children}</View>
    </PressableComponent>
  );
}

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
