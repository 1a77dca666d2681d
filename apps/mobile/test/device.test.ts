import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import { Linking, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import Config from 'react-native-config';
import { getApiUrl } from '../src/build.settings';
import { createPhoneDevice } from '../src/device/phone.device';

const device = createPhoneDevice();
const defaultConfig = { ...Config };
afterEach(() => void Object.assign(Config, defaultConfig));

test("React Native resolves to the Jest project's platform", () => {
  expect(Platform.OS).toBe(globalThis.EXPECTED_PLATFORM);
});

describe('build settings', () => {
  test.each(['http://api.placard.example', '', undefined])(
    'a release build rejects API_URL=%s',
    apiUrl => {
      Config.API_URL = apiUrl;
      expect(() => getApiUrl(false)).toThrow('API_URL must be an https URL');
    },
  );

  test('a debug build defaults to the dev API', () => {
    Config.API_URL = '';
    expect(getApiUrl(true)).toBe(
      Platform.select({ ios: 'http://localhost:4000', android: 'http://10.0.2.2:4000' }),
    );
  });

  test("there is no map without this platform's key", () => {
    Config[`GOOGLE_MAPS_${Platform.OS.toUpperCase()}_KEY`] = '';
    expect(createPhoneDevice().MapView).toBeNull();
  });
});

describe('token store', () => {
  const { readToken, writeToken, deleteToken } = device.tokenStore;

  test('reads back a written token', async () => {
    await writeToken('secret');
    expect(await readToken()).toBe('secret');
  });

  test('keeps the token out of unencrypted storage', async () => {
    await writeToken('secret');
    const storage = createAsyncStorage('placard');
    expect(JSON.stringify(await storage.getMany(await storage.getAllKeys()))).not.toContain(
      'secret',
    );
  });

  test('ignores a keychain token after a reinstall', async () => {
    await writeToken('secret');
    await createAsyncStorage('placard').clear();
    expect(await readToken()).toBeNull();
  });

  test('removes the token from the keychain', async () => {
    await writeToken('secret');
    await deleteToken();
    expect(await NativeModules.RNEncryptedStorage.getItem('session-token')).toBeUndefined();
  });
});

describe('directions', () => {
  const UNIFIED_URL = 'https://maps.apple.com/directions?destination=40.7,-73.9';
  const LEGACY_URL = 'https://maps.apple.com/?daddr=40.7,-73.9';
  const GOOGLE_URL = 'https://www.google.com/maps/dir/?api=1&destination=40.7,-73.9';

  test.each([
    ['17.6', LEGACY_URL],
    ['18.3.2', LEGACY_URL],
    ['18.4', UNIFIED_URL],
    ['26.0', UNIFIED_URL],
  ])('Apple Maps on OS version %s', async (version, iosUrl) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    await device.openDirections('apple', '40.7,-73.9');
    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({ ios: iosUrl, android: UNIFIED_URL }),
    );
  });

  test('Google Maps opens the app when it is installed', async () => {
    Linking.canOpenURL.mockResolvedValue(true);
    await device.openDirections('google', '40.7,-73.9');
    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({ ios: 'comgooglemaps://?daddr=40.7,-73.9', android: GOOGLE_URL }),
    );
  });

  test('Google Maps opens the website when canOpenURL rejects', async () => {
    Linking.canOpenURL.mockRejectedValue(new Error('Scheme is not declared'));
    await device.openDirections('google', '40.7,-73.9');
    expect(Linking.openURL).toHaveBeenCalledWith(GOOGLE_URL);
  });
});

describe('position', () => {
  const resolvePosition = onSuccess => onSuccess({ coords: { latitude: 40.7, longitude: -73.9 } });
  const rejectWithCode = code => (_onSuccess, onError) => onError({ code, PERMISSION_DENIED: 1 });
  const mockPermission = result =>
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue({ fine: 'denied', coarse: result });

  beforeEach(() => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  });

  test('does not request a permission that is already granted', async () => {
    PermissionsAndroid.check.mockResolvedValue(true);
    const requestMultiple = mockPermission('granted');
    Geolocation.getCurrentPosition.mockImplementation(resolvePosition);
    await device.getPosition();
    expect(requestMultiple).not.toHaveBeenCalled();
  });

  test('is returned with only the approximate permission', async () => {
    mockPermission('granted');
    Geolocation.getCurrentPosition.mockImplementation(resolvePosition);
    expect(await device.getPosition()).toEqual({ lat: 40.7, lng: -73.9 });
  });

  test('is requested again after a timeout', async () => {
    mockPermission('granted');
    Geolocation.getCurrentPosition
      .mockImplementation(resolvePosition)
      .mockImplementationOnce(rejectWithCode(3));
    expect(await device.getPosition()).toEqual({ lat: 40.7, lng: -73.9 });
  });

  test('is "denied" without permission', async () => {
    mockPermission('never_ask_again');
    Geolocation.getCurrentPosition.mockImplementation(rejectWithCode(1));
    expect(await device.getPosition()).toBe('denied');
  });

  test('is "unavailable" without a fix', async () => {
    mockPermission('granted');
    Geolocation.getCurrentPosition.mockImplementation(rejectWithCode(2));
    expect(await device.getPosition()).toBe('unavailable');
  });
});

describe('Sign in with Apple', () => {
  const setup = { redirect: { clientId: 'web-id', redirectUri: 'https://placard.example/return' } };

  test('reports a cancellation', async () => {
    NativeModules.RNAppleAuthModule.performRequest.mockRejectedValue({ code: '1001' });
    NativeModules.RNAppleAuthModuleAndroid.signIn.mockRejectedValue({
      code: 'EUNSPECIFIED',
      message: 'E_SIGNIN_CANCELLED_ERROR',
    });
    expect(await device.apple.requestCredential(setup, '')).toBe('cancelled');
  });

  test('reports any other error as a failure', async () => {
    NativeModules.RNAppleAuthModule.performRequest.mockRejectedValue({ code: '1004' });
    NativeModules.RNAppleAuthModuleAndroid.signIn.mockRejectedValue({
      message: 'E_SIGNIN_FAILED_ERROR',
    });
    expect(await device.apple.requestCredential(setup, '')).toBe('failed');
  });

  test('needs a Services ID on Android only', () => {
    expect(device.apple.isAvailable({ redirect: null })).toBe(Platform.OS === 'ios');
  });
});
