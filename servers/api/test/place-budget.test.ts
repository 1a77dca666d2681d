import { createApiCaller } from '@placard/dev/support/api.client';
import { DAY_MS } from '@placard/domain';
import { expect } from 'vitest';
import { selectRows, test as base } from './support/fixtures';

const HOUR_MS = 3_600_000;
const OTHER_ADDRESS = '198.51.100.8';
const PAUSE_KEY = 'ratings:pause';

const test = base.extend({
  /** Requests the fixture restaurant at `index`. A client has 5 lookups an hour and 6 a day. */
  fetchStatus: async ({ testEnv }, use) => {
    testEnv.time.shiftMs = DAY_MS - (Date.now() % DAY_MS);
    const { address } = await testEnv.startReplica({
      TRUST_PROXY: 'loopback',
      PLACES_DAILY_BUDGET: '100',
      PLACES_CLIENT_PERCENT_PER_HOUR: '10',
      PLACES_CLIENT_PERCENT_PER_DAY: '12',
    });
    await use(async (index, clientAddress = '198.51.100.7') => {
      const headers = { 'x-forwarded-for': clientAddress };
      return (await createApiCaller(address)(`GET /place/${90000001 + index}`, { headers })).status;
    });
  },
});

async function fetchStatuses(fetchStatus, count) {
  const statuses = [];
  for (let index = 0; index < count; index++) statuses.push(await fetchStatus(index));
  return statuses;
}

const expirePause = ({ db }) =>
  db.query('UPDATE rate_limits SET expire = 1 WHERE key = $1', [PAUSE_KEY]);

test('a client past its hourly share is refused', async ({ fetchStatus }) => {
  expect(await fetchStatuses(fetchStatus, 6)).toEqual([200, 200, 200, 200, 200, 429]);
});

test('a client past its share still gets cached ratings', async ({ fetchStatus }) => {
  await fetchStatuses(fetchStatus, 6);
  expect(await fetchStatus(0)).toBe(200);
});

test("a client's refusal does not reach another's concurrent request", async ({ fetchStatus }) => {
  await fetchStatuses(fetchStatus, 6);
  const [, status] = await Promise.all([fetchStatus(5), fetchStatus(5, OTHER_ADDRESS)]);
  expect(status).toBe(200);
});

test('the next hour allows the rest of the daily share', async ({ testEnv, fetchStatus }) => {
  await fetchStatuses(fetchStatus, 8);
  testEnv.time.shiftMs += HOUR_MS;
  expect([await fetchStatus(5), await fetchStatus(6)]).toEqual([200, 429]);
});

test.for(['refuse', 'fail', 'hang'])(
  'provider fault "%s" pauses calls after three failures',
  async (fault, { testEnv, fetchStatus }) => {
    testEnv.ratings.fault = fault;
    await fetchStatuses(fetchStatus, 5);
    expect(testEnv.ratings.calls).toHaveLength(3);
  },
);

test('repeated failures of one restaurant cause no pause', async ({ testEnv, fetchStatus }) => {
  testEnv.ratings.fault = 'malformed';
  for (let attempt = 0; attempt < 4; attempt++) await fetchStatus(0);
  testEnv.ratings.fault = null;
  expect(await fetchStatus(1, OTHER_ADDRESS)).toBe(200);
});

test('cached ratings are served during a pause', async ({ testEnv, fetchStatus }) => {
  await fetchStatus(0);
  testEnv.ratings.fault = 'fail';
  await fetchStatuses(fetchStatus, 4);
  expect(await fetchStatus(0)).toBe(200);
});

test('calls resume after a pause', async ({ testEnv, fetchStatus }) => {
  testEnv.ratings.fault = 'fail';
  await fetchStatuses(fetchStatus, 8);
  testEnv.ratings.fault = null;
  await expirePause(testEnv);
  expect(await fetchStatus(0)).toBe(200);
});

test('a failure after a pause starts a longer one', async ({ testEnv, fetchStatus }) => {
  testEnv.ratings.fault = 'fail';
  await fetchStatuses(fetchStatus, 3);
  await expirePause(testEnv);
  await fetchStatus(3);
  const [{ expire }] = await selectRows(
    testEnv.db,
    `SELECT expire FROM rate_limits WHERE key = '${PAUSE_KEY}'`,
  );
  expect(Number(expire) - Date.now()).toBeGreaterThan(60_000);
});
