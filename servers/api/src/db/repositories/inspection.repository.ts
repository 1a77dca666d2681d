import { type Inspection, newestFirst, type Visit } from '@placard/domain';
import type { Citation } from '@placard/domain/catalog';
import { columnList, type Columns, copyInto } from '../copy';
import { type Connection, firstRow, type Queryable } from '../database';

export interface InspectionRecord extends Visit, Pick<Inspection, 'restaurantId' | 'revision'> {
  citations: Citation[];
}

const COLUMNS: Columns<InspectionRecord> = {
  id: record => record.id,
  restaurant_id: record => record.restaurantId,
  date: record => record.date,
  type: record => record.type,
  action: record => record.action,
  score: record => record.score,
  grade: record => record.grade,
  grade_date: record => record.gradeDate,
  previous_score: record => record.revision?.previousScore ?? null,
  previous_grade: record => record.revision?.previousGrade ?? null,
  revised_on: record => record.revision?.date ?? null,
  citations: record => JSON.stringify(record.citations),
};

/** Selects the inspections that match `condition` as one compact text, for `unpackHistory`. */
export const buildHistorySql = (
  table: 'inspections' | 'hidden_inspections',
  condition = 'i.restaurant_id = r.id',
) => `(
  SELECT coalesce(json_agg(json_build_array(
    i.id, i.date, i.type, i.action, i.score, i.grade, i.grade_date,
    CASE WHEN i.revised_on IS NOT NULL THEN json_build_object(
      'previousScore', i.previous_score, 'previousGrade', i.previous_grade, 'date', i.revised_on
    ) END,
    i.citations
  )), '[]')::text
  FROM ${table} i WHERE ${condition}
)`;

type Fields<Keys extends (keyof InspectionRecord)[]> = {
  [At in keyof Keys]: InspectionRecord[Keys[At]];
};
type Packed = Fields<
  ['id', 'date', 'type', 'action', 'score', 'grade', 'gradeDate', 'revision', 'citations']
>;

export function unpackHistory(restaurantId: string, packed: string): InspectionRecord[] {
  return (JSON.parse(packed) as Packed[])
    .map(([id, date, type, action, score, grade, gradeDate, revision, citations]) => {
      return { id, restaurantId, date, type, action, score, grade, gradeDate, revision, citations };
    })
    .sort(newestFirst);
}

export async function loadHiddenInspections(
  db: Queryable,
  restaurantId: string,
  hiddenAfter: string,
) {
  const sql = `SELECT ${buildHistorySql('hidden_inspections', 'restaurant_id = $1 AND hidden_on > $2')} AS history`;
  const row = await firstRow<{ history: string }>(db, sql, [restaurantId, hiddenAfter]);
  return unpackHistory(restaurantId, row!.history);
}

export async function countListedInspections(
  db: Queryable,
  firstDate: string,
  excludedIds: string[],
) {
  const sql = `SELECT count(*) FROM inspections WHERE date >= $1 AND restaurant_id NOT IN (
    SELECT id FROM restaurants WHERE NOT listed OR id = ANY($2)
  )`;
  return (await firstRow<{ count: number }>(db, sql, [firstDate, excludedIds]))!.count;
}

export function insertInspections(tx: Connection, records: InspectionRecord[]) {
  return copyInto(tx, 'inspections', COLUMNS, records);
}

export async function hideInspections(db: Queryable, ids: string[], today: string) {
  await db.query(
    `WITH removed AS (DELETE FROM inspections WHERE id = ANY($1) RETURNING ${columnList(COLUMNS)})
     INSERT INTO hidden_inspections (${columnList(COLUMNS)}, hidden_on) SELECT *, $2::date FROM removed`,
    [ids, today],
  );
}

/** Deletes both published and hidden inspections. */
export async function deleteInspections(db: Queryable, ids: string[]) {
  await db.query(
    `WITH hidden AS (DELETE FROM hidden_inspections WHERE id = ANY($1))
     DELETE FROM inspections WHERE id = ANY($1)`,
    [ids],
  );
}

export async function addDescriptions(
  db: Queryable,
  descriptions: Map<number, string>,
  runId: number,
) {
  await db.query(
    `INSERT INTO violation_descriptions (id, description, import_run_id)
     SELECT *, $3::integer FROM unnest($1::bigint[], $2::text[])
     ON CONFLICT DO NOTHING`,
    [[...descriptions.keys()], [...descriptions.values()], runId],
  );
}

export interface DescriptionRecord {
  id: number;
  description: string;
  /** The import that added it. */
  runId: number;
}

export async function loadDescriptions(db: Queryable): Promise<DescriptionRecord[]> {
  const sql =
    'SELECT id, description, import_run_id AS "runId" FROM violation_descriptions ORDER BY id';
  return (await db.query<DescriptionRecord>(sql)).rows;
}
