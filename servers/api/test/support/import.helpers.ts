import { toCsv, toRows } from '@placard/dev/support/city.rows';
import { scratchDatabase } from '@placard/dev/support/databases';
import { afterAll, beforeEach } from 'vitest';
import { importCity } from '../../src/services/import/import.service';
import { selectRows } from './fixtures';

export const TODAY = '2026-07-20';

export const buildCsv = restaurants => toCsv(toRows(restaurants, TODAY));

/** Returns the imported tables, without the columns that depend on the run. */
export async function dumpCity(db) {
  return {
    restaurants: await selectRows(
      db,
      `SELECT to_jsonb(r) - 'updated_at' - 'import_run_id' FROM restaurants r ORDER BY id`,
    ),
    inspections: await selectRows(db, 'SELECT * FROM inspections ORDER BY id'),
    events: await selectRows(
      db,
      'SELECT inspection_id, kind, from_grade, to_grade, date FROM grade_events ORDER BY 1, 2',
    ),
  };
}

/** Creates one database for the calling test file, and empties it before each test. */
export async function createImportHarness() {
  const { db, url, drop } = await scratchDatabase();
  const warnings = [];
  const log = { info() {}, warn: message => warnings.push(message) };
  const clock = () => new Date(`${TODAY}T16:00:00Z`);

  async function clearTables() {
    warnings.length = 0;
    await db.query(
      'DELETE FROM restaurants; DELETE FROM inspections; DELETE FROM hidden_inspections; DELETE FROM grade_events; DELETE FROM import_runs',
    );
  }
  beforeEach(clearTables);
  afterAll(drop);

  const importSource = (source, options = {}) => importCity({ db, clock, log, source, ...options });
  const importCsv = (csv, options = {}) =>
    importSource({ name: 'test.csv', documents: () => [[Buffer.from(csv)]] }, options);

  return { db, url, warnings, clearTables, importSource, importCsv };
}
