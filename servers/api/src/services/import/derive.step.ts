import { hash } from 'node:crypto';
import { compareText, deriveStanding, isAwarded, newestFirst } from '@placard/domain';
import type { Citation } from '@placard/domain/catalog';
import type { RestaurantGroup } from './group.step';

const criticalFirst = (a: Citation, b: Citation) =>
  Number(b[2] === 'Critical') - Number(a[2] === 'Critical') || compareText(a[0], b[0]);

/** Puts a restaurant's history in order and works out its standing. */
export function deriveRestaurant(group: RestaurantGroup) {
  const { id, name, building, street, borough, zip, phone, cuisine, lat, lng, nta } = group;
  const history = group.inspections.sort(newestFirst);
  for (const inspection of history) {
    inspection.gradeDate = isAwarded(inspection.grade)
      ? (inspection.gradeDate ?? inspection.date)
      : null;
    inspection.citations.sort(criticalFirst);
  }
  const listing = {
    id,
    name,
    building,
    street,
    borough,
    zip,
    phone,
    cuisine,
    lat,
    lng,
    nta,
    listed: true,
    ...deriveStanding(history),
  };
  // The standing is part of it, so that a release with new rules applies them at its next import.
  const fingerprint = hash('sha1', JSON.stringify([listing, history]), 'base64');
  return { listing, history, fingerprint };
}

export type DerivedRestaurant = ReturnType<typeof deriveRestaurant>;
