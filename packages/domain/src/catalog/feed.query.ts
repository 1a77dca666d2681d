import {
  type CalendarDate,
  createBoundedCache,
  type EventKind,
  FEED_DAYS,
  type Filters,
  findLowerBound,
  toDayNumber,
} from '../core';
import type { FeedQuery, GradeEvent, Page } from '../schemas';
import { createRowFilter, getFilterKey } from '../search';
import type { EntryReader } from './entry.reader';
import type { IndexColumns } from './index.columns';
import { buildPage, getPageRange } from './page.util';

const MAX_CACHED_FEEDS = 500;

export function createFeedQuery(columns: IndexColumns, reader: EntryReader) {
  const getCachedRows = createBoundedCache<number[]>(MAX_CACHED_FEEDS);

  /** Returns the rows with an event on or after `firstDay`: newest first, then by restaurant id. */
  function listRows(kind: EventKind, filters: Filters, firstDay: number): number[] {
    const eventDays = columns.numbers[kind];
    const matchesFilters = createRowFilter(columns, filters);
    const rows: number[] = [];
    for (let row = 0; row < columns.rowCount; row++) {
      if (eventDays[row]! >= firstDay && matchesFilters(row)) rows.push(row);
    }
    return rows.sort((rowA, rowB) => eventDays[rowB]! - eventDays[rowA]! || rowA - rowB);
  }

  return function listGradeEvents(query: FeedQuery, today: CalendarDate): Page<GradeEvent> {
    const { kind = 'graded', days = FEED_DAYS } = query;
    const { offset, limit } = getPageRange(query);
    const lastDay = toDayNumber(today);
    const firstDay = lastDay - days;
    const rows = getCachedRows(`${kind}|${firstDay}|${getFilterKey(query)}`, () =>
      listRows(kind, query, firstDay),
    );
    const start = findLowerBound(rows, row => columns.numbers[kind][row]! <= lastDay);
    const events = rows
      .slice(start + offset, start + offset + limit)
      .map(row => reader.readEvents(row).find(event => event.kind === kind)!);
    return buildPage(events, offset, rows.length - start);
  };
}
