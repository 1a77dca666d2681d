import { expect, test } from 'vitest';
import { buildListing } from '../../domain/test/support/builders';
import {
  describeStanding,
  formatName,
  formatDistance,
  formatElapsed,
  formatLocality,
  formatStreetAddress,
} from '../src';
import { t } from './support/translators';

test.each([
  ["VOLTZ'S DELICATESSEN", "Voltz's Delicatessen"],
  ["MCTANSY'S", "McTansy's"],
  ['BBQ OF THE BRONX NYC', 'BBQ of the Bronx NYC'],
  ["O'QUILLEN", "O'Quillen"],
  ['moonTern', 'moonTern'],
  [null, 'Name not on file'],
])('the name %s is displayed as %s', (name, expected) => {
  expect(formatName(t, { name })).toBe(expected);
});

test.each([
  ['59', 'WEST 37 STREET', '59 West 37th Street'],
  ['1', 'EAST 112 STREET', '1 East 112th Street'],
  ['0', 'JFK AIRPORT', 'JFK Airport'],
])('building %s on %s is displayed as %s', (building, street, expected) => {
  expect(formatStreetAddress(t, { building, street })).toBe(expected);
});

test.each([
  [0, '10 ft'],
  [76, '250 ft'],
  [644, '0.4 mi'],
  [20_000, '12 mi'],
])('%i meters are displayed as %s', (meters, expected) => {
  expect(formatDistance(t, meters)).toBe(expected);
});

test.each([
  [-5, 'just now'],
  [1, '1 minute ago'],
  [185, '3 hours ago'],
  [4320, '3 days ago'],
])('%i elapsed minutes are displayed as %s', (minutes, expected) => {
  expect(formatElapsed(t, minutes * 60_000)).toBe(expected);
});

test('the shared text of a closed restaurant leads with the closure', () => {
  expect(describeStanding(t, buildListing({ status: 'closed', closedDate: '2026-07-18' }))).toBe(
    'Closed by health department on Jul 18, 2026. Last on record: Grade A (Jan 5, 2026).',
  );
});

test.each([
  ['55925594', 'BROADWAY', 'Bronx', '5592–5594'],
  ['169597', 'UTICA AVENUE', 'Brooklyn', '1695–1697'],
  ['2628', 'CARMINE STREET', 'Manhattan', '26–28'],
  ['2628', 'BROADWAY', 'Manhattan', '2628'],
  ['11113', 'FLATLANDS AVENUE', 'Brooklyn', '11113'],
  ['40-42', 'MAIN STREET', 'Queens', '40-42'],
  ['10810', 'QUEENS BOULEVARD', 'Queens', '108-10'],
])('building %s on %s in %s reads %s', (building, street, borough, expected) => {
  expect(formatStreetAddress(t, { building, street, borough }).split(' ')[0]).toBe(expected);
});

test('a locality names its borough once', () => {
  const restaurant = { neighborhood: 'Murray Hill (Queens)', borough: 'Queens' };
  expect(formatLocality(t, restaurant)).toBe('Murray Hill, Queens');
});
