import type { Letter } from '@placard/domain';
import type { CatalogEntry } from '@placard/domain/catalog';
import { columnList, type Columns, copyInto } from '../copy';
import { type Connection, isoInstant, type Queryable } from '../database';
import { buildHistorySql, type InspectionRecord, unpackHistory } from './inspection.repository';

const IDENTITY_FIELDS = [
  'id',
  'name',
  'building',
  'street',
  'borough',
  'zip',
  'phone',
  'cuisine',
  'lat',
  'lng',
  'nta',
] as const;

export type Identity = Pick<CatalogEntry, (typeof IDENTITY_FIELDS)[number]>;

interface RestaurantRecord {
  identity: Identity;
  lastLetter: Letter | null;
  fingerprint: string;
  updatedAt: string;
  runId: number;
}

const COLUMNS: Columns<RestaurantRecord> = {
  ...Object.fromEntries(
    IDENTITY_FIELDS.map(field => [field, (record: RestaurantRecord) => record.identity[field]]),
  ),
  listed: () => true,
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

type RestaurantSummary = Pick<CatalogEntry, 'id' | 'name' | 'listed'> & { fingerprint: string };

/** Returns, by id, as much of every restaurant as shows whether an import must write it. */
export async function loadSummaries(db: Queryable): Promise<Map<string, RestaurantSummary>> {
  const { rows } = await db.query<RestaurantSummary>(
    'SELECT id, name, listed, fingerprint FROM restaurants',
  );
  return new Map(rows.map(row => [row.id, row]));
}

export interface StoredRestaurant<History = InspectionRecord[]> {
  identity: Identity;
  listed: boolean;
  lastLetter: Letter | null;
  history: History;
  hidden: History;
}

export async function loadRestaurants(
  db: Queryable,
  ids: string[],
): Promise<Map<string, StoredRestaurant>> {
  const { rows } = await db.query<StoredRestaurant<string>>(
    `SELECT row_to_json(fields) AS identity, listed, last_letter AS "lastLetter",
            ${buildHistorySql('inspections')} AS history,
            ${buildHistorySql('hidden_inspections')} AS hidden
     FROM restaurants r, LATERAL (SELECT ${IDENTITY_FIELDS.join(', ')}) fields
     WHERE r.id = ANY($1)`,
    [ids],
  );
  return new Map(
    rows.map(row => {
      const { id } = row.identity;
      return [
        id,
        { ...row, history: unpackHistory(id, row.history), hidden: unpackHistory(id, row.hidden) },
      ];
    }),
  );
}

interface CatalogRow {
  restaurant: Omit<CatalogEntry, 'inspections' | 'events'>;
  history: string;
}

/** Reads the restaurants written after import `afterRunId`, in batches. Requires a transaction. */
export async function* streamRestaurants(
  tx: Connection,
  afterRunId: number,
): AsyncGenerator<CatalogRow[]> {
  await tx.query(
    `DECLARE city NO SCROLL CURSOR FOR
     SELECT row_to_json(fields) AS restaurant, ${buildHistorySql('inspections')} AS history
     FROM restaurants r, LATERAL (
       SELECT ${IDENTITY_FIELDS.join(', ')}, listed, ${isoInstant('updated_at')} AS "updatedAt"
     ) fields
     WHERE r.import_run_id > $1`,
    [afterRunId],
  );
  const fetchBatch = () => tx.query<CatalogRow>('FETCH 500 FROM city');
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
