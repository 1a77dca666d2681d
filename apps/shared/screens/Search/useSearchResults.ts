import type { SearchResult } from '@placard/domain';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../../contexts';
import { usePagedList } from '../../hooks';
import type { SearchCriteria } from '../../services';

export const getResultKey = (result: SearchResult) => result.id;

export function useSearchResults(criteria: SearchCriteria) {
  const options = useServices().queries.getSearchOptions(criteria);
  const query = useInfiniteQuery({
    ...options,
    placeholderData: options.enabled ? keepPreviousData : undefined,
  });
  const { items, status, loadMore } = usePagedList(query, getResultKey);
  return {
    query,
    status: options.enabled ? status : ('idle' as const),
    results: items,
    firstPage: query.data?.pages[0],
    loadMore,
  };
}
