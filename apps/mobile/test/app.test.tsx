import Geolocation from '@react-native-community/geolocation';
import { formatDate } from '@placard/messages';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  Appearance,
  BackHandler,
  PermissionsAndroid,
  Platform,
  RefreshControl,
  Share,
} from 'react-native';
import { getLocales } from 'react-native-localize';
import {
  advanceTime,
  DETAIL_URL,
  launchApp,
  pressButton,
  pressByRole,
  returnToForeground,
  setConnected,
} from './support/app.launcher';
import { listRequests } from './support/network.mock';
import { server } from './support/server.process';
import { t } from './support/translator';

// Without a catalog on the device, the API answers every query.
beforeEach(() => server.setApiFault({ only: '/catalog', answer: 503 }));

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();
}

test('searches the API named in the build settings', async () => {
  await launchApp('placard://?q=pizza');
  expect(listRequests('GET /restaurants')).toMatchObject([
    { origin: server.apiUrl, params: { q: 'pizza' }, timeout: 15_000 },
  ]);
});

test('sends one search for keystrokes less than 300 ms apart', async () => {
  await launchApp();
  for (const text of ['pi', 'piz', 'pizz']) {
    fireEvent.changeText(screen.getByLabelText('Search restaurants'), text);
    await advanceTime(290);
  }
  await advanceTime();
  expect(listRequests('GET /restaurants')).toMatchObject([{ params: { q: 'pizz' } }]);
});

test('renders the tab bar over a blur on iOS only', async () => {
  await launchApp();
  expect(screen.UNSAFE_queryByType('BlurView') !== null).toBe(Platform.OS === 'ios');
});

test('shows a Google map with a marker at the restaurant', async () => {
  await launchApp(DETAIL_URL);
  expect(screen.UNSAFE_getByType('MapView').props.provider).toBe('google');
  expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual({
    latitude: 40.7505,
    longitude: -73.987,
  });
});

test('shares the standing and the public link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await launchApp(DETAIL_URL);
  await pressButton('Share');
  const gradeDate = formatDate(t, server.city.gradeA.visits.at(-1).date);
  const text = `Vesparello's Pizza, 1401 Broadway, Manhattan 10018. Grade A (${gradeDate}). An inspection on ${gradeDate} found signs of mice.`;
  const url = `${server.publicUrl}/r/90000001`;
  const expected = Platform.select({
    ios: { message: text, url },
    android: { message: `${text} ${url}` },
  });
  expect(share.mock.calls[0][0]).toMatchObject(expected);
});

describe('website', () => {
  async function openWebsite() {
    await launchApp(DETAIL_URL);
    await pressButton('Website');
    return screen.UNSAFE_getByType('WebView').props;
  }

  test('opens in the in-app web view', async () => {
    expect((await openWebsite()).source.uri).toMatch(/^https:\/\/127\.0\.0\.1:\d+\/page\//);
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
  await setConnected(false);
  expect(screen.getByText('Offline · data saved just now')).toBeOnTheScreen();
});

test('refetches Grade Updates on pull to refresh', async () => {
  await launchApp('placard://updates');
  await pullToRefresh();
  expect(listRequests('GET /grade-events')).toHaveLength(2);
});

test('applies the chosen appearance to the system UI', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launchApp('placard://profile');
  await pressByRole('radio', 'Dark');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('sends the app version with feedback', async () => {
  await launchApp('placard://profile/feedback');
  fireEvent.changeText(screen.getByLabelText('Message'), 'The map is a block off.');
  await pressButton('Send');
  expect(await server.queryDatabase('SELECT app_version FROM feedback')).toEqual([
    { app_version: `1.2.3 (${Platform.OS} 45)` },
  ]);
});

test('the hardware back button returns from Detail to Search', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchApp(DETAIL_URL);
  const [, handleBackPress] = addEventListener.mock.calls[0];
  await act(async () => handleBackPress());
  expect(screen.getByLabelText('Search restaurants')).toBeOnTheScreen();
  expect(screen.queryByText('Directions')).toBeNull();
});

test('requests only worse grades in the neighborhood of a link', async () => {
  await launchApp('placard://updates?neighborhood=Astoria');
  await pressByRole('checkbox', 'Worse only');
  expect(listRequests('GET /grade-events').at(-1).params).toMatchObject({
    kind: 'graded',
    neighborhood: 'Astoria',
    trend: 'worse',
  });
});

describe('Near me', () => {
  const MIDTOWN = { latitude: 40.753, longitude: -73.987 };
  const PARK_SLOPE = { latitude: 40.671, longitude: -73.981 };

  const toggleNearMe = () => pressByRole('checkbox', 'Near me');
  const mockPosition = coords =>
    Geolocation.getCurrentPosition.mockImplementation(onSuccess => onSuccess({ coords }));

  beforeEach(() => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  });

  test.each([
    ['on returning to the foreground', returnToForeground],
    ['on pull to refresh', pullToRefresh],
  ])('reads the position again %s', async (_name, triggerRefresh) => {
    mockPosition(MIDTOWN);
    await launchApp();
    await toggleNearMe();
    mockPosition(PARK_SLOPE);
    await triggerRefresh();
    expect(listRequests('GET /restaurants').at(-1).params.lat).toBe(String(PARK_SLOPE.latitude));
  });

  test('discards a position that arrives after it is turned off', async () => {
    Geolocation.getCurrentPosition.mockImplementation(() => undefined);
    await launchApp();
    await toggleNearMe();
    await toggleNearMe();
    const [onSuccess] = Geolocation.getCurrentPosition.mock.calls[0];
    await act(async () => onSuccess({ coords: MIDTOWN }));
    expect(screen.getByRole('checkbox', { name: 'Near me' })).not.toBeChecked();
  });
});

test("Android's back button closes a sheet", async () => {
  await launchApp();
  await pressButton('Cuisine');
  fireEvent(screen.getByLabelText('Search cuisines'), 'requestClose');
  expect(screen.queryByLabelText('Search cuisines')).toBeNull();
});

test("speaks the first of the device's languages that it knows", async () => {
  getLocales.mockReturnValue([{ languageTag: 'fr-CA' }, { languageTag: 'es-DO' }]);
  await launchApp('placard://?q=pizza');
  expect(screen.getByText('2 pizzerías')).toBeOnTheScreen();
});

test("follows a change of the device's language on returning to the foreground", async () => {
  await launchApp('placard://?q=pizza');
  getLocales.mockReturnValue([{ languageTag: 'zh-Hans-US' }]);
  await returnToForeground();
  expect(screen.getByText('2家披萨店')).toBeOnTheScreen();
});
