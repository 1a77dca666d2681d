import { appendToGroup, type GradeEvent, type NewEvent } from '@placard/domain';
import { type Columns, copyInto } from '../copy';
import type { Connection, Queryable } from '../database';

export type EventRecord = NewEvent & { restaurantId: string };

export type StoredEvent = Omit<GradeEvent, 'restaurant'>;

const FIELDS = `e.id::text, e.restaurant_id AS "restaurantId", e.kind, e.from_grade AS "fromGrade",
  e.to_grade AS "toGrade", e.date, e.still_closed AS "stillClosed"`;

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

/**
 * Returns, by restaurant id, the last-written event of each kind that still holds. Covers listed
 * restaurants written after import `afterRunId`, and events on or after `firstDate`.
 */
export async function loadFeedEvents(db: Queryable, firstDate: string, afterRunId: number) {
  const { rows } = await db.query<StoredEvent>(
    `SELECT ${FIELDS} FROM grade_events e
     WHERE e.date >= $1 AND e.id IN (
       SELECT max(e.id) FROM grade_events e
       JOIN restaurants r ON r.id = e.restaurant_id AND r.listed AND r.import_run_id > $2
       JOIN inspections i ON i.id = e.inspection_id
       WHERE e.kind <> 'graded' OR e.to_grade = r.current_grade
       GROUP BY e.restaurant_id, e.kind
     )
     ORDER BY e.id`,
    [firstDate, afterRunId],
  );
  const eventsById = new Map<string, StoredEvent[]>();
  for (const event of rows) appendToGroup(eventsById, event.restaurantId, event);
  return eventsById;
}

/** The events of import $1 that concern a member who has alerts on. A closure is told once. */
export const ALERT_WORTHY = `grade_events e
  JOIN favorites f ON f.restaurant_id = e.restaurant_id
  JOIN users u ON u.id = f.user_id AND u.alerts AND u.email_confirmed
  JOIN restaurants r ON r.id = e.restaurant_id
  WHERE e.import_run_id = $1 AND (NOT e.still_closed OR e.date = r.closed_date)`;

export async function loadAlertEvents(db: Queryable, runId: number, userId: string) {
  const sql = `SELECT ${FIELDS} FROM ${ALERT_WORTHY} AND u.id = $2 ORDER BY e.id`;
  return (await db.query<StoredEvent>(sql, [runId, userId])).rows;
}
