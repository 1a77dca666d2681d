import { type Listing, seenOf } from '@placard/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import { useServices } from '../../../contexts';
import { useFavorites, useIsOffline } from '../../../hooks';
import { getLastSeen } from '../../../services';

/** Reports the standing on screen, not the server's, so a stale Detail cannot clear a newer change. */
export function useMarkSeen(restaurant: Listing) {
  const { memberApi, queryClient, queries } = useServices();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const favorite = useFavorites().favorites.find(saved => saved.restaurantId === restaurant.id);
  const isUnseen = favorite !== undefined && !shallow(getLastSeen(favorite), seenOf(restaurant));

  useEffect(() => {
    if (!isUnseen || !isFocused || isOffline) return;
    memberApi
      .markSeen(restaurant.id, seenOf(restaurant))
      .then(() => queryClient.invalidateQueries({ queryKey: queries.favorites.queryKey }))
      // After a failure the favorite stays marked as changed, which is the safe state.
      .catch(() => undefined);
  }, [memberApi, queryClient, queries, restaurant, isUnseen, isFocused, isOffline]);
}
