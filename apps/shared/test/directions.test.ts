import { TRANSLATORS } from '@placard/api/support/translators';
import { expect, test } from 'vitest';
import { buildDirectionsUrl, getDestination } from '../services/directions.links';

const WITHOUT_POSITION = { lat: null, lng: null, building: '1', borough: null, zip: null };

test('without a position, the destination is the address as one URL parameter', () => {
  const destination = getDestination(TRANSLATORS.en, {
    ...WITHOUT_POSITION,
    street: 'Pier "A" & Slip #2',
  });
  const url = new URL(buildDirectionsUrl('google', destination));
  expect(url.searchParams.get('destination')).toBe('1 Pier "A" & Slip #2, New York, NY');
});

test('without a position or a street, there is no destination', () => {
  expect(getDestination(TRANSLATORS.en, { ...WITHOUT_POSITION, street: null })).toBeNull();
});

test('without a borough, the ZIP alone locates the address', () => {
  const destination = getDestination(TRANSLATORS.en, {
    ...WITHOUT_POSITION,
    street: 'Brook Lane',
    zip: '08512',
  });
  expect(decodeURIComponent(destination)).toBe('1 Brook Lane, 08512');
});
