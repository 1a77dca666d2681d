import {
  buildDirectionsUrl,
  buildLegacyAppleMapsUrl,
  type MapApp,
  waitAtMost,
} from '@placard/shared';
import { Linking, Platform } from 'react-native';

const APP_QUERY_TIMEOUT_MS = 2000;

const canOpenUrl = (url: string) =>
  waitAtMost(Linking.canOpenURL(url), APP_QUERY_TIMEOUT_MS).catch(() => false);

/** Apple Maps supports the /directions path from iOS 18.4. */
function supportsUnifiedMapsUrl(): boolean {
  const [major = 0, minor = 0] = String(Platform.Version).split('.').map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

async function resolveIosUrl(app: MapApp, destination: string): Promise<string> {
  if (app === 'apple' && !supportsUnifiedMapsUrl()) {
    return buildLegacyAppleMapsUrl(destination);
  }
  const googleAppUrl = `comgooglemaps://?daddr=${destination}`;
  if (app === 'google' && (await canOpenUrl(googleAppUrl))) {
    return googleAppUrl;
  }
  return buildDirectionsUrl(app, destination);
}

export async function openDirections(app: MapApp, destination: string): Promise<void> {
  const url =
    Platform.OS === 'ios'
      ? await resolveIosUrl(app, destination)
      : buildDirectionsUrl(app, destination);
  await Linking.openURL(url);
}
