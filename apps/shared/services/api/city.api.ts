import type {
  CatalogPart,
  FeedPage,
  FeedQuery,
  Meta,
  Page,
  PlaceInfo,
  Reply,
  Restaurant,
  RestaurantDetail,
  SearchPage,
  SearchQuery,
} from '@placard/domain';
import type { HttpClient, RequestOptions } from './http.client';

/** The lists of other restaurants that Detail shows. Each is the last segment of its route. */
export type Relation = 'neighbors' | 'alternatives' | 'branches';

const buildRestaurantPath = (id: string) => `/restaurants/${encodeURIComponent(id)}`;

/** The public routes. */
export function createCityApi({ sendRequest }: HttpClient) {
  async function fetchData<Data>(options: RequestOptions) {
    return (await sendRequest<Reply<Data>>(options)).data.data;
  }

  async function fetchPage<ListPage extends Page<unknown>>(options: RequestOptions) {
    return (await sendRequest<ListPage>(options)).data;
  }

  return {
    fetchMeta: () => fetchData<Meta>({ url: '/meta' }),

    searchRestaurants: (params: SearchQuery, signal: AbortSignal) =>
      fetchPage<SearchPage>({ url: '/restaurants', params, signal }),

    fetchRestaurant: (id: string, signal: AbortSignal) =>
      fetchData<RestaurantDetail>({ url: buildRestaurantPath(id), signal }),

    fetchRelated: (id: string, relation: Relation, signal: AbortSignal) =>
      fetchData<Restaurant[]>({ url: `${buildRestaurantPath(id)}/${relation}`, signal }),

    fetchGradeEvents: (params: FeedQuery, signal: AbortSignal) =>
      fetchPage<FeedPage>({ url: '/grade-events', params, signal }),

    fetchPlace: (placeId: string) =>
      fetchData<PlaceInfo>({ url: `/place/${placeId}`, isOptional: true }),

    fetchCatalogBlock: (index: number) =>
      fetchData<CatalogPart>({ url: `/catalog/blocks/${index}`, isOptional: true }),

    fetchCatalogChanges: (since: string) =>
      fetchData<CatalogPart>({ url: '/catalog/changes', params: { since }, isOptional: true }),
  };
}

export type CityApi = ReturnType<typeof createCityApi>;
