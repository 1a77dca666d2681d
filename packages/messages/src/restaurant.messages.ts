import type { Borough, Listing } from '@placard/domain';
import { ordinal, parseHouseRange } from '@placard/domain/text';
import { setForReading } from './capitals.messages';
import type { Translate } from './translator';

export function formatName(t: Translate, { name }: Pick<Listing, 'name'>): string {
  return name ? setForReading(name) : t('record.noName');
}

const NUMBERED_STREET =
  /\b\d+(?= (?:street|st|avenue|ave|road|rd|place|pl|drive|lane|terrace)\b)/gi;

/** "West 37th Street" for "WEST 37 STREET" */
export function formatStreet(street: string): string {
  return setForReading(street).replace(NUMBERED_STREET, ordinal);
}

export const formatBorough = (t: Translate, borough: Borough) => t(`record.boroughs.${borough}`);

/** "Astoria, Queens". Empty where the city gives neither. */
export function formatLocality(
  t: Translate,
  place: Pick<Listing, 'neighborhood' | 'borough'>,
): string {
  // A name that two boroughs share already includes its borough: "Murray Hill (Queens)".
  const neighborhood = place.neighborhood?.replace(` (${place.borough})`, '');
  return [neighborhood, place.borough && formatBorough(t, place.borough)]
    .filter(Boolean)
    .join(', ');
}

type Address = Pick<Listing, 'building' | 'street' | 'borough'>;

function formatBuilding(address: Address): string | null {
  const { building, borough } = address;
  // The city fills a missing number with "0", "NKA" or "N/A".
  if (!building || /^(0+|NKA|N\/A)$/i.test(building)) return null;
  const range = parseHouseRange(address);
  if (range) return range.join('–');
  // Four digits can be a plain number in Queens, but five never are.
  return borough === 'Queens' ? building.replace(/^(\d{3})(\d{2})$/, '$1-$2') : building;
}

/** "59 West 37th Street" */
export function formatStreetAddress(t: Translate, address: Address): string {
  if (!address.street) return t('record.noAddress');
  const street = formatStreet(address.street);
  const building = formatBuilding(address);
  return building ? `${building} ${street}` : street;
}

/** "59 West 37th Street, Manhattan 10018", as published in every language. */
export function formatFullAddress(
  t: Translate,
  place: Pick<Listing, 'building' | 'street' | 'borough' | 'zip'>,
): string {
  const area = [place.borough, place.zip].filter(Boolean).join(' ');
  return [formatStreetAddress(t, place), area].filter(Boolean).join(', ');
}

export function formatPhone(digits: string): string {
  return digits.replace(/^(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}

/** The link that people share and that alerts carry. */
export function buildRestaurantLink(publicUrl: string, id: string): string {
  return `${publicUrl}/r/${encodeURIComponent(id)}`;
}
