import { type Listing } from '@placard/domain';
import { fullAddress } from '@placard/messages';
import { useState } from 'react';
import { ActionSheet, type ButtonProps } from '../../../components';
import { ICONS } from '../../../constants';
import { useServices } from '../../../contexts';
import { getDestination } from '../../../services';
import type { MapApp } from '../../../types';
import { ActionButton } from './ActionButton';

export function DirectionsButton({ restaurant }: { restaurant: Listing }) {
  const { device, toasts } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const destination = getDestination(restaurant);
  if (!destination) return null;

  const buildAction = (app: MapApp, label: string): ButtonProps => ({
    label,
    variant: 'outlined',
    onPress() {
      device
        .openDirections(app, destination)
        .catch(() => toasts.showToast(`${label} did not open.`));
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
        actions={[buildAction('apple', 'Apple Maps'), buildAction('google', 'Google Maps')]}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
