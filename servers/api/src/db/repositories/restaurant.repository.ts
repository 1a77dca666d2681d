import type { Letter, Listing, Restaurant } from '@placard/domain';
import { columnList, type Columns, copyInto } from '../copy';
import { type Connection, isoInstant, type Queryable } from '../database';
import { PACKED_HISTORY, unpackHistory } from './inspection.repository';

export interface RestaurantRecord {
  listing: Listing;
  lastLetter: Letter | null;
  fingerprint: string;
  updatedAt: string;
}

const COLUMNS: Columns<RestaurantRecord> = {
  id: ({ listing }) => listing.id,
  name: ({ listing }) => listing.name,
  building: ({ listing }) => listing.building,
  street: ({ listing }) => listing.street,
  borough: ({ listing }) => listing.borough,
  zip: ({ listing }) => listing.zip,
  phone: ({ listing }) => listing.phone,
  cuisine: ({ listing }) => listing.cuisine,
  lat: ({ listing }) => listing.lat,
  lng: ({ listing }) => listing.lng,
  current_grade: ({ listing }) => listing.currentGrade,
  grade_date: ({ listing }) => listing.gradeDate,
  latest_score: ({ listing }) => listing.latestScore,
  last_inspection_date: ({ listing }) => listing.lastInspectionDate,
  caution_score: ({ listing }) => listing.caution?.score ?? null,
  caution_date: ({ listing }) => listing.caution?.date ?? null,
  status: ({ listing }) => listing.status,
  closed_date: ({ listing }) => listing.closedDate,
  reopened_date: ({ listing }) => listing.reopenedDate,
  listed: ({ listing }) => listing.listed,
  last_letter: record => record.lastLetter,
  fingerprint: record => record.fingerprint,
  updated_at: record => record.updatedAt,
};

export function insertRestaurants(tx: Connection, records: RestaurantRecord[]) {
  return copyInto(tx, 'restaurants', COLUMNS, records);
}

export async function updateRestaurants(tx: Connection, records: RestaurantRecord[]) {
  if (records.length === 0) return;
  const fromIncoming = Object.keys(COLUMNS).map(column => `incoming.${column}`);
  await tx.query('CREATE TEMP TABLE incoming (LIKE restaurants)');
  await copyInto(tx, 'incoming', COLUMNS, records);
  await tx.query(`
    UPDATE restaurants SET (${columnList(COLUMNS)}) = (${fromIncoming.join(', ')})
    FROM incoming WHERE restaurants.id = incoming.id;
    DROP TABLE incoming`);
}

export async function unlistRestaurants(db: Queryable, ids: string[], now: Date) {
  await db.query('UPDATE restaurants SET listed = false, updated_at = $2 WHERE id = ANY($1)', [
    ids,
    now,
  ]);
}

/** Every restaurant that we hold. An unlisted one has no fingerprint, so its return is a change. */
export async function loadFingerprints(db: Queryable): Promise<Map<string, string | null>> {
  const text = 'SELECT id, CASE WHEN listed THEN fingerprint END FROM restaurants';
  return new Map((await db.query<[string, string | null]>({ text, rowMode: 'array' })).rows);
}

export async function loadHeld(db: Queryable, ids: string[]) {
  const { rows } = await db.query<{ id: string; lastLetter: Letter | null; history: string }>(
    `SELECT id, last_letter AS "lastLetter", ${PACKED_HISTORY} AS history
     FROM restaurants r WHERE id = ANY($1)`,
    [ids],
  );
  return new Map(
    rows.map(({ id, lastLetter, history }) => [
      id,
      { lastLetter, history: unpackHistory(id, history) },
    ]),
  );
}

interface StoredRestaurant {
  restaurant: Restaurant;
  history: string;
}

/**
 * Reads the table in batches, ordered by address. Requires a transaction. Each restaurant is read
 * as JSON, because JSON.parse deduplicates short strings and gives all objects one hidden class.
 */
export async function* streamRestaurants(tx: Connection): AsyncGenerator<StoredRestaurant[]> {
  await tx.query(`
    DECLARE city NO SCROLL CURSOR FOR
    SELECT row_to_json(fields) AS restaurant, ${PACKED_HISTORY} AS history
    FROM restaurants r, LATERAL (
      SELECT id, name, building, street, borough, zip, phone, cuisine, lat, lng,
             current_grade AS "currentGrade", grade_date AS "gradeDate",
             latest_score AS "latestScore", last_inspection_date AS "lastInspectionDate",
             CASE WHEN caution_date IS NOT NULL
               THEN json_build_object('score', caution_score, 'date', caution_date) END AS caution,
             status, closed_date AS "closedDate", reopened_date AS "reopenedDate", listed,
             ${isoInstant('updated_at')} AS "updatedAt", NULL AS "placeId"
    ) fields
    ORDER BY r.zip COLLATE "C", r.street COLLATE "C", length(r.building), r.building COLLATE "C", r.id`);
  const fetchBatch = () => tx.query<StoredRestaurant>('FETCH 500 FROM city');
  let { rows } = await fetchBatch();
  while (rows.length > 0) {
    // PostgreSQL builds the next batch while the caller processes this one.
    const nextBatch = fetchBatch();
    // Prevents an unhandled rejection if the caller stops iterating.
    nextBatch.catch(() => undefined);
    yield rows;
    ({ rows } = await nextBatch);
  }
}
