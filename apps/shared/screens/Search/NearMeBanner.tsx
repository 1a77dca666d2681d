import { Linking, Platform } from 'react-native';
import { Banner } from '../../components';
import { ICONS } from '../../constants';
import type { NearMeStatus } from './useNearMe';

const MESSAGES: Partial<Record<NearMeStatus, string>> = {
  locating: 'Finding your location…',
  denied: 'Location is off for Placard. Allow it in settings, or search by street or ZIP.',
  unavailable: 'Your location could not be found. Try again, or search by street or ZIP.',
  outsideCity: 'You seem to be outside New York City. Search by name or pick a borough.',
};

const SETTINGS_ACTION = { label: 'Settings', onPress: () => void Linking.openSettings() };

export function NearMeBanner({ status }: { status: NearMeStatus }) {
  const message = MESSAGES[status];
  if (!message) return null;
  const canOpenSettings = status === 'denied' && Platform.OS !== 'web';
  const action = canOpenSettings ? SETTINGS_ACTION : undefined;
  return <Banner icon={ICONS.locationArrow} message={message} action={action} />;
}
