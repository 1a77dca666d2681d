import { invent } from '@placard/dev/fixtures/restaurants';
import { ACTIONS, PORTAL_COLUMNS, toCsv, toRows } from '@placard/dev/support/city.rows';
import { describe, expect, test } from 'vitest';
import { loadSnapshot } from '../src/services/catalog/snapshot.loader';
import { createImportHarness, TODAY } from './support/import.helpers';

const { db, warnings, importCsv } = await createImportHarness();

const ID = '90000001';
const GRADE_A = { date: '2026-01-15', score: 9, grade: 'A', codes: ['10F', '04L'] };
const CLOSURE = { date: '2026-07-15', score: 70, action: ACTIONS.closed, codes: ['04K'] };

/** Enough rows that one unreadable row is under 1%. */
const OTHER_ROWS = toRows(
  Array.from({ length: 150 }, (_, index) => invent(String(91000000 + index), 'OTHER', [])),
  TODAY,
);

const buildRows = (visits, fields = {}) =>
  toRows([invent(ID, 'DROWSY HERON', visits, fields)], TODAY);

const replaceCell = (rows, rowIndex, column, value) =>
  rows.with(rowIndex, rows[rowIndex].with(PORTAL_COLUMNS.indexOf(column), value));

async function importRows(rows) {
  await importCsv(toCsv([...rows, ...OTHER_ROWS]));
  return (await loadSnapshot(db, false)).findDetail(ID);
}

describe('an inspection dated after today', () => {
  const rows = buildRows([
    { ...CLOSURE, grade: 'C' },
    { ...GRADE_A, date: '2037-07-16' },
  ]);

  test('does not reopen or regrade', async () => {
    expect(await importRows(rows)).toMatchObject({ status: 'closed', currentGrade: 'C' });
  });

  test('is logged once', async () => {
    await importRows(rows);
    expect(warnings).toEqual([expect.stringContaining('dated 2037-07-16')]);
  });
});

describe.each([
  ['latitude', 'n/a'],
  ['zipcode', 'none'],
  ['phone', '________'],
  ['critical_flag', '?'],
  ['grade', 'G'],
])('an unreadable %s', (column, value) => {
  const rows = replaceCell(buildRows([GRADE_A, CLOSURE]), 0, column, value);

  test('costs neither its row nor a new closure', async () => {
    await importRows(buildRows([GRADE_A]));
    const restaurant = await importRows(rows);
    expect(restaurant).toMatchObject({
      status: 'closed',
      currentGrade: 'A',
      lat: 40.7505,
      zip: '10018',
    });
    expect(restaurant.inspections[1].violations).toHaveLength(2);
  });

  test('is logged with its line', async () => {
    await importRows(rows);
    expect(warnings).toEqual([expect.stringMatching(/^Line 2: .* read as blank/)]);
  });
});

describe.each(['inspection_date', 'camis'])('a row with an unreadable %s', column => {
  test('removes nothing', async () => {
    const { inspections } = await importRows(buildRows([GRADE_A, CLOSURE]));
    for (const rowIndex of [0, 2]) {
      const rows = replaceCell(buildRows([GRADE_A, CLOSURE]), rowIndex, column, '???');
      expect((await importRows(rows)).inspections).toEqual(inspections);
    }
  });

  test('does not unlist a restaurant that has no other row', async () => {
    await importRows(buildRows([CLOSURE]));
    expect((await importRows(replaceCell(buildRows([CLOSURE]), 0, column, '???'))).listed).toBe(
      true,
    );
  });

  test("does not hold back its restaurant's readable rows", async () => {
    await importRows(buildRows([GRADE_A]));
    const rows = replaceCell(buildRows([GRADE_A, CLOSURE]), 0, column, '???');
    expect((await importRows(rows)).status).toBe('closed');
  });
});

describe('an id with two names and addresses', () => {
  const rows = [
    ...buildRows([CLOSURE], { dba: 'AMBER LADLE', street: 'ALDER STREET', phone: '' }),
    ...buildRows([GRADE_A], { dba: 'ZINC LADLE', street: 'YEW AVENUE' }),
  ];

  test.each([
    ['first', rows],
    ['last', rows.toReversed()],
  ])('takes all from its newest row when that is %s', async (_order, orderedRows) => {
    expect(await importRows(orderedRows)).toMatchObject({
      name: 'AMBER LADLE',
      street: 'ALDER STREET',
      phone: null,
    });
  });

  test('is logged', async () => {
    await importRows(rows);
    expect(warnings).toEqual([expect.stringContaining('several names or addresses')]);
  });
});

test('clearing the marker N is no revision', async () => {
  await importRows(buildRows([{ ...GRADE_A, grade: 'N' }]));
  expect(
    (await importRows(buildRows([{ ...GRADE_A, grade: '' }]))).inspections[0].revision,
  ).toBeNull();
});

describe('slash dates that could all be day-first', () => {
  const rows = toRows(
    [invent(ID, 'DROWSY HERON', [{ ...GRADE_A, date: '2026-03-04' }])],
    '2026-07-02',
  );
  const csv = toCsv(rows).replace(/(\d{4})-(\d\d)-(\d\d)T[\d:.]+/g, '$2/$3/$1');

  test('are refused', () =>
    expect(importCsv(csv)).rejects.toThrow('could be day-first, such as "03/04/2026"'));

  test('are read month-first with force', async () => {
    expect(await importCsv(csv, { force: true })).toMatchObject({ recordDate: '2026-07-02' });
  });
});
