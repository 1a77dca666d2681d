import type { Queryable } from '../database';
import { ALERT_WORTHY } from './event.repository';

/** Each job's name and payload. */
export interface Jobs {
  /** Skipped if a good import later than `unlessAfter` has run by the time that it is picked up. */
  import: { unlessAfter?: number };
  tidy: Record<string, never>;
  mailAlert: { userId: string; runId: number };
  mailReset: { email: string };
  mailConfirmation: { userId: string };
  appleExchange: { userId: string; clientId: string; code: string };
  appleRevoke: { clientId: string; refreshToken: string };
}

/** The queue waits eⁿ seconds after the nth failure, so these span about 10 hours and 3 days. */
export const ATTEMPTS = { hours: 11, days: 13 };

/** Inside a transaction, the job is queued only if that commits. */
export async function queueJob<Name extends keyof Jobs>(
  db: Queryable,
  name: Name,
  payload: Jobs[Name],
  { attempts = ATTEMPTS.hours, key }: { attempts?: number; key?: string } = {},
) {
  await db.query('SELECT graphile_worker.add_job($1, $2, max_attempts => $3, job_key => $4)', [
    name,
    JSON.stringify(payload),
    attempts,
    key,
  ]);
}

/** One job for each member concerned, behind the mail that someone is waiting for. */
export async function queueAlerts(tx: Queryable, runId: number) {
  await tx.query(
    `SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
       SELECT json_populate_record(NULL::graphile_worker.job_spec, json_build_object(
         'identifier', 'mailAlert',
         'payload', json_build_object('userId', id, 'runId', $1::integer),
         'priority', 1
       ))
       FROM (SELECT DISTINCT u.id FROM ${ALERT_WORTHY}) concerned
     ))`,
    [runId],
  );
}

/** Releases the jobs of a stopped worker pool. Their locks would otherwise last four hours. */
export async function unlockJobs(db: Queryable, poolId: string) {
  await db.query('SELECT graphile_worker.force_unlock_workers(ARRAY[$1])', [poolId]);
}
