import type { Favorite, RestaurantDetail } from '@placard/domain';
import type { Services } from '../services.factory';

/** Fetches, one at a time, each favorite whose stored detail is missing or outdated. */
export async function prefetchFavoriteDetails(
  { queryClient, queries, queryPersistence }: Services,
  favorites: Favorite[],
  signal: AbortSignal,
) {
  for (const { restaurant } of favorites) {
    const options = queries.getRestaurantOptions(restaurant.id);
    const stored = await queryPersistence.readStoredQuery<RestaurantDetail>(options.queryKey);
    if (signal.aborted) return;
    if (!stored || stored.data.updatedAt < restaurant.updatedAt) {
      await queryClient.fetchQuery(options);
    }
  }
}
