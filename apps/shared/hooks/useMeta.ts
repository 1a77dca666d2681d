import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts';

/** useBackgroundSync refreshes this query, so by default mounting does not. */
export function useMeta({ refetchOnMount = false } = {}) {
  return useQuery({ ...useServices().queries.meta, refetchOnMount }).data;
}
