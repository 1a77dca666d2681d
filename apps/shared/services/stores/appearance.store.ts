import type { StateStorage } from 'zustand/middleware';
import { type Appearance, APPEARANCES } from '../../types';
import { createPersistedStore } from '../storage/persisted.store';

export function createAppearanceStore(storage: StateStorage) {
  return createPersistedStore<{ appearance: Appearance }>(storage, {
    name: 'appearance',
    initialState: { appearance: 'system' },
    isValid: ({ appearance }) => APPEARANCES.includes(appearance),
  });
}
