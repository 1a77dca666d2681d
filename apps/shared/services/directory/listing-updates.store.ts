import { compareText, type Listing, type Restaurant } from '@placard/domain';
import type { StateStorage } from 'zustand/middleware';
import { createPersistedStore } from '../storage/persisted.store';
import type { LoadedDirectory } from './directory.service';

const MAX_UPDATE_COUNT = 500;

/**
 * Restaurants received from the API that are newer than the directory. Without them, an offline
 * search could show yesterday's A for a restaurant that the app has already shown as closed.
 */
export function createListingUpdates(storage: StateStorage, getDirectoryVersion: () => string) {
  const store = createPersistedStore<{ updatesById: Record<string, Restaurant> }>(storage, {
    name: 'listing-updates',
    initialState: { updatesById: {} },
    isValid: ({ updatesById }) => Object.values(updatesById).every(update => update.updatedAt),
  });

  function recordRestaurants(restaurants: Restaurant[]) {
    const { updatesById } = store.getState();
    const directoryVersion = getDirectoryVersion();
    const additions = restaurants.filter(
      ({ id, updatedAt }) =>
        updatedAt > directoryVersion && updatedAt > (updatesById[id]?.updatedAt ?? ''),
    );
    if (additions.length === 0) return;

    const addedIds = new Set(additions.map(({ id }) => id));
    const retained = Object.values(updatesById).filter(
      ({ id, updatedAt }) => updatedAt > directoryVersion && !addedIds.has(id),
    );
    const updates = [...additions, ...retained]
      .sort((a, b) => compareText(b.updatedAt, a.updatedAt))
      .slice(0, MAX_UPDATE_COUNT);
    store.setState({ updatesById: Object.fromEntries(updates.map(update => [update.id, update])) });
  }

  return { store, recordRestaurants };
}

/** A listing from the directory has no `updatedAt`. */
export type VersionedListing = Listing & { updatedAt?: string };

/** Picks the newest copy of a restaurant. All compared timestamps come from the server's clock. */
export function selectNewestListing(
  listing: VersionedListing,
  update: Restaurant | undefined,
  directory: LoadedDirectory | null,
): Listing {
  const newest = update && update.updatedAt > (listing.updatedAt ?? '') ? update : listing;
  if (!directory || (newest.updatedAt ?? '') > directory.manifest.lastRefreshedAt) return newest;
  return directory.listingsById.get(listing.id) ?? { ...newest, listed: false };
}
