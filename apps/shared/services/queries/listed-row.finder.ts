import type { Favorite, GradeEvent, Page, Restaurant } from '@placard/domain';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { QUERY_KEYS } from './query.keys';

/** Finds restaurant `id` among the rows of the loaded lists. */
export function findListedRow(queryClient: QueryClient, id: string): Restaurant | undefined {
  const listData = <Data>(queryKey: QueryKey) =>
    queryClient.getQueriesData<Data>({ queryKey }).flatMap(([, data]) => (data ? [data] : []));
  const listPagedItems = <Item>(queryKey: QueryKey) =>
    listData<InfiniteData<Page<Item>>>(queryKey).flatMap(({ pages }) =>
      pages.flatMap(page => page.data),
    );

  return [
    ...listPagedItems<Restaurant>(QUERY_KEYS.search),
    ...listPagedItems<GradeEvent>(QUERY_KEYS.gradeEvents).map(event => event.restaurant),
    ...listData<Favorite[]>(QUERY_KEYS.favorites)
      .flat()
      .map(favorite => favorite.restaurant),
    ...listData<Restaurant[]>(QUERY_KEYS.related).flat(),
  ].find(restaurant => restaurant.id === id);
}
