import type { Listing } from '@placard/domain';
import type { SearchCriteria, SearchHit } from '@placard/domain/search';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../contexts';
import { useIsOffline, useIsSlow } from '../../hooks';
import { hasErrorCode, uniqueBy } from '../../services';
import { useDirectorySearch } from './useDirectorySearch';

export type Hit = SearchHit<Listing>;

/**
 * Searches the server. When it is unreachable, slow or failing, the results come from the newer of
 * a stored response and the directory.
 */
export function useSearchResults(criteria: SearchCriteria) {
  const { queries } = useServices();
  const isOffline = useIsOffline();
  const isActive = Object.values(criteria).some(value => value !== undefined);

  const query = useInfiniteQuery({
    ...queries.getSearchOptions(criteria),
    enabled: isActive,
    placeholderData: keepPreviousData,
  });
  const isSlow = useIsSlow(query.isFetching && !query.isFetchedAfterMount);
  const needsFallback = isActive && (isOffline || isSlow || query.isError);
  const directorySearch = useDirectorySearch(criteria, needsFallback);
  const directoryResult = directorySearch.result;

  const isResponseNewer =
    !query.isPlaceholderData && query.dataUpdatedAt > directorySearch.checkedAt;
  const pages = isActive && (!directoryResult || isResponseNewer) ? query.data?.pages : undefined;

  const hits = useMemo(() => {
    const serverHits = (pages ?? [])
      .flatMap(page => page.data)
      .map((restaurant): Hit => {
        const { similar, distanceMeters } = restaurant;
        return { restaurant, similar, distanceMeters };
      });
    // The directory continues a stored response past its last stored page.
    return uniqueBy([...serverHits, ...(directoryResult?.hits ?? [])], hit => hit.restaurant.id);
  }, [pages, directoryResult]);

  function getStatus(): 'idle' | 'loading' | 'error' | 'ready' {
    if (!isActive) return 'idle';
    if (directoryResult || (pages && (hits.length > 0 || !query.isPlaceholderData))) return 'ready';
    const isAwaitingDirectory =
      directorySearch.isLoading && hasErrorCode(query.error, 'NETWORK_ERROR');
    return query.isError && !isAwaitingDirectory ? 'error' : 'loading';
  }

  function loadMore() {
    if (directoryResult) directorySearch.extendLimit(hits.length);
    else if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return {
    query,
    status: getStatus(),
    hits,
    total: pages?.[0]?.total ?? directoryResult?.total ?? 0,
    fetchedAt: pages ? query.dataUpdatedAt : directorySearch.checkedAt,
    isSlow,
    loadMore,
  };
}
