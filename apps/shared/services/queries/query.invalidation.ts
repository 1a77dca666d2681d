import type { QueryClient } from '@tanstack/react-query';
import type { CatalogService } from '../catalog/catalog.service';
import type { CatalogState } from '../catalog/catalog.state';
import { QUERY_KEYS } from './query.keys';

/** Before the server's first report, the copy's version is the newest one known. */
const getKnownVersion = ({ server, catalog }: CatalogState) =>
  server ? server.catalogVersion : catalog?.header.version;

/**
 * Refetches when the copy or the server's version changes. Keys stay the same and a list reloads
 * all of its pages, so it keeps its scroll position.
 */
export function invalidateOnNewVersion(queryClient: QueryClient, { store }: CatalogService) {
  store.subscribe((state, previous) => {
    const previousVersion = getKnownVersion(previous);
    const isNewVersion =
      previousVersion !== undefined && previousVersion !== getKnownVersion(state);
    if (isNewVersion) void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.favorites });
    if (!isNewVersion && state.catalog === previous.catalog) return;
    // Invalidation alone does not restart a first request, which may be hanging.
    void queryClient
      .cancelQueries({ queryKey: QUERY_KEYS.city })
      .then(() => queryClient.invalidateQueries({ queryKey: QUERY_KEYS.city }));
  });
}
