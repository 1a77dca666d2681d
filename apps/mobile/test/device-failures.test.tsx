import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import { ToastHost } from '@placard/shared/components';
import { ActionBar } from '@placard/shared/screens/RestaurantDetail/actions/ActionBar';
import { ContactLines } from '@placard/shared/screens/RestaurantDetail/header/ContactLines';
import { WebsiteScreen } from '@placard/shared/screens/Website/WebsiteScreen';
import { createServices } from '@placard/shared/services';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import {
  AppState,
  BackHandler,
  Linking,
  NativeModules,
  PermissionsAndroid,
  Platform,
  Share,
} from 'react-native';
import { createPhoneDevice } from '../src/device/phone.device';
import { renderComponent } from './support/component.renderer';

jest.useFakeTimers();

const RESTAURANT = {
  id: '1',
  name: 'PIZZA',
  building: '1',
  street: 'BROADWAY',
  borough: 'Manhattan',
  zip: '10018',
  phone: '2125550101',
  lat: 40.7,
  lng: -73.9,
  placeId: null,
  pestSightings: [],
  listed: true,
  status: 'open',
  currentGrade: 'A',
  gradeDate: '2026-05-01',
};
const device = createPhoneDevice();
const neverSettle = () => new Promise(() => {});
const rejectCall = () => Promise.reject(new Error('Native call rejected'));
const advanceTime = ms => act(() => jest.advanceTimersByTimeAsync(ms));
const resolveAfter = async (promise, ms) =>
  (await Promise.all([promise, jest.advanceTimersByTimeAsync(ms)]))[0];

function renderWithServices(element, options?) {
  renderComponent(
    <>
      <NavigationContainer>{element}</NavigationContainer>
      <ToastHost />
    </>,
    options,
  );
}

async function pressLabel(label) {
  fireEvent.press(screen.getByRole(/button|link/, { name: label }));
  await advanceTime(10);
}

beforeEach(() => {
  axios.defaults.adapter = neverSettle;
  Linking.openURL.mockResolvedValue(true);
  Linking.canOpenURL.mockResolvedValue(false);
});

describe('location', () => {
  const reportFix = onSuccess => onSuccess({ coords: { latitude: 40.7, longitude: -73.9 } });
  beforeEach(() => {
    AppState.currentState = 'active';
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  });

  test('is "unavailable" when the native module hangs', async () => {
    Geolocation.getCurrentPosition.mockImplementation(() => {});
    expect(await resolveAfter(device.getPosition(), 14_000)).toBe('unavailable');
  });

  test('starts with high accuracy on iOS only', async () => {
    Geolocation.getCurrentPosition.mockImplementation(reportFix);
    await device.getPosition();
    const [, , options] = Geolocation.getCurrentPosition.mock.calls[0];
    expect(options.enableHighAccuracy).toBe(Platform.OS === 'ios');
  });

  if (Platform.OS === 'ios') {
    test('is found after a permission prompt that outlasts the timeout', async () => {
      AppState.currentState = 'inactive';
      Geolocation.getCurrentPosition.mockImplementation((_, onError) => onError({ code: 3 }));
      const position = device.getPosition();
      await advanceTime(60_000);
      Geolocation.getCurrentPosition.mockImplementation(reportFix);
      AppState.addEventListener.mock.lastCall[1]('active');
      expect(await position).toEqual({ lat: 40.7, lng: -73.9 });
    });
  }
});

test.each([
  [false, false],
  [null, true],
])('a network state of isConnected=%s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  device.watchNetwork(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(listener).toHaveBeenLastCalledWith(expected);
});

describe.each([
  ['is denied or fails', rejectCall],
  ['hangs', neverSettle],
])('when encrypted storage %s', (_, implementation) => {
  const { getItem, setItem, removeItem } = NativeModules.RNEncryptedStorage;
  const createSession = () => createServices(device, 'https://api.placard.example').session;

  test('the next attempt restores the session', async () => {
    await device.tokenStore.writeToken('secret');
    getItem.mockImplementationOnce(implementation);
    const session = createSession();
    await resolveAfter(session.restoreSession(), 3000);
    await session.restoreSession();
    expect(session.getToken()).toBe('secret');
  });

  test('a sign-in is held in memory', async () => {
    setItem.mockImplementationOnce(implementation);
    const session = createSession();
    await resolveAfter(session.startSession('secret'), 3000);
    expect(session.getToken()).toBe('secret');
  });

  test('a deleted token is not read again', async () => {
    await device.tokenStore.writeToken('secret');
    removeItem.mockImplementationOnce(implementation);
    await resolveAfter(device.tokenStore.deleteToken(), 3000);
    expect(await device.tokenStore.readToken()).toBeNull();
  });
});

describe('share', () => {
  async function shareWith(implementation) {
    jest.spyOn(Share, 'share').mockImplementation(implementation);
    renderWithServices(<ActionBar restaurant={RESTAURANT} />);
    await pressLabel('Share');
  }

  test('shows no error when it is dismissed', async () => {
    await shareWith(async () => ({ action: 'dismissedAction' }));
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('shows the link when it fails', async () => {
    await shareWith(rejectCall);
    expect(screen.getByText(/^Sharing did not work.*\/r\/1$/)).toBeOnTheScreen();
  });

  test('can be repeated when it hangs', async () => {
    await shareWith(neverSettle);
    await pressLabel('Share');
    expect(Share.share).toHaveBeenCalledTimes(2);
  });
});

describe('dialler', () => {
  beforeEach(() => renderWithServices(<ContactLines restaurant={RESTAURANT} />));

  test('shows a toast when it is denied or fails', async () => {
    Linking.openURL.mockImplementation(rejectCall);
    await pressLabel(/^Call/);
    expect(screen.getByText('No app on this device can open that.')).toBeOnTheScreen();
  });

  test('can be opened again when it hangs', async () => {
    Linking.openURL.mockImplementation(neverSettle);
    await pressLabel(/^Call/);
    await pressLabel(/^Call/);
    expect(Linking.openURL).toHaveBeenCalledTimes(2);
  });
});

describe('map apps', () => {
  beforeEach(async () => {
    renderWithServices(<ActionBar restaurant={RESTAURANT} />);
    await pressLabel('Directions');
  });

  test("start with the platform's own", () => {
    const expected = Platform.select({ ios: 'Apple Maps', android: 'Google Maps' });
    expect(screen.getAllByText(/ Maps$/)[0]).toHaveTextContent(expected);
  });

  test('show a toast when opening is denied or fails', async () => {
    Linking.openURL.mockImplementation(rejectCall);
    await pressLabel('Google Maps');
    expect(screen.getByText('Google Maps did not open.')).toBeOnTheScreen();
  });

  test('fall back to the website when canOpenURL hangs', async () => {
    Linking.canOpenURL.mockImplementation(neverSettle);
    await pressLabel('Google Maps');
    await advanceTime(2000);
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('www.google.com/maps'));
  });
});

describe('web view', () => {
  const goBack = jest.fn();
  const getProps = () => screen.UNSAFE_getByType('WebView').props;
  function requestUrl(url, isTopFrame = true) {
    let isAllowed;
    act(() => void (isAllowed = getProps().onShouldStartLoadWithRequest({ url, isTopFrame })));
    return isAllowed;
  }
  beforeEach(() => {
    const route = { params: { url: 'http://a.example/' } };
    renderWithServices(<WebsiteScreen route={route} />, { createNodeMock: () => ({ goBack }) });
  });

  test.each(['tel:2125550101', 'mailto:a@a.example'])('passes %s to another app', url => {
    requestUrl(url);
    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });

  test('denies a subframe the dialler', () => {
    requestUrl('tel:2125550101', false);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  test('loads a blank subframe', () => {
    expect(requestUrl('about:blank', false)).toBe(true);
  });

  test('loads a later http link over https', () => {
    requestUrl('http://a.example/menu');
    expect(getProps().source).toEqual({ uri: 'https://a.example/menu' });
  });

  test('reports a site that redirects https back to http', () => {
    requestUrl('http://a.example/');
    expect(screen.getByText('The website did not load.')).toBeOnTheScreen();
  });

  test('offers a retry when its process fails', () => {
    act(() => getProps().onRenderProcessGone());
    expect(screen.getByText('Retry')).toBeOnTheScreen();
  });

  test('offers the browser while it hangs', async () => {
    await pressLabel('Open in browser');
    expect(Linking.openURL).toHaveBeenCalledWith('http://a.example/');
  });

  test('goes back in its history on the hardware back button', () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    act(() => getProps().onNavigationStateChange({ canGoBack: true }));
    addEventListener.mock.lastCall[1]();
    expect(goBack).toHaveBeenCalled();
  });
});
