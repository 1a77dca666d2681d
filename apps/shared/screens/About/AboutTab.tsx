import { countOf, formatDate, formatInstant } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, MenuRow, ScrollContainer } from '../../components';
import { ICONS, SPACING } from '../../constants';
import { useServices } from '../../contexts';
import { useMeta, useStackNavigation } from '../../hooks';

function InfoRow({ label, value }: { label: string; value: string | null | undefined }) {
  return (
    <View accessible style={styles.infoRow}>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <AppText>{value ?? 'Not available yet'}</AppText>
    </View>
  );
}

export function AboutTab() {
  const navigation = useStackNavigation();
  const { appVersion } = useServices().device;
  const meta = useMeta({ refetchOnMount: true });
  const { lastRefreshedAt, recordDate } = meta ?? {};
  return (
    <ScrollContainer>
      <Card variant="grouped">
        <AppText role="heading" variant="name">
          Placard
        </AppText>
        <AppText>
          The grade card in the window, with the record behind it. Placard shows the health
          department’s inspection results for restaurants in New York City, refreshed daily.
        </AppText>
        <AppText color="secondary">
          Placard is independent. It is not run or endorsed by the City of New York.
        </AppText>
      </Card>
      <Card variant="grouped" layout="rows">
        <InfoRow label="Data source" value={meta?.source} />
        <InfoRow label="Last refreshed" value={lastRefreshedAt && formatInstant(lastRefreshedAt)} />
        <InfoRow label="Newest record" value={recordDate && formatDate(recordDate)} />
        <InfoRow label="Coverage" value={meta && countOf(meta.restaurantCount, 'restaurant')} />
      </Card>
      <Card variant="grouped" layout="rows">
        <MenuRow icon={ICONS.lock} label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </Card>
      <AppText variant="caption" color="secondary" style={styles.footer}>
        Version {appVersion} · Icons by Font Awesome (CC BY 4.0)
      </AppText>
    </ScrollContainer>
  );
}

const styles = StyleSheet.create({
  infoRow: { paddingVertical: SPACING.md },
  footer: { textAlign: 'center' },
});
