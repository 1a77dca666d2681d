import { invent } from '@placard/dev/fixtures/restaurants';
import { expect, test } from 'vitest';
import { selectRows } from './support/fixtures';
import { buildCsv, createImportHarness } from './support/import.helpers';

const { db, importCsv } = await createImportHarness();

const buildNtaCsv = nta => buildCsv([invent('90000001', 'DROWSY HERON', [], { nta })]);

async function selectNta() {
  const [restaurant] = await selectRows(db, 'SELECT nta FROM restaurants');
  return restaurant.nta;
}

test.each([
  ['MN17', 'MN17'],
  ['mn17', 'MN17'],
  ['', null],
  ['Midtown', null],
])('the NTA cell %j is stored as %j', async (cell, expected) => {
  await importCsv(buildNtaCsv(cell));
  expect(await selectNta()).toBe(expected);
});

test('a file without an NTA column is imported', async () => {
  await importCsv(buildNtaCsv('MN17').replace(',nta\n', '\n').replace(',MN17\n', '\n'));
  expect(await selectNta()).toBeNull();
});

test('a later import adds the NTA to an otherwise unchanged restaurant', async () => {
  await importCsv(buildNtaCsv(''));
  await importCsv(buildNtaCsv('MN17'));
  expect(await selectNta()).toBe('MN17');
});
