import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { Banner } from '../../components';
import { ICONS } from '../../constants';
import type { NearMe, NearMeStatus } from './useNearMe';

const MESSAGES: Record<Exclude<NearMeStatus, 'off'>, string> = {
  locating: 'Finding your location…',
  on: 'Places with no map location are left out.',
  denied: 'Location is off for Placard. Allow it in settings, or search by neighborhood.',
  unavailable: 'Your location could not be found. Try again, or search by neighborhood.',
  outsideCity: 'You seem to be outside New York City. Search by name or pick a borough.',
};

const SETTINGS_ACTION = { label: 'Settings', onPress: () => void Linking.openSettings() };

export function NearMeBanner({ nearMe: { status, turnOff } }: { nearMe: NearMe }) {
  // The note stays dismissed until the next launch. A failure is reported on every attempt.
  const [isNoteDismissed, setIsNoteDismissed] = useState(false);
  if (status === 'off' || (status === 'on' && isNoteDismissed)) return null;
  const canOpenSettings = status === 'denied' && Platform.OS !== 'web';
  return (
    <Banner
      icon={ICONS.locationArrow}
      message={MESSAGES[status]}
      action={canOpenSettings ? SETTINGS_ACTION : undefined}
      onDismiss={status === 'on' ? () => setIsNoteDismissed(true) : turnOff}
    />
  );
}
