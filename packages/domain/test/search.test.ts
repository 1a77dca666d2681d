import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { PROPERTY_OPTIONS } from './support/builders';
import { buildCatalog, buildEntry } from './support/catalog.builders';

const MANHATTAN = { borough: 'Manhattan', zip: '10019' };
const BRANCH_COUNT = 250;

const RESTAURANTS = [
  { name: "VOLTZ'S DELICATESSEN", phone: '2125550142' },
  { name: 'CAFÉ MIRABOISON', building: '12', street: 'WEST 57 STREET', ...MANHATTAN },
  { name: 'PEWTER & PARSNIP', building: '40', street: '2 AVENUE', ...MANHATTAN },
  { name: 'J.Q. TANSY', building: '9', street: 'SAINT MARKS PLACE', ...MANHATTAN },
  { name: 'FIVE LADLES', building: '700', street: 'AVENUE OF THE AMERICAS', ...MANHATTAN },
  { name: 'SOLAVURA', building: '4006', street: 'MAIN STREET', borough: 'Queens', cuisine: 'Thai' },
  { name: 'SOLAVURO', cuisine: 'Thai', borough: 'Brooklyn' },
  { name: 'MOONTERN' },
  { name: 'SAN TORVEO' },
  { name: 'TORVO ESPRESSO', cuisine: 'Sandwiches' },
  ...Array.from({ length: BRANCH_COUNT }, (_, index) => ({
    name: "DIPPIN'",
    zip: String(11200 + index),
    lat: 40.6 + index / 1000,
    lng: -73.95,
  })),
].map((fields, index) => buildEntry({ id: String(1000 + index), ...fields }));

const catalog = await buildCatalog(RESTAURANTS);

const searchHits = query =>
  catalog.searchRestaurants(query).data.map(({ restaurant, match }) => ({ restaurant, ...match }));

test.each([
  ['voltzs', "VOLTZ'S DELICATESSEN"],
  ['Voltz’s Deli', "VOLTZ'S DELICATESSEN"],
  ['voltzs delicat', "VOLTZ'S DELICATESSEN"],
  ['the voltzs nyc', "VOLTZ'S DELICATESSEN"],
  ['(212) 555-0142', "VOLTZ'S DELICATESSEN"],
  ['+1 212 555 0142', "VOLTZ'S DELICATESSEN"],
  ['cafe miraboison', 'CAFÉ MIRABOISON'],
  ['cafemiraboison', 'CAFÉ MIRABOISON'],
  ['cafe miraobison', 'CAFÉ MIRABOISON'],
  ['w 57th st', 'CAFÉ MIRABOISON'],
  ['pewter and parsnip', 'PEWTER & PARSNIP'],
  ['second ave', 'PEWTER & PARSNIP'],
  ['jq tansy', 'J.Q. TANSY'],
  ['st marks', 'J.Q. TANSY'],
  ['5 ladles', 'FIVE LADLES'],
  ['700 sixth avenue', 'FIVE LADLES'],
  ['40-06 main st', 'SOLAVURA'],
  ['4006 main st', 'SOLAVURA'],
  ['thai queens', 'SOLAVURA'],
  ['moon tern', 'MOONTERN'],
  ['dippin donuts', "DIPPIN'"],
])('"%s" ranks %s first', (q, expectedName) => {
  expect(searchHits({ q })[0].restaurant.name).toBe(expectedName);
});

test.each(['qzxwvk', '?!...', 'constructor', '__proto__'])('"%s" matches nothing', q => {
  expect(searchHits({ q })).toEqual([]);
});

test('two unfinished words do not outrank one typo', () => {
  expect(searchHits({ q: 'san torvoe' })[0].restaurant.name).toBe('SAN TORVEO');
});

test('one edit is corrected at every index of a word', () => {
  const word = 'tansy';
  const misspellings = Array.from(word).flatMap((letter, letterIndex) =>
    ['', 'x', `x${letter}`].map(
      replacement => word.slice(0, letterIndex) + replacement + word.slice(letterIndex + 1),
    ),
  );
  expect(misspellings.filter(q => searchHits({ q })[0]?.restaurant.name !== 'J.Q. TANSY')).toEqual(
    [],
  );
});

test('a corrected typo is marked similar', () => {
  expect(searchHits({ q: 'moontren' })).toMatchObject([{ similar: true }]);
});

test('a filter does not turn a near-identical name into a true match', () => {
  expect(searchHits({ q: 'solavura', borough: 'Brooklyn' }).filter(hit => !hit.similar)).toEqual(
    [],
  );
});

describe('branches of a chain', () => {
  test('are told apart by ZIP', () => {
    expect(searchHits({ q: 'dippin 11242' })[0].restaurant.zip).toBe('11242');
  });

  test('are ordered by distance from a position', () => {
    const hits = searchHits({ q: 'dippin', lat: 40.7001, lng: -73.95 });
    expect(hits.slice(0, 3).map(hit => hit.distanceMeters)).toEqual([11, 100, 122]);
  });

  test('each appear on exactly one page', () => {
    const ids = [];
    for (let offset = 0; offset < BRANCH_COUNT; offset += 20) {
      ids.push(
        ...searchHits({ q: 'dippin', cursor: String(offset) }).map(hit => hit.restaurant.id),
      );
    }
    expect(ids).toEqual(RESTAURANTS.slice(-BRANCH_COUNT).map(({ id }) => id));
  });
});

describe('for generated queries', () => {
  const words = [
    'solavura',
    'solav',
    'thai',
    'dippin',
    'dipin',
    'st',
    'main',
    '57',
    'cafe',
    'the',
    '&',
  ];
  const queries = fc
    .array(
      fc.oneof({ arbitrary: fc.constantFrom(...words), weight: 5 }, fc.string({ unit: 'binary' })),
      { minLength: 1, maxLength: 3 },
    )
    .map(parts => parts.join(' '));

  test('similar hits follow all true hits', () => {
    fc.assert(
      fc.property(queries, q => {
        const flags = searchHits({ q }).map(hit => hit.similar);
        expect(flags).toEqual(flags.toSorted());
      }),
      PROPERTY_OPTIONS,
    );
  });
});
