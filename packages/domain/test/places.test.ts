import { describe, expect, test } from 'vitest';
import { isSamePlace } from '../src/places';
import { buildListing } from './support/builders';

describe('isSamePlace', () => {
  const position = { lat: 40.7223, lng: -73.9874 };
  const restaurant = buildListing({
    name: "VOLTZ'S DELICATESSEN INC",
    building: '205',
    street: 'EAST HOUSTON STREET',
    ...position,
  });
  const candidate = { name: "Voltz's Deli", address: '205 E Houston St', zip: null, position };

  test("accepts a provider's spelling of the name and address", () => {
    expect(isSamePlace(restaurant, candidate, [])).toBe(true);
  });

  test.each([
    ['another branch on the street', { address: '215 E Houston St' }],
    ['the same address in another borough', { position: { lat: 40.6, lng: -73.95 } }],
    ['another name at the address', { name: 'Moontern Deli' }],
    ['a name that only shares a word', { name: "Voltz's Bakery" }],
  ])('rejects %s', (_description, fields) => {
    expect(isSamePlace(restaurant, { ...candidate, ...fields }, [])).toBe(false);
  });

  test('rejects a candidate that matches a neighbor equally well', () => {
    expect(isSamePlace(restaurant, candidate, [{ ...restaurant, id: '2' }])).toBe(false);
  });
});
