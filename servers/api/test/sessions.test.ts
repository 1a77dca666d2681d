import { createApiCaller, takeMailedLink } from '@placard/dev/support/api.client';
import { DAY_MS } from '@placard/domain';
import { describe, expect } from 'vitest';
import {
  CREDENTIALS,
  EMAIL,
  selectRows,
  test,
  waitForEmptyQueue,
  waitForFailedJob,
} from './support/fixtures';

const NEW_PASSWORD = 'another-password';

const logIn = (callApi, fields = {}, clientAddress = '192.0.2.1') =>
  callApi('POST /auth/login', {
    body: { ...CREDENTIALS, ...fields },
    headers: { 'x-forwarded-for': clientAddress },
  });

const getSessionStatus = async (callApi, token) => (await callApi('GET /me', { token })).status;

test.beforeEach(({ token }) => expect(token).toMatch(/^[\w-]{43}$/));

describe('sign-up and login', () => {
  test('email ignores case and surrounding spaces', async ({ callApi }) => {
    expect((await logIn(callApi, { email: ' MEMBER@Placard.example ' })).data.user.email).toBe(
      EMAIL,
    );
  });

  test('simultaneous sign-ups with one address create one account', async ({ callApi }) => {
    const body = { ...CREDENTIALS, email: 'race@placard.example' };
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => callApi('POST /auth/signup', { body })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  test('a password is not truncated to 72 bytes', async ({ callApi }) => {
    const body = { email: 'long@placard.example', password: 'x'.repeat(72) };
    await callApi('POST /auth/signup', { body });
    expect((await logIn(callApi, body)).status).toBe(200);
    expect((await logIn(callApi, { ...body, password: 'x'.repeat(73) })).status).toBe(401);
  });

  test('an unknown address and a wrong password get the same response', async ({ callApi }) => {
    const wrongPassword = await logIn(callApi, { password: 'wrong-password' });
    const unknownAddress = await logIn(callApi, { email: 'nobody@placard.example' });
    expect(unknownAddress).toMatchObject({ status: 401, text: wrongPassword.text });
  });
});

describe('a session token', () => {
  test('is not stored in plain text', async ({ testEnv, token }) => {
    expect(JSON.stringify(await selectRows(testEnv.db, 'SELECT * FROM sessions'))).not.toContain(
      token,
    );
  });

  test('is rejected when altered', async ({ callApi, token }) => {
    expect(await getSessionStatus(callApi, `${token}x`)).toBe(401);
  });

  test('is rejected after logout', async ({ callApi, token }) => {
    await callApi('POST /auth/logout', { token });
    expect(await getSessionStatus(callApi, token)).toBe(401);
  });

  test('expires after 60 idle days', async ({ testEnv, callApi, token }) => {
    testEnv.time.shiftMs = 61 * DAY_MS;
    expect(await getSessionStatus(callApi, token)).toBe(401);
  });

  test('is extended by use', async ({ testEnv, callApi, token }) => {
    testEnv.time.shiftMs = 59 * DAY_MS;
    await getSessionStatus(callApi, token);
    testEnv.time.shiftMs = 118 * DAY_MS;
    expect(await getSessionStatus(callApi, token)).toBe(200);
  });
});

test('a repeated deletion reports that the account is deleted', async ({ callApi, token }) => {
  await callApi('DELETE /me', { token });
  expect((await callApi('DELETE /me', { token })).error.code).toBe('ACCOUNT_DELETED');
});

describe('login limits', () => {
  test('hold across replicas', async ({ testEnv, callApi }) => {
    const callReplica = createApiCaller((await testEnv.startReplica()).address);
    for (let attempt = 0; attempt < 10; attempt++)
      await logIn(callApi, { password: 'wrong-password' });
    const response = await logIn(callReplica);
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test("do not block the member's own client after guesses from many others", async ({
    callApi,
  }) => {
    await logIn(callApi);
    for (let host = 1; host <= 50; host++)
      await logIn(callApi, { password: 'wrong-password' }, `198.51.100.${host}`);
    expect((await logIn(callApi, {}, '198.51.100.99')).status).toBe(429);
    expect((await logIn(callApi)).status).toBe(200);
  });
});

describe('password reset', () => {
  async function requestResetToken(testEnv, callApi) {
    await callApi('POST /auth/reset', { body: { email: EMAIL } });
    return (await takeMailedLink(testEnv, '/reset-password')).token;
  }

  const confirmReset = async (callApi, token) =>
    (await callApi('POST /auth/reset/confirm', { body: { token, password: NEW_PASSWORD } })).status;

  test('responds 204 for an unknown address', async ({ callApi }) => {
    expect(
      (await callApi('POST /auth/reset', { body: { email: 'nobody@placard.example' } })).status,
    ).toBe(204);
  });

  test('revokes the previous password and sessions', async ({ testEnv, callApi, token }) => {
    await confirmReset(callApi, await requestResetToken(testEnv, callApi));
    expect(await getSessionStatus(callApi, token)).toBe(401);
    expect((await logIn(callApi)).status).toBe(401);
  });

  test('a token works once', async ({ testEnv, callApi }) => {
    const resetToken = await requestResetToken(testEnv, callApi);
    expect(await confirmReset(callApi, resetToken)).toBe(204);
    expect(await confirmReset(callApi, resetToken)).toBe(400);
  });

  test('checking a token reports whether it works, and does not use it', async ({
    testEnv,
    callApi,
  }) => {
    const body = { token: await requestResetToken(testEnv, callApi) };
    expect((await callApi('POST /auth/reset/check', { body })).status).toBe(204);
    expect(await confirmReset(callApi, body.token)).toBe(204);
    expect((await callApi('POST /auth/reset/check', { body })).status).toBe(400);
  });

  test("lets a member in from an address that others' failures have blocked", async ({
    testEnv,
    callApi,
  }) => {
    const address = '198.51.100.7';
    for (let index = 0; index < 100; index++)
      await logIn(callApi, { email: `other${index}@placard.example` }, address);
    expect((await logIn(callApi, {}, address)).status).toBe(429);
    const body = { token: await requestResetToken(testEnv, callApi), password: NEW_PASSWORD };
    await callApi('POST /auth/reset/confirm', { body, headers: { 'x-forwarded-for': address } });
    expect((await logIn(callApi, { password: NEW_PASSWORD }, address)).status).toBe(200);
  });

  test('a mail that gets a 550 is not retried and stores no token', async ({
    testEnv,
    callApi,
  }) => {
    testEnv.inbox.fault = 'refuse';
    await callApi('POST /auth/reset', { body: { email: EMAIL } });
    await waitForEmptyQueue(testEnv);
    expect(testEnv.inbox.attemptCount).toBe(1);
    expect((await testEnv.db.query('SELECT FROM mailed_tokens')).rowCount).toBe(0);
  });

  test('a token expires after 30 minutes', async ({ testEnv, callApi }) => {
    const resetToken = await requestResetToken(testEnv, callApi);
    testEnv.time.shiftMs = 31 * 60_000;
    expect(await confirmReset(callApi, resetToken)).toBe(400);
  });

  test('an altered token is rejected', async ({ testEnv, callApi }) => {
    expect(await confirmReset(callApi, `${await requestResetToken(testEnv, callApi)}x`)).toBe(400);
  });

  test('the link is built on PUBLIC_URL, not on request headers', async ({ testEnv, callApi }) => {
    await callApi('POST /auth/reset', {
      body: { email: EMAIL },
      headers: { 'x-forwarded-host': 'other.example' },
    });
    expect(new URL((await takeMailedLink(testEnv, '/reset-password')).url).origin).toBe(
      testEnv.env.PUBLIC_URL,
    );
  });

  test('is limited to three requests per address', async ({ callApi }) => {
    const statuses = [];
    for (let attempt = 0; attempt < 4; attempt++) {
      statuses.push((await callApi('POST /auth/reset', { body: { email: EMAIL } })).status);
    }
    expect(statuses).toEqual([204, 204, 204, 429]);
  });
});

test('debug logs contain no password, token, email, search text or position', async ({
  testEnv,
  callApi,
  token,
}) => {
  testEnv.inbox.fault = 'defer';
  await callApi('POST /auth/reset', { body: { email: EMAIL } });
  await callApi('GET /restaurants?q=secretquery&lat=40.7123&lng=-73.9', { token });
  await waitForFailedJob(testEnv);

  const log = testEnv.logLines.join('');
  expect(log).toContain('/restaurants');
  for (const secret of [CREDENTIALS.password, token, EMAIL, 'secretquery', 'lat=']) {
    expect(log).not.toContain(secret);
  }
});
