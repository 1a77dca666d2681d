import { parseGrade } from '@placard/api/services/import/cell.parsers';
import { TRANSLATORS } from '@placard/api/support/translators';
import { getHighlight, summarizeRecord } from '@placard/domain';
import { describe, expect, test } from 'vitest';
import { buildDetail } from '../../packages/domain/test/support/builders';
import { buildCatalog, buildEntry } from '../../packages/domain/test/support/catalog.builders';
import { inventCity } from '../sample-city/city';
import { findNewsExamples, NEWS_KINDS } from '../sample-city/news';
import { ACTIONS } from '../support/city.rows';

const NEXT_DATE = '2027-01-09';

const city = inventCity('2027-01-08');
const nextCity = new Map(inventCity(NEXT_DATE).map(restaurant => [restaurant.camis, restaurant]));
const newVisits = [...nextCity.values()]
  .flatMap(({ visits }) => visits)
  .filter(({ date }) => date === NEXT_DATE);

test('has over 27,000 restaurants', () => {
  expect(nextCity.size).toBeGreaterThan(27_000);
});

test('ids keep their names from day to day', () => {
  expect(
    city.filter(({ camis, dba }) => nextCity.has(camis) && nextCity.get(camis).dba !== dba),
  ).toEqual([]);
});

test.each([{ action: ACTIONS.closed }, { action: ACTIONS.reopened }, { grade: 'Z' }])(
  'the next day adds an inspection with %j',
  fields => {
    expect(newVisits).toContainEqual(expect.objectContaining(fields));
  },
);

test('the next day rewrites a pending grade to B', () => {
  const hasHearing = ({ camis, visits }) =>
    visits.some(
      (visit, index) => visit.grade === 'Z' && nextCity.get(camis)?.visits[index]?.grade === 'B',
    );
  expect(city.some(hasHearing)).toBe(true);
});

test.each([NEXT_DATE, '2027-01-19', '2027-06-15'])('%s has every kind of news', date => {
  expect(new Set(findNewsExamples(date).keys())).toEqual(new Set(NEWS_KINDS));
});

test('the next day removes a restaurant', () => {
  expect(city.some(({ camis }) => !nextCity.has(camis))).toBe(true);
});

test('has an example of every grade, status, highlight and summary', () => {
  const states = new Set(
    city.flatMap(({ visits }) => {
      const detail = buildDetail(
        visits.map(visit => [
          visit.date,
          { ...visit, grade: parseGrade(visit.grade ?? '') ?? null },
        ]),
        NEXT_DATE,
      );
      return [
        detail.currentGrade,
        detail.status,
        getHighlight(detail)?.kind,
        summarizeRecord(detail, NEXT_DATE)?.kind,
        ...detail.recentPests,
        ...detail.closureThemes,
      ];
    }),
  );
  const expected =
    `A B C Pending NotYetGraded None open closed reopened clean inspection rats mice roaches sewage
    lastFullInspection earlierPests earlierScore noFullInspection`.split(/\s+/);
  expect(expected.filter(state => !states.has(state))).toEqual([]);
});

test('every located restaurant has an NTA code', () => {
  expect(city.filter(({ latitude, nta }) => latitude !== '0' && !nta)).toEqual([]);
});

test('has a food hall at Chelsea Market', () => {
  const stalls = city.filter(({ building, street }) => building === '75' && street === '9 AVENUE');
  expect(stalls.length).toBeGreaterThanOrEqual(12);
});

test('files a chain under a long and a short name', () => {
  expect(city.map(({ dba }) => dba)).toEqual(
    expect.arrayContaining(['GUMBOLEAUX', 'GUMBOLEAUX BAYOU KITCHEN']),
  );
});

describe('the example queries of the Search screen', async () => {
  const catalog = await buildCatalog(
    city
      .filter(({ nta }) => nta)
      .map(restaurant =>
        buildEntry({
          id: restaurant.camis,
          name: restaurant.dba,
          building: restaurant.building,
          street: restaurant.street,
          borough: restaurant.boro,
          zip: restaurant.zipcode,
          cuisine: restaurant.cuisine_description,
          lat: Number(restaurant.latitude),
          lng: Number(restaurant.longitude),
          nta: restaurant.nta,
        }),
      ),
  );
  const queries = Object.values(TRANSLATORS).flatMap(t =>
    Object.values(t('search.examples', { returnObjects: true })),
  );

  test.each([...new Set(queries)])('"%s" has a match', q => {
    expect(catalog.searchRestaurants({ q }).interpretation.matchCount).toBeGreaterThan(0);
  });
});
