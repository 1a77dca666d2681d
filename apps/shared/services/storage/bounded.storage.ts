import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** Lengths are in UTF-16 code units. 650,000 of them stay below Android's 2 MB per value. */
const CACHE_LIMITS = { valueLength: 650_000, totalLength: 12_000_000, entryCount: 1500 };

const INDEX_KEY = 'index';

/** A least-recently-used cache. It never rejects: a storage error is treated as a cache miss. */
export function createBoundedStorage(storage: AsyncStorage, limits = CACHE_LIMITS) {
  /** Insertion order is least recently used first. */
  let lengthsByKey = new Map<string, number>();

  async function removeAll() {
    lengthsByKey = new Map();
    await storage.clear().catch(() => undefined);
  }

  async function loadIndex() {
    const json = await storage.getItem(INDEX_KEY);
    lengthsByKey = new Map(JSON.parse(json ?? '[]') as [string, number][]);
    const keys = await storage.getAllKeys();
    await storage.removeMany(keys.filter(key => key !== INDEX_KEY && !lengthsByKey.has(key)));
  }

  function markUsed(key: string, length: number) {
    lengthsByKey.delete(key);
    lengthsByKey.set(key, length);
  }

  function evictEntries(): string[] {
    const evictedKeys: string[] = [];
    let totalLength = 0;
    for (const length of lengthsByKey.values()) totalLength += length;
    for (const [key, length] of lengthsByKey) {
      if (totalLength <= limits.totalLength && lengthsByKey.size <= limits.entryCount) break;
      lengthsByKey.delete(key);
      totalLength -= length;
      evictedKeys.push(key);
    }
    return evictedKeys;
  }

  const indexLoaded = loadIndex().catch(removeAll);

  async function removeItem(key: string): Promise<void> {
    await indexLoaded;
    lengthsByKey.delete(key);
    await storage.removeItem(key).catch(removeAll);
  }

  return {
    async getItem(key: string): Promise<string | null> {
      await indexLoaded;
      const expectedLength = lengthsByKey.get(key);
      if (expectedLength === undefined) return null;
      markUsed(key, expectedLength);
      const value = await storage.getItem(key).catch(() => null);
      return value?.length === expectedLength ? value : null;
    },

    async setItem(key: string, value: string): Promise<void> {
      if (value.length > limits.valueLength) return removeItem(key);
      await indexLoaded;
      markUsed(key, value.length);
      const evictedKeys = evictEntries();
      await Promise.all([
        evictedKeys.length > 0 && storage.removeMany(evictedKeys),
        storage.setMany({ [key]: value, [INDEX_KEY]: JSON.stringify([...lengthsByKey]) }),
      ]).catch(removeAll);
    },

    removeItem,

    async clear(): Promise<void> {
      await indexLoaded;
      await removeAll();
    },
  };
}

export type BoundedStorage = ReturnType<typeof createBoundedStorage>;
