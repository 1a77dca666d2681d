import {
  hashKey,
  type Query,
  type QueryClient,
  type QueryKey,
  type QueryPersister,
} from '@tanstack/react-query';
import type { BoundedStorage } from '../storage/bounded.storage';

/** Increment when a response changes shape. Entries with another version are never read again. */
const CACHE_VERSION = 1;

/** The `meta` option of a query that is stored on the device. */
export const PERSISTED = { isPersisted: true };

interface StoredQuery<Data> {
  data: Data;
  dataUpdatedAt: number;
}

const getStorageKey = (queryKey: QueryKey) => `v${CACHE_VERSION}:${hashKey(queryKey)}`;

/**
 * Stores each query under its own key. Storage is read in parallel with the request, so neither
 * delays the other; TanStack's per-query persister reads storage first.
 */
export function createQueryPersistence(queryClient: QueryClient, storage: BoundedStorage) {
  async function readStoredQuery<Data>(queryKey: QueryKey): Promise<StoredQuery<Data> | null> {
    const json = await storage.getItem(getStorageKey(queryKey));
    try {
      return json === null ? null : (JSON.parse(json) as StoredQuery<Data>);
    } catch {
      return null;
    }
  }

  async function restoreQuery(query: Query) {
    if (!query.meta?.isPersisted || query.state.data !== undefined) return;
    const stored = await readStoredQuery(query.queryKey);
    if (stored && query.state.data === undefined) query.setState({ ...stored, status: 'success' });
  }

  const fetchWithRestore: QueryPersister = async (queryFn, context, query) => {
    const restored = restoreQuery(query);
    try {
      return await queryFn(context);
    } catch (error) {
      // Without this, an error state would flash before the stored data appears.
      await restored;
      throw error;
    }
  };
  // The empty key matches every query.
  queryClient.setQueryDefaults([], { persister: fetchWithRestore });

  const queryCache = queryClient.getQueryCache();
  queryCache.subscribe(event => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const query = event.query as Query;
    // A query removed at sign-out must not write its late response.
    const isCurrent = queryCache.get(query.queryHash) === query;
    if (!query.meta?.isPersisted || !isCurrent) return;
    const { data, dataUpdatedAt } = query.state;
    void storage.setItem(getStorageKey(query.queryKey), JSON.stringify({ data, dataUpdatedAt }));
  });

  /** Removes a query from memory and from storage. */
  function removeQuery(queryKey: QueryKey) {
    queryClient.removeQueries({ queryKey });
    return storage.removeItem(getStorageKey(queryKey));
  }

  return { readStoredQuery, removeQuery };
}
