import { type Clock, QUERY_LENGTH } from '@placard/domain';
import type { StateStorage } from 'zustand/middleware';
import { createPersistedStore } from '../storage/persisted.store';

const MAX_RECENT_SEARCHES = 50;

interface RecentSearch {
  query: string;
  at: string;
}

export function createRecentSearches(storage: StateStorage, clock: Clock) {
  const store = createPersistedStore<{ searches: RecentSearch[] }>(storage, {
    name: 'recent-searches',
    initialState: { searches: [] },
    isValid: ({ searches }) => searches.every(search => typeof search.query === 'string'),
  });

  function listOtherSearches(query: string) {
    const { searches } = store.getState();
    return searches.filter(search => search.query.toLowerCase() !== query.toLowerCase());
  }

  function addSearch(text: string) {
    const query = text.trim().replace(/\s+/g, ' ');
    if (query.length < QUERY_LENGTH.min) return;
    const searches = [{ query, at: clock().toISOString() }, ...listOtherSearches(query)];
    store.setState({ searches: searches.slice(0, MAX_RECENT_SEARCHES) });
  }

  function removeSearch(query: string) {
    store.setState({ searches: listOtherSearches(query) });
  }

  function clearSearches() {
    store.setState({ searches: [] });
  }

  return { store, addSearch, removeSearch, clearSearches };
}
