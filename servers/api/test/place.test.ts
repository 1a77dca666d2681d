import { createApiCaller } from '@placard/dev/support/api.client';
import { DAY_MS } from '@placard/domain';
import { expect } from 'vitest';
import { runCleanup } from '../src/jobs/runner';
import { loadSettings } from '../src/settings/settings.loader';
import { selectRows, test } from './support/fixtures';

async function fetchPlace(callApi, restaurantId = '90000001') {
  const { placeId } = (await callApi(`GET /restaurants/${restaurantId}`)).data;
  return callApi(`GET /place/${placeId}`);
}

const startReplicaCaller = async (testEnv, env) =>
  createApiCaller((await testEnv.startReplica(env)).address);

test("a match returns the provider's rating, review count and price", async ({
  testEnv,
  callApi,
}) => {
  testEnv.ratings.overrides = { rating: 4.3, review_count: 212, price: '$$' };
  expect((await fetchPlace(callApi)).data).toMatchObject({
    rating: 4.3,
    reviewCount: 212,
    priceLevel: 2,
    source: { name: 'Sample Reviews' },
  });
});

test('simultaneous requests share one match call and one detail call', async ({
  testEnv,
  callApi,
}) => {
  await Promise.all(Array.from({ length: 8 }, () => fetchPlace(callApi)));
  expect(testEnv.ratings.calls).toHaveLength(2);
});

test('content is served from the cache within 24 hours', async ({ testEnv, callApi }) => {
  await fetchPlace(callApi);
  testEnv.time.shiftMs = 23 * 3_600_000;
  testEnv.ratings.fault = 'fail';
  expect((await fetchPlace(callApi)).status).toBe(200);
});

test('expired content is not a fallback for a failure', async ({ testEnv, callApi }) => {
  await fetchPlace(callApi);
  testEnv.time.shiftMs = DAY_MS;
  testEnv.ratings.fault = 'fail';
  expect((await fetchPlace(callApi)).status).toBe(502);
});

test('expired content is deleted', async ({ testEnv, callApi }) => {
  await fetchPlace(callApi);
  testEnv.time.shiftMs = DAY_MS;
  await runCleanup(testEnv.server.context);
  expect(await selectRows(testEnv.db, 'SELECT * FROM place_infos')).toEqual([]);
});

test.for([
  { name: 'Previous Tenant' },
  { location: { address1: '99 Broadway' } },
  { is_closed: true },
])('a candidate with %o is not a match', async (overrides, { testEnv, callApi }) => {
  testEnv.ratings.overrides = overrides;
  expect((await fetchPlace(callApi)).status).toBe(404);
});

test.for([
  [6, 404],
  [8, 200],
])(
  '%i days after a miss the status is %i',
  async ([days, expectedStatus], { testEnv, callApi }) => {
    testEnv.ratings.overrides = { name: 'Previous Tenant' };
    await fetchPlace(callApi);
    testEnv.ratings.overrides = {};
    testEnv.time.shiftMs = days * DAY_MS;
    expect((await fetchPlace(callApi)).status).toBe(expectedStatus);
  },
);

test.for(['refuse', 'fail', 'hang', 'malformed'])(
  'provider fault "%s" is not remembered as a miss',
  async (fault, { testEnv, callApi }) => {
    testEnv.ratings.fault = fault;
    expect((await fetchPlace(callApi)).status).toBe(502);
    testEnv.ratings.fault = null;
    expect((await fetchPlace(callApi)).status).toBe(200);
  },
);

test('status 429 pauses all provider calls', async ({ testEnv, callApi }) => {
  testEnv.ratings.fault = 'throttle';
  await fetchPlace(callApi);
  await fetchPlace(callApi, '90000002');
  expect(testEnv.ratings.calls).toHaveLength(1);
});

test('PLACES_DAILY_BUDGET caps provider calls', async ({ testEnv }) => {
  const callApi = await startReplicaCaller(testEnv, { PLACES_DAILY_BUDGET: '2' });
  await fetchPlace(callApi);
  await fetchPlace(callApi, '90000002');
  expect(testEnv.ratings.calls).toHaveLength(2);
});

test('a website that is not http or https is dropped', async ({ testEnv, callApi }) => {
  testEnv.ratings.overrides = { attributes: { business_url: 'javascript:alert(1)' } };
  expect((await fetchPlace(callApi)).data.website).toBeNull();
});

test('PLACES_STARS_URL receives the rating in half steps', async ({ testEnv }) => {
  const callApi = await startReplicaCaller(testEnv, {
    PLACES_STARS_URL: 'https://images.example/{rating}.png',
  });
  testEnv.ratings.overrides = { rating: 4.3 };
  expect((await fetchPlace(callApi)).data.source.starsUrl).toBe('https://images.example/4.5.png');
});

test('placeId is null without a provider', async ({ testEnv }) => {
  const callApi = await startReplicaCaller(testEnv, {
    PLACES_URL: '',
    PLACES_KEY: '',
    PLACES_NAME: '',
  });
  expect((await callApi('GET /restaurants/90000001')).data.placeId).toBeNull();
});

test('the match call has the phone with its country code', async ({ testEnv, callApi }) => {
  await fetchPlace(callApi, '90000002');
  expect(testEnv.ratings.calls[0].searchParams.get('phone')).toBe('+12125550102');
});

test.for([
  ['+12125550102', 200],
  ['+12125550199', 404],
])(
  'a longer name with phone %s gives status %i',
  async ([phone, expectedStatus], { testEnv, callApi }) => {
    testEnv.ratings.overrides = { name: 'Drowsy Heron Pizza by the Slice', phone };
    expect((await fetchPlace(callApi, '90000002')).status).toBe(expectedStatus);
  },
);

test('a temporarily closed business is not open and has no hours', async ({ testEnv, callApi }) => {
  testEnv.ratings.overrides = { attributes: { business_temp_closed: true } };
  expect((await fetchPlace(callApi)).data).toMatchObject({
    temporarilyClosed: true,
    openNow: false,
    hours: null,
  });
});

const YELP_ENV = {
  DATABASE_URL: 'postgres://db.example/placard',
  PLACES_URL: 'https://api.yelp.com/v3',
  PLACES_KEY: 'key',
  PLACES_NAME: 'Yelp',
  PLACES_LOGO_URL: 'https://images.example/logo.png',
  PLACES_STARS_URL: 'https://images.example/{rating}.png',
};

test.for(['PLACES_LOGO_URL', 'PLACES_STARS_URL'])('Yelp requires %s', name => {
  expect(() => loadSettings({ ...YELP_ENV, [name]: '' })).toThrow(new RegExp(`^${name} must`));
});

test('Yelp with its logo and stars is accepted', () => {
  expect(() => loadSettings(YELP_ENV)).not.toThrow();
});
