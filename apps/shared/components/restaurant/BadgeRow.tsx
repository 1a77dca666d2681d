import { getStanding, type Listing, type Standing } from '@placard/domain';
import { joinWithCommas } from '@placard/messages';
import type { ComponentType, ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import { useTheme, useTranslate } from '../../contexts';
import { useBadgeTranslation } from '../../hooks';
import { AppText } from '../base/AppText';
import { GradeBadge } from './GradeBadge';

export interface BadgeRowProps extends Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  restaurant: Listing;
  /** The first line. */
  title: ReactNode;
  /** Joined into the row's text for screen readers. Empty parts are skipped. */
  labelParts: (string | null | undefined)[];
  onOpen: (id: string) => void;
  isSelected?: boolean;
  /** A swipeable row passes Gesture Handler's Pressable, which ignores a swipe. */
  PressableComponent?: ComponentType<PressableProps>;
  children?: ReactNode;
}

interface BadgeTranslationProps extends Pick<BadgeRowProps, 'labelParts'> {
  standing: Standing;
}

/** Translates the badge's English words, unless a line such as a grade change includes them. */
function BadgeTranslation({ standing, labelParts }: BadgeTranslationProps) {
  const translation = useBadgeTranslation(standing);
  if (!translation) return null;
  // A part that equals `translation` is the badge's accessibility label, not a visible line.
  if (labelParts.some(part => part !== translation && part?.includes(translation))) return null;
  return <AppText variant="captionStrong">{translation}</AppText>;
}

/** A list row that opens `restaurant`: its badge, with `title` and `children` as the lines beside it. */
export function BadgeRow({
  restaurant,
  title,
  labelParts,
  onOpen,
  isSelected,
  PressableComponent = Pressable,
  children,
  ...accessibilityProps
}: BadgeRowProps) {
  const t = useTranslate();
  const { colors } = useTheme();
  const standing = getStanding(restaurant);
  return (
    <PressableComponent
      accessibilityRole="button"
      // Gesture Handler's Pressable does not map `aria-label` to the native prop.
      accessibilityLabel={joinWithCommas(t, labelParts)}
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
      <GradeBadge standing={standing} isDecorative />
      <View style={styles.lines}>
        {title}
        <BadgeTranslation standing={standing} labelParts={labelParts} />
        {children}
      </View>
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
