import type { ResetRequest } from '@placard/domain';
import type { Queryable } from '../database';

/** Each job's name and payload. */
export interface Jobs {
  /** Skipped if a good import later than `unlessAfter` has run by the time that it is picked up. */
  import: { unlessAfter?: number };
  tidy: Record<string, never>;
  unlock: Record<string, never>;
  mailAlert: { userId: string };
  mailReset: ResetRequest;
  mailConfirmation: { userId: string };
  mailPasswordRemoved: { userId: string };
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

/** Releases the jobs of a stopped worker pool. Their locks would otherwise last four hours. */
export async function unlockJobs(db: Queryable, poolId: string) {
  await db.query('SELECT graphile_worker.force_unlock_workers(ARRAY[$1])', [poolId]);
}

/** Releases the jobs of killed processes. Only an import can run for longer than `timeoutMs`. */
export async function unlockAbandonedJobs(db: Queryable, timeoutMs: number) {
  await db.query(
    `SELECT graphile_worker.force_unlock_workers(ARRAY(
       SELECT DISTINCT locked_by FROM graphile_worker.jobs
       WHERE task_identifier <> 'import' AND locked_at < now() - $1 * interval '1 millisecond'
     ))`,
    [timeoutMs],
  );
}
