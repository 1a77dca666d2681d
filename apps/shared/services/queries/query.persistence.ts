import { DAY_MS } from '@placard/domain';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { StateStorage } from 'zustand/middleware';
import type { CatalogService } from '../catalog/catalog.service';
import { waitAtMost } from '../timeout.util';
import { QUERY_KEYS } from './query.keys';

/** Increment when a response changes shape. Stored responses of another version are discarded. */
const CACHE_VERSION = '4';
const RESPONSE_MAX_AGE_MS = 30 * DAY_MS;
const READ_TIMEOUT_MS = 1000;

const { meta, user, favorites, storableSearch, gradeEvents, restaurant, related } = QUERY_KEYS;

// Other queries are never stored: ratings by the provider's terms, and anything with a position.
const ACCOUNT_KEYS = [meta, user, favorites];
const RESPONSE_KEYS = [storableSearch, gradeEvents, restaurant, related];

async function listEntries(database: AsyncStorage): Promise<[string, string][]> {
  const valuesByKey = await database.getMany(await database.getAllKeys());
  return Object.entries(valuesByKey).map(([key, value]) => [key, value ?? '']);
}

interface Databases {
  userDatabase: AsyncStorage;
  /** Writes to `userDatabase`, and frees space if that fails. */
  userStorage: StateStorage;
  responseDatabase: AsyncStorage;
}

/**
 * Stores the account's queries with the user's data, and responses about restaurants in a cache
 * that is used only until the catalog is stored.
 */
export function createQueryPersistence(
  queryClient: QueryClient,
  { store: catalogStore }: CatalogService,
  { userDatabase, userStorage, responseDatabase }: Databases,
) {
  const accountPersister = createQueryPersister({
    buster: CACHE_VERSION,
    maxAge: Infinity,
    storage: {
      getItem: key => userDatabase.getItem(key),
      setItem: (key, value: string) => userStorage.setItem(key, value),
      removeItem: key => userDatabase.removeItem(key),
      entries: () => listEntries(userDatabase),
    },
  });

  const responsePersister = createQueryPersister({
    buster: CACHE_VERSION,
    maxAge: RESPONSE_MAX_AGE_MS,
    storage: {
      async getItem(key) {
        if (catalogStore.getState().catalog) return null;
        return waitAtMost(responseDatabase.getItem(key), READ_TIMEOUT_MS);
      },
      async setItem(key, value: string) {
        if (catalogStore.getState().storedByteCount !== null) return;
        await responseDatabase.setItem(key, value).catch(() => undefined);
      },
      removeItem: key => responseDatabase.removeItem(key),
      entries: () => listEntries(responseDatabase),
    },
  });

  for (const key of ACCOUNT_KEYS) {
    queryClient.setQueryDefaults(key, { persister: accountPersister.persisterFn });
  }
  for (const key of RESPONSE_KEYS) {
    queryClient.setQueryDefaults(key, { persister: responsePersister.persisterFn });
  }

  /** Without `queryKey`, removes every stored response. Never rejects. */
  function removeResponses(queryKey?: QueryKey) {
    return responsePersister.removeQueries({ queryKey }).catch(() => undefined);
  }

  catalogStore.subscribe((state, previous) => {
    if (state.storedByteCount !== null && previous.storedByteCount === null) void removeResponses();
  });

  return {
    removeResponses,

    removeExpiredResponses: () => responsePersister.persisterGc().catch(() => undefined),

    /** The persister stores fetched data only, so call this after `setQueryData`. */
    saveAccountQuery: (queryKey: QueryKey) =>
      accountPersister.persistQueryByKey(queryKey, queryClient),

    /** Removes the member's queries from memory and from storage. Never rejects. */
    async removeMemberQueries(): Promise<void> {
      const removals = [user, favorites].map(queryKey => {
        queryClient.removeQueries({ queryKey });
        return accountPersister.removeQueries({ queryKey });
      });
      await Promise.allSettled(removals);
    },
  };
}

export type QueryPersistence = ReturnType<typeof createQueryPersistence>;
