import {
  type CalendarDate,
  createBoundedCache,
  type EventKind,
  FEED_DAYS,
  findLowerBound,
  toDayNumber,
} from '../core';
import type { FeedPage, FeedQuery } from '../schemas';
import { createRowFilter, getFilterKey } from '../search';
import type { EntryReader } from './entry.reader';
import type { IndexColumns } from './index.columns';
import { buildPage, getPageRange } from './page.util';

const MAX_CACHED_FEEDS = 500;

export function createFeedQuery(columns: IndexColumns, reader: EntryReader) {
  const { terms, numbers } = columns;
  const getCachedRows = createBoundedCache<number[]>(MAX_CACHED_FEEDS);

  /** Unlike in a search, a closed restaurant matches the filter for its current grade. */
  function createFeedFilter({ grade, trend, ...filters }: FeedQuery) {
    const matchesFilters = createRowFilter(columns, filters);
    return (row: number) =>
      matchesFilters(row) &&
      (!grade || terms.currentGrade.getFirstTerm(row) === grade) &&
      (!trend || numbers.isDowngraded[row] === 1);
  }

  /** Returns the rows with an event on or after `firstDay`: newest first, then by restaurant id. */
  function listRows(kind: EventKind, query: FeedQuery, firstDay: number): number[] {
    const eventDays = numbers[kind];
    const matchesFilters = createFeedFilter(
      kind === 'graded' ? query : { ...query, trend: undefined },
    );
    const rows: number[] = [];
    for (let row = 0; row < columns.rowCount; row++) {
      if (eventDays[row]! >= firstDay && matchesFilters(row)) rows.push(row);
    }
    return rows.sort((rowA, rowB) => eventDays[rowB]! - eventDays[rowA]! || rowA - rowB);
  }

  return function listGradeEvents(query: FeedQuery, today: CalendarDate): FeedPage {
    const { kind = 'graded', days = FEED_DAYS } = query;
    const { offset, limit } = getPageRange(query);
    const lastDay = toDayNumber(today);
    const firstDay = lastDay - days;
    const rows = getCachedRows(`${kind}|${firstDay}|${query.trend}|${getFilterKey(query)}`, () =>
      listRows(kind, query, firstDay),
    );
    const countRowsAfter = (day: number) => findLowerBound(rows, row => numbers[kind][row]! <= day);

    const start = countRowsAfter(lastDay);
    const events = rows
      .slice(start + offset, start + offset + limit)
      .map(row => reader.readEvents(row).find(event => event.kind === kind)!);
    const totalsByDate: FeedPage['totalsByDate'] = {};
    for (const { date } of events) {
      totalsByDate[date] ??=
        countRowsAfter(toDayNumber(date) - 1) - countRowsAfter(toDayNumber(date));
    }
    return { totalsByDate, ...buildPage(events, offset, rows.length - start) };
  };
}
