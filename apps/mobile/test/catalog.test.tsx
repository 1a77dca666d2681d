import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { formatDate } from '@placard/messages';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { MEMBER, storeMemberSession } from './support/accounts';
import { createTokenStore } from '../src/device/token.store';
import {
  advanceTime,
  DETAIL_URL,
  DOWNLOAD_MS,
  launchApp,
  pressButton,
  relaunchApp,
  RESTAURANT_ID,
  returnToForeground,
  setConnected,
} from './support/app.launcher';
import { listRequests, network } from './support/network.mock';
import { server } from './support/server.process';
import { t } from './support/translator';

const DAY_MS = 86_400_000;
const SEARCH_URL = 'placard://?q=pizza';

const getRow = grade => screen.getByLabelText(new RegExp(`^Vesparello's Pizza, grade ${grade},`));
const fetchMeta = async () => (await server.callApi('GET /meta')).data;

test('a launch from a link downloads the catalog', async () => {
  await launchApp(DETAIL_URL);
  await advanceTime(DOWNLOAD_MS);
  expect(listRequests('GET /catalog/blocks/0')).toHaveLength(1);
});

describe('with a stored catalog', () => {
  beforeEach(async () => {
    await launchApp();
    await advanceTime(DOWNLOAD_MS);
  });

  test('a search at launch requests only /meta', async () => {
    await relaunchApp(SEARCH_URL);
    expect(getRow('A')).toBeOnTheScreen();
    await advanceTime(DOWNLOAD_MS);
    expect(network.requests.map(request => request.route)).toEqual(['GET /meta']);
  });

  test('a report that was never seen opens offline', async () => {
    network.isReachable = false;
    await relaunchApp(DETAIL_URL);
    await pressButton(/12 points, Grade A/);
    expect(screen.getByText(/^Code 10F: \w+/)).toBeOnTheScreen();
  });

  test('Profile shows its date and size', async () => {
    await relaunchApp('placard://profile');
    const { recordDate } = await fetchMeta();
    expect(screen.getByText(`Records of ${formatDate(t, recordDate)}`)).toBeOnTheScreen();
    expect(screen.getByText('15 restaurants with every report · 0.1 MB')).toBeOnTheScreen();
  });

  test('a copy over a day old shows its date until the server confirms it', async () => {
    jest.setSystemTime(Date.now() + 2 * DAY_MS);
    network.isReachable = false;
    await relaunchApp(SEARCH_URL);
    const expectedText = `These records are from ${formatDate(t, (await fetchMeta()).recordDate)}`;
    expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
    network.isReachable = true;
    await setConnected(true);
    expect(screen.queryByText(/^These records are from/)).toBeNull();
  });

  test.each([
    ['a launch', () => relaunchApp(SEARCH_URL)],
    ['returning to the foreground', returnToForeground],
    ['reconnecting', () => setConnected(false).then(() => setConnected(true))],
    ['pull to refresh', async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')],
  ])('%s applies the changes of a new version', async (_, triggerCheck) => {
    await relaunchApp(SEARCH_URL);
    const { catalogVersion } = await fetchMeta();
    await server.importDowngrades([RESTAURANT_ID]);
    await triggerCheck();
    await advanceTime(DOWNLOAD_MS);
    expect(listRequests('GET /catalog/changes')).toMatchObject([
      { params: { since: catalogVersion } },
    ]);

    network.isReachable = false;
    await relaunchApp(SEARCH_URL);
    expect(getRow('B')).toBeOnTheScreen();
  });

  test('a search goes to the API when the catalog database hangs', async () => {
    jest
      .spyOn(createAsyncStorage('placard-catalog'), 'getItem')
      .mockReturnValueOnce(new Promise(() => {}));
    await relaunchApp(SEARCH_URL);
    await advanceTime(10_000);
    expect(getRow('A')).toBeOnTheScreen();
  });
});

test('1,000 favorites are readable offline', async () => {
  const ids = Array.from({ length: 1000 }, (_, index) => String(91_000_000 + index));
  await server.importRestaurants(ids, 'LONG NAME '.repeat(20));
  await storeMemberSession(ids);
  await server.importDowngrades(ids);
  await launchApp();
  await advanceTime(DOWNLOAD_MS);
  network.isReachable = false;
  await relaunchApp();
  expect(screen.getByLabelText('Favorites, 1,000 changed')).toBeOnTheScreen();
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
  const RELEASE_USER = { id: 'user-1', email: MEMBER.email, emailConfirmed: false, alerts: false };
  const RELEASE_FAVORITE = {
    restaurantId: RELEASE_RESTAURANT.id,
    restaurant: RELEASE_RESTAURANT,
    lastSeenGrade: 'A',
    lastSeenStatus: 'open',
    lastSeenListed: true,
    lastSeenClosedDate: null,
    lastSeenInspectionDate: '2026-05-01',
    changed: false,
    newInspection: false,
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
      'v1:["user"]': serializeQuery(RELEASE_USER),
      'v1:["favorites"]': serializeQuery([RELEASE_FAVORITE]),
      'v1:["search",{"q":"dumplings"},null]': serializeQuery({ pages: [] }),
    });
    await createAsyncStorage('placard-directory').setItem('manifest', '{"format":1}');
    network.isReachable = false;
  });

  test('keeps the session', async () => {
    await launchApp('placard://profile');
    expect(screen.getByText(MEMBER.email)).toBeOnTheScreen();
  });

  test('keeps the recent searches', async () => {
    await launchApp('placard://profile');
    expect(screen.getByText('dumplings')).toBeOnTheScreen();
  });

  test('keeps the appearance', async () => {
    await launchApp('placard://profile');
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('keeps the feedback draft', async () => {
    await launchApp('placard://profile/feedback');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('An unsent draft.');
  });

  test('keeps the favorites', async () => {
    await launchApp('placard://saved');
    expect(getRow('A')).toBeOnTheScreen();
  });

  test.each(['placard-queries', 'placard-directory'])('has its %s cache emptied', async name => {
    await launchApp();
    expect(await createAsyncStorage(name).getAllKeys()).toEqual([]);
  });
});
