import { expect, test } from 'vitest';
import { AREAS, LANDMARKS } from '../src/gazetteer';
import { findFood } from '../src/search/lookup/food.words';
import { listSpanishFoodWords, SPANISH_PLACE_NAMES } from '../src/search/lookup/spanish.words';
import { splitNearMe } from '../src/text';
import { buildSearch, PLACES } from './support/search.builders';

const { astoria, flushing, timesSquare } = PLACES;

const search = await buildSearch({
  poblana: { ...astoria, name: 'LA CHINA TORVEANA', cuisine: 'Mexican' },
  spanishName: { ...astoria, name: 'COMIDA MEXICANA', cuisine: 'Latin American' },
  hotPot: { ...flushing, name: 'EMBER HOT POT', cuisine: 'Chinese' },
  takeout: { name: 'JADE HERON', cuisine: 'Chinese' },
  bakery: { ...timesSquare, name: 'CRUMBWICK', cuisine: 'Bakery Products/Desserts' },
  malaysian: { name: 'PANDANLY', cuisine: 'Southeast Asian' },
  vietnamese: { name: 'OLD LANTERN VIETNAMESE KITCHEN', cuisine: 'Southeast Asian' },
  chain: { ...timesSquare, name: "MCDONALD'S", cuisine: 'Hamburgers' },
});

test.each(['comida china', 'restaurantes chinos', '中餐', '中國餐廳'])(
  '"%s" lists only Chinese restaurants',
  q => {
    expect(search(q)).toMatchObject({
      keys: ['hotPot', 'takeout'],
      interpretation: { cuisine: 'Chinese' },
    });
  },
);

test.each([
  ['comida china en el Bronx', 'takeout'],
  ['panadería cerca de mí', 'bakery'],
  ['hamburguesas cerca de Times Square', 'chain'],
  ['restaurante de hamburguesas', 'chain'],
  ['comida mexicana', 'spanishName'],
  ['法拉盛 火锅', 'hotPot'],
  ['法拉盛附近的火锅店', 'hotPot'],
  ['布朗克斯中餐', 'takeout'],
  ['麦当劳', 'chain'],
])('"%s" ranks %s first', (q, expectedKey) => expect(search(q).keys[0]).toBe(expectedKey));

test('a Spanish dish matches a name that has its English word', () => {
  expect(search('comida vietnamita').keys[0]).toBe('vietnamese');
});

test('unknown Chinese text matches nothing', () => expect(search('老王家').keys).toEqual([]));

test.each([
  ['tacos cerca de mí', true],
  ['tacos cerca de midtown', false],
  ['附近的奶茶', true],
  ['法拉盛附近的奶茶', false],
])('"%s" asks for Near me: %s', (query, expected) => {
  expect(splitNearMe(query).asksForNearMe).toBe(expected);
});

test('every Spanish food word names a known food', () => {
  expect(listSpanishFoodWords().filter(([word]) => !findFood(word))).toEqual([]);
});

test('every Spanish place name belongs to a place of the gazetteer', () => {
  const names = [...AREAS, ...LANDMARKS].map(({ name }) => name);
  expect(Object.keys(SPANISH_PLACE_NAMES).filter(name => !names.includes(name))).toEqual([]);
});
