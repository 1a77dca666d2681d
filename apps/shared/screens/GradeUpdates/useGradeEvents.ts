import type { FeedQuery } from '@placard/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../contexts';
import { useManualRefresh, useRefetchOnFocus } from '../../hooks';
import { GRADE_EVENTS_KEY, uniqueBy } from '../../services';

export function useGradeEvents(filters: FeedQuery) {
  const query = useInfiniteQuery({
    ...useServices().queries.getGradeEventOptions(filters),
    // Previous rows stay while a filter loads, but not under another kind's heading.
    placeholderData: previous =>
      previous?.pages[0]?.data[0]?.kind === filters.kind ? previous : undefined,
  });
  useRefetchOnFocus(GRADE_EVENTS_KEY);

  const pages = query.data?.pages;
  const events = useMemo(
    () => uniqueBy(pages?.flatMap(page => page.data) ?? [], event => event.restaurantId),
    [pages],
  );

  function loadMore() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return { query, events, refresh: useManualRefresh(query.refetch), loadMore };
}
