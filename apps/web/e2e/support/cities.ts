import { invent } from '@placard/dev/fixtures/restaurants';
import { cityDate } from '@placard/domain';

export const POOR_SCORE = { score: 56, codes: ['04K', '02G'] };

/** Imports `visit` as an inspection of `restaurant` dated today. */
export async function importVisit(testEnv, restaurant, visit) {
  restaurant.visits.push({ date: cityDate(testEnv.clock()), ...visit });
  await testEnv.runImport();
}

/** Adds a Thai restaurant in Astoria (90000021) and one in Sunnyside. */
export async function importThaiRestaurants(testEnv) {
  const thai = { cuisine_description: 'Thai', boro: 'Queens' };
  testEnv.city.astoria = invent('90000021', 'SAFFRON SAMPAN', [], {
    ...thai,
    street: '30 AVENUE',
    zipcode: '11103',
    nta: 'QN70',
    latitude: '40.7655',
    longitude: '-73.919',
  });
  testEnv.city.sunnyside = invent('90000022', 'GALANGAL GONDOLA', [], {
    ...thai,
    street: 'QUEENS BOULEVARD',
    zipcode: '11104',
    nta: 'QN31',
    latitude: '40.7433',
    longitude: '-73.9196',
  });
  await testEnv.runImport();
}
