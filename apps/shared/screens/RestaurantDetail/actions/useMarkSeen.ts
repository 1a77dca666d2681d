import { differsFromLastSeen, getSeenState, type Listing } from '@placard/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../../contexts';
import { useFavorites, useIsOffline } from '../../../hooks';

/** Reports the standing on screen, not the server's, so a stale Detail cannot clear a newer change. */
export function useMarkSeen(restaurant: Listing) {
  const { memberApi, queryClient, queries } = useServices();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const favorite = useFavorites().favorites.find(saved => saved.restaurantId === restaurant.id);
  const isUnseen = favorite !== undefined && differsFromLastSeen(favorite, restaurant);

  useEffect(() => {
    if (!isUnseen || !isFocused || isOffline) return;
    memberApi
      .markSeen(restaurant.id, getSeenState(restaurant))
      .then(() => queryClient.invalidateQueries({ queryKey: queries.favorites.queryKey }))
      // After a failure the favorite stays marked as changed, which is the safe state.
      .catch(() => undefined);
  }, [memberApi, queryClient, queries, restaurant, isUnseen, isFocused, isOffline]);
}
