import { describe, expect, test } from 'vitest';
import { buildSearch, PLACES } from './support/search.builders';

const { astoria, bedStuy, chelsea, timesSquare, unionSquare, upperWestSide, woodside } = PLACES;

describe('a food and a neighborhood', async () => {
  const search = await buildSearch({
    provisions: { ...astoria, name: 'ASTORIA LARDER', cuisine: 'American' },
    farThai: { ...bedStuy, name: 'THAI WICK', cuisine: 'Thai' },
    nearThai: { ...woodside, name: 'LEMONWICK', cuisine: 'Thai' },
    firstThai: { ...astoria, name: 'SOLAVURA', cuisine: 'Thai' },
    secondThai: { ...astoria, name: 'MOONTERN', cuisine: 'Thai' },
    taqueria: { ...astoria, name: 'EL TORVEO', cuisine: 'Mexican' },
    creamery: { ...astoria, name: 'FROSTWICK', cuisine: 'Frozen Desserts' },
    sushiBar: { ...astoria, name: 'KOMARIYA', cuisine: 'Japanese' },
    teaHouse: { ...astoria, name: 'JADE HERON', cuisine: 'Chinese' },
  });

  test.each(['thai astoria', 'astoria thai', 'best thai food in astoria', 'Thai, Astoria, NY'])(
    '"%s" lists those inside, then the nearest outside',
    q => expect(search(q).keys).toEqual(['firstThai', 'secondThai', 'nearThai', 'farThai']),
  );

  test('the interpretation counts only those inside', () => {
    expect(search('thai astoria').interpretation).toEqual({
      cuisine: 'Thai',
      place: { kind: 'area', name: 'Astoria' },
      matchCount: 2,
    });
  });

  test('only a match outside the neighborhood has a distance', () => {
    const [inside, , outside] = search('thai astoria').matches;
    expect(inside).toMatchObject({ outsidePlace: false, distanceMeters: null });
    expect(outside).toMatchObject({ outsidePlace: true, distanceMeters: expect.any(Number) });
  });

  test.each([
    ['tacos astoria', 'taqueria'],
    ['ice cream astoria', 'creamery'],
    ['sushi astoria', 'sushiBar'],
    ['dim sum astoria', 'teaHouse'],
    ['thai astorai', 'firstThai'],
    ['thai astori', 'firstThai'],
  ])('"%s" ranks %s first', (q, expectedKey) => expect(search(q).keys[0]).toBe(expectedKey));
});

describe('a chain and a place', async () => {
  const search = await buildSearch({
    namesake: { ...timesSquare, name: 'TIMES SQUARE CAFE' },
    astoria: { ...astoria, name: "MCTANSY'S" },
    bedStuy: { ...bedStuy, name: "MCTANSY'S" },
    timesSquare: { ...timesSquare, name: "MCTANSY'S" },
    upperWestSide: { ...upperWestSide, name: "MCTANSY'S" },
  });

  test.each([
    ['mctansys times square', 'timesSquare'],
    ['mctansys midtown', 'timesSquare'],
    ['mctansys bed stuy', 'bedStuy'],
    ['mctansys uws', 'upperWestSide'],
    ["McTansy's - Astoria", 'astoria'],
  ])('"%s" ranks the %s branch first', (q, expectedKey) => {
    expect(search(q).keys[0]).toBe(expectedKey);
  });
});

describe('words that also name a place', async () => {
  const search = await buildSearch({
    otherCafe: { ...unionSquare, name: 'HERON CAFE', cuisine: 'Coffee/Tea' },
    namedCafe: { ...unionSquare, name: 'UNION SQUARE CAFE' },
    brooklynShop: { ...bedStuy, name: 'TANSY BAGEL', cuisine: 'Bagels/Pretzels' },
    namedShop: { ...astoria, name: 'BROOKLYN BAGEL & TEA COMPANY', cuisine: 'Bagels/Pretzels' },
    inFlushing: { ...PLACES.flushing, name: 'JADE HERON', street: '41 AVENUE' },
    onAvenue: { ...bedStuy, name: 'MOONTERN', street: 'FLUSHING AVENUE' },
  });

  test.each([
    ['union square cafe', 'namedCafe'],
    ['brooklyn bagel', 'namedShop'],
    ['flushing ave', 'onAvenue'],
    ['flushing', 'inFlushing'],
  ])('"%s" ranks %s first', (q, expectedKey) => expect(search(q).keys[0]).toBe(expectedKey));
});

describe('a street corner', async () => {
  const corner = { borough: 'Manhattan', nta: 'MN13' };
  const search = await buildSearch({
    pier: { ...chelsea, name: 'PIER 23' },
    uptown: { ...corner, building: '900', street: '5 AVENUE', lat: 40.771, lng: -73.967 },
    avenue: { ...corner, building: '200', street: '5 AVENUE', lat: 40.7417, lng: -73.9896 },
    street: { ...corner, building: '6', street: 'WEST 23 STREET', lat: 40.7416, lng: -73.9901 },
  });

  test.each(['5th ave & 23rd', '23rd st and fifth avenue', 'corner of 5th ave and w 23rd st'])(
    '"%s" ranks the restaurants there first',
    q => expect(search(q).keys.slice(0, 2).toSorted()).toEqual(['avenue', 'street']),
  );
});

describe('a venue', async () => {
  const stadium = { borough: 'Bronx', building: '1', street: 'EAST 161 STREET' };
  const airport = { borough: 'Queens', building: null, zip: '11430' };
  const search = await buildSearch({
    tavern: { name: 'YANKEE TAPROOM', lat: 40.8272, lng: -73.9255 },
    stand: { ...stadium, name: 'STAND 312' },
    stall: { ...chelsea, name: 'FIVE LADLES', building: '75', street: '9 AVENUE' },
    cityBranch: { ...chelsea, name: 'MALT HUT' },
    terminal8: { ...airport, name: 'MALT HUT', street: 'JFK TERMINAL 8' },
    terminal4: { ...airport, name: 'MALT HUT', street: 'JFK TERMINAL 4' },
  });

  test.each([
    ['yankee stadium', 'stand'],
    ['chelsea market', 'stall'],
    ['malt hut jfk terminal 4', 'terminal4'],
  ])('"%s" ranks %s first', (q, expectedKey) => expect(search(q).keys[0]).toBe(expectedKey));
});

test('near a venue, the streets around it count as inside', async () => {
  const search = await buildSearch({
    stall: { ...chelsea, building: '75', street: '9 AVENUE' },
    neighbor: { ...chelsea, cuisine: 'Thai' },
  });
  expect(search('thai near chelsea market').interpretation).toMatchObject({
    place: { kind: 'landmark' },
    matchCount: 1,
  });
});

test('a chain with no branch on a street lists the nearest to it first', async () => {
  const search = await buildSearch({
    far: { ...bedStuy, name: "MCTANSY'S" },
    near: { ...woodside, name: "MCTANSY'S" },
    other: { ...astoria, street: 'STEINWAY STREET' },
  });
  expect(search('mctansys steinway st').keys).toEqual(['near', 'far']);
});

describe('with a position', async () => {
  const position = { lat: timesSquare.lat, lng: timesSquare.lng };
  const search = await buildSearch({
    farExact: { ...astoria, name: 'MCTANSY', cuisine: 'Hamburgers' },
    unlocated: { name: "MCTANSY'S", cuisine: 'Hamburgers' },
    nearPossessive: { ...timesSquare, name: "MCTANSY'S", cuisine: 'Hamburgers' },
    medina: { ...bedStuy, name: 'HALAL NEAR MEDINA' },
    cart: { ...chelsea, name: 'TORVO HALAL' },
    farTacos: { ...woodside, name: 'TACOS', cuisine: 'Mexican' },
    nearMexican: { ...unionSquare, name: 'EL TORVEO', cuisine: 'Mexican' },
  });

  test('an apostrophe does not outweigh distance', () => {
    expect(search('mctansy', position).keys).toEqual(['nearPossessive', 'farExact', 'unlocated']);
  });

  test('a food word in the name does not outweigh distance', () => {
    expect(search('tacos', position).keys).toEqual(['nearMexican', 'farTacos']);
  });

  test('"near me" is not matched against names', () => {
    expect(search('halal near me', position).keys).toEqual(['cart', 'medina']);
  });

  test('an empty query lists every located restaurant, nearest first', () => {
    const { keys, matches } = search('', position);
    const distances = matches.map(match => match.distanceMeters);
    expect(keys).toHaveLength(6);
    expect(distances).toEqual(distances.toSorted((a, b) => a - b));
  });

  test('pages of an empty query follow one another', () => {
    const pages = ['0', '2', '4'].map(cursor => search('', { ...position, cursor, limit: 2 }).keys);
    expect(pages.flat()).toEqual(search('', position).keys);
  });

  test('a filter applies to an empty query', () => {
    const { keys } = search('', { ...position, cuisine: 'Mexican' });
    expect(keys).toEqual(['nearMexican', 'farTacos']);
  });
});

test('the filter for a larger area includes its neighborhoods', async () => {
  const search = await buildSearch({ inside: timesSquare, outside: upperWestSide });
  expect(search('', { neighborhood: 'Midtown' }).keys).toEqual(['inside']);
});
