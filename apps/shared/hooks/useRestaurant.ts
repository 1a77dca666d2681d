import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts';
import { findListedRow } from '../services';

/** While the API is loading the detail, `restaurant` is the row that the user pressed. */
export function useRestaurant(id: string, { refetchOnMount = true } = {}) {
  const { queries, queryClient } = useServices();
  const query = useQuery({ ...queries.getRestaurantOptions(id), refetchOnMount });
  return { query, restaurant: query.data ?? findListedRow(queryClient, id) };
}

export type RestaurantQuery = ReturnType<typeof useRestaurant>['query'];
