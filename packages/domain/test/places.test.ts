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
  const candidate = {
    name: "Voltz's Deli",
    address: '205 E Houston St',
    zip: null,
    phone: null,
    position,
  };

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

  const phone = '2125550142';
  const isMatch = (restaurantFields, candidateFields, neighborFields = []) =>
    isSamePlace(
      { ...restaurant, phone, ...restaurantFields },
      { ...candidate, ...candidateFields },
      neighborFields.map(fields => ({ ...restaurant, id: '2', phone, ...fields })),
    );

  test.each([
    ['ZELVA', 'Zelva - Lower East Side'],
    ['ZELVA', 'Zelva Korean Steakhouse'],
    ['ZELVA CATERERS', 'Zelva'],
    ['ZELVA TACOS', "Zelva's Taco"],
    ['ZELVA / MOONTERN', 'Zelva'],
    ['ZELVA / MOONTERN', 'Moontern'],
  ])('accepts %s listed as %s', (cityName, name) => {
    expect(isMatch({ name: cityName }, { name })).toBe(true);
  });

  test.each([
    ['205A', '205', true],
    ['205', '205A', true],
    ['203-205', '205', true],
    ['205A', '205B', false],
  ])('house number %s listed as %s gives %s', (building, listedBuilding, expected) => {
    expect(isMatch({ building }, { address: `${listedBuilding} E Houston St` })).toBe(expected);
  });

  describe.each([
    ['a name with other words added', { name: "Voltz's Deli by Moontern" }],
    ['a name with another descriptor', { name: "Voltz's Bakery" }],
    ['a partial street', { address: '205 Houston', zip: '10451', position: null }],
  ])('%s', (_description, fields) => {
    test('is accepted with the same phone', () => {
      expect(isMatch({}, { ...fields, phone })).toBe(true);
    });

    test('is rejected with another phone', () => {
      expect(isMatch({}, { ...fields, phone: '2125550199' })).toBe(false);
    });
  });

  test.each([
    ["the owner's other restaurant", { name: 'Moontern Deli' }],
    ['a name that is only a descriptor', { name: 'Deli' }],
    ['a branch on the street', { address: '215 E Houston St' }],
    [
      'a branch with the same house number',
      { address: '205 W Houston St', zip: '10451', position: null },
    ],
  ])('rejects %s despite the same phone', (_description, fields) => {
    expect(isMatch({}, { ...fields, phone })).toBe(false);
  });

  test("rejects a variant that also resembles a neighbor's name", () => {
    expect(
      isMatch({ name: 'ZELVA' }, { name: 'Zelva Bar', phone }, [{ name: 'ZELVA ROOFTOP BAR' }]),
    ).toBe(false);
  });

  test('ignores a never-inspected twin permit', () => {
    expect(isMatch({}, {}, [{ lastInspectionDate: null }])).toBe(true);
  });

  test('rejects the listing of a never-inspected neighbor with a similar name', () => {
    const neighbor = { name: 'ZELVA BAR', lastInspectionDate: null };
    expect(isMatch({ name: 'ZELVA' }, { name: 'Zelva Bar' }, [neighbor])).toBe(false);
  });
});
