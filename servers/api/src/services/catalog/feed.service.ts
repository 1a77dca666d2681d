import { addDays, type CalendarDate, FEED_DAYS, type FeedQuery } from '@placard/domain';
import { getPageRange, writePage } from './page.writer';
import { type FeedItem, getFeedKey, type Snapshot } from './snapshot.loader';

const EVENT_SUFFIX = Buffer.from('}}');

/** Binary search over `items`, which are sorted by date, newest first. */
function countItemsAfter(items: FeedItem[], date: CalendarDate): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (items[middle]!.date > date) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns a page of grade events as JSON. */
export function listGradeEvents(
  { feeds }: Snapshot,
  query: FeedQuery,
  today: CalendarDate,
): Buffer {
  const { kind = 'graded', days = FEED_DAYS, borough, grade } = query;
  const { offset, limit } = getPageRange(query);
  const feed = feeds.get(getFeedKey(kind, borough, grade)) ?? [];
  const start = countItemsAfter(feed, today);
  const end = countItemsAfter(feed, addDays(today, -days - 1));

  const items = feed
    .slice(start + offset, Math.min(start + offset + limit, end))
    .map(item => [item.jsonPrefix, item.restaurantJson, EVENT_SUFFIX]);
  return writePage(items, offset, end - start);
}
