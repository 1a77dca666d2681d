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

  async function fetchDirectoryBlock(block: number, knownEtag?: string) {
    const response = await sendRequest<Reply<Directory>>({
      url: '/directory',
      params: { block },
      headers: { 'If-None-Match': knownEtag },
      validateStatus: status => status === 200 || status === 304,
      isOptional: true,
    });
    if (response.status === 304) return null;
    return { directory: response.data.data, etag: String(response.headers.etag ?? '') };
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

    /**
     * Resolves to null if the directory still has `knownEtag`. Blocks are requested one at a time,
     * because parsing the whole directory at once would block the JavaScript thread.
     */
    async fetchDirectory(knownEtag: string | undefined) {
      const first = await fetchDirectoryBlock(0, knownEtag);
      if (!first) return null;
      const { directory, etag } = first;
      for (let index = 1; index < directory.blockCount; index++) {
        const next = await fetchDirectoryBlock(index);
        if (next?.directory.lastRefreshedAt !== directory.lastRefreshedAt) {
          throw new Error(
            `Directory block ${index} is not from import ${directory.lastRefreshedAt}`,
          );
        }
        directory.blocks.push(...next.directory.blocks);
      }
      return { directory, etag };
    },
  };
}

export type CityApi = ReturnType<typeof createCityApi>;
