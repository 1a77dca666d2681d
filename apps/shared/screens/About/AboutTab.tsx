import { formatDate, formatInstant, formatRestaurantCount, joinFacts } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, MenuRow, ScrollContainer } from '../../components';
import { ICONS, SPACING } from '../../constants';
import { useServices, useTranslate } from '../../contexts';
import { useMeta, useStackNavigation } from '../../hooks';

function InfoRow({ label, value }: { label: string; value: string | null | undefined }) {
  const t = useTranslate();
  return (
    <View accessible style={styles.infoRow}>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <AppText>{value ?? t('about.unavailable')}</AppText>
    </View>
  );
}

export function AboutTab() {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const { appVersion } = useServices().device;
  const meta = useMeta({ refetchOnMount: true });
  const { lastRefreshedAt, recordDate } = meta ?? {};
  // The server sets `notice` only when its data is not the city's. Its `source` is in English.
  const source = meta?.notice ? meta.source : t('about.citySource');
  return (
    <ScrollContainer>
      <Card variant="grouped">
        <AppText role="heading" variant="name">
          Placard
        </AppText>
        <AppText>{t('about.introduction')}</AppText>
        <AppText color="secondary">{t('about.independence')}</AppText>
        <AppText color="secondary">{t('about.translations')}</AppText>
      </Card>
      <Card variant="grouped" layout="rows">
        <InfoRow label={t('about.dataSource')} value={source} />
        <InfoRow
          label={t('about.lastRefreshed')}
          value={lastRefreshedAt && formatInstant(t, lastRefreshedAt)}
        />
        <InfoRow label={t('about.newestRecord')} value={recordDate && formatDate(t, recordDate)} />
        <InfoRow
          label={t('about.coverage')}
          value={meta && formatRestaurantCount(t, meta.restaurantCount)}
        />
      </Card>
      <Card variant="grouped" layout="rows">
        <MenuRow
          icon={ICONS.lock}
          label={t('about.privacyLink')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
      <AppText variant="caption" color="secondary" style={styles.footer}>
        {joinFacts([t('about.version', { version: appVersion }), t('about.iconCredit')])}
      </AppText>
    </ScrollContainer>
  );
}

const styles = StyleSheet.create({
  infoRow: { paddingVertical: SPACING.md },
  footer: { textAlign: 'center' },
});
