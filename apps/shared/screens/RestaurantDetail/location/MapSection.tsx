import { type Listing, positionOf } from '@placard/domain';
import { formatName } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { Card, Section } from '../../../components';
import { useServices, useTranslate } from '../../../contexts';
import { useIsOffline } from '../../../hooks';

/** The minimum size of a Maps Embed API frame. */
const MAP_HEIGHT = 200;

export function MapSection({ restaurant }: { restaurant: Listing }) {
  const t = useTranslate();
  const { MapView } = useServices().device;
  const isOffline = useIsOffline();
  const position = positionOf(restaurant);
  if (!MapView || !position || isOffline) return null;
  return (
    <Section title={t('detail.location')}>
      <Card layout="flush">
        <View style={styles.map}>
          <MapView position={position} name={formatName(t, restaurant)} />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ map: { height: MAP_HEIGHT } });
