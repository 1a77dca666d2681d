import type { Position } from './city.constants';

const CITY_BOUNDS = { south: 40.49, north: 40.92, west: -74.26, east: -73.69 };

/** Tests `position` against the bounding box of the five boroughs. */
export function isInCityBounds({ lat, lng }: Position): boolean {
  const { south, north, west, east } = CITY_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
