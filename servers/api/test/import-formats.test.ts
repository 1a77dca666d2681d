import { fixtureCity, invent } from '@placard/dev/fixtures/restaurants';
import { inventCity } from '@placard/dev/sample-city/city';
import { ACTIONS, PORTAL_COLUMNS, toCsv, toRows } from '@placard/dev/support/city.rows';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { selectRows } from './support/fixtures';
import { buildCsv, createImportHarness, dumpCity, TODAY } from './support/import.helpers';

const { db, clearTables, importCsv } = await createImportHarness();

const ROWS = toRows(Object.values(fixtureCity(TODAY)), TODAY);
const TABLE = [PORTAL_COLUMNS, ...ROWS];
const CSV = toCsv(ROWS);

const rewriteDates = format =>
  CSV.replace(/(\d{4})-(\d\d)-(\d\d)T00:00:00.000/g, (_, year, month, day) =>
    format(year, month, day),
  );

async function importIntoEmptyDatabase(csv) {
  await clearTables();
  await importCsv(csv);
  return dumpCity(db);
}

test.each([
  ['semicolons', Papa.unparse(TABLE, { delimiter: ';' })],
  ['tabs', Papa.unparse(TABLE, { delimiter: '\t' })],
  ['a byte order mark', `\ufeff${CSV}`],
  ['CRLF line endings', CSV.replaceAll('\n', '\r\n')],
  ['empty rows', CSV.replaceAll('\n', '\n\n,,,\n')],
  ['a title above the header', `Inspection results, July\n\n${CSV}`],
  ['reordered columns', Papa.unparse(TABLE.map(row => row.toReversed()))],
  [
    'display headers',
    Papa.unparse([PORTAL_COLUMNS.map(name => name.toUpperCase().replace('_', ' ')), ...ROWS]),
  ],
  ['upper-case boroughs', CSV.replaceAll('Manhattan', 'MANHATTAN')],
  ['decimal commas', CSV.replace(/(-?\d\d)\.(\d+)(?=,-73|,\n)/g, '"$1,$2"')],
  [
    'Y and N critical flags',
    CSV.replaceAll(',Not Critical,', ',N,').replaceAll(',Critical,', ',Y,'),
  ],
  ['MM/DD/YYYY dates', rewriteDates((year, month, day) => `${month}/${day}/${year}`)],
  [
    'spreadsheet dates',
    rewriteDates((year, month, day) => `${+month}/${+day}/${year.slice(2)} 0:00`),
  ],
])('a file with %s imports like a clean one', async (_description, csv) => {
  expect(csv).not.toBe(CSV);
  expect(await importIntoEmptyDatabase(csv)).toEqual(await importIntoEmptyDatabase(CSV));
});

test('day-first dates are rejected by name', async () => {
  const csv = rewriteDates((year, month, day) => `${day}/${month}/${year}`);
  await expect(importCsv(csv)).rejects.toThrow('day-first dates');
});

test('coordinates that are not numbers are rejected by name', async () => {
  await expect(importCsv(CSV.replaceAll('-73.987', '(73.987)'))).rejects.toThrow(
    'LONGITUDE is "(73.987)"',
  );
});

test('missing required columns are named', async () => {
  const csv = CSV.replace('dba', 'other').replace('action', 'another');
  await expect(importCsv(csv)).rejects.toThrow('lacks required columns: DBA, ACTION.');
});

describe('row merging', () => {
  test('conflicting rows give the highest score, the worst grade and the closure', async () => {
    const visits = [
      { date: TODAY, score: 30, grade: 'A' },
      { date: TODAY, score: 9, grade: 'C', action: ACTIONS.closed },
      { date: TODAY },
    ];
    await importCsv(buildCsv([invent('1', 'MOONTERN', visits)]));
    expect(await selectRows(db, 'SELECT score, grade, action FROM inspections')).toEqual([
      { score: 30, grade: 'C', action: ACTIONS.closed },
    ]);
  });

  test('placeholder values become null', async () => {
    const fields = { boro: '0', phone: '_____', latitude: '0', longitude: '0' };
    await importCsv(buildCsv([invent('1', '', [{ date: TODAY, score: -2 }], fields)]));
    expect(
      await selectRows(db, 'SELECT name, borough, phone, lat, score FROM restaurants, inspections'),
    ).toEqual([{ name: null, borough: null, phone: null, lat: null, score: null }]);
  });

  test('a row dated 1900 creates a restaurant and no inspection', async () => {
    expect(await importCsv(buildCsv([invent('1', 'MOONTERN', [])]))).toMatchObject({
      restaurants: 1,
      inspections: 0,
    });
  });
});

describe('for generated subsets of the sample city', () => {
  const PROPERTY_OPTIONS = { seed: 20260720, numRuns: 15 };
  const rowSubsets = fc.subarray(toRows(inventCity(TODAY, 30), TODAY), { minLength: 50 });

  test('shuffled and repeated rows import like the original', async () => {
    const variants = rowSubsets.chain(rows =>
      fc.tuple(
        fc.constant(rows),
        fc.shuffledSubarray([...rows, ...rows], { minLength: rows.length * 2 }),
      ),
    );
    await fc.assert(
      fc.asyncProperty(variants, async ([rows, shuffledRows]) => {
        expect(await importIntoEmptyDatabase(toCsv(shuffledRows))).toEqual(
          await importIntoEmptyDatabase(toCsv(rows)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a repeated import writes no row', async () => {
    const ROW_VERSIONS_SQL = ['restaurants', 'inspections', 'grade_events']
      .map(table => `SELECT id::text, xmin::text FROM ${table}`)
      .join(' UNION ALL ');
    await fc.assert(
      fc.asyncProperty(rowSubsets, async rows => {
        await importIntoEmptyDatabase(toCsv(rows));
        const expectedVersions = await selectRows(db, ROW_VERSIONS_SQL);
        await importCsv(toCsv(rows));
        expect(await selectRows(db, ROW_VERSIONS_SQL)).toEqual(expectedVersions);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
