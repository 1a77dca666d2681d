import type { PositionResult } from '@placard/shared';
import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

const POSITION_TIMEOUT_MS = 6000;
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

function readPosition(options: { enableHighAccuracy: boolean }): Promise<PositionResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      error => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
      { ...options, timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
    );
  });
}

export async function getPosition(): Promise<PositionResult> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  if (Platform.OS === 'android' && !(await requestAndroidPermission())) return 'denied';

  // GPS often has no fix indoors or underground, where the network provider still works.
  const result = await readPosition({ enableHighAccuracy: true });
  return typeof result === 'string' ? readPosition({ enableHighAccuracy: false }) : result;
}
