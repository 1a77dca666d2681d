import { expect, test } from 'vitest';
import { buildHistory, CLOSED, RECLOSED, REOPENED } from '../../domain/test/support/builders';
import {
  describeAction,
  describeResultingGrade,
  formatInspectionType,
  getPlainSentence,
} from '../src';
import { t } from './support/translators';

const buildInspection = fields => buildHistory(['2026-03-01', fields])[0];

test.each([
  ['Cycle Inspection / Initial Inspection', 'Routine inspection'],
  ['Pre-permit (Operational) / Re-inspection', 'Re-inspection'],
  ['Pre-permit (Non-operational) / Initial Inspection', 'Pre-opening inspection'],
  ['Cycle Inspection / Reopening Inspection', 'Reopening check'],
  ['Administrative Miscellaneous / Reopening Inspection', 'Administrative check'],
  ['A New Program / Initial Inspection', 'Inspection'],
])('the type %s reads "%s"', (type, expected) => {
  expect(formatInspectionType(t, buildInspection({ type }))).toBe(expected);
});

test.each([
  [{ action: CLOSED }, 'The health department closed the restaurant.'],
  [{ action: RECLOSED }, 'The health department kept the restaurant closed.'],
  [{ action: REOPENED }, 'The health department let the restaurant reopen.'],
  [{ action: 'No violations were recorded.', codes: ['10F'] }, 'Violations were cited.'],
  [{ action: 'A new kind of action.' }, 'A new kind of action.'],
])('the action of %j reads "%s"', (fields, expected) => {
  expect(describeAction(t, buildInspection(fields))).toBe(expected);
});

test.each([
  [{ score: 19 }, 'waits for a re-inspection'],
  [{ score: 19, grade: 'NotYetGraded' }, 'waits for a re-inspection'],
  [{ score: 12 }, 'does not say why'],
  [{ score: 70, action: CLOSED }, 'ends in a closure'],
  [{ score: 5, type: 'Cycle Inspection / Compliance Inspection' }, 'does not set a grade'],
  [{}, 'was not scored'],
])('the reason for no grade on %j contains "%s"', (fields, expected) => {
  expect(describeResultingGrade(t, buildInspection(fields))).toContain(expected);
});

test.each([
  ['10H', 'Single service article reused.', /^Single-use items/],
  ['10H', 'Proper sanitization not provided for utensil ware washing operation.', /^The washing/],
  ['10G', 'Non-food contact surface improperly constructed.', /^A surface or fixture/],
])('the plain sentence for %s follows the description "%s"', (code, description, expected) => {
  expect(getPlainSentence(t, { code, description })).toMatch(expected);
});

test('a code with an unknown meaning has no plain sentence', () => {
  expect(getPlainSentence(t, { code: '10H', description: 'Lighting inadequate.' })).toBeNull();
});
