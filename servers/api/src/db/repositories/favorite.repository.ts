import type { AlertState, Favorite, SeenState } from '@placard/domain';
import { firstRow, isoInstant, type Queryable } from '../database';

type StoredFavorite = Omit<Favorite, 'restaurant' | 'changed' | 'newInspection'>;

const listSeenValues = (seen: SeenState) => [
  seen.grade,
  seen.status,
  seen.listed,
  seen.closedDate,
  seen.inspectionDate,
];

/** Newest first. */
export async function selectFavorites(db: Queryable, userId: string): Promise<StoredFavorite[]> {
  const { rows } = await db.query<StoredFavorite>(
    `SELECT user_id AS "userId", restaurant_id AS "restaurantId", grade_at_save AS "gradeAtSave",
            last_seen_grade AS "lastSeenGrade", last_seen_status AS "lastSeenStatus",
            last_seen_listed AS "lastSeenListed", last_seen_closed_date AS "lastSeenClosedDate",
            last_seen_inspection_date AS "lastSeenInspectionDate",
            ${isoInstant('created_at')} AS "createdAt"
     FROM favorites WHERE user_id = $1 ORDER BY created_at DESC, restaurant_id`,
    [userId],
  );
  return rows;
}

export async function countFavorites(db: Queryable, userId: string): Promise<number> {
  const sql = 'SELECT count(*) FROM favorites WHERE user_id = $1';
  return (await firstRow<{ count: number }>(db, sql, [userId]))?.count ?? 0;
}

/** `state` is the restaurant's as of import `runId`. */
export async function insertFavorite(
  db: Queryable,
  userId: string,
  restaurantId: string,
  state: AlertState,
  runId: number,
) {
  await db.query(
    `INSERT INTO favorites (user_id, restaurant_id, grade_at_save, last_seen_grade, last_seen_status,
                            last_seen_listed, last_seen_closed_date, last_seen_inspection_date,
                            alert_state, alert_run_id)
     VALUES ($1, $2, $3, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT DO NOTHING`,
    [userId, restaurantId, ...listSeenValues(state), state, runId],
  );
}

/** The inspection date never goes back, so an inspection that leaves and returns is not new. */
export async function updateSeen(
  db: Queryable,
  userId: string,
  restaurantId: string,
  seen: SeenState,
) {
  await db.query(
    `UPDATE favorites
     SET last_seen_grade = $3, last_seen_status = $4, last_seen_listed = $5, last_seen_closed_date = $6,
         last_seen_inspection_date = greatest(last_seen_inspection_date, $7)
     WHERE user_id = $1 AND restaurant_id = $2`,
    [userId, restaurantId, ...listSeenValues(seen)],
  );
}

export async function deleteFavorite(db: Queryable, userId: string, restaurantId: string) {
  await db.query('DELETE FROM favorites WHERE user_id = $1 AND restaurant_id = $2', [
    userId,
    restaurantId,
  ]);
}
