import type { Position } from './city.constants';

const METERS_PER_DEGREE = 111_195;
// Across one city the earth is flat enough: a degree of longitude has one length.
const LONGITUDE_SCALE = Math.cos((40.72 * Math.PI) / 180);

export function getOffsetMeters(latDelta: number, lngDelta: number): number {
  const east = lngDelta * LONGITUDE_SCALE;
  return Math.round(METERS_PER_DEGREE * Math.sqrt(latDelta * latDelta + east * east));
}

export function getDistanceMeters(from: Position, to: Position): number {
  return getOffsetMeters(to.lat - from.lat, to.lng - from.lng);
}

export function positionOf({ lat, lng }: Record<keyof Position, number | null>): Position | null {
  return lat && lng ? { lat, lng } : null;
}

/** Four decimals, about ten metres: enough to rank by, and all that leaves the device. */
export function coarsen({ lat, lng }: Position): Position {
  return { lat: Number(lat.toFixed(4)), lng: Number(lng.toFixed(4)) };
}
