import { addDowngrade } from '@placard/dev/support/api.client';
import { ACTIONS, TYPES } from '@placard/dev/support/city.rows';
import { addDays, cityDate } from '@placard/domain';
import { describe, expect } from 'vitest';
import { test as base } from './support/fixtures';

const test = base.extend({
  /** Imports the city, and returns the feed's event for `restaurant`, if there is one. */
  importAndFind: ({ testEnv, callApi }, use) =>
    use(async (query, restaurant) => {
      await testEnv.runImport();
      const { data } = await callApi(`GET /grade-events?${query}`);
      return data.find(({ restaurantId }) => restaurantId === restaurant.camis);
    }),
  city: ({ testEnv }, use) => use(testEnv.city),
  today: ({ testEnv }, use) => use(cityDate(testEnv.clock())),
});

describe('Poor Scores', () => {
  test('lists an A that scored in the C range, with what was found', async ({
    city,
    today,
    importAndFind,
  }) => {
    city.gradeA.visits.push({ date: today, score: 56, codes: ['04K', '10F'] });
    expect(await importAndFind('kind=poorScore', city.gradeA)).toMatchObject({
      date: today,
      finding: { date: today, score: 56, themes: ['rats'] },
      restaurant: { currentGrade: 'A' },
    });
  });

  test('omits an inspection that closed the restaurant', async ({ city, importAndFind }) => {
    expect(await importAndFind('kind=poorScore', city.closed)).toBeUndefined();
  });

  test('omits an inspection that a better one followed', async ({ city, today, importAndFind }) => {
    city.gradeA.visits.push({ date: addDays(today, -9), score: 56 }, { date: today, score: 9 });
    expect(await importAndFind('kind=poorScore', city.gradeA)).toBeUndefined();
  });
});

test('trend=worse lists only changes to a worse letter', async ({ callApi }) => {
  const { data } = await callApi('GET /grade-events?trend=worse');
  expect(data).toMatchObject([{ restaurantId: '90000002', fromGrade: 'A', toGrade: 'B' }]);
});

test('the grade filter matches a closed restaurant by its current grade', async ({
  city,
  importAndFind,
}) => {
  expect(await importAndFind('kind=closed&grade=A', city.closed)).toBeDefined();
});

test("a day's total counts the rows of later pages", async ({ testEnv, callApi, city, today }) => {
  for (const restaurant of [city.gradeA, city.cautioned, city.nameless])
    addDowngrade(testEnv, restaurant);
  await testEnv.runImport();
  expect((await callApi('GET /grade-events?limit=1')).totalsByDate).toEqual({ [today]: 3 });
});

test.for(['closed', 'reopened'])(
  "a %s row has the closure's first and last day",
  async (kind, { city, importAndFind }) => {
    const [, closing, reopening] = city.reopened.visits;
    const { closure } = await importAndFind(`kind=${kind}`, city.reopened);
    expect(closure).toEqual({ startDate: closing.date, endDate: reopening.date });
  },
);

describe('when the city rewrites its past', () => {
  test('a closure rewritten as cited leaves the feed', async ({ city, importAndFind }) => {
    city.closed.visits[1].action = ACTIONS.cited;
    expect(await importAndFind('kind=closed', city.closed)).toBeUndefined();
  });

  test('a reopening rewritten as re-closed leaves the feed', async ({ city, importAndFind }) => {
    city.reopened.visits[2].action = ACTIONS.reclosed;
    expect(await importAndFind('kind=reopened', city.reopened)).toBeUndefined();
  });

  test.for([
    ['type', () => ({ type: TYPES.initial })],
    ['date', ({ date }) => ({ date: addDays(date, -1) })],
  ])(
    'an inspection whose %s is corrected keeps its event',
    async ([, getCorrection], { city, importAndFind }) => {
      const { id } = await importAndFind('kind=graded', city.gradeB);
      Object.assign(city.gradeB.visits[1], getCorrection(city.gradeB.visits[1]));
      expect(await importAndFind('kind=graded', city.gradeB)).toMatchObject({ id });
    },
  );

  test.for([-1, 1])(
    'Pending that becomes B with its date moved by %i is A → B today',
    async (dayCount, { city, today, importAndFind }) => {
      const visit = city.pending.visits[1];
      Object.assign(visit, { grade: 'B', date: addDays(visit.date, dayCount) });
      expect(await importAndFind('kind=graded', city.pending)).toMatchObject({
        fromGrade: 'A',
        toGrade: 'B',
        date: today,
      });
    },
  );

  describe('a revised inspection that is missing for a day', () => {
    let visit;
    test.beforeEach(async ({ testEnv }) => {
      visit = Object.assign(testEnv.city.pending.visits[1], { grade: 'B', score: 20 });
      await testEnv.runImport();
      testEnv.city.pending.visits.pop();
    });

    test('leaves the feed on that day', async ({ city, importAndFind }) => {
      expect(await importAndFind('kind=graded', city.pending)).toBeUndefined();
    });

    test('returns with its event and its revision, and writes no new event', async ({
      testEnv,
      callApi,
      city,
      importAndFind,
    }) => {
      await testEnv.runImport();
      city.pending.visits.push(visit);
      expect(await testEnv.runImport()).toMatchObject({ events: 0 });
      expect(await importAndFind('kind=graded', city.pending)).toMatchObject({
        fromGrade: 'A',
        toGrade: 'B',
      });
      const { data } = await callApi('GET /restaurants/90000004');
      expect(data.inspections[0].revision).toMatchObject({
        previousScore: 27,
        previousGrade: 'Pending',
      });
    });
  });
});
