import type { Listing } from '@placard/domain';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts';

const getPreviewKey = (id: string) => ['restaurantPreview', id];

/** Returns a function that keeps a row's data, so Detail can render before its request resolves. */
export function useSavePreview() {
  const { queryClient } = useServices();
  return useCallback(
    (listing: Listing) => void queryClient.setQueryData(getPreviewKey(listing.id), listing),
    [queryClient],
  );
}

/** `listing` falls back to the pressed row, then the directory, while `query` has no data. */
export function useRestaurant(id: string, { refetchOnMount = true } = {}) {
  const { queries, queryClient, directory } = useServices();
  const query = useQuery({ ...queries.getRestaurantOptions(id), refetchOnMount });
  const preview = useMemo(
    () => queryClient.getQueryData<Listing>(getPreviewKey(id)),
    [queryClient, id],
  );
  const fallback = useStore(directory.store, state => (query.data ? null : state));
  return {
    query,
    listing: query.data ?? preview ?? fallback?.directory?.listingsById.get(id),
    fetchedAt: query.dataUpdatedAt || fallback?.directory?.manifest.checkedAt,
    isAwaitingDirectory: fallback?.isLoading ?? false,
  };
}

export type RestaurantQuery = ReturnType<typeof useRestaurant>['query'];
