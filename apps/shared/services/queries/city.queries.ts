import {
  cityDate,
  type Clock,
  type FeedQuery,
  type SearchPage,
  type SearchQuery,
} from '@placard/domain';
import { queryOptions, skipToken } from '@tanstack/react-query';
import type { CityApi, Relation } from '../api/city.api';
import type { CitySource } from './city.source';
import { QUERY_KEYS } from './query.keys';

const PAGE_SIZE = 30;

const CATALOG_METHODS = {
  neighbors: 'findNeighbors',
  alternatives: 'findAlternatives',
  branches: 'findBranches',
} as const;

/** Several parts of Detail observe the ratings, and their mounts must share one request. */
const PLACE_STALE_TIME_MS = 60_000;

export type SearchCriteria = Omit<SearchQuery, 'cursor' | 'limit'>;

/** A page stays on screen while other criteria load, so it records where its distances are from. */
type LoadedSearchPage = SearchPage & { hasPosition: boolean };

/** The options of every query about restaurants. */
export function createCityQueries(source: CitySource, cityApi: CityApi, clock: Clock) {
  return {
    getSearchOptions(criteria: SearchCriteria) {
      const getParams = (cursor?: string) => ({ ...criteria, cursor, limit: PAGE_SIZE });
      const hasPosition = criteria.lat !== undefined;
      const keyPrefix = hasPosition ? QUERY_KEYS.search : QUERY_KEYS.storableSearch;
      const hasCriteria = Object.values(criteria).some(value => value !== undefined);
      return source.buildListOptions<LoadedSearchPage>(
        [...keyPrefix, criteria],
        {
          async fetchApi(signal, cursor) {
            const page = await cityApi.searchRestaurants(getParams(cursor), signal);
            return { ...page, hasPosition };
          },
          readCatalog(catalog, cursor) {
            const page = catalog.searchRestaurants(getParams(cursor));
            const data = page.data.map(hit => ({ ...hit.restaurant, ...hit.match }));
            return { ...page, data, hasPosition };
          },
        },
        hasCriteria,
      );
    },

    getGradeEventOptions(filters: FeedQuery) {
      const getParams = (cursor?: string) => ({ ...filters, cursor, limit: PAGE_SIZE });
      return source.buildListOptions([...QUERY_KEYS.gradeEvents, filters], {
        fetchApi: (signal, cursor) => cityApi.fetchGradeEvents(getParams(cursor), signal),
        readCatalog: (catalog, cursor) =>
          catalog.listGradeEvents(getParams(cursor), cityDate(clock())),
      });
    },

    getRestaurantOptions: (id: string) =>
      source.buildItemOptions([...QUERY_KEYS.restaurant, id], {
        fetchApi: signal => cityApi.fetchRestaurant(id, signal),
        readCatalog: catalog => catalog.findDetail(id),
      }),

    getRelatedOptions: (id: string, relation: Relation) =>
      source.buildItemOptions([...QUERY_KEYS.related, relation, id], {
        fetchApi: signal => cityApi.fetchRelated(id, relation, signal),
        readCatalog: catalog => catalog[CATALOG_METHODS[relation]](id),
      }),

    getPlaceOptions: (placeId: string | null) =>
      queryOptions({
        queryKey: [...QUERY_KEYS.place, placeId],
        queryFn: placeId ? () => cityApi.fetchPlace(placeId) : skipToken,
        staleTime: PLACE_STALE_TIME_MS,
      }),
  };
}
