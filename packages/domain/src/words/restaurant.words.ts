import type { Listing } from '../schemas';
import { ordinal } from '../text';
import { setForReading } from './capitals.words';

export function displayName({ name }: Pick<Listing, 'name'>): string {
  return name ? setForReading(name) : 'Name not on file';
}

const NUMBERED_STREET =
  /\b\d+(?= (?:street|st|avenue|ave|road|rd|place|pl|drive|lane|terrace)\b)/gi;

/** "59 West 37th Street" */
export function streetAddress({ building, street }: Pick<Listing, 'building' | 'street'>): string {
  if (!street) return 'Address not on file';
  const name = setForReading(street).replace(NUMBERED_STREET, ordinal);
  // The city fills a missing number with "0", "NKA" or "N/A".
  return building && !/^(0+|NKA|N\/A)$/i.test(building) ? `${building} ${name}` : name;
}

/** "59 West 37th Street, Manhattan 10018" */
export function fullAddress(
  place: Pick<Listing, 'building' | 'street' | 'borough' | 'zip'>,
): string {
  const area = [place.borough, place.zip].filter(Boolean).join(' ');
  return [streetAddress(place), area].filter(Boolean).join(', ');
}

export function formatPhone(digits: string): string {
  return digits.replace(/^(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}

/** The link that people share and that alerts carry. */
export function restaurantLink(publicUrl: string, id: string): string {
  return `${publicUrl}/r/${encodeURIComponent(id)}`;
}
