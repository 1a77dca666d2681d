import { inventCity } from '@placard/dev/sample-city/city';
import { PORTAL_COLUMNS, toCsv, toRows } from '@placard/dev/support/city.rows';
import { addDays } from '@placard/domain';
import { beforeEach, expect, test } from 'vitest';
import { buildCsv, createImportHarness, dumpCity, TODAY } from './support/import.helpers';

const { db, importCsv } = await createImportHarness();

const CITY = inventCity(TODAY, 1500);
const ROWS = toRows(CITY, TODAY);

function replaceColumns(names, value = '') {
  return toCsv(
    ROWS.map(row =>
      row.map((cell, index) => (names.includes(PORTAL_COLUMNS[index]) ? value : cell)),
    ),
  );
}

function dropNewestInspections(count) {
  return buildCsv(
    CITY.map((restaurant, index) =>
      index < count ? { ...restaurant, visits: restaurant.visits.slice(0, -1) } : restaurant,
    ),
  );
}

beforeEach(() => importCsv(toCsv(ROWS)).then(() => undefined));

test.each([
  ['blank grades and actions', replaceColumns(['grade', 'action']), 'lost their grade'],
  ['blank actions', replaceColumns(['action']), 'changed their closure action'],
  ['blank scores', replaceColumns(['score']), 'lost their score'],
  ['blank violation codes', replaceColumns(['violation_code']), 'lost a violation'],
  ['blank inspection types', replaceColumns(['inspection_type']), 'recent inspections vanished'],
  ['blank names', replaceColumns(['dba']), 'lost their name'],
  ['blank cuisines', replaceColumns(['cuisine_description']), 'lost their cuisine'],
  ['blank coordinates', replaceColumns(['latitude', 'longitude']), 'lost their coordinates'],
  ['unreadable latitudes', replaceColumns(['latitude'], 'n/a'), 'LATITUDE is unreadable'],
  ['missing inspections', dropNewestInspections(135), 'recent inspections vanished'],
  ['3% of restaurants missing', buildCsv(CITY.slice(45)), '45 of 1500 restaurants are gone'],
])('a day with %s is refused and changes nothing', async (_description, csv, expectedCause) => {
  const expectedDump = await dumpCity(db);
  await expect(importCsv(csv)).rejects.toThrow(expectedCause);
  expect(await dumpCity(db)).toEqual(expectedDump);
});

test('20 missing inspections are accepted', async () => {
  expect((await importCsv(dropNewestInspections(20))).changed).toBeGreaterThan(10);
});

test('the limit on restaurants gone grows with the days between the data dates', async () => {
  const laterDate = addDays(TODAY, 11);
  const clock = () => new Date(`${laterDate}T16:00:00Z`);
  expect(await importCsv(toCsv(toRows(CITY.slice(45), laterDate)), { clock })).toMatchObject({
    unlisted: 45,
  });
});

test('any number of inspections over two years old may roll off', async () => {
  const isRecent = ({ date }) => date >= addDays(TODAY, -730);
  const city = CITY.map(restaurant => ({
    ...restaurant,
    visits: restaurant.visits.filter(isRecent),
  }));
  expect((await importCsv(buildCsv(city))).changed).toBeGreaterThan(100);
});
