import { expect, test } from 'vitest';
import { deriveEvents } from '../src';
import { buildHistory, CLOSED, RECLOSED } from './support/builders';

const TODAY = '2026-07-20';
const GRADE_A = ['2025-01-10', { grade: 'A' }];
const PENDING = ['2026-05-01', { grade: 'Pending' }];

function listEvents(storedVisits, publishedVisits, lastLetter = null) {
  const stored = { history: buildHistory(...storedVisits), hidden: [], lastLetter };
  return deriveEvents(buildHistory(...publishedVisits), stored, TODAY).events;
}

test('the first import dates events by their inspections', () => {
  expect(listEvents([], [GRADE_A, PENDING])).toMatchObject([
    { fromGrade: 'NotYetGraded', toGrade: 'A', date: '2025-01-10' },
    { fromGrade: 'A', toGrade: 'Pending', date: '2026-05-01' },
  ]);
});

test('A followed by A is not an event', () => {
  expect(listEvents([GRADE_A], [GRADE_A, ['2026-05-01', { grade: 'A' }]], 'A')).toEqual([]);
});

test('Pending rewritten to the previous letter is Pending → A', () => {
  expect(
    listEvents([GRADE_A, PENDING], [GRADE_A, ['2026-05-01', { grade: 'A' }]], 'A'),
  ).toMatchObject([{ fromGrade: 'Pending', toGrade: 'A', date: TODAY }]);
});

test('removing the newest graded inspection is not an event', () => {
  expect(listEvents([GRADE_A, PENDING], [GRADE_A], 'A')).toEqual([]);
});

test('removing the oldest inspection is not an event', () => {
  expect(listEvents([GRADE_A, PENDING], [PENDING], 'A')).toEqual([]);
});

test('a closure and a reopening between two imports are both events', () => {
  expect(
    listEvents([GRADE_A], [GRADE_A, ['2026-07-01', { action: CLOSED }], ['2026-07-05', {}]], 'A'),
  ).toMatchObject([
    { kind: 'closed', date: '2026-07-01' },
    { kind: 'reopened', date: '2026-07-05' },
  ]);
});

test('a re-closure is marked stillClosed', () => {
  const closure = ['2026-07-01', { action: CLOSED }];
  expect(listEvents([closure], [closure, ['2026-07-05', { action: RECLOSED }]])).toMatchObject([
    { kind: 'closed', stillClosed: true },
  ]);
});
