import type { CalendarDate, FeedQuery, GradeEvent } from '@placard/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../../contexts';
import { usePagedList, useRefetchOnFocus } from '../../hooks';
import { QUERY_KEYS } from '../../services';

export const getEventKey = (event: GradeEvent) => event.restaurantId;

export function useGradeEvents(filters: FeedQuery) {
  const query = useInfiniteQuery({
    ...useServices().queries.getGradeEventOptions(filters),
    // Previous rows stay while a filter loads, but not under another kind's heading.
    placeholderData: previous =>
      previous?.pages[0]?.data[0]?.kind === filters.kind ? previous : undefined,
    // The period ends today, so the result can change without a new version.
    refetchOnWindowFocus: 'always',
  });
  useRefetchOnFocus(QUERY_KEYS.gradeEvents);

  /** Counts the rows of `date` on all pages, including those that are not loaded. */
  function getDayTotal(date: CalendarDate): number {
    return query.data?.pages.find(page => date in page.totalsByDate)?.totalsByDate[date] ?? 0;
  }

  return { query, getDayTotal, ...usePagedList(query, getEventKey) };
}
