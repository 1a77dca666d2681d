import type { PlaceInfo, Restaurant } from '@placard/domain';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../contexts';
import { useIsOffline } from '../../../hooks';

/** Returns undefined while the ratings are loading, after a failure, and offline. */
export function usePlace({ placeId }: Restaurant): PlaceInfo | undefined {
  const isOffline = useIsOffline();
  const { data, isError } = useQuery(useServices().queries.getPlaceOptions(placeId));
  return isError || isOffline ? undefined : data;
}
