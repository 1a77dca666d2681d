import { createApiCaller } from '@placard/dev/support/api.client';
import { DAY_MS } from '@placard/domain';
import { expect } from 'vitest';
import { tidy } from '../src/jobs/runner';
import { selectRows, test } from './support/fixtures';

async function fetchPlace(callApi, restaurantId = '90000001') {
  const { placeId } = (await callApi(`GET /restaurants/${restaurantId}`)).data;
  return callApi(`GET /place/${placeId}`);
}

const startReplicaCaller = async (world, env) =>
  createApiCaller((await world.startReplica(env)).address);

test("a match returns the provider's rating, review count and price", async ({
  world,
  callApi,
}) => {
  world.ratings.overrides = { rating: 4.3, review_count: 212, price: '$$' };
  expect((await fetchPlace(callApi)).data).toMatchObject({
    rating: 4.3,
    reviewCount: 212,
    priceLevel: 2,
    source: { name: 'Sample Reviews' },
  });
});

test('simultaneous requests share one match call and one detail call', async ({
  world,
  callApi,
}) => {
  await Promise.all(Array.from({ length: 8 }, () => fetchPlace(callApi)));
  expect(world.ratings.calls).toHaveLength(2);
});

test('content is served from the cache within 24 hours', async ({ world, callApi }) => {
  await fetchPlace(callApi);
  world.time.shiftMs = 23 * 3_600_000;
  world.ratings.fault = 'fail';
  expect((await fetchPlace(callApi)).status).toBe(200);
});

test('expired content is not a fallback for a failure', async ({ world, callApi }) => {
  await fetchPlace(callApi);
  world.time.shiftMs = DAY_MS;
  world.ratings.fault = 'fail';
  expect((await fetchPlace(callApi)).status).toBe(502);
});

test('expired content is deleted', async ({ world, callApi }) => {
  await fetchPlace(callApi);
  world.time.shiftMs = DAY_MS;
  await tidy(world.server.context);
  expect(await selectRows(world.db, 'SELECT * FROM place_infos')).toEqual([]);
});

test.for([
  { name: 'Previous Tenant' },
  { location: { address1: '99 Broadway' } },
  { is_closed: true },
])('a candidate with %o is not a match', async (overrides, { world, callApi }) => {
  world.ratings.overrides = overrides;
  expect((await fetchPlace(callApi)).status).toBe(404);
});

test.for([
  [6, 404],
  [8, 200],
])('%i days after a miss the status is %i', async ([days, expectedStatus], { world, callApi }) => {
  world.ratings.overrides = { name: 'Previous Tenant' };
  await fetchPlace(callApi);
  world.ratings.overrides = {};
  world.time.shiftMs = days * DAY_MS;
  expect((await fetchPlace(callApi)).status).toBe(expectedStatus);
});

test.for(['fail', 'hang', 'malformed'])(
  'provider fault "%s" is not remembered as a miss',
  async (fault, { world, callApi }) => {
    world.ratings.fault = fault;
    expect((await fetchPlace(callApi)).status).toBe(502);
    world.ratings.fault = null;
    expect((await fetchPlace(callApi)).status).toBe(200);
  },
);

test('status 429 pauses all provider calls', async ({ world, callApi }) => {
  world.ratings.fault = 'throttle';
  await fetchPlace(callApi);
  await fetchPlace(callApi, '90000002');
  expect(world.ratings.calls).toHaveLength(1);
});

test('PLACES_DAILY_BUDGET caps provider calls', async ({ world }) => {
  const callApi = await startReplicaCaller(world, { PLACES_DAILY_BUDGET: '2' });
  await fetchPlace(callApi);
  await fetchPlace(callApi, '90000002');
  expect(world.ratings.calls).toHaveLength(2);
});

test('a website that is not http or https is dropped', async ({ world, callApi }) => {
  world.ratings.overrides = { attributes: { business_url: 'javascript:alert(1)' } };
  expect((await fetchPlace(callApi)).data.website).toBeNull();
});

test('PLACES_STARS_URL receives the rating in half steps', async ({ world }) => {
  const callApi = await startReplicaCaller(world, {
    PLACES_STARS_URL: 'https://images.example/{rating}.png',
  });
  world.ratings.overrides = { rating: 4.3 };
  expect((await fetchPlace(callApi)).data.source.starsUrl).toBe('https://images.example/4.5.png');
});

test('placeId is null without a provider', async ({ world }) => {
  const callApi = await startReplicaCaller(world, {
    PLACES_URL: '',
    PLACES_KEY: '',
    PLACES_NAME: '',
  });
  expect((await callApi('GET /restaurants/90000001')).data.placeId).toBeNull();
});
