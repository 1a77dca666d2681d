import type { Listing } from '@placard/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components';
import { ICONS, RADIUS, SPACING } from '../../../constants';
import { useTheme } from '../../../contexts';
import { useOpenFaq } from '../../../hooks';
import { listCautionNotes } from './header.text';

export function CautionNotes({ restaurant, today }: { restaurant: Listing; today: string }) {
  const { colors } = useTheme();
  const openFaq = useOpenFaq();
  return listCautionNotes(restaurant, today).map(({ title, detail, faqId }) => (
    <Touchable
      key={title}
      role="link"
      onPress={() => openFaq(faqId)}
      style={[styles.note, { backgroundColor: colors.cautionSurface }]}
    >
      <Icon icon={ICONS.warning} color="caution" />
      <View style={styles.lines}>
        <AppText variant="bodyStrong" color="caution">
          {title}
        </AppText>
        <AppText variant="caption" color="caution">
          {detail}
        </AppText>
      </View>
      <Icon icon={ICONS.chevronRight} size={12} color="caution" />
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  lines: { flex: 1 },
});
