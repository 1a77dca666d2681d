import { describe, expect, test } from 'vitest';
import { applyParts, openCatalog } from '../src/catalog';
import { buildHistory, CLOSED, RECLOSED, REOPENED } from './support/builders';
import { buildCatalog, buildEntry, buildPart } from './support/catalog.builders';

/** Returns one graded inspection for each score, the last on 2026-01-10. */
const buildScores = (...scores) =>
  buildHistory(
    ...scores.map((score, index) => [
      `${2027 - scores.length + index}-01-10`,
      { grade: 'A', score },
    ]),
  );

const CLOSED_WITH_A = [...buildHistory(['2026-03-01', { action: CLOSED }]), ...buildScores(0, 0)];

const listIds = (catalog, query) =>
  catalog.searchRestaurants(query).data.map(hit => hit.restaurant.id);

describe('search', async () => {
  const catalog = await buildCatalog([
    buildEntry({ id: 'closed', history: CLOSED_WITH_A }),
    buildEntry({ id: 'clean', history: buildScores(4, 4, 4) }),
    buildEntry({ id: 'lucky', history: buildScores(0) }),
    buildEntry({
      id: 'mice',
      history: buildHistory([
        '2026-01-10',
        { grade: 'A', score: 12, citations: [['04L', 1, 'Critical']] },
      ]),
    }),
    buildEntry({ id: 'new' }),
  ]);

  test.each([
    [{ grade: 'A' }, ['clean', 'lucky', 'mice']],
    [{ record: 'clean' }, ['clean']],
    [{ record: 'noPests' }, ['clean', 'lucky']],
    [{ q: 'heron', sort: 'cleanest' }, ['clean', 'lucky', 'mice', 'new', 'closed']],
  ])('for %j lists %j', (query, expected) => {
    expect(listIds(catalog, query)).toEqual(expected);
  });

  test('drops a clean record that expires without any changed restaurant', async () => {
    const data = await applyParts(catalog.data, [
      await buildPart([], { recordDate: '2028-02-01' }),
    ]);
    expect(listIds(openCatalog(data), { record: 'clean' })).toEqual([]);
  });
});

describe('nearby restaurants', async () => {
  const buildLocated = (id, latOffset, fields) =>
    buildEntry({
      id,
      name: id,
      building: String(900 + latOffset),
      lat: 40.7 + latOffset / 1000,
      lng: -73.9,
      history: buildScores(5, 5),
      ...fields,
    });
  const catalog = await buildCatalog([
    buildLocated('origin', 0, { name: 'DIPPIN #204', cuisine: 'Thai' }),
    buildLocated('sameAddress', 0, { name: 'DIPPIN', history: [] }),
    buildLocated('nextDoor', 1),
    buildLocated('notClean', 2, { name: "THE DIPPIN' INC", history: buildScores(5) }),
    buildLocated('sameCuisine', 9, { cuisine: 'Thai' }),
    buildLocated('tooFar', 20, { name: 'DIPPIN', cuisine: 'Thai' }),
    buildEntry({ id: 'unlocated' }),
  ]);

  test('alternatives are clean records within a mile, the same cuisine first', () => {
    expect(catalog.findAlternatives('origin')).toMatchObject([
      { id: 'sameCuisine', distanceMeters: 1001 },
      { id: 'nextDoor', distanceMeters: 111 },
    ]);
  });

  test('a restaurant without a position has no alternatives', () => {
    expect(catalog.findAlternatives('unlocated')).toEqual([]);
  });

  test('branches have the same name at another address, nearest first', () => {
    expect(catalog.findBranches('origin').map(({ id }) => id)).toEqual(['notClean', 'tooFar']);
  });
});

describe('the score comparison', async () => {
  const buildGroup = (cuisine, count, ...scores) =>
    Array.from({ length: count }, (_, index) =>
      buildEntry({ id: cuisine + index, cuisine, history: buildScores(...scores) }),
    );
  const catalog = await buildCatalog([
    ...buildGroup('Thai', 30, 8, 12),
    ...buildGroup('Czech', 29, 20, 20),
    ...buildGroup('Irish', 1, 20),
  ]);

  test.each([
    ['Thai0', { inspectionCount: 2, average: 10, cuisineAverage: 10, cityAverage: 15 }],
    ['Czech0', { inspectionCount: 2, average: 20, cuisineAverage: null, cityAverage: 15 }],
    ['Irish0', null],
  ])('of %s is %j', (id, expected) => {
    expect(catalog.findDetail(id).comparison).toEqual(expected);
  });
});

test('a re-closure is not stillClosed once the restaurant has reopened', async () => {
  const history = buildHistory(
    ['2026-03-01', { action: CLOSED }],
    ['2026-03-03', { action: RECLOSED }],
    ['2026-03-05', { action: REOPENED }],
  );
  const events = [
    {
      id: '1',
      kind: 'closed',
      fromGrade: null,
      toGrade: null,
      stillClosed: true,
      date: '2026-03-03',
    },
  ];
  const catalog = await buildCatalog([buildEntry({ history, events })]);
  expect(catalog.listGradeEvents({ kind: 'closed' }, '2026-03-10').data[0].stillClosed).toBe(false);
});
