import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { Banner } from '../../components';
import { ICONS } from '../../constants';
import { useTranslate } from '../../contexts';
import type { NearMe } from './useNearMe';

export function NearMeBanner({ nearMe: { status, turnOff } }: { nearMe: NearMe }) {
  const t = useTranslate();
  // The note stays dismissed until the next launch. A failure is reported on every attempt.
  const [isNoteDismissed, setIsNoteDismissed] = useState(false);
  if (status === 'off' || (status === 'on' && isNoteDismissed)) return null;
  const canOpenSettings = status === 'denied' && Platform.OS !== 'web';
  const settingsAction = {
    label: t('search.nearMe.settings'),
    onPress: () => void Linking.openSettings(),
  };
  return (
    <Banner
      icon={ICONS.locationArrow}
      message={t(`search.nearMe.statuses.${status}`)}
      action={canOpenSettings ? settingsAction : undefined}
      onDismiss={status === 'on' ? () => setIsNoteDismissed(true) : turnOff}
    />
  );
}
