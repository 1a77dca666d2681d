import { expect, test } from 'vitest';
import { addressKey, isDialablePhone } from '../src/text';

test.each([
  ['119', 'MAC DOUGAL STREET', '119', 'MACDOUGAL ST'],
  ['140142', '2 AVENUE', '140', 'SECOND AVE'],
])('%s %s is the same address as %s %s', (building, street, otherBuilding, otherStreet) => {
  const expected = addressKey({
    building: otherBuilding,
    street: otherStreet,
    borough: 'Manhattan',
  });
  expect(addressKey({ building, street, borough: 'Manhattan' })).toBe(expected);
});

test.each([
  ['2125550142', true],
  ['1610306012', false],
  ['7180269603', false],
  ['2115993476', false],
  ['2129115555', false],
  ['6963617499', false],
])('%s is dialable: %s', (digits, expected) => {
  expect(isDialablePhone(digits)).toBe(expected);
});
