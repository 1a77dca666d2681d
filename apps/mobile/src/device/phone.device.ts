import type { Device, ShareContent } from '@placard/shared';
import { SWIPE_COMPONENTS } from '@placard/shared/swipe.components';
import NetInfo from '@react-native-community/netinfo';
import { Appearance, Platform, Share } from 'react-native';
import { getBuildNumber, getVersion } from 'react-native-device-info';
import { getLinkHost, hasMapsKey } from '../build.settings';
import { appleSignIn, createCredentialMonitor } from './apple.auth';
import { Blur } from './Blur';
import { openDirections } from './directions.launcher';
import { GoogleMap } from './GoogleMap';
import { InAppBrowser } from './InAppBrowser';
import { getPosition } from './position.provider';
import { createRevocationStore, createTokenStore } from './token.store';
import { WindowOverlay } from './WindowOverlay';
import { phoneLocale } from './phone.locale';

async function shareContent({ title, text, url }: ShareContent) {
  // Android ignores `url`, so it is appended to the message.
  await Share.share(
    Platform.OS === 'ios' ? { message: text, url } : { title, message: `${text} ${url}` },
    { subject: title },
  );
  return 'shared' as const;
}

export function createPhoneDevice(): Device {
  return {
    appVersion: `${getVersion()} (${Platform.OS} ${getBuildNumber()})`,
    isInstalledApp: true,
    linkHost: getLinkHost(),
    locale: phoneLocale,
    clock: () => new Date(),
    tokenStore: createTokenStore(),
    revocationStore: createRevocationStore(),
    apple: appleSignIn,
    appleCredentials: createCredentialMonitor(),
    // Mounting a Google map without a key crashes the app in native code.
    MapView: hasMapsKey() ? GoogleMap : null,
    WebView: InAppBrowser,
    // Android's blur redraws the whole root view on every frame.
    Blur: Platform.OS === 'ios' ? Blur : null,
    WindowOverlay,
    mapApps: Platform.OS === 'ios' ? ['apple', 'google'] : ['google', 'apple'],
    loadSwipeComponents: async () => SWIPE_COMPONENTS,
    getPosition,
    // `isConnected` is null while the state is unknown.
    watchNetwork: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    shareContent,
    openDirections,
    setAppearance: appearance =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
