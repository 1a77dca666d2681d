import NetInfo from '@react-native-community/netinfo';
import { AnnouncedText, BadgeRow, NextPageStatus, ToastHost } from '@placard/shared/components';
import { ResetPasswordScreen } from '@placard/shared/screens';
import { AlertsRow } from '@placard/shared/screens/Profile/AlertsRow';
import { OfflineCopySection } from '@placard/shared/screens/Profile/OfflineCopySection';
import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import axios from 'axios';
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  Linking,
  Modal,
  NativeModules,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import App from '../App';
import { GoogleMap } from '../src/device/GoogleMap';
import { createPhoneDevice } from '../src/device/phone.device';
import { renderComponent } from './support/component.renderer';

jest.useFakeTimers();

const RESET_URL = 'https://placard.example/reset-password?token=a-b_c';
const META = {
  features: { apple: { redirect: { clientId: 'id', redirectUri: 'https://placard.example' } } },
};
const neverSettle = () => new Promise(() => {});
const advanceTime = ms => act(() => jest.advanceTimersByTimeAsync(ms));
const getResetToken = () => screen.UNSAFE_getByType(ResetPasswordScreen).props.route.params.token;
const listOpenSheets = () =>
  screen.UNSAFE_queryAllByType(Modal).filter(modal => modal.props.visible);

async function launchApp(initialUrl) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  render(<App />);
  await advanceTime(100);
  await advanceTime(100);
}

async function receiveLink(url) {
  act(() => Linking.addEventListener.mock.lastCall[1]({ url }));
  await advanceTime(100);
}

beforeEach(() => {
  axios.defaults.adapter = async config =>
    config.url === '/meta'
      ? { status: 200, headers: {}, config, data: { data: META } }
      : neverSettle();
});

describe('an incoming link', () => {
  test('opens its page with its query at a cold start', async () => {
    await launchApp(RESET_URL);
    expect(getResetToken()).toBe('a-b_c');
  });

  test('opens when the system reports it a second after a cold start', async () => {
    await launchApp(new Promise(resolve => setTimeout(resolve, 1000, RESET_URL)));
    await advanceTime(1000);
    expect(getResetToken()).toBe('a-b_c');
  });

  test.each([`${RESET_URL}#top`, 'placard://reset-password?token=a-b_c'])(
    'opens %s while the app runs',
    async url => {
      await launchApp(null);
      await receiveLink(url);
      expect(getResetToken()).toBe('a-b_c');
    },
  );

  test('is ignored for another host', async () => {
    await launchApp('https://other.example/reset-password');
    expect(screen.UNSAFE_queryByType(ResetPasswordScreen)).toBeNull();
  });

  test('replaces an open modal, so that Back leads to the tabs', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchApp('placard://sign-in');
    await receiveLink(RESET_URL);
    await act(async () => addEventListener.mock.calls[0][1]());
    expect(screen.getByLabelText('Search restaurants')).toBeOnTheScreen();
    expect(screen.queryByText('Sign up', { includeHiddenElements: true })).toBeNull();
  });

  test('closes an open sheet', async () => {
    await launchApp(null);
    fireEvent.press(screen.getByText('Grade'));
    expect(listOpenSheets()).toHaveLength(1);
    await receiveLink(RESET_URL);
    expect(listOpenSheets()).toHaveLength(0);
  });
});

test('a modal waits until a closing sheet is dismissed', async () => {
  const { sheets } = renderComponent(null);
  const openModal = jest.fn();
  const startDismissal = sheets.registerSheet(jest.fn(), 600);
  startDismissal();
  sheets.runAfterDismissal(openModal);
  expect(openModal).not.toHaveBeenCalled();
  await advanceTime(600);
  expect(openModal).toHaveBeenCalledTimes(1);
});

test('the app starts online when the network state hangs', async () => {
  NetInfo.addEventListener.mockImplementationOnce(() => jest.fn());
  await launchApp(null);
  expect(screen.getByLabelText('Search restaurants')).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

describe('Sign in with Apple', () => {
  const FAILURE_MESSAGE = 'Sign in with Apple did not finish. Try again.';
  const request = Platform.select({
    ios: NativeModules.RNAppleAuthModule.performRequest,
    android: NativeModules.RNAppleAuthModuleAndroid.signIn,
  });
  async function signInWith(implementation) {
    request.mockImplementation(implementation);
    fireEvent.press(screen.getByLabelText('Sign in with Apple'));
    await advanceTime(100);
  }
  beforeEach(() => launchApp('placard://sign-in'));

  test("uses the system's button on iOS", () => {
    const expected = Platform.select({
      ios: 'RNAppleAuthButtonViewManagerBlackSignIn',
      android: 'View',
    });
    expect(screen.getByLabelText('Sign in with Apple').type).toBe(expected);
  });

  test('shows no error when it is cancelled', async () => {
    await signInWith(() => Promise.reject({ code: '1001', message: 'E_SIGNIN_CANCELLED_ERROR' }));
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  });

  test('shows an error when it fails', async () => {
    await signInWith(() => Promise.reject(new Error('Authorization failed')));
    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  test('can be repeated when it hangs', async () => {
    await signInWith(neverSettle);
    await signInWith(neverSettle);
    expect(request).toHaveBeenCalledTimes(2);
  });
});

describe('native props', () => {
  test('a swipeable row has an accessibilityLabel', () => {
    const restaurant = { listed: true, status: 'open', currentGrade: 'A' };
    renderComponent(
      <BadgeRow
        restaurant={restaurant}
        labelParts={['Pizza', 'grade A']}
        PressableComponent={Pressable}
      />,
    );
    expect(screen.getByLabelText(/^Pizza/).props.accessibilityLabel).toBe('Pizza, grade A');
  });

  test('the alerts switch has an accessibilityLabel', () => {
    renderComponent(<AlertsRow user={{ alerts: false }} />);
    expect(screen.getByLabelText('Email alerts').props.accessibilityLabel).toBe('Email alerts');
  });

  test("the offline copy's Retry is not hidden inside another accessibility element", () => {
    const { catalog } = renderComponent(<OfflineCopySection />);
    act(() => catalog.store.setState({ problem: 'downloadFailed' }));
    const groups = screen
      .UNSAFE_getAllByType(View)
      .filter(({ props }) => props.accessible && !props.role);
    expect(screen.getByText('Retry')).toBeOnTheScreen();
    expect(groups.filter(group => within(group).queryByText('Retry'))).toHaveLength(0);
  });

  test('a spinner is an accessibility element with a label', () => {
    renderComponent(<NextPageStatus query={{ isFetchingNextPage: true }} />);
    expect(screen.root.props).toMatchObject({
      accessible: true,
      accessibilityLabel: 'Loading more',
    });
  });

  test('the map starts with a camera at street zoom', () => {
    renderComponent(<GoogleMap name="Pizza" position={{ lat: 40.7, lng: -73.9 }} />);
    expect(screen.UNSAFE_getByType('MapView').props.initialCamera.zoom).toBe(16);
  });

  test('the tab bar has a blur on iOS only', () => {
    expect(createPhoneDevice().Blur !== null).toBe(Platform.OS === 'ios');
  });
});

describe('announced text', () => {
  test('is silent on a hidden screen', () => {
    render(
      <NavigationContext value={{ isFocused: () => false }}>
        <AnnouncedText>Offline</AnnouncedText>
      </NavigationContext>,
    );
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  test('is not repeated when only its age changes', () => {
    render(<AnnouncedText announcement="Offline">1 minute ago</AnnouncedText>);
    screen.rerender(<AnnouncedText announcement="Offline">2 minutes ago</AnnouncedText>);
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Offline']]);
  });
});

describe('a toast', () => {
  beforeEach(() => {
    const { toasts } = renderComponent(<ToastHost />);
    act(() => toasts.showToast('Saved.'));
  });

  test('is drawn above native modals on iOS', () => {
    expect(screen.UNSAFE_queryByType(FullWindowOverlay) !== null).toBe(Platform.OS === 'ios');
  });

  test('moves above the keyboard', () => {
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
    const [container] = screen.UNSAFE_getAllByType(View);
    expect(StyleSheet.flatten(container.props.style).bottom).toBeGreaterThan(300);
  });
});
