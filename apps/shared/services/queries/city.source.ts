import type { Page } from '@placard/domain';
import type { Catalog } from '@placard/domain/catalog';
import { infiniteQueryOptions, type QueryKey, queryOptions } from '@tanstack/react-query';
import { isNotFoundError } from '../api/api.error';
import type { HttpClient } from '../api/http.client';
import type { CatalogService } from '../catalog/catalog.service';
import { chooseSource, isBehind } from '../catalog/catalog.state';
import { waitAtMost } from '../timeout.util';

/** At launch a query waits this long for the stored copy, so that its text stays on the device. */
const CATALOG_LOAD_TIMEOUT_MS = 4000;
/** After this long without a response, an outdated copy is shown until the response arrives. */
const SLOW_RESPONSE_MS = 1000;

type Cursor = string | undefined;

/** One query, as each source answers it. */
interface CityQuery<Data> {
  /** Returns undefined for an id that the copy lacks. The API may still have it. */
  readCatalog: (catalog: Catalog, cursor: Cursor) => Data | undefined;
  fetchApi: (signal: AbortSignal, cursor: Cursor) => Promise<Data>;
}

/** Builds query options that read from whichever source `chooseSource` selects. */
export function createCitySource(
  { store, loadCatalog }: CatalogService,
  { connectionStore }: HttpClient,
) {
  const isOnline = () => !connectionStore.getState().isOffline;

  function readDevice<Data>(query: CityQuery<Data>, canServerAnswer: boolean, cursor?: string) {
    const state = store.getState();
    if (!state.catalog || chooseSource(state, canServerAnswer) === 'api') return undefined;
    return query.readCatalog(state.catalog, cursor);
  }

  function recordDeviceAnswer<Data>(data: Data): Data {
    store.setState(state => ({ lastSource: isBehind(state) ? 'outdatedDevice' : 'device' }));
    return data;
  }

  async function runQuery<Data>(
    query: CityQuery<Data>,
    { signal, cursor }: { signal: AbortSignal; cursor?: string },
    showInterimData: (data: Data) => void,
  ): Promise<Data> {
    await waitAtMost(loadCatalog(), CATALOG_LOAD_TIMEOUT_MS);
    const deviceData = readDevice(query, isOnline(), cursor);
    if (deviceData !== undefined) return recordDeviceAnswer(deviceData);

    const slowResponseTimer = setTimeout(() => {
      const interimData = readDevice(query, false, cursor);
      if (interimData !== undefined) showInterimData(recordDeviceAnswer(interimData));
    }, SLOW_RESPONSE_MS);
    try {
      const apiData = await query.fetchApi(signal, cursor);
      store.setState({ lastSource: 'api' });
      return apiData;
    } catch (error) {
      if (signal.aborted || isNotFoundError(error)) throw error;
      const fallbackData = readDevice(query, false, cursor);
      if (fallbackData === undefined) throw error;
      return recordDeviceAnswer(fallbackData);
    } finally {
      clearTimeout(slowResponseTimer);
    }
  }

  /** An answer from a current copy stays fresh until a new version invalidates it. */
  const staleTime = () => (chooseSource(store.getState(), true) === 'device' ? Infinity : 0);

  function buildItemOptions<Data>(queryKey: QueryKey, query: CityQuery<Data>) {
    return queryOptions({
      queryKey,
      queryFn: ({ client, signal }) =>
        runQuery(query, { signal }, interimData =>
          client.setQueryData<Data>(queryKey, data => data ?? interimData),
        ),
      // The device answers synchronously, so the first render already has the data.
      initialData: () => readDevice(query, isOnline()),
      staleTime,
    });
  }

  function buildListOptions<ListPage extends Page<unknown>>(
    queryKey: QueryKey,
    query: CityQuery<ListPage>,
    enabled = true,
  ) {
    const toListData = (page: ListPage) => ({ pages: [page], pageParams: [undefined as Cursor] });
    return infiniteQueryOptions({
      queryKey,
      queryFn: ({ client, signal, pageParam: cursor }) =>
        runQuery(query, { signal, cursor }, interimPage =>
          client.setQueryData(queryKey, (data: unknown) => data ?? toListData(interimPage)),
        ),
      initialPageParam: undefined as Cursor,
      getNextPageParam: page => page.nextCursor,
      initialData() {
        const page = enabled ? readDevice(query, isOnline()) : undefined;
        return page && toListData(page);
      },
      enabled,
      staleTime,
      // A list that stayed in memory would refetch all of its pages when it is shown again.
      gcTime: 0,
    });
  }

  return { buildItemOptions, buildListOptions };
}

export type CitySource = ReturnType<typeof createCitySource>;
