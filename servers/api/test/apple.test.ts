import { hash, randomUUID } from 'node:crypto';
import { waitUntil } from '@placard/dev/support/api.client';
import { describe, expect } from 'vitest';
import { CREDENTIALS, EMAIL, test, waitForEmptyQueue, waitForFailedJob } from './support/fixtures';

async function buildCredential({ apple }, claims = {}) {
  const nonce = randomUUID();
  const identityToken = await apple.sign({
    sub: 'apple-user',
    nonce: hash('sha256', nonce),
    email: EMAIL,
    email_verified: true,
    ...claims,
  });
  return { identityToken, nonce, authorizationCode: apple.issueCode() };
}

const signInWithApple = async (testEnv, callApi, claims = {}) =>
  callApi('POST /auth/apple', { body: await buildCredential(testEnv, claims) });

describe('an identity token is rejected', () => {
  test.for([
    { iss: 'https://other.example' },
    { aud: 'com.other.app' },
    { exp: 1_000_000 },
    { nonce: 'other' },
    { nonce: undefined },
  ])('with claim %o', async (claims, { testEnv, callApi }) => {
    expect((await signInWithApple(testEnv, callApi, claims)).status).toBe(401);
  });

  test("with another token's signature", async ({ testEnv, callApi }) => {
    const body = await buildCredential(testEnv);
    const otherSignature = (await buildCredential(testEnv)).identityToken.split('.')[2];
    body.identityToken = body.identityToken.replace(/[^.]+$/, otherSignature);
    expect((await callApi('POST /auth/apple', { body })).status).toBe(401);
  });

  test('on its second use', async ({ testEnv, callApi }) => {
    const body = await buildCredential(testEnv);
    expect((await callApi('POST /auth/apple', { body })).status).toBe(200);
    expect((await callApi('POST /auth/apple', { body })).status).toBe(401);
  });
});

test('accounts are keyed on sub', async ({ testEnv, callApi }) => {
  const first = await signInWithApple(testEnv, callApi);
  const second = await signInWithApple(testEnv, callApi, { email: undefined });
  expect(second.data.user.id).toBe(first.data.user.id);
});

test.for([{ email: undefined }, { email_verified: 'false' }, { email_verified: undefined }])(
  'no address is stored with claim %o',
  async (claims, { testEnv, callApi }) => {
    expect((await signInWithApple(testEnv, callApi, claims)).data.user.email).toBeNull();
  },
);

describe('with an existing account for the verified address', () => {
  test('that account is joined', async ({ testEnv, callApi, token }) => {
    const expectedId = (await callApi('GET /me', { token })).data.id;
    expect((await signInWithApple(testEnv, callApi)).data.user.id).toBe(expectedId);
  });

  test('an unconfirmed account loses its password and sessions', async ({
    testEnv,
    callApi,
    token,
  }) => {
    await signInWithApple(testEnv, callApi);
    expect((await callApi('GET /me', { token })).status).toBe(401);
    expect((await callApi('POST /auth/login', { body: CREDENTIALS })).status).toBe(401);
  });

  test('the loss of the password is reported in the response and by mail', async ({
    testEnv,
    callApi,
  }) => {
    await callApi('POST /auth/signup', { body: CREDENTIALS });
    expect((await signInWithApple(testEnv, callApi)).data.passwordRemoved).toBe(true);
    await waitForEmptyQueue(testEnv);
    expect(testEnv.inbox.messages).toMatchObject([
      { text: expect.stringContaining('/forgot-password') },
    ]);
  });

  test('a confirmed account keeps its password and sessions', async ({
    testEnv,
    callApi,
    token,
  }) => {
    await testEnv.db.query('UPDATE users SET email_confirmed = true');
    await signInWithApple(testEnv, callApi);
    expect((await callApi('GET /me', { token })).status).toBe(200);
    expect((await callApi('POST /auth/login', { body: CREDENTIALS })).status).toBe(200);
  });
});

test("Apple's verified address needs no confirmation for alerts", async ({ testEnv, callApi }) => {
  const { token } = (await signInWithApple(testEnv, callApi)).data;
  const { data } = await callApi('PUT /me/alerts', { token, body: { enabled: true } });
  expect(data).toMatchObject({ alerts: true, emailConfirmed: true });
});

describe('a server-to-server notification', () => {
  function signNotification({ apple, clock }, type, claims = {}) {
    const events = JSON.stringify({ type, sub: 'apple-user' });
    return apple.sign({
      iat: Math.floor(clock().getTime() / 1000),
      jti: randomUUID(),
      events,
      ...claims,
    });
  }

  /** Signs in, delivers `payload`, and returns the status of a request with that session. */
  async function getStatusAfter(testEnv, callApi, payload) {
    const { token } = (await signInWithApple(testEnv, callApi)).data;
    await callApi('POST /auth/apple/notifications', { body: { payload } });
    return (await callApi('GET /me', { token })).status;
  }

  test.for([
    ['consent-revoked', 401],
    ['account-deleted', 401],
    ['email-disabled', 200],
  ])(
    'of type %s leaves the session with status %i',
    async ([type, expectedStatus], { testEnv, callApi }) => {
      expect(await getStatusAfter(testEnv, callApi, await signNotification(testEnv, type))).toBe(
        expectedStatus,
      );
    },
  );

  test("for another app's audience ends no session", async ({ testEnv, callApi }) => {
    const payload = await signNotification(testEnv, 'consent-revoked', { aud: 'com.other.app' });
    expect(await getStatusAfter(testEnv, callApi, payload)).toBe(200);
  });

  test('that is repeated does not end a later session', async ({ testEnv, callApi }) => {
    const payload = await signNotification(testEnv, 'consent-revoked');
    await getStatusAfter(testEnv, callApi, payload);
    expect(await getStatusAfter(testEnv, callApi, payload)).toBe(200);
  });
});

test('a refused authorization code leaves the session valid', async ({ testEnv, callApi }) => {
  const body = { ...(await buildCredential(testEnv)), authorizationCode: 'unknown' };
  const { token } = (await callApi('POST /auth/apple', { body })).data;
  await waitForFailedJob(testEnv);
  expect((await callApi('GET /me', { token })).status).toBe(200);
});

test('deletion succeeds while Apple is down, and the revocation is retried', async ({
  testEnv,
  callApi,
}) => {
  const { token } = (await signInWithApple(testEnv, callApi)).data;
  await waitForEmptyQueue(testEnv);
  testEnv.apple.fault = 'fail';
  expect((await callApi('DELETE /me', { token })).status).toBe(204);

  await waitForFailedJob(testEnv);
  testEnv.apple.fault = null;
  await waitUntil(() => testEnv.apple.revoked.length);
  expect(testEnv.apple.revoked).toEqual(testEnv.apple.granted);
});

test.for(['fail', 'hang'])(
  'Apple fault "%s" affects only Apple sign-in',
  async (fault, { testEnv, callApi }) => {
    testEnv.apple.fault = fault;
    const appleResponse = signInWithApple(testEnv, callApi);
    expect((await callApi('POST /auth/signup', { body: CREDENTIALS })).status).toBe(200);
    expect((await appleResponse).status).toBe(502);
  },
);
