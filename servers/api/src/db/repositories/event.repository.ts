import { appendToGroup, type NewEvent, type StoredEvent } from '@placard/domain';
import { type Columns, copyInto } from '../copy';
import type { Connection, Queryable } from '../database';

type EventRecord = NewEvent & { restaurantId: string };

export function insertEvents(tx: Connection, runId: number, events: EventRecord[]) {
  const columns: Columns<EventRecord> = {
    restaurant_id: event => event.restaurantId,
    inspection_id: event => event.inspectionId,
    kind: event => event.kind,
    from_grade: event => event.fromGrade,
    to_grade: event => event.toGrade,
    date: event => event.date,
    still_closed: event => event.stillClosed,
    import_run_id: () => runId,
  };
  return copyInto(tx, 'grade_events', columns, events);
}

/** Keeps events attached to inspections whose type or date the city corrected. */
export async function updateInspectionIds(
  db: Queryable,
  changes: { oldId: string; newId: string }[],
) {
  if (changes.length === 0) return;
  await db.query(
    `UPDATE grade_events SET inspection_id = "newId"
     FROM json_to_recordset($1) AS change ("oldId" text, "newId" text) WHERE inspection_id = "oldId"`,
    [JSON.stringify(changes)],
  );
}

/**
 * Returns, by restaurant id and in the order written, the events on or after `firstDate` of the
 * listed restaurants written after import `afterRunId`.
 */
export async function loadEvents(db: Queryable, firstDate: string, afterRunId: number) {
  const { rows } = await db.query<StoredEvent & { restaurantId: string }>(
    `SELECT e.id::text, e.restaurant_id AS "restaurantId", e.kind, e.from_grade AS "fromGrade",
            e.to_grade AS "toGrade", e.date, e.still_closed AS "stillClosed",
            split_part(e.inspection_id, '-', 2)::date AS "inspectionDate"
     FROM grade_events e
     JOIN restaurants r ON r.id = e.restaurant_id AND r.listed AND r.import_run_id > $2
     WHERE e.date >= $1 ORDER BY e.id`,
    [firstDate, afterRunId],
  );
  const eventsById = new Map<string, StoredEvent[]>();
  for (const { restaurantId, ...event } of rows) appendToGroup(eventsById, restaurantId, event);
  return eventsById;
}
