import { type Listing } from '@placard/domain';
import { formatFullAddress } from '@placard/messages';
import { useState } from 'react';
import { ActionSheet, type ButtonProps } from '../../../components';
import { ICONS } from '../../../constants';
import { useServices, useTranslate } from '../../../contexts';
import { getDestination } from '../../../services';
import type { MapApp } from '../../../types';
import { ActionButton } from './ActionButton';

export function DirectionsButton({ restaurant }: { restaurant: Listing }) {
  const t = useTranslate();
  const { device, toasts } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const destination = getDestination(t, restaurant);
  if (!destination) return null;

  const buildAction = (app: MapApp): ButtonProps => {
    const label = t(`detail.directions.apps.${app}`);
    return {
      label,
      variant: 'outlined',
      onPress() {
        device
          .openDirections(app, destination)
          .catch(() => toasts.showToast(t('detail.directions.failed', { app: label })));
      },
    };
  };

  return (
    <>
      <ActionButton
        icon={ICONS.directions}
        label={t('detail.actions.directions')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={t('detail.directions.title')}
        message={formatFullAddress(t, restaurant)}
        actions={device.mapApps.map(buildAction)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
