import type { Listing } from '@placard/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, MenuRow } from '../../../components';
import { ICONS, SPACING } from '../../../constants';
import { useTranslate } from '../../../contexts';
import { useOpenUrl, useStackNavigation } from '../../../hooks';

const CITY_PAGE_URL = 'https://a816-health.nyc.gov/ABCEatsRestaurants/#!/Search/';

export function DetailFooter({ restaurant }: { restaurant: Listing }) {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const openUrl = useOpenUrl();
  const { id, listed } = restaurant;
  return (
    <View style={styles.footer}>
      <Card layout="rows">
        {listed && (
          <MenuRow
            icon={ICONS.externalLink}
            label={t('detail.footer.cityPage')}
            onPress={() => openUrl(CITY_PAGE_URL + encodeURIComponent(id))}
          />
        )}
        <MenuRow
          icon={ICONS.phone}
          label={t('detail.footer.call311')}
          onPress={() => openUrl('tel:311')}
        />
        <MenuRow
          icon={ICONS.comment}
          label={t('detail.footer.feedback')}
          onPress={() => navigation.navigate('Feedback', { restaurantId: id })}
        />
      </Card>
      <AppText variant="caption" color="secondary" selectable style={styles.permit}>
        {t('detail.footer.permit', { id })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, marginTop: SPACING.sm },
  permit: { textAlign: 'center' },
});
