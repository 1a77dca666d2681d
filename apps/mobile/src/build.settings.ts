import { Platform } from 'react-native';
import Config from 'react-native-config';

/** The Android emulator reaches its host machine at 10.0.2.2. */
const DEBUG_API_URL = `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:4000`;

export function getApiUrl(isDebugBuild = __DEV__): string {
  const apiUrl = Config.API_URL;
  if (isDebugBuild) return apiUrl || DEBUG_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL must be an https URL in a release build, got "${apiUrl}"`);
  }
  return apiUrl;
}

export function hasMapsKey(): boolean {
  return Boolean(
    Platform.OS === 'ios' ? Config.GOOGLE_MAPS_IOS_KEY : Config.GOOGLE_MAPS_ANDROID_KEY,
  );
}

export const getLinkHost = (): string | null => Config.LINK_HOST || null;
