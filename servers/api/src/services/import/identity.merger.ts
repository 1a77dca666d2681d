import { compareText } from '@placard/domain';
import type { Identity } from '../../db/repositories/restaurant.repository';
import type { CityRow } from './parse.step';

/** One distinct set of identity cells among a restaurant's rows. */
export interface IdentityVariant {
  identity: Identity;
  newestDate: string;
}

const NAME_AND_ADDRESS = ['name', 'building', 'street', 'borough'] as const;

function hasSameIdentity(a: Identity, b: Identity): boolean {
  return (
    a.name === b.name &&
    a.building === b.building &&
    a.street === b.street &&
    a.borough === b.borough &&
    a.zip === b.zip &&
    a.phone === b.phone &&
    a.cuisine === b.cuisine &&
    a.lat === b.lat &&
    a.lng === b.lng &&
    a.nta === b.nta
  );
}

export function findVariant(variants: IdentityVariant[], row: CityRow) {
  return variants.find(({ identity }) => hasSameIdentity(identity, row));
}

export function createVariant(row: CityRow): IdentityVariant {
  const { id, name, building, street, borough, zip, phone, cuisine, lat, lng, nta, date } = row;
  return {
    identity: { id, name, building, street, borough, zip, phone, cuisine, lat, lng, nta },
    newestDate: date,
  };
}

function haveConflict(a: Identity, b: Identity): boolean {
  return NAME_AND_ADDRESS.some(field => a[field] && b[field] && a[field] !== b[field]);
}

/**
 * Returns the newest variant's identity. Its blanks are filled from the variants that do not
 * contradict its name or address. The order of `variants` does not matter.
 */
export function mergeVariants(variants: IdentityVariant[]) {
  const identities = variants
    .sort(
      (a, b) =>
        compareText(b.newestDate, a.newestDate) ||
        compareText(JSON.stringify(b), JSON.stringify(a)),
    )
    .map(({ identity }) =>
      identity.lat && identity.lng ? identity : { ...identity, lat: null, lng: null },
    );

  let identity = identities.shift()!;
  let hasConflict = false;
  for (const older of identities) {
    if (haveConflict(identity, older)) {
      hasConflict = true;
    } else {
      const filledEntries = Object.entries(identity).filter(([, value]) => value !== null);
      identity = { ...older, ...Object.fromEntries(filledEntries) };
    }
  }
  return { identity, hasConflict };
}
