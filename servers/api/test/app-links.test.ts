import { createApiCaller } from '@placard/dev/support/api.client';
import { PAGES } from '@placard/domain';
import { expect } from 'vitest';
import { test } from './support/fixtures';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';
const IOS_APP_ID = 'LOCALTEAM1.com.placardnyc.app';
const FINGERPRINTS = ['AB', 'CD'].map(pair => Array(32).fill(pair).join(':'));

async function fetchFile(testEnv, path) {
  const replica = await testEnv.startReplica({
    IOS_APP_ID,
    ANDROID_CERT_FINGERPRINTS: FINGERPRINTS.join(', ').toLowerCase(),
  });
  const { text, headers } = await createApiCaller(replica.address)(`GET ${path}`);
  expect(headers.get('content-type')).toContain('application/json');
  return JSON.parse(text);
}

test.for([APPLE_PATH, ANDROID_PATH])('%s is 404 without its setting', async (path, { callApi }) => {
  expect((await callApi(`GET ${path}`)).status).toBe(404);
});

test("Apple's file claims the app's pages, and nothing of Apple's redirect flow or the API", async ({
  testEnv,
}) => {
  const [{ appIDs, components }] = (await fetchFile(testEnv, APPLE_PATH)).applinks.details;
  const isClaimed = path =>
    components.some(component => new RegExp(`^${component['/'].replace('*', '.*')}$`).test(path));
  const paths = [...Object.values(PAGES), '/auth/apple/return', '/reference', '/restaurants/1'];
  expect(appIDs).toEqual([IOS_APP_ID]);
  expect(paths.filter(path => !isClaimed(path))).toEqual([
    '/sign-in',
    '/auth/apple/return',
    '/reference',
    '/restaurants/1',
  ]);
});

test("Android's file lists every signing certificate", async ({ testEnv }) => {
  expect(await fetchFile(testEnv, ANDROID_PATH)).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.placardnyc.app',
        sha256_cert_fingerprints: FINGERPRINTS,
      },
    },
  ]);
});

test.for(['IOS_APP_ID', 'ANDROID_CERT_FINGERPRINTS'])(
  'a malformed %s is refused by name',
  async (name, { testEnv }) => {
    await expect(testEnv.startReplica({ [name]: 'com.placardnyc.app' })).rejects.toThrow(name);
  },
);
