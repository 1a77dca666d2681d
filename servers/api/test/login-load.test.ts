import { waitUntil } from '@placard/dev/support/api.client';
import bcrypt from 'bcrypt';
import { expect, vi } from 'vitest';
import { CREDENTIALS, test as base } from './support/fixtures';

const FLOOD_SIZE = 90;
const MAX_QUEUED_PER_CLIENT = 20;
const FLOOD_ADDRESS = '198.51.100.7';

const logIn = (callApi, address, fields = {}) =>
  callApi('POST /auth/login', {
    body: { ...CREDENTIALS, ...fields },
    headers: { 'x-forwarded-for': address },
  });

/** Waits until logins for `accountCount` accounts are each queued for hashing or refused. */
async function waitForLogins(testEnv, accountCount) {
  const sql = `SELECT FROM rate_limits WHERE key LIKE 'failedLoginsPerAccount%'`;
  await waitUntil(async () => (await testEnv.db.query(sql)).rowCount === accountCount);
  // The server's pool is idle once it has received that last write, after which the login is queued.
  const { db } = testEnv.server.context;
  await waitUntil(() => db.idleCount === db.totalCount);
}

const test = base.extend({
  /** Sends FLOOD_SIZE logins from one address, whose hashing is paused until `resume`. */
  flood: async ({ testEnv, callApi }, use) => {
    await callApi('POST /auth/signup', { body: CREDENTIALS });
    let resolveHash;
    const pausedHash = new Promise(resolve => (resolveHash = resolve));
    const hashSpy = vi.spyOn(bcrypt, 'hash').mockReturnValue(pausedHash);
    const requests = Array.from({ length: FLOOD_SIZE }, (_, index) =>
      logIn(callApi, FLOOD_ADDRESS, { email: `other${index}@placard.example` }),
    );
    await waitForLogins(testEnv, FLOOD_SIZE);
    function resume() {
      resolveHash('');
      return Promise.all(requests);
    }
    await use({ resume, hashSpy });
    await resume();
    vi.restoreAllMocks();
  },
});

test("another client's login waits for one of the flood's hashes", async ({
  testEnv,
  callApi,
  flood,
}) => {
  const compareSpy = vi.spyOn(bcrypt, 'compare');
  const response = logIn(callApi, '198.51.100.8');
  await waitForLogins(testEnv, FLOOD_SIZE + 1);
  await flood.resume();
  expect((await response).status).toBe(200);
  expect(compareSpy.mock.invocationCallOrder[0]).toBeLessThan(
    flood.hashSpy.mock.invocationCallOrder[1],
  );
});

test('a login past the queue limit gets a busy reply', async ({ flood }) => {
  const responses = await flood.resume();
  const busyResponses = responses.filter(({ error }) => error.message.includes('busy'));
  expect(busyResponses).toHaveLength(FLOOD_SIZE - MAX_QUEUED_PER_CLIENT);
});

test('busy replies do not count as failed logins', async ({ callApi, flood }) => {
  for (let attempt = 0; attempt < 12; attempt++) {
    expect((await logIn(callApi, FLOOD_ADDRESS)).status).toBe(429);
  }
  await flood.resume();
  expect((await logIn(callApi, FLOOD_ADDRESS)).status).toBe(200);
});
