import { addDays, getHighlight, summarizeRecord } from '@placard/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildDetail, CLOSED, RECLOSED, REOPENED } from '../../domain/test/support/builders';
import { describeGrade, describeRecord, describeStanding, formatHighlight } from '../src';
import { CLAIM_COUNT, findFalseClaims } from './support/claim.checker';
import { t } from './support/translators';

const TODAY = '2026-07-20';

const chooseWeighted = (...pairs) =>
  fc.oneof(...pairs.map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));

const visit = fc.tuple(
  fc
    .constantFrom(2, 7, 30, 120, 179, 250, 400, 600, 730, 731, 900)
    .map(days => addDays(TODAY, -days)),
  fc.oneof(
    fc.record({ score: fc.constantFrom(0, 13), grade: fc.constant('A') }),
    fc.record({
      type: chooseWeighted(
        ['Cycle Inspection / Initial Inspection', 4],
        ['Cycle Inspection / Re-inspection', 3],
        ['Cycle Inspection / Reopening Inspection', 2],
        ['Cycle Inspection / Compliance Inspection', 1],
        ['Inter-Agency Task Force / Initial Inspection', 1],
      ),
      action: chooseWeighted([null, 8], [CLOSED, 2], [RECLOSED, 1], [REOPENED, 1]),
      score: fc.constantFrom(null, 0, 1, 13, 14, 27, 28, 110),
      grade: fc.constantFrom(null, null, null, 'A', 'B', 'C', 'Pending', 'NotYetGraded'),
      codes: fc.oneof(fc.constant([]), fc.subarray(['04K', '04L', '04M', '04N', '05A', '08A'])),
    }),
  ),
);

const detail = fc
  .uniqueArray(visit, {
    maxLength: 7,
    selector: ([date, { type = 'Cycle Inspection / Initial Inspection' }]) => date + type,
  })
  .map(visits => buildDetail(visits, TODAY));

function formatRow(restaurant) {
  const highlight = getHighlight(restaurant);
  return highlight ? formatHighlight(t, highlight, TODAY) : '';
}

function formatSummary(restaurant) {
  const summary = summarizeRecord(restaurant, TODAY);
  return `${describeGrade(t, restaurant, TODAY)} ${summary ? describeRecord(t, summary, TODAY) : ''}`;
}

const FORMATTERS = [
  ['a row', formatRow],
  ['a summary', formatSummary],
  ['a share text', restaurant => describeStanding(t, restaurant)],
];
const OPTIONS = { seed: 20260720, numRuns: 3000 };

test.each(FORMATTERS)('every claim of %s is true of the history', (_, formatText) => {
  fc.assert(
    fc.property(detail, restaurant => {
      expect(findFalseClaims(formatText(restaurant), restaurant.inspections, TODAY)).toEqual([]);
    }),
    OPTIONS,
  );
});

test('the generated histories reach every kind of claim', () => {
  const checkedPatterns = new Set();
  for (const restaurant of fc.sample(detail, OPTIONS)) {
    for (const [, formatText] of FORMATTERS) {
      findFalseClaims(formatText(restaurant), restaurant.inspections, TODAY, checkedPatterns);
    }
  }
  expect(checkedPatterns.size).toBe(CLAIM_COUNT);
});

test('a row never omits a closure, a caution or recent pests', () => {
  fc.assert(
    fc.property(detail, restaurant => {
      const { status, caution, recentPests } = restaurant;
      fc.pre(status === 'closed' || caution !== null || recentPests.length > 0);
      expect(formatRow(restaurant)).toMatch(/^Closed by|inspection: /);
    }),
    { ...OPTIONS, numRuns: 500 },
  );
});
