import type { AlertState } from '@placard/domain';
import type { Queryable } from '../database';
import { ATTEMPTS } from './job.repository';

export interface AlertRecord {
  restaurantId: string;
  state: AlertState;
}

/** Serializes one member's alerts across workers and replicas until the transaction ends. */
export async function lockAlerts(tx: Queryable, userId: string) {
  await tx.query(`SELECT pg_advisory_xact_lock(hashtext('placard.alerts'), hashtext($1))`, [
    userId,
  ]);
}

/** Returns the member's favorites that an import has written since they were last compared. */
export async function loadPendingAlerts(db: Queryable, userId: string) {
  const { rows } = await db.query<AlertRecord>(
    `SELECT f.restaurant_id AS "restaurantId", f.alert_state AS state
     FROM favorites f JOIN restaurants r ON r.id = f.restaurant_id
     WHERE f.user_id = $1 AND r.import_run_id > f.alert_run_id`,
    [userId],
  );
  return rows;
}

export async function updateAlertStates(
  db: Queryable,
  userId: string,
  runId: number,
  records: AlertRecord[],
) {
  await db.query(
    `UPDATE favorites SET alert_state = record.state, alert_run_id = $2
     FROM json_to_recordset($3) AS record ("restaurantId" text, state jsonb)
     WHERE user_id = $1 AND restaurant_id = record."restaurantId"`,
    [userId, runId, JSON.stringify(records)],
  );
}

/** Queues one job for each member with pending alerts, behind the mail that someone is waiting for. */
export async function queueAlerts(tx: Queryable) {
  await tx.query(
    `SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
       SELECT json_populate_record(NULL::graphile_worker.job_spec, json_build_object(
         'identifier', 'mailAlert',
         'payload', json_build_object('userId', u.id),
         'job_key', 'alert:' || u.id,
         'max_attempts', $1::integer,
         'priority', 1
       ))
       FROM users u
       WHERE u.alerts AND u.email_confirmed AND EXISTS (
         SELECT FROM favorites f JOIN restaurants r ON r.id = f.restaurant_id
         WHERE f.user_id = u.id AND r.import_run_id > f.alert_run_id
       )
     ))`,
    [ATTEMPTS.days],
  );
}
