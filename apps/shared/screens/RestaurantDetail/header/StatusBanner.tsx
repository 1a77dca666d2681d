import { type Listing } from '@placard/domain';
import { formatClosure, formatAge, formatStanding } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { RADIUS, SPACING } from '../../../constants';
import { useTheme, useToday, useTranslate } from '../../../contexts';

/** Shown for a restaurant that is closed or no longer listed. */
export function StatusBanner({ restaurant }: { restaurant: Listing }) {
  const t = useTranslate();
  const { colors } = useTheme();
  const today = useToday();
  const { listed, status, closedDate } = restaurant;
  if (listed && status !== 'closed') return null;

  const textColor = listed ? 'onFill' : 'text';
  const closureAge =
    closedDate && t('detail.header.closureAge', { age: formatAge(t, closedDate, today) });
  return (
    <View style={[styles.banner, { backgroundColor: listed ? colors.dangerFill : colors.surface }]}>
      <AppText variant="bodyStrong" color={textColor}>
        {listed ? formatClosure(t, restaurant) : formatStanding(t, 'Unlisted')}
      </AppText>
      <AppText variant="caption" color={textColor}>
        {listed ? closureAge : t('detail.header.unlisted')}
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
