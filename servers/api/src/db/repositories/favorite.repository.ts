import type { Favorite, Seen } from '@placard/domain';
import { firstRow, isoInstant, type Queryable } from '../database';

type StoredFavorite = Omit<Favorite, 'restaurant' | 'changed'>;

const seenValues = (seen: Required<Seen>) => [
  seen.grade,
  seen.status,
  seen.listed,
  seen.closedDate,
];

/** Newest first. */
export async function selectFavorites(db: Queryable, userId: string): Promise<StoredFavorite[]> {
  const { rows } = await db.query<StoredFavorite>(
    `SELECT user_id AS "userId", restaurant_id AS "restaurantId", grade_at_save AS "gradeAtSave",
            last_seen_grade AS "lastSeenGrade", last_seen_status AS "lastSeenStatus",
            last_seen_listed AS "lastSeenListed", last_seen_closed_date AS "lastSeenClosedDate",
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

export async function insertFavorite(
  db: Queryable,
  userId: string,
  restaurantId: string,
  seen: Required<Seen>,
) {
  await db.query(
    `INSERT INTO favorites (user_id, restaurant_id, grade_at_save, last_seen_grade,
                            last_seen_status, last_seen_listed, last_seen_closed_date)
     VALUES ($1, $2, $3, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
    [userId, restaurantId, ...seenValues(seen)],
  );
}

export async function updateSeen(
  db: Queryable,
  userId: string,
  restaurantId: string,
  seen: Required<Seen>,
) {
  await db.query(
    `UPDATE favorites
     SET last_seen_grade = $3, last_seen_status = $4, last_seen_listed = $5, last_seen_closed_date = $6
     WHERE user_id = $1 AND restaurant_id = $2`,
    [userId, restaurantId, ...seenValues(seen)],
  );
}

export async function deleteFavorite(db: Queryable, userId: string, restaurantId: string) {
  await db.query('DELETE FROM favorites WHERE user_id = $1 AND restaurant_id = $2', [
    userId,
    restaurantId,
  ]);
}
