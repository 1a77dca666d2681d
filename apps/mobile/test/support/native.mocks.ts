import { NativeModules } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.3',
  getBuildNumber: () => '45',
}));
jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));
jest.mock('react-native-config', () => ({
  API_URL: 'https://api.placard.example',
  LINK_HOST: 'placard.example',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
}));
jest.mock('@react-native-community/blur', () => ({ BlurView: 'BlurView' }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

// These two libraries run for real, on top of mocks of their native modules.
const keychain = new Map();
NativeModules.RNEncryptedStorage = {
  getItem: jest.fn(async key => keychain.get(key)),
  setItem: jest.fn(async (key, value) => keychain.set(key, value)),
  removeItem: jest.fn(async key => {
    if (!keychain.delete(key)) throw new Error('errSecItemNotFound');
  }),
};
NativeModules.RNAppleAuthModule = {
  isSupported: true,
  performRequest: jest.fn(),
  getCredentialStateForUser: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNAppleAuthModuleAndroid = {
  isSupported: true,
  configure: jest.fn(),
  signIn: jest.fn(),
  E_SIGNIN_CANCELLED_ERROR: 'E_SIGNIN_CANCELLED_ERROR',
  Scope: { EMAIL: 'EMAIL' },
  ResponseType: { ALL: 'ALL' },
};

beforeEach(async () => {
  jest.clearAllMocks();
  keychain.clear();
  require('react-native-localize').getLocales.mockReturnValue([{ languageTag: 'en-US' }]);
  const { createAsyncStorage } = require('@react-native-async-storage/async-storage');
  for (const name of ['placard', 'placard-queries', 'placard-catalog']) {
    await createAsyncStorage(name).clear();
  }
});
