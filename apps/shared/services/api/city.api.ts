import type {
  Directory,
  FeedQuery,
  GradeEvent,
  Meta,
  Page,
  PlaceInfo,
  Reply,
  Restaurant,
  RestaurantDetail,
  SearchQuery,
  SearchResult,
} from '@placard/domain';
import type { HttpClient, RequestOptions } from './http.client';

const DIRECTORY_TIMEOUT_MS = 120_000;

const buildRestaurantPath = (id: string) => `/restaurants/${encodeURIComponent(id)}`;

/** The public routes. `onRestaurants` receives every restaurant that a response contains. */
export function createCityApi(
  { sendRequest }: HttpClient,
  onRestaurants: (restaurants: Restaurant[]) => void,
) {
  async function fetchData<Data>(options: RequestOptions) {
    return (await sendRequest<Reply<Data>>(options)).data.data;
  }

  async function fetchPage<Item>(options: RequestOptions) {
    return (await sendRequest<Page<Item>>(options)).data;
  }

  return {
    fetchMeta: () => fetchData<Meta>({ url: '/meta' }),

    async searchRestaurants(params: SearchQuery, signal: AbortSignal) {
      const page = await fetchPage<SearchResult>({ url: '/restaurants', params, signal });
      // Distances reveal the user's position, so they are not passed on to be stored.
      onRestaurants(page.data.map(({ similar, distanceMeters, ...restaurant }) => restaurant));
      return page;
    },

    async fetchRestaurant(id: string) {
      const detail = await fetchData<RestaurantDetail>({ url: buildRestaurantPath(id) });
      const { inspections, ...restaurant } = detail;
      onRestaurants([restaurant]);
      return detail;
    },

    async fetchNeighbors(id: string) {
      const url = `${buildRestaurantPath(id)}/neighbors`;
      const neighbors = await fetchData<Restaurant[]>({ url });
      onRestaurants(neighbors);
      return neighbors;
    },

    async fetchGradeEvents(params: FeedQuery, signal: AbortSignal) {
      const page = await fetchPage<GradeEvent>({ url: '/grade-events', params, signal });
      onRestaurants(page.data.map(event => event.restaurant));
      return page;
    },

    fetchPlace: (placeId: string) =>
      fetchData<PlaceInfo>({ url: `/place/${placeId}`, isOptional: true }),

    /** Resolves to null if the directory still has `etag`. */
    async fetchDirectory(etag: string | undefined) {
      const response = await sendRequest<Reply<Directory>>({
        url: '/directory',
        headers: { 'If-None-Match': etag },
        timeout: DIRECTORY_TIMEOUT_MS,
        validateStatus: status => status === 200 || status === 304,
        isOptional: true,
      });
      if (response.status === 304) return null;
      return { directory: response.data.data, etag: String(response.headers.etag ?? '') };
    },
  };
}

export type CityApi = ReturnType<typeof createCityApi>;
