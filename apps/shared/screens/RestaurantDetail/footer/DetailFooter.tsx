import type { Listing } from '@placard/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, MenuRow } from '../../../components';
import { ICONS, SPACING } from '../../../constants';
import { useOpenUrl, useStackNavigation } from '../../../hooks';

const CITY_PAGE_URL = 'https://a816-health.nyc.gov/ABCEatsRestaurants/#!/Search/';

export function DetailFooter({ restaurant }: { restaurant: Listing }) {
  const navigation = useStackNavigation();
  const openUrl = useOpenUrl();
  const { id, listed } = restaurant;
  return (
    <View style={styles.footer}>
      <Card layout="rows">
        {listed && (
          <MenuRow
            icon={ICONS.externalLink}
            label="See the city’s own page"
            onPress={() => openUrl(CITY_PAGE_URL + encodeURIComponent(id))}
          />
        )}
        <MenuRow
          icon={ICONS.phone}
          label="Saw something, or got sick? Call 311"
          onPress={() => openUrl('tel:311')}
        />
        <MenuRow
          icon={ICONS.comment}
          label="Wrong details?"
          onPress={() => navigation.navigate('Feedback', { restaurantId: id })}
        />
      </Card>
      <AppText variant="caption" color="secondary" selectable style={styles.permit}>
        Health department permit ID {id}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, marginTop: SPACING.sm },
  permit: { textAlign: 'center' },
});
