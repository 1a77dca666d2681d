import { useStore } from 'zustand';
import { useServices } from '../contexts';

export function useIsOffline(): boolean {
  return useStore(useServices().connectionStore, state => state.isOffline);
}
