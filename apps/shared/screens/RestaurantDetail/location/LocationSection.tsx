import { displayName, type Listing, positionOf, streetAddress } from '@placard/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Section } from '../../../components';
import { SPACING } from '../../../constants';
import { useServices } from '../../../contexts';
import { useIsOffline } from '../../../hooks';
import { formatLocality } from '../../../services';

/** The minimum size of a Maps Embed API frame. */
const MAP_HEIGHT = 200;

export function LocationSection({ restaurant }: { restaurant: Listing }) {
  const { MapView } = useServices().device;
  const isOffline = useIsOffline();
  const position = positionOf(restaurant);
  return (
    <Section title="Location">
      <Card layout="flush">
        {MapView && position && !isOffline && (
          <View style={styles.map}>
            <MapView position={position} name={displayName(restaurant)} />
          </View>
        )}
        <View style={styles.address}>
          <AppText variant="bodyStrong">{streetAddress(restaurant)}</AppText>
          <AppText variant="caption" color="secondary">
            {formatLocality(restaurant)}
          </AppText>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  address: { padding: SPACING.lg },
});
