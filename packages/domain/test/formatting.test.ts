import { describe, expect, test } from 'vitest';
import {
  cityDate,
  describeStanding,
  displayName,
  emailProblem,
  feedbackProblem,
  formatDistance,
  formatElapsed,
  passwordProblem,
  streetAddress,
} from '../src';
import { buildListing } from './support/builders';

test.each([
  ["VOLTZ'S DELICATESSEN", "Voltz's Delicatessen"],
  ["MCTANSY'S", "McTansy's"],
  ['BBQ OF THE BRONX NYC', 'BBQ of the Bronx NYC'],
  ["O'QUILLEN", "O'Quillen"],
  ['moonTern', 'moonTern'],
  [null, 'Name not on file'],
])('the name %s is displayed as %s', (name, expected) => {
  expect(displayName({ name })).toBe(expected);
});

test.each([
  ['59', 'WEST 37 STREET', '59 West 37th Street'],
  ['1', 'EAST 112 STREET', '1 East 112th Street'],
  ['0', 'JFK AIRPORT', 'JFK Airport'],
])('building %s on %s is displayed as %s', (building, street, expected) => {
  expect(streetAddress({ building, street })).toBe(expected);
});

test.each([
  [0, '10 ft'],
  [76, '250 ft'],
  [644, '0.4 mi'],
  [20_000, '12 mi'],
])('%i meters are displayed as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

test.each([
  [-5, 'just now'],
  [1, '1 minute ago'],
  [185, '3 hours ago'],
  [4320, '3 days ago'],
])('%i elapsed minutes are displayed as %s', (minutes, expected) => {
  expect(formatElapsed(minutes * 60_000)).toBe(expected);
});

test("cityDate uses New York's time zone", () => {
  expect(cityDate(new Date('2026-07-21T03:59:00Z'))).toBe('2026-07-20');
});

test('the shared text of a closed restaurant leads with the closure', () => {
  expect(describeStanding(buildListing({ status: 'closed', closedDate: '2026-07-18' }))).toBe(
    'Closed by health department on Jul 18, 2026. Last on record: Grade A (Jan 5, 2026).',
  );
});

describe('input validation', () => {
  test.each([
    ['a', 7, false],
    ['a', 8, true],
    ['a', 72, true],
    ['a', 73, false],
    ['é', 37, false],
  ])('password of "%s" × %i is valid: %s', (character, count, expected) => {
    expect(passwordProblem(character.repeat(count)) === undefined).toBe(expected);
  });

  test.each([
    ['a', 9, false],
    ['a', 10, true],
    [' ', 20, false],
    ['🍕', 2000, true],
    ['a', 2001, false],
  ])('feedback of "%s" × %i is valid: %s', (character, count, expected) => {
    expect(feedbackProblem(character.repeat(count)) === undefined).toBe(expected);
  });

  test.each([
    [' Name+tag@Example.COM ', true],
    ['name@example', false],
    ['a@b.example\r\nBcc: c@d.example', false],
  ])('email %j is valid: %s', (email, expected) => {
    expect(emailProblem(email) === undefined).toBe(expected);
  });
});
