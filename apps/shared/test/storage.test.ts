import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createRetryingStorage } from '../services/storage/persisted.store';
import { createRecentSearches } from '../services/stores/recent-searches.store';

let storage;
beforeEach(() => {
  clearAllMockStorages();
  storage = createAsyncStorage('test');
});

test('a failed write of user data frees space and is retried', async () => {
  const freeSpace = vi.fn();
  vi.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk is full'));
  await createRetryingStorage(storage, freeSpace).setItem('draft', 'text');
  expect(freeSpace).toHaveBeenCalledOnce();
  expect(await storage.getItem('draft')).toBe('text');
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
