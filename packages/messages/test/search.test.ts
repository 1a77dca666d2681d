import { CUISINES } from '@placard/domain';
import { describe, expect, test } from 'vitest';
import { formatCuisine, formatResultsHeading, type ResultsSummary, type SearchPlace } from '../src';
import { t } from './support/translators';

const ASTORIA: SearchPlace = { kind: 'area', name: 'Astoria' };

function formatHeading(
  interpretation: Partial<ResultsSummary['interpretation']>,
  overrides: Partial<ResultsSummary> = {},
) {
  return formatResultsHeading(t, {
    interpretation: { cuisine: null, place: null, matchCount: 15, ...interpretation },
    total: 35,
    areAllSimilar: false,
    filters: {},
    order: null,
    ...overrides,
  });
}

describe('formatCuisine', () => {
  test.each(['Other', 'Not Listed/Not Applicable', null])('hides %s', cuisine => {
    expect(formatCuisine(t, cuisine)).toBeNull();
  });

  test('gives every cuisine a distinct label', () => {
    expect(new Set(CUISINES.map(formatCuisine)).size).toBe(CUISINES.length);
  });

  test('leaves no slash in a label', () => {
    expect(CUISINES.map(formatCuisine).join()).not.toContain('/');
  });
});

describe('formatResultsHeading', () => {
  test.each<[SearchPlace['kind'], string, string]>([
    ['area', 'Astoria', 'in Astoria'],
    ['area', 'Bronx', 'in the Bronx'],
    ['area', 'Upper West Side', 'on the Upper West Side'],
    ['area', 'Coney Island', 'in Coney Island'],
    ['venue', 'Chelsea Market', 'at Chelsea Market'],
    ['landmark', 'Empire State Building', 'near the Empire State Building'],
    ['corner', '5 AVENUE & WEST 23 STREET', 'near 5th Avenue & West 23rd Street'],
    ['street', 'WEST 23 STREET', 'on West 23rd Street'],
    ['address', '100 AVENUE A', 'at 100 Avenue A'],
  ])('names the %s %s', (kind, name, expected) => {
    expect(formatHeading({ place: { kind, name } })).toBe(`15 restaurants ${expected}`);
  });

  test("uses the cuisine's own noun", () => {
    expect(formatHeading({ cuisine: 'Bakery Products/Desserts' })).toBe('15 bakeries');
  });

  test('says that a place has none of a cuisine', () => {
    expect(formatHeading({ cuisine: 'Thai', place: ASTORIA, matchCount: 0 })).toBe(
      'No Thai restaurants in Astoria',
    );
  });

  test('says that a place has no match for a name', () => {
    expect(formatHeading({ place: ASTORIA, matchCount: 0 })).toBe('No match in Astoria');
  });

  test('qualifies a count that a grade filter reduced', () => {
    expect(formatHeading({ place: ASTORIA }, { filters: { grade: 'C' } })).toBe(
      '15 restaurants in Astoria with these filters',
    );
  });

  test('names the cuisine and neighborhood filters', () => {
    expect(formatHeading({}, { filters: { cuisine: 'Thai', neighborhood: 'Astoria' } })).toBe(
      '15 Thai restaurants in Astoria',
    );
  });

  test('ends with the order', () => {
    expect(formatHeading({}, { order: 'nearest' })).toBe('15 restaurants · nearest first');
  });
});
