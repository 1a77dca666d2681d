import fc from 'fast-check';
import { expect } from 'vitest';
import { CREDENTIALS, test } from './support/fixtures';

const VALID_FIELDS = {
  ...CREDENTIALS,
  token: 'token',
  identityToken: 'a.b.c',
  nonce: 'nonce',
  authorizationCode: 'code',
  enabled: false,
  grade: 'A',
  status: 'open',
  closedDate: '2026-01-01',
  listed: true,
  message: 'A valid feedback message.',
  replyEmail: null,
  appVersion: '1',
  restaurantId: '1',
};

const EDGE_STRINGS = [
  '',
  '\0',
  'abcdefgh\0ijkl',
  'abcdefghijkl\ud800',
  'constructor',
  '__proto__',
  '1e999',
  '-1',
  '9'.repeat(40),
  "'; --",
  '2026-02-30',
  'x'.repeat(3000),
];
const RAW_URL_PARTS = [
  '%00',
  '%ED%A0%80',
  '%',
  '%FF',
  '90000001',
  '1&limit=2&q=a&q=b',
  'NaN',
  'Infinity',
];

const badStrings = fc.oneof(fc.constantFrom(...EDGE_STRINGS), fc.string({ unit: 'binary' }));
const badValues = fc.oneof(badStrings, fc.jsonValue());
const badUrlParts = fc.oneof(
  fc.constantFrom(...RAW_URL_PARTS),
  badStrings.map(text => encodeURIComponent(text.toWellFormed())),
);

/** Generates requests for one OpenAPI operation, with one bad parameter or body field each. */
function buildRequestArbitrary(path, { parameters = [], requestBody }) {
  const queryNames = parameters
    .filter(parameter => parameter.in === 'query')
    .map(({ name }) => name);
  const fieldNames = Object.keys(requestBody?.content['application/json'].schema.properties ?? {});
  const urls = fc
    .tuple(
      fc.oneof(fc.constant('90000001'), badUrlParts),
      fc.constantFrom('other', ...queryNames),
      badUrlParts,
    )
    .map(([id, name, value]) => `${path.replace(/\{\w+\}/, id)}?grade=A&${name}=${value}`);
  const bodies = requestBody
    ? fc.oneof(
        {
          arbitrary: fc
            .tuple(fc.constantFrom(...fieldNames), badValues)
            .map(([name, value]) => ({ ...VALID_FIELDS, [name]: value })),
          weight: 5,
        },
        badValues,
      )
    : fc.constant(undefined);
  return fc.tuple(urls, bodies, fc.ipV4());
}

test('generated bad input to every route never causes a server error', async ({
  callApi,
  token,
}) => {
  const { paths } = await callApi('GET /openapi.json');
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      const endsSession = path === '/auth/logout' || (method === 'delete' && path === '/me');
      const property = fc.asyncProperty(
        buildRequestArbitrary(path, operation),
        async ([url, body, clientAddress]) => {
          // Varying the client address keeps rate limits from masking the handlers.
          const options = {
            body,
            token: endsSession ? undefined : token,
            headers: { 'x-forwarded-for': clientAddress },
          };
          const response = await callApi(`${method.toUpperCase()} ${url}`, options);
          expect(response.status).toBeLessThan(500);
          expect(response.text).not.toContain('node_modules');
        },
      );
      await fc.assert(property, { seed: 20260720, numRuns: 80 });
    }
  }
});

test('a body over 32 kB is rejected with status 413', async ({ callApi }) => {
  expect(await callApi('POST /feedback', { body: { message: 'x'.repeat(40_000) } })).toMatchObject({
    status: 413,
    error: { message: 'The request is over the limit of 32 kB.' },
  });
});

test.for([
  ['truncated JSON', '{"message":'],
  ['deeply nested JSON', `{"message":${'['.repeat(15_000)}${']'.repeat(15_000)}}`],
  ['a __proto__ key', '{"__proto__":{"admin":true},"message":"A valid message."}'],
])('a body with %s is rejected with status 400', async ([, body], { testEnv }) => {
  const response = await fetch(`${testEnv.server.address}/feedback`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
  expect(response.status).toBe(400);
});
