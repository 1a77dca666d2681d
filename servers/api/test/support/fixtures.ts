import { createApiCaller, TEST_PASSWORD, waitUntil } from '@placard/dev/support/api.client';
import { startTestEnvironment } from '@placard/dev/support/test.environment';
import { test as base } from 'vitest';

export const EMAIL = 'member@placard.example';
export const CREDENTIALS = { email: EMAIL, password: TEST_PASSWORD };

export const test = base.extend({
  // Vitest requires the first parameter to be an object pattern.
  // eslint-disable-next-line no-empty-pattern
  testEnv: async ({}, use) => {
    const testEnv = await startTestEnvironment({ TRUST_PROXY: '127.0.0.1' });
    await use(testEnv);
    await testEnv.stop();
  },
  callApi: ({ testEnv }, use) => use(createApiCaller(testEnv.server.address)),
  /** The session token of a new account with CREDENTIALS. */
  token: async ({ callApi }, use) => use(await signUp(callApi, EMAIL)),
});

export async function signUp(callApi, email) {
  return (await callApi('POST /auth/signup', { body: { ...CREDENTIALS, email } })).data.token;
}

export async function selectRows(db, sql) {
  return (await db.query(sql)).rows;
}

export function waitForEmptyQueue({ db }) {
  return waitUntil(async () => (await db.query('SELECT FROM graphile_worker.jobs')).rowCount === 0);
}

export function waitForFailedJob({ db }) {
  return waitUntil(
    async () =>
      (await db.query('SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL')).rowCount,
  );
}
