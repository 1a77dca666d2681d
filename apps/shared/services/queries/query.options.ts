import type { FeedQuery } from '@placard/domain';
import type { SearchCriteria } from '@placard/domain/search';
import { infiniteQueryOptions, queryOptions, skipToken } from '@tanstack/react-query';
import type { CityApi } from '../api/city.api';
import type { MemberApi } from '../api/member.api';
import { PERSISTED } from './query.persistence';

export const PAGE_SIZE = 30;
export const GRADE_EVENTS_KEY = ['gradeEvents'];

const PAGING_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  // A list that stayed in memory would refetch all of its pages when it is shown again.
  gcTime: 0,
};

/** The options of every query. */
export function createQueries(cityApi: CityApi, memberApi: MemberApi) {
  return {
    meta: queryOptions({ queryKey: ['meta'], queryFn: () => cityApi.fetchMeta(), meta: PERSISTED }),

    user: queryOptions({
      queryKey: ['user'],
      queryFn: () => memberApi.fetchUser(),
      meta: PERSISTED,
    }),

    favorites: queryOptions({
      queryKey: ['favorites'],
      queryFn: () => memberApi.fetchFavorites(),
      meta: PERSISTED,
    }),

    getSearchOptions: ({ position, ...filters }: SearchCriteria) =>
      infiniteQueryOptions({
        queryKey: ['search', filters, position],
        queryFn: ({ pageParam: cursor, signal }) =>
          cityApi.searchRestaurants({ ...filters, ...position, cursor, limit: PAGE_SIZE }, signal),
        getNextPageParam: page => page.nextCursor,
        meta: position ? undefined : PERSISTED,
        ...PAGING_OPTIONS,
      }),

    getGradeEventOptions: (filters: FeedQuery) =>
      infiniteQueryOptions({
        queryKey: [...GRADE_EVENTS_KEY, filters],
        queryFn: ({ pageParam: cursor, signal }) =>
          cityApi.fetchGradeEvents({ ...filters, cursor, limit: PAGE_SIZE }, signal),
        getNextPageParam: page => page.nextCursor,
        meta: PERSISTED,
        ...PAGING_OPTIONS,
      }),

    getRestaurantOptions: (id: string) =>
      queryOptions({
        queryKey: ['restaurant', id],
        queryFn: () => cityApi.fetchRestaurant(id),
        meta: PERSISTED,
      }),

    getNeighborOptions: (id: string) =>
      queryOptions({
        queryKey: ['neighbors', id],
        queryFn: () => cityApi.fetchNeighbors(id),
        meta: PERSISTED,
      }),

    // The provider's terms forbid storing its content on the device.
    getPlaceOptions: (placeId: string | null) =>
      queryOptions({
        queryKey: ['place', placeId],
        queryFn: placeId ? () => cityApi.fetchPlace(placeId) : skipToken,
      }),
  };
}
