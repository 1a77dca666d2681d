import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  Appearance,
  BackHandler,
  Linking,
  NativeModules,
  Platform,
  RefreshControl,
  Share,
} from 'react-native';
import { createTokenStore } from '../src/device/token.store';
import { mockApi } from './support/api.mock';
import { launchApp, pressButton, registeredName, returnToForeground } from './support/app.launcher';

const DETAIL_URL = 'placard://r/90000001';
const ROW_LABEL = /^Vesparello's Pizza, grade A, 1401 Broadway, [\w ]+, Manhattan$/;

let listRequests;
beforeEach(async () => {
  ({ listRequests } = await mockApi());
});

test('registers the root component under the name that the native projects load', () => {
  expect(registeredName).toBe('Placard');
});

test('searches the API named in the build settings', async () => {
  await launchApp();
  fireEvent.changeText(screen.getByLabelText('Search restaurants'), 'pizza');
  expect(await screen.findByLabelText(ROW_LABEL)).toBeOnTheScreen();
  expect(listRequests('GET /restaurants')).toMatchObject([
    { baseURL: 'https://api.placard.example', params: { q: 'pizza' }, timeout: 15_000 },
  ]);
});

test('sends one search for keystrokes less than 300 ms apart', async () => {
  await launchApp();
  for (const text of ['pi', 'piz', 'pizz']) {
    fireEvent.changeText(screen.getByLabelText('Search restaurants'), text);
    await act(() => jest.advanceTimersByTimeAsync(290));
  }
  await screen.findByLabelText(ROW_LABEL);
  expect(listRequests('GET /restaurants')).toMatchObject([{ params: { q: 'pizz' } }]);
});

test('renders the tab bar over a blur on iOS only', async () => {
  await launchApp();
  expect(screen.UNSAFE_queryByType('BlurView') !== null).toBe(Platform.OS === 'ios');
});

test('opens Detail from a placard:// link', async () => {
  await launchApp(DETAIL_URL);
  expect(await screen.findByRole('heading', { name: "Vesparello's Pizza" })).toBeOnTheScreen();
});

test('shows a Google map with a marker at the restaurant', async () => {
  await launchApp(DETAIL_URL);
  await screen.findByLabelText("Map of Vesparello's Pizza");
  expect(screen.UNSAFE_getByType('MapView').props.provider).toBe('google');
  expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual({
    latitude: 40.7505,
    longitude: -73.987,
  });
});

test('opens directions in the chosen map app', async () => {
  Linking.canOpenURL.mockResolvedValue(false);
  await launchApp(DETAIL_URL);
  await pressButton('Directions');
  await pressButton('Google Maps');
  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://www.google.com/maps/dir/?api=1&destination=40.7505,-73.987',
  );
});

test('shares the standing and the public link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await launchApp(DETAIL_URL);
  await pressButton('Share');
  const text = "Vesparello's Pizza, 1401 Broadway, Manhattan 10018. Grade A (May 1, 2026).";
  const url = 'https://placard.example/r/90000001';
  const expected = Platform.select({
    ios: { message: text, url },
    android: { message: `${text} ${url}` },
  });
  expect(share.mock.calls[0][0]).toMatchObject(expected);
});

describe('website', () => {
  async function openWebsite() {
    await launchApp(DETAIL_URL);
    await screen.findByTestId('ratings');
    await pressButton('Website');
    return screen.UNSAFE_getByType('WebView').props;
  }

  test('opens in the in-app web view', async () => {
    expect((await openWebsite()).source).toEqual({ uri: 'https://vesparello.example' });
  });

  test('blocks navigation to schemes other than http and https', async () => {
    const { onShouldStartLoadWithRequest } = await openWebsite();
    const urls = ['https://a.example', 'intent://x', 'file:///a', 'javascript:1'];
    expect(urls.filter(url => onShouldStartLoadWithRequest({ url }))).toEqual(urls.slice(0, 1));
  });

  test('shows loading progress', async () => {
    const { onLoadProgress } = await openWebsite();
    act(() => onLoadProgress({ nativeEvent: { progress: 0.4 } }));
    expect(screen.getByLabelText('Loading the website')).toHaveAccessibilityValue({ now: 40 });
  });

  test('offers the browser when loading fails', async () => {
    const { onError } = await openWebsite();
    act(() => onError());
    expect(screen.getByText('The website did not load.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open in browser' })).toBeOnTheScreen();
  });
});

test('shows the Offline banner when NetInfo reports no connection', async () => {
  await launchApp(DETAIL_URL);
  await screen.findByText('Website');
  const [listener] = NetInfo.addEventListener.mock.calls[0];
  act(() => listener({ isConnected: false }));
  expect(screen.getByText('Offline · data saved just now')).toBeOnTheScreen();
});

test('refetches Grade Updates on pull to refresh', async () => {
  await launchApp('placard://updates');
  await screen.findByText('None graded in the last 30 days.');
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await waitFor(() => expect(listRequests('GET /grade-events')).toHaveLength(2));
});

test('applies the chosen appearance to the system UI', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launchApp('placard://profile');
  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('sends the app version with feedback', async () => {
  await launchApp('placard://profile/feedback');
  fireEvent.changeText(await screen.findByLabelText('Message'), 'The map is a block off.');
  await pressButton('Send');
  const [request] = listRequests('POST /feedback');
  expect(JSON.parse(request.data).appVersion).toBe(`1.2.3 (${Platform.OS} 45)`);
});

describe('Sign in with Apple', () => {
  beforeEach(() => {
    NativeModules.RNAppleAuthModule.performRequest.mockResolvedValue({
      identityToken: 'jwt',
      nonce: 'raw',
      authorizationCode: 'code',
    });
    NativeModules.RNAppleAuthModuleAndroid.signIn.mockResolvedValue({
      id_token: 'jwt',
      nonce: 'raw',
      code: 'code',
    });
  });

  test('sends the identity token, the raw nonce and the authorization code', async () => {
    await launchApp('placard://sign-in');
    await pressButton('Sign in with Apple');
    const [request] = listRequests('POST /auth/apple');
    expect(JSON.parse(request.data)).toEqual({
      identityToken: 'jwt',
      nonce: 'raw',
      authorizationCode: 'code',
    });
  });

  test('keeps the session in memory when encrypted storage fails', async () => {
    NativeModules.RNEncryptedStorage.setItem.mockRejectedValueOnce(new Error('Keystore failure'));
    await launchApp(DETAIL_URL);
    await pressButton('Save');
    await pressButton('Sign in with Apple');
    const [request] = listRequests('PUT /favorites/90000001');
    expect(request.headers.Authorization).toBe('Bearer session-token');
    expect(await createTokenStore().readToken()).toBeNull();
  });
});

describe('favorites', () => {
  beforeEach(() => createTokenStore().writeToken('session-token'));

  test('are removable through an accessibility action', async () => {
    await launchApp('placard://saved');
    fireEvent(await screen.findByLabelText(ROW_LABEL), 'accessibilityAction', {
      nativeEvent: { actionName: 'remove' },
    });
    await waitFor(() => expect(listRequests('DELETE /favorites/90000001')).toHaveLength(1));
  });

  test('are refetched when the app returns to the foreground', async () => {
    await launchApp('placard://saved');
    await screen.findByLabelText(ROW_LABEL);
    const requestCount = listRequests('GET /favorites').length;
    await returnToForeground();
    await waitFor(() => expect(listRequests('GET /favorites')).toHaveLength(requestCount + 1));
  });
});

test('the hardware back button returns from Detail to Search', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchApp(DETAIL_URL);
  const [, handleBackPress] = addEventListener.mock.calls[0];
  await act(async () => handleBackPress());
  expect(await screen.findByLabelText('Search restaurants')).toBeOnTheScreen();
  expect(screen.queryByText('Directions')).toBeNull();
});
