import { newToken, sha256 } from '../../support/secrets';
import { firstRow, type Queryable } from '../database';

export const TOKEN_LIFETIME_MINUTES = { reset: 30, confirm: 24 * 60, unsubscribe: 365 * 24 * 60 };

export type TokenPurpose = keyof typeof TOKEN_LIFETIME_MINUTES;

/** Gives the token. Only its digest is kept. */
export async function issueToken(db: Queryable, userId: string, purpose: TokenPurpose, now: Date) {
  const token = newToken();
  await db.query('INSERT INTO mailed_tokens VALUES ($1, $2, $3, $4::timestamptz + $5::interval)', [
    sha256(token),
    userId,
    purpose,
    now,
    `${TOKEN_LIFETIME_MINUTES[purpose]} minutes`,
  ]);
  return token;
}

const LIVE_TOKEN = 'mailed_tokens WHERE token_hash = $1 AND purpose = $2 AND expires_at > $3';

/** Returns the id of the token's member, and leaves the token usable. */
export async function findTokenOwner(
  db: Queryable,
  token: string,
  purpose: TokenPurpose,
  now: Date,
) {
  const sql = `SELECT user_id AS id FROM ${LIVE_TOKEN}`;
  return (await firstRow<{ id: string }>(db, sql, [sha256(token), purpose, now]))?.id;
}

/** Uses a token up, and gives its member's id. */
export async function consumeToken(db: Queryable, token: string, purpose: TokenPurpose, now: Date) {
  const sql = `DELETE FROM ${LIVE_TOKEN} RETURNING user_id AS id`;
  return (await firstRow<{ id: string }>(db, sql, [sha256(token), purpose, now]))?.id;
}

export async function deleteUserTokens(db: Queryable, userId: string, purpose: TokenPurpose) {
  await db.query('DELETE FROM mailed_tokens WHERE user_id = $1 AND purpose = $2', [
    userId,
    purpose,
  ]);
}
