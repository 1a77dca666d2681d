import { type PositionResult, waitAtMost } from '@placard/shared';
import Geolocation from '@react-native-community/geolocation';
import { AppState, PermissionsAndroid, Platform } from 'react-native';

const POSITION_TIMEOUT_MS = 6000;
/** Applies if the native module calls neither callback. */
const CALLBACK_TIMEOUT_MS = POSITION_TIMEOUT_MS + 1000;
const MAX_POSITION_AGE_MS = 5000;

/** From Android 12 the user may grant only the approximate location, which is sufficient. */
async function requestAndroidPermission(): Promise<boolean> {
  // A request pauses the activity, and Near me reads the position again each time it resumes.
  if (await PermissionsAndroid.check('android.permission.ACCESS_COARSE_LOCATION')) return true;
  const results = await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
  return Object.values(results).includes('granted');
}

async function readPosition(options: { enableHighAccuracy: boolean }): Promise<PositionResult> {
  const request = new Promise<PositionResult>(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      error => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
      { ...options, timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
    );
  });
  return (await waitAtMost(request, CALLBACK_TIMEOUT_MS)) ?? 'unavailable';
}

async function getAndroidPosition(): Promise<PositionResult> {
  if (!(await requestAndroidPermission())) return 'denied';
  // High accuracy means GPS alone, which often has no fix indoors, so the network provider is first.
  const networkResult = await readPosition({ enableHighAccuracy: false });
  if (typeof networkResult !== 'string') return networkResult;
  const gpsResult = await readPosition({ enableHighAccuracy: true });
  return typeof gpsResult === 'string' ? 'unavailable' : gpsResult;
}

function waitUntilActive(): Promise<void> {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

async function getIosPosition(): Promise<PositionResult> {
  const result = await readPosition({ enableHighAccuracy: true });
  if (result !== 'unavailable') return result;
  // The native timeout also runs during the permission prompt, which keeps the app inactive.
  // `requestAuthorization` cannot be awaited instead: it calls back only when the status changes.
  if (AppState.currentState === 'inactive') await waitUntilActive();
  return readPosition({ enableHighAccuracy: false });
}

export async function getPosition(): Promise<PositionResult> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return Platform.OS === 'android' ? getAndroidPosition() : getIosPosition();
}
