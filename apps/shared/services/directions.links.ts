import { type Listing, positionOf } from '@placard/domain';
import { parseHouseRange } from '@placard/domain/text';
import { formatStreetAddress, type Translate } from '@placard/messages';
import type { MapApp } from '../types';

/** A record without a borough can have a ZIP outside the city, so no city is assumed for it. */
function formatLocality({ borough, zip }: Listing): string {
  return borough ? `${borough}, NY ${zip ?? ''}`.trim() : (zip ?? 'New York, NY');
}

/** Returns "lat,lng", else the URL-encoded address, else null if the record has neither. */
export function getDestination(t: Translate, restaurant: Listing): string | null {
  const position = positionOf(restaurant);
  if (position) return `${position.lat},${position.lng}`;
  if (!restaurant.street) return null;
  // Map apps find one house number, not a range.
  const building = parseHouseRange(restaurant)?.[0] ?? restaurant.building;
  const address = formatStreetAddress(t, { ...restaurant, building });
  return encodeURIComponent(`${address}, ${formatLocality(restaurant)}`);
}

/** These are universal links: they open the app if it is installed, else the website. */
export function buildDirectionsUrl(app: MapApp, destination: string): string {
  return app === 'apple'
    ? `https://maps.apple.com/directions?destination=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}

/** The only form that Apple Maps reads before iOS 18.4. */
export function buildLegacyAppleMapsUrl(destination: string): string {
  return `https://maps.apple.com/?daddr=${destination}`;
}
