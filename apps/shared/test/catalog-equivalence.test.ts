import { invent } from '@placard/dev/fixtures/restaurants';
import { ACTIONS, TYPES } from '@placard/dev/support/city.rows';
import { addDays, cityDate, DAY_MS, EVENT_KINDS } from '@placard/domain';
import fc from 'fast-check';
import { expect } from 'vitest';
import { createDatabase, launchDevice, takeCatalogRequests, test } from './support/catalog.harness';

const IDS = ['9000001', '90000001', '90000002', '90000004', '90000007', '90000011', '90000099'];

const SEARCHES = [
  ...['pizza', 'piza', 'heron', 'broadway', '59 w 37th st', 'zinc', '2125550101'].map(q => ({ q })),
  { q: 'pizza', lat: 40.7505, lng: -73.987 },
  { lat: 40.7505, lng: -73.987 },
  { q: 'pizza near herald square' },
  { neighborhood: 'Midtown' },
  { borough: 'Brooklyn' },
  { grade: 'A' },
  { record: 'noPests', sort: 'cleanest' },
];

const visitFields = fc.record({
  type: fc.constantFrom(...Object.values(TYPES)),
  action: fc.constantFrom(...Object.values(ACTIONS)),
  score: fc.constantFrom('', 0, 12, 20, 45),
  grade: fc.constantFrom('', 'A', 'B', 'C', 'Z', 'N'),
  codes: fc.subarray(['02B', '04K', '04M', '04N', '06D', '10F']),
});

const identityFields = fc.record(
  {
    dba: fc.constantFrom('ZINC PIZZA', 'DROWSY HERON PIZZA', 'HERON & 鹭', ''),
    building: fc.constantFrom('59', '1401'),
    street: fc.constantFrom('WEST 37 STREET', 'BROADWAY'),
    zipcode: fc.constantFrom('10018', '11201', ''),
    latitude: fc.constantFrom('40.750512345678', '0'),
    nta: fc.constantFrom('QN70', ''),
  },
  { requiredKeys: [] },
);

const change = fc.record({
  id: fc.constantFrom(...IDS),
  kind: fc.constantFrom('inspect', 'inspect', 'revise', 'rollOff', 'edit', 'remove'),
  visitFields,
  identityFields,
});

const day = fc.record({
  changes: fc.array(change, { maxLength: 6 }),
  elapsedDays: fc.constantFrom(1, 1, 20, 200),
  isDeviceUsed: fc.boolean(),
});

function applyChange(city, { id, kind, visitFields, identityFields }, today) {
  const key = Object.keys(city).find(name => city[name].camis === id) ?? id;
  const restaurant = (city[key] ??= invent(id, 'NEWCOMER PIZZA', []));
  const { visits } = restaurant;
  if (kind === 'inspect') visits.push({ date: addDays(today, -1), ...visitFields });
  if (kind === 'revise' && visits.length > 0) Object.assign(visits.at(-1), visitFields);
  if (kind === 'rollOff') visits.shift();
  if (kind === 'edit') Object.assign(restaurant, identityFields);
  if (kind === 'remove') delete city[key];
}

const FEEDS = EVENT_KINDS.flatMap(kind => [
  { kind },
  { kind, days: 366 },
  { kind, grade: 'A' },
  { kind, trend: 'worse' },
  { kind, neighborhood: 'Astoria' },
  { kind, limit: 1 },
]);

function queryCatalog(catalog, today) {
  return {
    searches: SEARCHES.map(query => {
      const page = catalog.searchRestaurants(query);
      return { ...page, data: page.data.map(hit => ({ ...hit.restaurant, ...hit.match })) };
    }),
    feeds: FEEDS.map(query => catalog.listGradeEvents(query, today)),
    details: IDS.map(id => catalog.findDetail(id) ?? 'NOT_FOUND'),
    neighbors: IDS.map(id => catalog.findNeighbors(id) ?? 'NOT_FOUND'),
    alternatives: IDS.map(id => catalog.findAlternatives(id) ?? 'NOT_FOUND'),
    branches: IDS.map(id => catalog.findBranches(id) ?? 'NOT_FOUND'),
  };
}

async function queryApi(cityApi) {
  const fetchAll = (inputs, fetchOne) =>
    Promise.all(inputs.map(input => fetchOne(input).catch(error => error.code)));
  return {
    searches: await fetchAll(SEARCHES, cityApi.searchRestaurants),
    feeds: await fetchAll(FEEDS, cityApi.fetchGradeEvents),
    details: await fetchAll(IDS, cityApi.fetchRestaurant),
    neighbors: await fetchAll(IDS, id => cityApi.fetchRelated(id, 'neighbors')),
    alternatives: await fetchAll(IDS, id => cityApi.fetchRelated(id, 'alternatives')),
    branches: await fetchAll(IDS, id => cityApi.fetchRelated(id, 'branches')),
  };
}

// The runs share one database and one device, so together they form one long sequence of imports.
test('after any sequence of changes, an updated copy answers as a fresh download and the API do', async ({
  testEnv,
  database,
}) => {
  const getToday = () => cityDate(testEnv.clock());
  await fc.assert(
    fc.asyncProperty(fc.array(day, { minLength: 1, maxLength: 3 }), async days => {
      for (const { changes, elapsedDays, isDeviceUsed } of days) {
        testEnv.time.shiftMs += elapsedDays * DAY_MS;
        for (const cityChange of changes) applyChange(testEnv.city, cityChange, getToday());
        await testEnv.runImport();
        if (isDeviceUsed) await launchDevice(testEnv, database).checkVersion();
      }

      const device = launchDevice(testEnv, database);
      const updatedCopy = await device.checkVersion();
      expect(takeCatalogRequests(testEnv).blockCount).toBe(0);
      const freshCopy = await launchDevice(testEnv, createDatabase()).checkVersion();
      const expected = await queryApi(device.cityApi);
      takeCatalogRequests(testEnv);
      expect(queryCatalog(updatedCopy, getToday())).toEqual(expected);
      expect(queryCatalog(freshCopy, getToday())).toEqual(expected);
    }),
    { seed: 20270108, numRuns: 12, endOnFailure: true },
  );
});
