import { type Listing } from '@placard/domain';
import { fullAddress } from '@placard/messages';
import { useState } from 'react';
import { ActionSheet, type ButtonProps } from '../../../components';
import { ICONS } from '../../../constants';
import { useServices } from '../../../contexts';
import { getDestination } from '../../../services';
import type { MapApp } from '../../../types';
import { ActionButton } from './ActionButton';

const MAP_APP_TEXTS = {
  apple: { label: 'Apple Maps', failure: 'Apple Maps did not open.' },
  google: { label: 'Google Maps', failure: 'Google Maps did not open.' },
};

export function DirectionsButton({ restaurant }: { restaurant: Listing }) {
  const { device, toasts } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const destination = getDestination(restaurant);
  if (!destination) return null;

  const buildAction = (app: MapApp): ButtonProps => ({
    label: MAP_APP_TEXTS[app].label,
    variant: 'outlined',
    onPress() {
      device
        .openDirections(app, destination)
        .catch(() => toasts.showToast(MAP_APP_TEXTS[app].failure));
    },
  });

  return (
    <>
      <ActionButton
        icon={ICONS.directions}
        label="Directions"
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title="Get directions"
        message={fullAddress(restaurant)}
        actions={device.mapApps.map(buildAction)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
