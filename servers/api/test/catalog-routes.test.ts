import { ServerResponse } from 'node:http';
import { addDowngrade } from '@placard/dev/support/api.client';
import { BLOCK_COUNT, decodePart } from '@placard/domain/catalog';
import { expect, onTestFinished, vi } from 'vitest';
import { getCatalogChanges } from '../src/services/catalog/part.service';
import { test } from './support/fixtures';

const getVersion = async callApi => (await callApi('GET /meta')).data.catalogVersion;

/** Runs an import, and returns the changes since the version before it. */
async function importChanges(testEnv, callApi) {
  const since = await getVersion(callApi);
  await testEnv.runImport();
  return (await callApi(`GET /catalog/changes?since=${since}`)).data;
}

test('the blocks hold each restaurant once', async ({ testEnv, callApi }) => {
  const entries = [];
  for (let index = 0; index < BLOCK_COUNT; index++) {
    entries.push(...(await decodePart((await callApi(`GET /catalog/blocks/${index}`)).data)));
  }
  expect(entries.map(({ id }) => id).sort()).toEqual(
    Object.values(testEnv.city).map(({ camis }) => camis),
  );
});

test('the changes hold only changed and unlisted restaurants', async ({ testEnv, callApi }) => {
  addDowngrade(testEnv, testEnv.city.gradeA);
  delete testEnv.city.gradeB;
  expect(await decodePart(await importChanges(testEnv, callApi))).toMatchObject([
    { id: '90000001', listed: true },
    { id: '90000002', listed: false },
  ]);
});

test('the changes hold only new violation descriptions', async ({ testEnv, callApi }) => {
  testEnv.city.gradeA.visits[1].codes.push('04N');
  const { descriptions } = await importChanges(testEnv, callApi);
  expect(Object.values(descriptions)).toEqual([expect.stringMatching(/flies/i)]);
});

test('an unknown version gets status 410', async ({ callApi }) => {
  expect(await callApi('GET /catalog/changes?since=unknown')).toMatchObject({
    status: 410,
    error: { code: 'VERSION_GONE' },
  });
});

test('a replica that is behind the device asks it to retry', async ({ testEnv, callApi }) => {
  const { context } = testEnv.server;
  const previousSnapshot = context.catalog.snapshot;
  await testEnv.runImport();
  await expect(
    getCatalogChanges(context, previousSnapshot, await getVersion(callApi)),
  ).rejects.toMatchObject({ statusCode: 503 });
});

test('turning ratings off is a new version without changed restaurants', async ({
  testEnv,
  callApi,
}) => {
  const since = await getVersion(callApi);
  const replica = await testEnv.startReplica({}, { ratings: null });
  const { data } = (await replica.app.inject(`/catalog/changes?since=${since}`)).json();
  expect(data.header.version).not.toBe(since);
  expect(data).toMatchObject({ header: { hasRatings: false }, columns: { id: '' } });
});

test('a block index out of range gets status 400', async ({ callApi }) => {
  expect((await callApi(`GET /catalog/blocks/${BLOCK_COUNT}`)).status).toBe(400);
});

test('a client without gzip gets the same block', async ({ callApi }) => {
  const plain = await callApi('GET /catalog/blocks/2', {
    headers: { 'accept-encoding': 'identity' },
  });
  expect(plain.headers.get('content-encoding')).toBeNull();
  expect(plain.text).toBe((await callApi('GET /catalog/blocks/2')).text);
});

// A socket keeps its body until the client reads it, so a copy for each request would be unbounded.
test('uncompressed downloads of a block share one buffer', async ({ callApi }) => {
  const endSpy = vi.spyOn(ServerResponse.prototype, 'end');
  onTestFinished(() => endSpy.mockRestore());
  const headers = { 'accept-encoding': 'identity' };
  await Promise.all(
    Array.from({ length: 20 }, () => callApi('GET /catalog/blocks/0', { headers })),
  );
  const bodies = endSpy.mock.calls.map(([body]) => body).filter(Buffer.isBuffer);
  expect(bodies).toHaveLength(20);
  expect(new Set(bodies).size).toBe(1);
});
