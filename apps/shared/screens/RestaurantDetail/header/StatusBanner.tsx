import { type Listing } from '@placard/domain';
import { closureLine, formatAge, STANDING_LABELS } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { RADIUS, SPACING } from '../../../constants';
import { useTheme, useToday } from '../../../contexts';

const UNLISTED_EXPLANATION =
  'It may have shut for good or changed owners. Its past inspections are below.';

/** Shown for a restaurant that is closed or no longer listed. */
export function StatusBanner({ restaurant }: { restaurant: Listing }) {
  const { colors } = useTheme();
  const today = useToday();
  const { listed, status, closedDate } = restaurant;
  if (listed && status !== 'closed') return null;

  const textColor = listed ? 'onFill' : 'text';
  const closureAge =
    closedDate && `That was ${formatAge(closedDate, today)}. No reopening is on record.`;
  return (
    <View style={[styles.banner, { backgroundColor: listed ? colors.dangerFill : colors.surface }]}>
      <AppText variant="bodyStrong" color={textColor}>
        {listed ? closureLine(restaurant) : STANDING_LABELS.Unlisted}
      </AppText>
      <AppText variant="caption" color={textColor}>
        {listed ? closureAge : UNLISTED_EXPLANATION}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
