import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createTokenStore } from '../src/device/token.store';
import { buildFavorite, mockApi, USER } from './support/api.mock';
import { advanceTime, launchApp, pressButton, returnToForeground } from './support/app.launcher';

const DAY_MS = 86_400_000;
const DOWNLOAD_MS = 3000;
const SEARCH_URL = 'placard://?q=pizza';

let api;
beforeEach(async () => {
  api = await mockApi();
});

const findRow = grade => screen.findByLabelText(new RegExp(`^Vesparello's Pizza, grade ${grade},`));

async function relaunchApp(initialUrl) {
  screen.unmount();
  jest.clearAllMocks();
  api.requests.length = 0;
  await launchApp(initialUrl);
}

async function setConnected(isConnected) {
  const [listener] = NetInfo.addEventListener.mock.calls[0];
  await act(async () => listener({ isConnected }));
}

test('a launch from a link downloads the catalog', async () => {
  await launchApp('placard://r/90000001');
  await advanceTime(DOWNLOAD_MS);
  expect(api.listRequests('GET /catalog/blocks/0')).toHaveLength(1);
});

describe('with a stored catalog', () => {
  beforeEach(async () => {
    await launchApp();
    await advanceTime(DOWNLOAD_MS);
  });

  test('a search at launch requests only /meta', async () => {
    await relaunchApp(SEARCH_URL);
    await findRow('A');
    await advanceTime(DOWNLOAD_MS);
    expect(api.requests.map(request => request.route)).toEqual(['GET /meta']);
  });

  test('a report that was never seen opens offline', async () => {
    api.isReachable = false;
    await relaunchApp('placard://r/90000001');
    await pressButton(/^May 1, 2026, /);
    expect(await screen.findByText('Code 10F: A shelf was worn.')).toBeOnTheScreen();
  });

  test('Profile shows its date and size', async () => {
    await relaunchApp('placard://profile');
    expect(await screen.findByText('Records of Jul 19, 2026')).toBeOnTheScreen();
    expect(screen.getByText('1 restaurant with every report · 0.1 MB')).toBeOnTheScreen();
  });

  test('a copy over a day old shows its date until the server confirms it', async () => {
    jest.setSystemTime(Date.now() + 2 * DAY_MS);
    api.isReachable = false;
    await relaunchApp(SEARCH_URL);
    expect(await screen.findByText(/^These records are from Jul 19, 2026/)).toBeOnTheScreen();
    api.isReachable = true;
    await setConnected(true);
    await advanceTime(100);
    expect(screen.queryByText(/^These records are from/)).toBeNull();
  });

  test.each([
    ['a launch', () => relaunchApp(SEARCH_URL)],
    ['returning to the foreground', returnToForeground],
    ['reconnecting', () => setConnected(false).then(() => setConnected(true))],
    ['pull to refresh', async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')],
  ])('%s applies the changes of a new version', async (_, triggerCheck) => {
    await relaunchApp(SEARCH_URL);
    await findRow('A');
    await act(() => api.importGrade('C'));
    await triggerCheck();
    await advanceTime(DOWNLOAD_MS);
    expect(api.listRequests('GET /catalog/changes')).toMatchObject([{ params: { since: 'A' } }]);

    api.isReachable = false;
    await relaunchApp(SEARCH_URL);
    expect(await findRow('C')).toBeOnTheScreen();
  });

  test('a search goes to the API when the catalog database hangs', async () => {
    jest
      .spyOn(createAsyncStorage('placard-catalog'), 'getItem')
      .mockReturnValueOnce(new Promise(() => {}));
    await relaunchApp(SEARCH_URL);
    expect(await findRow('A')).toBeOnTheScreen();
  });
});

test('1,000 favorites are readable offline', async () => {
  const [{ restaurant }] = api.responses['GET /favorites'].data;
  api.responses['GET /favorites'].data = Array.from({ length: 1000 }, (_, index) => ({
    ...buildFavorite({ ...restaurant, id: String(index), name: 'LONG NAME '.repeat(20) }),
    lastSeenGrade: 'B',
  }));
  await createTokenStore().writeToken('session-token');
  await launchApp();
  await advanceTime(DOWNLOAD_MS);
  api.isReachable = false;
  await relaunchApp();
  expect(await screen.findByLabelText('Favorites, 1000 changed')).toBeOnTheScreen();
});

describe('storage written by release 1.0.0, opened offline,', () => {
  const RELEASE_RESTAURANT = {
    id: '90000001',
    name: "VESPARELLO'S PIZZA",
    building: '1401',
    street: 'BROADWAY',
    borough: 'Manhattan',
    zip: '10018',
    phone: null,
    cuisine: 'Pizza',
    lat: 40.7505,
    lng: -73.987,
    currentGrade: 'A',
    gradeDate: '2026-05-01',
    latestScore: 12,
    lastInspectionDate: '2026-05-01',
    caution: null,
    status: 'open',
    closedDate: null,
    reopenedDate: null,
    listed: true,
    placeId: null,
    updatedAt: '2026-07-20T01:00:00.000Z',
  };

  beforeEach(async () => {
    const serializeStore = state => JSON.stringify({ state, version: 1 });
    const serializeQuery = data => JSON.stringify({ data, dataUpdatedAt: Date.now() - DAY_MS });
    await createTokenStore().writeToken('session-token');
    await createAsyncStorage('placard').setMany({
      appearance: serializeStore({ appearance: 'dark' }),
      'recent-searches': serializeStore({
        searches: [{ query: 'dumplings', at: '2026-07-20T12:00:00.000Z' }],
      }),
      'feedback-draft': serializeStore({
        message: 'An unsent draft.',
        replyEmail: '',
        restaurantId: null,
      }),
    });
    await createAsyncStorage('placard-queries').setMany({
      'v1:["user"]': serializeQuery(USER),
      'v1:["favorites"]': serializeQuery([buildFavorite(RELEASE_RESTAURANT)]),
      'v1:["search",{"q":"dumplings"},null]': serializeQuery({ pages: [] }),
    });
    await createAsyncStorage('placard-directory').setItem('manifest', '{"format":1}');
    api.isReachable = false;
  });

  test('keeps the session', async () => {
    await launchApp('placard://profile');
    expect(await screen.findByText(USER.email)).toBeOnTheScreen();
  });

  test('keeps the recent searches', async () => {
    await launchApp('placard://profile');
    expect(await screen.findByText('dumplings')).toBeOnTheScreen();
  });

  test('keeps the appearance', async () => {
    await launchApp('placard://profile');
    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('keeps the feedback draft', async () => {
    await launchApp('placard://profile/feedback');
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('An unsent draft.');
  });

  test('keeps the favorites', async () => {
    await launchApp('placard://saved');
    expect(await findRow('A')).toBeOnTheScreen();
  });

  test.each(['placard-queries', 'placard-directory'])('has its %s cache emptied', async name => {
    await launchApp();
    expect(await createAsyncStorage(name).getAllKeys()).toEqual([]);
  });
});
