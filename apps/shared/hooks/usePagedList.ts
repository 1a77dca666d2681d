import type { Page } from '@placard/domain';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { uniqueBy } from '../services';

/** Flattens the pages of `query`. `getKey` must have a stable identity. */
export function usePagedList<Item>(
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>,
  getKey: (item: Item) => string,
) {
  const pages = query.data?.pages;
  const items = useMemo(
    () => uniqueBy(pages?.flatMap(page => page.data) ?? [], getKey),
    [pages, getKey],
  );

  /** `loading` can have items, which are then the previous query's. */
  function getStatus(): 'loading' | 'error' | 'ready' {
    if (pages && !query.isPlaceholderData) return 'ready';
    return query.isError ? 'error' : 'loading';
  }

  function loadMore() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return { items, status: getStatus(), loadMore };
}
