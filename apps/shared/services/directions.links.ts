import { type Listing, positionOf, streetAddress } from '@placard/domain';
import type { MapApp } from '../types';

/** A record without a borough can have a ZIP outside the city, so no city is assumed for it. */
export function formatLocality({ borough, zip }: Listing): string {
  return borough ? `${borough}, NY ${zip ?? ''}`.trim() : (zip ?? 'New York, NY');
}

/** Returns "lat,lng", else the URL-encoded address, else null if the record has neither. */
export function getDestination(restaurant: Listing): string | null {
  const position = positionOf(restaurant);
  if (position) return `${position.lat},${position.lng}`;
  if (!restaurant.street) return null;
  return encodeURIComponent(`${streetAddress(restaurant)}, ${formatLocality(restaurant)}`);
}

/** These are universal links: they open the app if it is installed, else the website. */
export function buildDirectionsUrl(app: MapApp, destination: string): string {
  return app === 'apple'
    ? `https://maps.apple.com/directions?destination=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
