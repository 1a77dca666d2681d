import { DAY_MS } from '@placard/domain';
import { encodeDirectory } from '@placard/domain/directory';
import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { buildListing } from '../../../packages/domain/test/support/builders';
import { createCityApi } from '../services/api/city.api';
import { createDirectoryService } from '../services/directory/directory.service';
import { createDirectoryStorage } from '../services/directory/directory.storage';

const META = { source: 'Fixtures', lastRefreshedAt: 'import-2' };

const sendRequest = vi.fn();
let service;

async function queueBlock(lastRefreshedAt, restaurantId) {
  const blocks = await encodeDirectory([buildListing({ id: restaurantId })]);
  const data = { format: 1, lastRefreshedAt, blockCount: 2, blocks };
  sendRequest.mockResolvedValueOnce({
    status: 200,
    headers: { etag: lastRefreshedAt },
    data: { data },
  });
}

const listIds = () => [...service.store.getState().directory.listingsById.keys()];

beforeEach(async () => {
  const storage = createAsyncStorage('directory');
  await storage.clear();
  service = createDirectoryService(createCityApi({ sendRequest }), createDirectoryStorage(storage));
  await queueBlock('import-1', '1');
  await queueBlock('import-1', '2');
  await service.syncDirectory(META);
  sendRequest.mockReset();
  vi.setSystemTime(Date.now() + DAY_MS);
});
afterEach(() => vi.useRealTimers());

test('all blocks are downloaded', () => {
  expect(listIds()).toEqual(['1', '2']);
});

test('blocks from two imports are not mixed', async () => {
  await queueBlock('import-2', '3');
  await queueBlock('import-3', '4');
  await service.syncDirectory(META);
  expect(listIds()).toEqual(['1', '2']);
});

test('after a day, one conditional request revalidates the directory', async () => {
  sendRequest.mockResolvedValue({ status: 304 });
  await service.syncDirectory(META);
  await service.syncDirectory(META);
  expect(sendRequest.mock.calls).toMatchObject([[{ headers: { 'If-None-Match': 'import-1' } }]]);
});
