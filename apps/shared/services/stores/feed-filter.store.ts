import type { StateStorage } from 'zustand/middleware';
import { createPersistedStore } from '../storage/persisted.store';

export function createFeedFilterStore(storage: StateStorage) {
  return createPersistedStore<{ neighborhood: string | null }>(storage, {
    name: 'feed-filter',
    initialState: { neighborhood: null },
    isValid: ({ neighborhood }) => neighborhood === null || typeof neighborhood === 'string',
  });
}
