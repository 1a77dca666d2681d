import { type Listing } from '@placard/domain';
import { isDialablePhone } from '@placard/domain/text';
import { formatPhone, formatFullAddress } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components';
import { ICONS, SPACING } from '../../../constants';
import { useTheme, useTranslate } from '../../../contexts';
import { useOpenUrl } from '../../../hooks';

export function ContactLines({ restaurant }: { restaurant: Listing }) {
  const t = useTranslate();
  const { colors } = useTheme();
  const openUrl = useOpenUrl();
  const { phone } = restaurant;
  return (
    <View style={[styles.container, { borderColor: colors.border }]}>
      <View style={styles.line}>
        <Icon icon={ICONS.pin} />
        <AppText selectable style={styles.text}>
          {formatFullAddress(t, restaurant)}
        </AppText>
      </View>
      {phone !== null && isDialablePhone(phone) && (
        <Touchable
          role="link"
          aria-label={t('detail.header.call', { phone: formatPhone(phone) })}
          onPress={() => openUrl(`tel:+1${phone}`)}
          style={[styles.line, styles.phone]}
        >
          <Icon icon={ICONS.phone} />
          <AppText color="accent" style={styles.text}>
            {formatPhone(phone)}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.md, borderTopWidth: StyleSheet.hairlineWidth },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  phone: { marginBottom: -SPACING.md },
  text: { flex: 1 },
});
