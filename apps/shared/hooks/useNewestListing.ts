import type { Listing } from '@placard/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts';
import { selectNewestListing, type VersionedListing } from '../services';

/** Returns the newest copy of `listing` that the device has. */
export function useNewestListing(listing: VersionedListing): Listing {
  const services = useServices();
  const directory = useStore(services.directory.store, state => state.directory);
  const update = useStore(services.listingUpdates.store, state => state.updatesById[listing.id]);
  return useMemo(
    () => selectNewestListing(listing, update, directory),
    [listing, update, directory],
  );
}
