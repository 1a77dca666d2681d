import type { Queryable } from '../database';

/** False when the nonce was used before. */
export async function consumeNonce(
  db: Queryable,
  nonce: string,
  expiresAt: Date,
): Promise<boolean> {
  const sql = 'INSERT INTO apple_nonces VALUES ($1, $2) ON CONFLICT DO NOTHING';
  return (await db.query(sql, [nonce, expiresAt])).rowCount === 1;
}

interface AppleGrant {
  clientId: string;
  refreshToken: string;
}

export async function saveGrant(db: Queryable, userId: string, grant: AppleGrant) {
  await db.query(
    `INSERT INTO apple_grants VALUES ($1, $2, $3)
     ON CONFLICT (user_id, client_id) DO UPDATE SET refresh_token = $3`,
    [userId, grant.clientId, grant.refreshToken],
  );
}

export async function listGrants(db: Queryable, userId: string): Promise<AppleGrant[]> {
  const { rows } = await db.query<AppleGrant>(
    `SELECT client_id AS "clientId", refresh_token AS "refreshToken" FROM apple_grants WHERE user_id = $1`,
    [userId],
  );
  return rows;
}

export async function deleteGrants(db: Queryable, userId: string) {
  await db.query('DELETE FROM apple_grants WHERE user_id = $1', [userId]);
}
