import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { inventCity } from '@placard/dev/sample-city/city';
import { startPortal } from '@placard/dev/stand-ins/portal';
import { waitUntil } from '@placard/dev/support/api.client';
import { toCsv, toRows } from '@placard/dev/support/city.rows';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { openCityPortal } from '../src/clients/portal.client';
import { loadSettings } from '../src/settings/settings.loader';
import { selectRows } from './support/fixtures';
import { buildCsv, createImportHarness, dumpCity, TODAY } from './support/import.helpers';

const { db, url, warnings, importCsv, importSource } = await createImportHarness();

const CITY = inventCity(TODAY, 120);
const RENAMED_CITY = CITY.map(restaurant => ({ ...restaurant, dba: 'RENAMED' }));
const RENAMED_ROWS = toRows(RENAMED_CITY, TODAY);
const RENAMED_CSV = toCsv(RENAMED_ROWS);

const portal = await startPortal(() => RENAMED_ROWS);
afterAll(portal.close);
const env = { DATABASE_URL: url, ...portal.env };

const listRunStatuses = async () =>
  (await selectRows(db, 'SELECT status FROM import_runs ORDER BY id')).map(run => run.status);

let initialDump;
beforeEach(async () => {
  await importCsv(buildCsv(CITY));
  initialDump = await dumpCity(db);
});

test.each([
  ['an empty file', '', 'is empty'],
  ['a header without rows', toCsv([]), 'has no rows'],
  ['an HTML error page', '<!doctype html><h1>503</h1>', 'is an HTML page'],
  ['a file cut in a row', RENAMED_CSV.slice(0, -80), 'is cut'],
  ['half of the rows', buildCsv(RENAMED_CITY.slice(0, 60)), 'restaurants are gone'],
  ['older data', toCsv(toRows(inventCity('2026-07-01', 120), '2026-07-01')), 'older than ours'],
  ['over 1% unreadable rows', RENAMED_CSV.replaceAll(',A,', ',A,extra,'), 'rows are unreadable'],
  ['a ZIP archive', 'PK\x03\x04\x14\x00', 'Unzip it'],
  ['a row over 1 MB', `${toCsv([])}"${'x'.repeat(2 ** 21)}`, 'over the limit of 1 MB'],
])('%s is rejected and changes nothing', async (_description, csv, expectedCause) => {
  await expect(importCsv(csv)).rejects.toThrow(expectedCause);
  expect(await dumpCity(db)).toEqual(initialDump);
});

test('a failed run records its cause', async () => {
  await expect(importCsv('')).rejects.toThrow();
  expect(await selectRows(db, `SELECT failure FROM import_runs WHERE status = 'failed'`)).toEqual([
    { failure: 'The file is empty.' },
  ]);
});

test('force accepts a much smaller file', async () => {
  expect(await importCsv(buildCsv(CITY.slice(0, 60)), { force: true })).toMatchObject({
    unlisted: 60,
  });
});

describe('one unreadable row', () => {
  const csv = toCsv(RENAMED_ROWS.with(0, RENAMED_ROWS[0].with(13, 'many')));

  test('is logged with its line number', async () => {
    await importCsv(csv);
    expect(warnings).toEqual([expect.stringContaining('Line 2: SCORE is "many"')]);
  });
});

describe('from the portal', () => {
  const importFromPortal = (overrides = {}) =>
    importSource(openCityPortal(loadSettings({ ...env, ...overrides }, 'test').city));

  test('all pages are read', async () => {
    expect(RENAMED_ROWS.length).toBeGreaterThan(1000);
    expect(await importFromPortal()).toMatchObject({
      rowsRead: RENAMED_ROWS.length,
      changed: 120,
      events: 0,
    });
  });

  test('the app token is sent', async () => {
    await importFromPortal({ CITY_APP_TOKEN: 'app-token' });
    expect(portal.appTokens).toContain('app-token');
  });

  test.each([202, 429, 500])('status %i is retried', async status => {
    portal.faults.push(status, status);
    expect(await importFromPortal()).toMatchObject({ changed: 120 });
  });

  test('a trickling download ends at the overall timeout', async () => {
    portal.faults.push('trickle');
    const settings = { ...loadSettings(env, 'test').city, timeoutMs: 2000 };
    await expect(importSource(openCityPortal(settings))).rejects.toThrow('timeout of 2 s');
  });

  test('a second import says that it is waiting', async () => {
    portal.faults.push('stall');
    const stalledImport = importFromPortal().catch(error => error);
    await waitUntil(() => portal.faults.length === 0);
    const messages = [];
    await importCsv(RENAMED_CSV, { log: { info: message => messages.push(message) } });
    await stalledImport;
    expect(messages[0]).toContain('Another import is running');
  });

  describe.each([404, 500, 'hang'])('with metadata fault %s', fault => {
    beforeEach(() => {
      portal.metadataFault = fault;
      return () => (portal.metadataFault = null);
    });

    test('the import succeeds', async () => {
      expect(await importFromPortal()).toMatchObject({ changed: 120 });
    });

    test('Last-Modified reveals a change during the download', async () => {
      portal.faults.push('none', 'change');
      await expect(importFromPortal()).rejects.toThrow('changed while it was being read');
    });
  });

  test.each([
    ['stall', 'it stalled'],
    ['cut', 'download from'],
    ['short', 'were downloaded'],
    ['change', 'changed while it was being read'],
    ['html', 'HTML page'],
  ])('fault "%s" on the second page changes nothing', async (fault, expectedCause) => {
    portal.faults.push('none', fault);
    await expect(importFromPortal()).rejects.toThrow(expectedCause);
    expect(await dumpCity(db)).toEqual(initialDump);
  });
});

describe('SIGKILL in the middle of the transaction', () => {
  beforeEach(async () => {
    // Queuing alerts reads favorites after all rows are written, so this lock pauses the import there.
    const lockHolder = await db.connect();
    await lockHolder.query('BEGIN; LOCK favorites');
    const entryPath = join(import.meta.dirname, '../src/import.ts');
    const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
      env: { ...process.env, ...env },
    });
    await waitUntil(
      async () =>
        (
          await db.query(
            `SELECT FROM pg_locks WHERE NOT granted AND relation = 'favorites'::regclass`,
          )
        ).rowCount,
    );
    child.kill('SIGKILL');
    await once(child, 'exit');
    await lockHolder.query('ROLLBACK');
    lockHolder.release();
  });

  test('changes nothing', async () => {
    expect(await dumpCity(db)).toEqual(initialDump);
  });

  test('is recorded as failed by the next run, which succeeds', async () => {
    expect(await importCsv(RENAMED_CSV)).toMatchObject({ changed: 120 });
    expect(await listRunStatuses()).toEqual(['ok', 'failed', 'ok']);
  });
});
