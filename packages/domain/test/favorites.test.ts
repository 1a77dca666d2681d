import { describe, expect, test } from 'vitest';
import { getSeenState, listChanges, rankFavorites } from '../src';
import { buildListing } from './support/builders';

const OPEN = { lastFullInspection: { date: '2026-01-05', score: 9 }, recentPests: [] };
const CLOSED = { ...OPEN, status: 'closed', closedDate: '2026-03-01' };
const REOPENED = { ...CLOSED, status: 'reopened', reopenedDate: '2026-03-04' };
const REOPENED_LONG_AGO = { ...REOPENED, closedDate: '2024-03-01', reopenedDate: '2024-03-04' };

test.each([
  ['nothing', OPEN, OPEN, []],
  ['a new letter', OPEN, { currentGrade: 'B' }, ['graded']],
  ['a cleared N', { currentGrade: 'NotYetGraded' }, { currentGrade: 'None' }, []],
  ['a closure', OPEN, CLOSED, ['closed']],
  ['a reopening', CLOSED, REOPENED, ['reopened']],
  ['a whole closure', OPEN, REOPENED, ['closedAndReopened']],
  ['an old closure that returns', OPEN, REOPENED_LONG_AGO, []],
  ['a retracted closure', CLOSED, OPEN, ['closureRetracted']],
  ['a retraction that uncovers an old closure', CLOSED, REOPENED_LONG_AGO, ['closureRetracted']],
  ['a removal', OPEN, { listed: false }, ['unlisted']],
])('the changes for %s', (_description, seenFields, fields, expectedKinds) => {
  const changes = listChanges(getSeenState(buildListing(seenFields)), buildListing(fields));
  expect(changes.map(({ kind }) => kind)).toEqual(expectedKinds);
});

describe('rankFavorites', () => {
  function buildFavorite(restaurantId, fields, seenFields = fields) {
    const seen = getSeenState(buildListing({ ...OPEN, ...seenFields }));
    return {
      restaurantId,
      restaurant: buildListing({ ...OPEN, ...fields }),
      lastSeenGrade: seen.grade,
      lastSeenStatus: seen.status,
      lastSeenListed: seen.listed,
      lastSeenClosedDate: seen.closedDate,
      lastSeenInspectionDate: seen.inspectionDate,
    };
  }

  test('orders closed, changed and other flagged favorites before the rest', () => {
    const favorites = rankFavorites([
      buildFavorite('clean', {}),
      buildFavorite('pests', { recentPests: ['mice'] }),
      buildFavorite('caution', { caution: { date: '2026-01-05', score: 30 } }),
      buildFavorite('changed', { currentGrade: 'B' }, {}),
      buildFavorite('closed', CLOSED),
    ]);
    expect(favorites.map(({ restaurantId }) => restaurantId)).toEqual([
      'closed',
      'changed',
      'pests',
      'caution',
      'clean',
    ]);
  });

  test.each([
    ['2026-06-01', true],
    ['2026-01-05', false],
    ['2025-01-05', false],
  ])('a last full inspection on %s sets newInspection to %s', (date, expected) => {
    const [favorite] = rankFavorites([
      buildFavorite('1', { lastFullInspection: { date, score: 9 } }, {}),
    ]);
    expect(favorite).toMatchObject({ changed: false, newInspection: expected });
  });
});
