import { describe, expect, test } from 'vitest';
import { deriveStanding, getBandPosition, scoreBand } from '../src';
import { buildHistory, CLOSED, RECLOSED, REOPENED } from './support/builders';

const GRADE_A = ['2025-01-10', { grade: 'A', score: 12 }];
const REOPENING_TYPE = 'Cycle Inspection / Reopening Inspection';

const getStanding = (...visits) => deriveStanding(buildHistory(...visits));

test.each([
  [0, 'A'],
  [13, 'A'],
  [14, 'B'],
  [27, 'B'],
  [28, 'C'],
])('a score of %i is in band %s', (score, expected) => {
  expect(scoreBand(score)).toBe(expected);
});

test.each([
  [0, 0],
  [13, 0],
  [14, 1],
  [27, 1],
  [28, 2],
  [214, 2],
])('a score of %i is drawn in third %i of the scale', (score, expected) => {
  expect(Math.floor(getBandPosition(score) * 3)).toBe(expected);
});

describe('currentGrade', () => {
  test('is NotYetGraded without inspections', () => {
    expect(getStanding().currentGrade).toBe('NotYetGraded');
  });

  test('is None when no inspection has a grade code', () => {
    expect(getStanding(['2025-01-10', { score: 5 }]).currentGrade).toBe('None');
  });

  test('is the recorded grade even when the score is in another band', () => {
    expect(getStanding(['2025-01-10', { grade: 'C', score: 2 }]).currentGrade).toBe('C');
  });

  test('is not hidden by a later NotYetGraded', () => {
    expect(getStanding(GRADE_A, ['2026-01-10', { grade: 'NotYetGraded' }]).currentGrade).toBe('A');
  });

  test('is the worse of two grades on one day', () => {
    expect(getStanding(GRADE_A, ['2025-01-10', { type: 'Other', grade: 'B' }]).currentGrade).toBe(
      'B',
    );
  });
});

describe('caution', () => {
  test('is set by a newer score in a worse band', () => {
    expect(getStanding(GRADE_A, ['2026-04-08', { score: 19 }]).caution).toEqual({
      score: 19,
      date: '2026-04-08',
    });
  });

  test('is not set by a newer score in the same band', () => {
    expect(getStanding(GRADE_A, ['2026-04-08', { score: 13 }]).caution).toBeNull();
  });

  test.each([
    REOPENING_TYPE,
    'Cycle Inspection / Compliance Inspection',
    'Inter-Agency Task Force / Initial Inspection',
  ])('is not cleared by a later %s', type => {
    const standing = getStanding(
      GRADE_A,
      ['2026-04-08', { score: 110 }],
      ['2026-04-12', { type, score: 7 }],
    );
    expect(standing.caution.score).toBe(110);
  });

  test.each([
    [27, undefined],
    [28, 28],
  ])('without a letter grade, a score of %i gives %s', (score, expected) => {
    expect(getStanding(['2026-04-08', { score, grade: 'NotYetGraded' }]).caution?.score).toBe(
      expected,
    );
  });
});

describe('status', () => {
  const CLOSURE = ['2026-03-01', { action: CLOSED, score: 60 }];

  test('a closed restaurant keeps its grade', () => {
    expect(getStanding(GRADE_A, CLOSURE)).toMatchObject({ status: 'closed', currentGrade: 'A' });
  });

  test('a re-closure keeps the first closedDate', () => {
    expect(getStanding(CLOSURE, ['2026-03-05', { action: RECLOSED }]).closedDate).toBe(
      '2026-03-01',
    );
  });

  test('another inspection on the closing day does not reopen', () => {
    expect(getStanding(CLOSURE, ['2026-03-01', { type: 'Administrative' }]).status).toBe('closed');
  });

  test('an inspection on a later day reopens', () => {
    expect(getStanding(CLOSURE, ['2026-03-02', {}])).toMatchObject({
      status: 'reopened',
      reopenedDate: '2026-03-02',
    });
  });

  test('a re-opened action reopens on the closing day', () => {
    expect(
      getStanding(CLOSURE, ['2026-03-01', { type: REOPENING_TYPE, action: REOPENED }]).status,
    ).toBe('reopened');
  });
});
