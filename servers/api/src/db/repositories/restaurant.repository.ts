import type { Letter, Listing, TrackRecord } from '@placard/domain';
import type { CatalogEntry } from '@placard/domain/catalog';
import { columnList, type Columns, copyInto } from '../copy';
import { type Connection, isoInstant, type Queryable } from '../database';
import { PACKED_HISTORY, unpackHistory } from './inspection.repository';

export interface RestaurantRecord {
  listing: Omit<Listing, keyof TrackRecord | 'neighborhood'> & Pick<CatalogEntry, 'nta'>;
  lastLetter: Letter | null;
  fingerprint: string;
  updatedAt: string;
  runId: number;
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
  nta: ({ listing }) => listing.nta,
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
  import_run_id: record => record.runId,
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

export async function unlistRestaurants(db: Queryable, ids: string[], now: Date, runId: number) {
  await db.query(
    'UPDATE restaurants SET listed = false, updated_at = $2, import_run_id = $3 WHERE id = ANY($1)',
    [ids, now, runId],
  );
}

export async function loadChangedIds(db: Queryable, afterRunId: number) {
  const sql =
    'SELECT id, import_run_id AS "runId" FROM restaurants WHERE import_run_id > $1 ORDER BY id';
  return (await db.query<{ id: string; runId: number }>(sql, [afterRunId])).rows;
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
  restaurant: Omit<CatalogEntry, 'inspections' | 'events'>;
  history: string;
}

/** Reads the restaurants written after import `afterRunId`, in batches. Requires a transaction. */
export async function* streamRestaurants(
  tx: Connection,
  afterRunId: number,
): AsyncGenerator<StoredRestaurant[]> {
  await tx.query(
    `DECLARE city NO SCROLL CURSOR FOR
     SELECT row_to_json(fields) AS restaurant, ${PACKED_HISTORY} AS history
     FROM restaurants r, LATERAL (
       SELECT id, name, building, street, borough, zip, phone, cuisine, lat, lng, nta, listed,
              ${isoInstant('updated_at')} AS "updatedAt"
     ) fields
     WHERE r.import_run_id > $1`,
    [afterRunId],
  );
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
