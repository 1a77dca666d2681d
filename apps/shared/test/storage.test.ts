import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createDirectoryStorage } from '../services/directory/directory.storage';
import { createBoundedStorage } from '../services/storage/bounded.storage';
import { createRetryingStorage } from '../services/storage/persisted.store';
import { createRecentSearches } from '../services/stores/recent-searches.store';

let storage;
beforeEach(() => {
  clearAllMockStorages();
  storage = createAsyncStorage('test');
});

describe('bounded storage', () => {
  const LIMITS = { valueLength: 5, totalLength: 8, entryCount: 3 };

  test('evicts the least recently used entry', async () => {
    const cache = createBoundedStorage(storage, LIMITS);
    await cache.setItem('a', '1234');
    await cache.setItem('b', '1234');
    await cache.getItem('a');
    await cache.setItem('c', '1234');
    expect((await storage.getAllKeys()).sort()).toEqual(['a', 'c', 'index']);
  });

  test('counts entries written before a restart', async () => {
    await createBoundedStorage(storage, LIMITS).setItem('a', '12345');
    await createBoundedStorage(storage, LIMITS).setItem('b', '12345');
    expect(await storage.getItem('a')).toBeNull();
  });

  test('drops the old value when the new one is over the size limit', async () => {
    const cache = createBoundedStorage(storage, LIMITS);
    await cache.setItem('a', 'old');
    await cache.setItem('a', '123456');
    expect(await cache.getItem('a')).toBeNull();
  });
});

test('a failed write of user data frees space and is retried', async () => {
  const freeSpace = vi.fn();
  vi.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk is full'));
  await createRetryingStorage(storage, freeSpace).setItem('draft', 'text');
  expect(freeSpace).toHaveBeenCalledOnce();
  expect(await storage.getItem('draft')).toBe('text');
});

describe('directory storage', () => {
  const buildManifest = lastRefreshedAt => ({ format: 1, lastRefreshedAt, blockLengths: [3, 3] });

  test('an interrupted write leaves the previous version readable', async () => {
    const directoryStorage = createDirectoryStorage(storage);
    await directoryStorage.writeDirectory(buildManifest('1'), ['old', 'old']);
    const { setItem } = storage;
    vi.spyOn(storage, 'setItem')
      .mockImplementationOnce(setItem)
      .mockRejectedValueOnce(new Error('Disk is full'));
    await expect(
      directoryStorage.writeDirectory(buildManifest('2'), ['new', 'new']),
    ).rejects.toThrow();
    expect((await directoryStorage.readDirectory()).blocks).toEqual(['old', 'old']);
  });

  test('a completed write removes the previous version', async () => {
    const directoryStorage = createDirectoryStorage(storage);
    await directoryStorage.writeDirectory(buildManifest('1'), ['old', 'old']);
    await directoryStorage.writeDirectory(buildManifest('2'), ['new', 'new']);
    expect((await storage.getAllKeys()).sort()).toEqual(['block:2:0', 'block:2:1', 'manifest']);
  });
});

describe('recent searches', () => {
  const createSearches = () => createRecentSearches(storage, () => new Date());
  const listQueries = ({ store }) => store.getState().searches.map(search => search.query);

  test('are deduplicated case-insensitively, newest first', () => {
    const recentSearches = createSearches();
    for (const query of ['pizza', 'thai', ' PIZZA ']) recentSearches.addSearch(query);
    expect(listQueries(recentSearches)).toEqual(['PIZZA', 'thai']);
  });

  test('are limited to 50', () => {
    const recentSearches = createSearches();
    for (let index = 0; index < 60; index++) recentSearches.addSearch(`query ${index}`);
    expect(listQueries(recentSearches)).toHaveLength(50);
  });

  test('stored in format version 1 are restored', async () => {
    await storage.setItem(
      'recent-searches',
      '{"state":{"searches":[{"query":"pizza","at":"2027-01-08T12:00:00.000Z"}]},"version":1}',
    );
    const recentSearches = createSearches();
    await recentSearches.store.persist.rehydrate();
    expect(listQueries(recentSearches)).toEqual(['pizza']);
  });

  test('stored with the wrong shape are ignored', async () => {
    await storage.setItem('recent-searches', '{"state":{"searches":7},"version":1}');
    const recentSearches = createSearches();
    await recentSearches.store.persist.rehydrate();
    expect(listQueries(recentSearches)).toEqual([]);
  });
});
