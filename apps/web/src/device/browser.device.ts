import {
  buildDirectionsUrl,
  buildLegacyAppleMapsUrl,
  type Device,
  type PositionResult,
  type ShareContent,
  type TokenStore,
} from '@placard/shared';
import { Fragment } from 'react';
import { version } from '../../package.json';
import { createAppleRedirect } from './apple.redirect';
import { Blur } from './Blur';
import { createEmbeddedMap } from './EmbeddedMap';
import { browserLocale } from './browser.locale';
import { watchComposition } from './composition.watcher';

function createTokenStore(key: string): TokenStore {
  return {
    readToken: async () => localStorage.getItem(key),
    writeToken: async token => localStorage.setItem(key, token),
    deleteToken: async () => localStorage.removeItem(key),
  };
}

function getPosition(): Promise<PositionResult> {
  return new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      error => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
      { enableHighAccuracy: true, timeout: 10_000, maximumAge: 0 },
    );
  });
}

function watchNetwork(listener: (isConnected: boolean) => void) {
  const controller = new AbortController();
  const notifyListener = () => listener(navigator.onLine);
  addEventListener('online', notifyListener, { signal: controller.signal });
  addEventListener('offline', notifyListener, { signal: controller.signal });
  notifyListener();
  return () => controller.abort();
}

async function shareContent(content: ShareContent) {
  if (!navigator.canShare?.(content)) {
    await navigator.clipboard.writeText(`${content.text} ${content.url}`);
    return 'copied' as const;
  }
  await navigator.share(content).catch((error: DOMException) => {
    // AbortError means that the user dismissed the share sheet.
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared' as const;
}

export function createBrowserDevice(): Device {
  const mapsKey = import.meta.env.VITE_GOOGLE_MAPS_KEY as string | undefined;
  return {
    appVersion: `${version} (web)`,
    isInstalledApp: false,
    linkHost: null,
    locale: browserLocale,
    watchComposition,
    loadSwipeComponents: async () =>
      (await import('@placard/shared/swipe.components')).SWIPE_COMPONENTS,
    clock: () => new Date(),
    tokenStore: createTokenStore('placard.session-token'),
    revocationStore: createTokenStore('placard.ended-session-tokens'),
    apple: createAppleRedirect(),
    appleCredentials: null,
    MapView: mapsKey ? createEmbeddedMap(mapsKey) : null,
    WebView: null,
    Blur,
    WindowOverlay: Fragment,
    mapApps: navigator.userAgent.includes('Android') ? ['google', 'apple'] : ['apple', 'google'],
    getPosition,
    watchNetwork,
    shareContent,
    async openDirections(app, destination) {
      // A browser does not report the iOS version reliably.
      const url =
        app === 'apple'
          ? buildLegacyAppleMapsUrl(destination)
          : buildDirectionsUrl(app, destination);
      window.open(url, '_blank', 'noopener,noreferrer');
    },
    setAppearance(appearance) {
      document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
    },
  };
}
