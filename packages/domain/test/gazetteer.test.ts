import { describe, expect, test } from 'vitest';
import { toRestaurant } from '../src/catalog/entry.mapper';
import { FILTERS, isInCityBounds } from '../src/core';
import { AREAS, findNeighborhood, LANDMARKS, NEIGHBORHOOD_ROWS } from '../src/gazetteer';
import { buildEntry } from './support/catalog.builders';

const ASTORIA = { lat: 40.7645, lng: -73.9195, borough: 'Queens', nta: 'QN70' };

const findByName = (places, name) => places.find(place => place.name === name);

describe('tables', () => {
  test.each([
    ['area', AREAS],
    ['landmark', LANDMARKS],
  ])('%s names are unique', (_kind, places) => {
    expect(places.filter(place => findByName(places, place.name) !== place)).toEqual([]);
  });

  test('every area has a center', () => {
    expect(AREAS.filter(({ centers }) => centers.length === 0)).toEqual([]);
  });

  test('every center is in the city', () => {
    expect(AREAS.filter(({ centers }) => !centers.every(isInCityBounds))).toEqual([]);
  });

  test('every landmark is in the city', () => {
    expect(LANDMARKS.filter(({ position }) => !isInCityBounds(position))).toEqual([]);
  });

  test('every neighborhood has well-formed NTA codes', () => {
    const pattern = /^((MN|BK|QN|BX|SI)\d\d,?)+$/;
    expect(NEIGHBORHOOD_ROWS.filter(({ ntas }) => !pattern.test(ntas.join()))).toEqual([]);
  });

  test('an area holds itself and the neighborhoods nested under it', () => {
    expect(findByName(AREAS, 'Greenwich Village').neighborhoods).toEqual([
      'Greenwich Village',
      'West Village',
      'Meatpacking District',
    ]);
  });

  test('the better known of two namesakes comes first', () => {
    const areas = AREAS.filter(({ name, aliases }) => [name, ...aliases].includes('Murray Hill'));
    expect(areas.map(({ borough }) => borough)).toEqual(['Manhattan', 'Queens']);
  });

  test.each([
    ['Chelsea Market', { building: '75', street: '9 AVENUE' }],
    ['Chelsea Piers', { building: null, street: 'CHELSEA PIERS' }],
  ])('%s has the address %j', (name, address) => {
    expect(findByName(LANDMARKS, name).addresses).toEqual([address]);
  });
});

describe('findNeighborhood', () => {
  test("chooses the nearest center among an NTA's neighborhoods", () => {
    const location = { lat: 40.7476, lng: -73.9867, borough: 'Manhattan', nta: 'MN17' };
    expect(findNeighborhood(location)).toBe('Koreatown');
  });

  test.each([
    ['MN32', 'Yorkville'],
    ['MN33', 'East Harlem'],
  ])('on a boundary, NTA %s selects %s', (nta, expected) => {
    const location = { lat: 40.7845, lng: -73.9475, borough: 'Manhattan', nta };
    expect(findNeighborhood(location)).toBe(expected);
  });

  test.each([
    ['no NTA', { nta: null }],
    ['an unknown NTA', { nta: 'QN0103' }],
    ['a distant NTA', { nta: 'QN15' }],
    ['neither NTA nor borough', { nta: null, borough: null }],
  ])('uses the position with %s', (_description, fields) => {
    expect(findNeighborhood({ ...ASTORIA, ...fields })).toBe('Astoria');
  });

  test('returns null without a position', () => {
    expect(findNeighborhood({ ...ASTORIA, lat: null, lng: null })).toBeNull();
  });

  test('returns null far outside the city', () => {
    expect(findNeighborhood({ ...ASTORIA, lat: 42.65, lng: -73.75 })).toBeNull();
  });
});

describe('restaurants', () => {
  const header = { hasRatings: false, recordDate: '2026-07-19' };
  const restaurant = toRestaurant(buildEntry(ASTORIA), [], header);

  test('have a neighborhood', () => {
    expect(restaurant.neighborhood).toBe('Astoria');
  });

  test('do not expose the NTA', () => {
    expect(restaurant).not.toHaveProperty('nta');
  });

  test('match the filter for their neighborhood and each area that holds it', () => {
    const matches = FILTERS.neighborhood.getMatches({ neighborhood: 'Turtle Bay' });
    expect(matches).toEqual(['Midtown', 'Midtown East', 'Turtle Bay']);
  });
});

describe('isInCityBounds', () => {
  test.each([
    ['Newark', 40.7357, -74.1724],
    ['Jersey City', 40.7163, -74.033],
    ['Hoboken', 40.737, -74.028],
    ['Bayonne', 40.6687, -74.1143],
    ['Perth Amboy', 40.5068, -74.2654],
    ['Fort Lee', 40.8509, -73.9701],
    ['Yonkers', 40.918, -73.895],
    ['Mount Vernon', 40.9126, -73.8371],
    ['Great Neck', 40.787, -73.727],
    ['Valley Stream', 40.6643, -73.7085],
    ['Inwood, Nassau', 40.622, -73.747],
  ])('excludes %s', (_name, lat, lng) => {
    expect(isInCityBounds({ lat, lng })).toBe(false);
  });

  test.each([
    ['Conference House Park', 40.5, -74.251],
    ['Liberty Island', 40.6892, -74.0445],
    ['north Wakefield', 40.904, -73.85],
    ['south Rosedale', 40.6356, -73.7401],
  ])('includes %s', (_name, lat, lng) => {
    expect(isInCityBounds({ lat, lng })).toBe(true);
  });
});
