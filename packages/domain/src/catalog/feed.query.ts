import {
  type CalendarDate,
  type EventKind,
  FEED_DAYS,
  FILTER_NAMES,
  type Filters,
  findLowerBound,
  toDayNumber,
} from '../core';
import type { FeedQuery, GradeEvent, Page } from '../schemas';
import type { EntryReader } from './entry.reader';
import type { IndexColumns } from './index.columns';
import { buildPage, getPageRange } from './page.util';
import { createRowFilter } from './row.filter';

const MAX_CACHED_FEEDS = 500;

export function createFeedQuery(columns: IndexColumns, reader: EntryReader) {
  const cachedFeeds = new Map<string, number[]>();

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

  function getCachedRows(kind: EventKind, filters: Filters, firstDay: number): number[] {
    const key = [kind, firstDay, ...FILTER_NAMES.map(name => filters[name])].join('|');
    let rows = cachedFeeds.get(key);
    if (!rows) {
      if (cachedFeeds.size >= MAX_CACHED_FEEDS) cachedFeeds.clear();
      rows = listRows(kind, filters, firstDay);
      cachedFeeds.set(key, rows);
    }
    return rows;
  }

  return function listGradeEvents(query: FeedQuery, today: CalendarDate): Page<GradeEvent> {
    const { kind = 'graded', days = FEED_DAYS } = query;
    const { offset, limit } = getPageRange(query);
    const lastDay = toDayNumber(today);
    const rows = getCachedRows(kind, query, lastDay - days);
    const start = findLowerBound(rows, row => columns.numbers[kind][row]! <= lastDay);
    const events = rows
      .slice(start + offset, start + offset + limit)
      .map(row => reader.readEvents(row).find(event => event.kind === kind)!);
    return buildPage(events, offset, rows.length - start);
  };
}
