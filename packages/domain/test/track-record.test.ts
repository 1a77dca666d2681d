import { describe, expect, test } from 'vitest';
import { findLaterPartialVisit, getHighlight, getTheme, summarizeFindings } from '../src';
import { buildDetail, buildHistory, CLOSED, REOPENED } from './support/builders';

const REOPENING = 'Cycle Inspection / Reopening Inspection';
const COMPLIANCE = 'Cycle Inspection / Compliance Inspection';

const buildA = (date, fields) => [date, { grade: 'A', score: 13, ...fields }];
const TWO_AS = [buildA('2025-01-10'), buildA('2026-01-10')];
const CLOSURE = ['2026-03-01', { action: CLOSED, score: 110, codes: ['04L', '05A', '10F'] }];
const buildReopening = fields => [
  '2026-03-05',
  { type: REOPENING, action: REOPENED, score: 0, ...fields },
];

describe('the last full inspection', () => {
  test.each([
    [27, '2026-01-10'],
    [28, '2026-02-01'],
  ])('with a later compliance visit of %i points is on %s', (score, expected) => {
    const detail = buildDetail([...TWO_AS, ['2026-02-01', { type: COMPLIANCE, score }]]);
    expect(detail.lastFullInspection.date).toBe(expected);
  });

  test('is followed by a later reopening check as a partial visit', () => {
    expect(findLaterPartialVisit(buildHistory(CLOSURE, buildReopening())).date).toBe('2026-03-05');
  });
});

describe('recentPests', () => {
  test('omit pests from before the last full inspection', () => {
    expect(buildDetail([buildA('2024-01-10', { codes: ['04K'] }), ...TWO_AS]).recentPests).toEqual(
      [],
    );
  });

  test('include a later partial visit, in a fixed order', () => {
    const detail = buildDetail([CLOSURE, buildReopening({ codes: ['04K'] })]);
    expect(detail.recentPests).toEqual(['rats', 'mice']);
  });
});

describe('cleanRecord', () => {
  test.each([
    ['two As', TWO_AS, true],
    ['one A', TWO_AS.slice(1), false],
    ['14 points in the last four', [['2024-01-10', { score: 14 }], ...TWO_AS], false],
    [
      'mice at a partial visit in the window',
      [...TWO_AS, ['2025-06-01', { type: COMPLIANCE, score: 5, codes: ['04L'] }]],
      false,
    ],
    ['an unscored closure in the window', [...TWO_AS, ['2025-06-01', { action: CLOSED }]], false],
    [
      'a closure before the last four',
      [['2022-01-10', CLOSURE[1]], buildA('2023-01-10'), buildA('2024-01-10'), ...TWO_AS],
      true,
    ],
  ])('with %s', (_, visits, expected) => {
    expect(buildDetail(visits).cleanRecord).toBe(expected);
  });

  test.each([
    ['2028-01-10', true],
    ['2028-01-11', false],
  ])('last inspected on 2026-01-10, with data of %s', (recordDate, expected) => {
    expect(buildDetail(TWO_AS, recordDate).cleanRecord).toBe(expected);
  });
});

describe('the highlight', () => {
  test('of a closure lists its serious findings', () => {
    expect(getHighlight(buildDetail([CLOSURE]))).toEqual({
      kind: 'closed',
      date: '2026-03-01',
      themes: ['sewage', 'mice'],
    });
  });

  test('of Grade Pending has the score that it waits on', () => {
    expect(getHighlight(buildDetail([['2026-03-01', { grade: 'Pending', score: 21 }]])).score).toBe(
      21,
    );
  });

  test("of Grade Pending from a reopening has the closing inspection's score", () => {
    const closure = ['2026-03-01', { action: CLOSED, score: 25 }];
    expect(getHighlight(buildDetail([closure, buildReopening({ grade: 'Pending' })])).score).toBe(
      25,
    );
  });

  test('does not read the former meaning of 04K as rats', () => {
    const violations = [{ code: '04K', description: 'Stem-type thermometer not provided.' }];
    expect(getHighlight(buildDetail([buildA('2008-02-22', { violations })]))).toBeNull();
  });
});

describe('findings', () => {
  const getFindings = (...visits) => summarizeFindings(buildHistory(...visits)).findings;

  test('have a mark for every visit in the window', () => {
    const [finding] = getFindings(...TWO_AS, CLOSURE, buildReopening());
    expect(finding.marks).toEqual(['notCited', 'notCited', 'cited', 'partial']);
  });

  test('stay recent after a reopening check', () => {
    expect(getFindings(CLOSURE, buildReopening())[1]).toMatchObject({
      theme: 'mice',
      isRecent: true,
    });
  });

  test('are ordered serious first, then recent first', () => {
    const findings = getFindings(
      buildA('2025-01-10', { codes: ['04K'] }),
      buildA('2026-01-10', { codes: ['10F', '06C', '02G'] }),
    );
    expect(findings.map(({ theme }) => theme)).toEqual([
      'temperature',
      'rats',
      'foodProtection',
      'maintenance',
    ]);
  });
});

test.each([
  ['08A', null, 'pestConditions'],
  ['77Z', null, 'other'],
  ['10G', 'Dishwashing and ware washing deficient.', 'dishwashing'],
  ['10G', 'Non-food contact surface improperly constructed.', 'maintenance'],
])('code %s described as %s has the theme %s', (code, description, expected) => {
  expect(getTheme({ code, description })).toBe(expected);
});
