import type { User } from '@placard/domain';
import { newToken, sha256 } from '../../support/secrets';
import { firstRow, type Queryable } from '../database';
import { USER_FIELDS } from './user.repository';

export const SESSION_IDLE_LIMIT = `interval '60 days'`;

/** Gives the token. Only its digest is kept. */
export async function insertSession(db: Queryable, userId: string, now: Date): Promise<string> {
  const token = newToken();
  await db.query('INSERT INTO sessions VALUES ($1, $2, $3)', [sha256(token), userId, now]);
  return token;
}

/** Finds the session's member, and notes the use at most once an hour. */
export function touchSession(db: Queryable, token: string, now: Date) {
  return firstRow<User>(
    db,
    `WITH live AS (
       SELECT * FROM sessions
       WHERE token_hash = $1 AND last_used_at > $2::timestamptz - ${SESSION_IDLE_LIMIT}
     ), noted AS (
       UPDATE sessions SET last_used_at = $2 FROM live
       WHERE sessions.token_hash = $1 AND live.last_used_at < $2::timestamptz - interval '1 hour'
     )
     SELECT ${USER_FIELDS} FROM users JOIN live ON live.user_id = users.id`,
    [sha256(token), now],
  );
}

export async function deleteSession(db: Queryable, token: string) {
  await db.query('DELETE FROM sessions WHERE token_hash = $1', [sha256(token)]);
}

export async function deleteUserSessions(db: Queryable, userId: string) {
  await db.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
}
