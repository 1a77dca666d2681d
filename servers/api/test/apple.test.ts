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

const signInWithApple = async (world, callApi, claims = {}) =>
  callApi('POST /auth/apple', { body: await buildCredential(world, claims) });

describe('an identity token is rejected', () => {
  test.for([
    { iss: 'https://other.example' },
    { aud: 'com.other.app' },
    { exp: 1_000_000 },
    { nonce: 'other' },
    { nonce: undefined },
  ])('with claim %o', async (claims, { world, callApi }) => {
    expect((await signInWithApple(world, callApi, claims)).status).toBe(401);
  });

  test("with another token's signature", async ({ world, callApi }) => {
    const body = await buildCredential(world);
    const otherSignature = (await buildCredential(world)).identityToken.split('.')[2];
    body.identityToken = body.identityToken.replace(/[^.]+$/, otherSignature);
    expect((await callApi('POST /auth/apple', { body })).status).toBe(401);
  });

  test('on its second use', async ({ world, callApi }) => {
    const body = await buildCredential(world);
    expect((await callApi('POST /auth/apple', { body })).status).toBe(200);
    expect((await callApi('POST /auth/apple', { body })).status).toBe(401);
  });
});

test('accounts are keyed on sub', async ({ world, callApi }) => {
  const first = await signInWithApple(world, callApi);
  const second = await signInWithApple(world, callApi, { email: undefined });
  expect(second.data.user.id).toBe(first.data.user.id);
});

test.for([{ email: undefined }, { email_verified: 'false' }, { email_verified: undefined }])(
  'no address is stored with claim %o',
  async (claims, { world, callApi }) => {
    expect((await signInWithApple(world, callApi, claims)).data.user.email).toBeNull();
  },
);

describe('with an existing account for the verified address', () => {
  test('that account is joined', async ({ world, callApi, token }) => {
    const expectedId = (await callApi('GET /me', { token })).data.id;
    expect((await signInWithApple(world, callApi)).data.user.id).toBe(expectedId);
  });

  test('an unconfirmed account loses its password and sessions', async ({
    world,
    callApi,
    token,
  }) => {
    await signInWithApple(world, callApi);
    expect((await callApi('GET /me', { token })).status).toBe(401);
    expect((await callApi('POST /auth/login', { body: CREDENTIALS })).status).toBe(401);
  });

  test('a confirmed account keeps its password and sessions', async ({ world, callApi, token }) => {
    await world.db.query('UPDATE users SET email_confirmed = true');
    await signInWithApple(world, callApi);
    expect((await callApi('GET /me', { token })).status).toBe(200);
    expect((await callApi('POST /auth/login', { body: CREDENTIALS })).status).toBe(200);
  });
});

test('deletion succeeds while Apple is down, and the revocation is retried', async ({
  world,
  callApi,
}) => {
  const { token } = (await signInWithApple(world, callApi)).data;
  await waitForEmptyQueue(world);
  world.apple.fault = 'fail';
  expect((await callApi('DELETE /me', { token })).status).toBe(204);

  await waitForFailedJob(world);
  world.apple.fault = null;
  await waitUntil(() => world.apple.revoked.length);
  expect(world.apple.revoked).toEqual(world.apple.granted);
});

test.for(['fail', 'hang'])(
  'Apple fault "%s" affects only Apple sign-in',
  async (fault, { world, callApi }) => {
    world.apple.fault = fault;
    const appleResponse = signInWithApple(world, callApi);
    expect((await callApi('POST /auth/signup', { body: CREDENTIALS })).status).toBe(200);
    expect((await appleResponse).status).toBe(502);
  },
);
