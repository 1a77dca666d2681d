import type { CalendarDate, FeedQuery, GradeEvent } from '@placard/domain';
import type { Catalog } from '@placard/domain/catalog';
import { memoizeWeakly } from '../../support/memoize';
import { writePage } from './page.writer';

const serializeEvent = memoizeWeakly((event: GradeEvent) => [Buffer.from(JSON.stringify(event))]);

/** Returns a page of grade events as JSON. */
export function listGradeEvents(catalog: Catalog, query: FeedQuery, today: CalendarDate): Buffer {
  return writePage(catalog.listGradeEvents(query, today), serializeEvent);
}
