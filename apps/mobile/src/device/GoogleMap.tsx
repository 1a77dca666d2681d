import { type MapViewProps, useTranslate } from '@placard/shared';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

/** About five blocks. */
const ZOOM_LEVEL = 16;

export function GoogleMap({ position, name }: MapViewProps) {
  const t = useTranslate();
  const coordinate = { latitude: position.lat, longitude: position.lng };
  return (
    <View accessible role="img" aria-label={t('common.mapOf', { name })} style={styles.container}>
      <MapView
        provider={PROVIDER_GOOGLE}
        // Android shows `initialRegion` at zoom level 10 if the map is ready before its layout.
        initialCamera={{ center: coordinate, zoom: ZOOM_LEVEL, heading: 0, pitch: 0 }}
        liteMode
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        <Marker coordinate={coordinate} />
      </MapView>
    </View>
  );
}

// The map ignores touches, so that dragging over it scrolls the screen.
const styles = StyleSheet.create({ container: { flex: 1, pointerEvents: 'none' } });
