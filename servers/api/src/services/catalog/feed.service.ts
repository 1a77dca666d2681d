import { addDays, type CalendarDate, FEED_DAYS, type FeedQuery } from '@placard/domain';
import { pageBounds, restaurantFields, writePage } from './page.writer';
import type { Snapshot } from './snapshot.loader';

/** A page of grade events, as JSON. */
export function listGradeEvents(
  { feeds }: Snapshot,
  query: FeedQuery,
  today: CalendarDate,
): string {
  const { kind = 'graded', days = FEED_DAYS, borough, grade } = query;
  const since = addDays(today, -days);
  const { offset, limit } = pageBounds(query);
  const items: string[] = [];
  let total = 0;

  for (const { event, restaurant } of feeds[kind]) {
    if (event.date < since) break;
    if (borough && restaurant.borough !== borough) continue;
    if ((grade && restaurant.currentGrade !== grade) || event.date > today) continue;
    if (total++ < offset || items.length === limit) continue;
    items.push(
      `${JSON.stringify(event).slice(0, -1)},"restaurant":{${restaurantFields(restaurant)}}}`,
    );
  }
  return writePage(items, offset, total);
}
