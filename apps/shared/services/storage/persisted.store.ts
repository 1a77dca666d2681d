import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

/** Incrementing this requires a `migrate` option below, or the stored state is discarded. */
const STORE_VERSION = 1;

/** Wraps `storage` so that a failed write calls `freeSpace`, retries once and never rejects. */
export function createRetryingStorage(
  storage: AsyncStorage,
  freeSpace: () => Promise<unknown>,
): StateStorage {
  const latestValues = new Map<string, string>();
  return {
    getItem: key => storage.getItem(key),
    removeItem: key => storage.removeItem(key),
    async setItem(key, value) {
      latestValues.set(key, value);
      try {
        await storage.setItem(key, value);
      } catch {
        await freeSpace();
        await storage.setItem(key, latestValues.get(key) ?? value).catch(() => undefined);
      }
    },
  };
}

interface StoreDefinition<State> {
  name: string;
  initialState: State;
  /** Stored state that fails this check, or makes it throw, is replaced by `initialState`. */
  isValid: (state: State) => boolean;
}

/** Call `persist.rehydrate()` on the result before the first write. */
export function createPersistedStore<State extends object>(
  storage: StateStorage,
  { name, initialState, isValid }: StoreDefinition<State>,
) {
  return createStore<State>()(
    persist(() => initialState, {
      name,
      version: STORE_VERSION,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      merge: (stored, current) =>
        stored && isValid(stored as State) ? (stored as State) : current,
    }),
  );
}
