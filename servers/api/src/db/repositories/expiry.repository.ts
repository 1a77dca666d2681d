import type { Queryable } from '../database';
import { CONTENT_LIFETIME } from './place.repository';
import { SESSION_IDLE_LIMIT } from './session.repository';

const EXPIRED = [
  `place_infos WHERE fetched_at <= $1::timestamptz - ${CONTENT_LIFETIME}`,
  `sessions WHERE last_used_at <= $1::timestamptz - ${SESSION_IDLE_LIMIT}`,
  'mailed_tokens WHERE expires_at <= $1',
  'apple_nonces WHERE expires_at <= $1',
  'rate_limits WHERE to_timestamp(expire / 1000) <= $1',
];

export async function deleteExpired(db: Queryable, now: Date) {
  for (const rows of EXPIRED) await db.query(`DELETE FROM ${rows}`, [now]);
  // A job that gave up can hold an email address. The operator has a week to look at it.
  await db.query(
    `SELECT count(*) FROM graphile_worker.complete_jobs(ARRAY(
       SELECT id FROM graphile_worker.jobs
       WHERE attempts >= max_attempts AND updated_at <= $1::timestamptz - interval '7 days'
     ))`,
    [now],
  );
}
