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
