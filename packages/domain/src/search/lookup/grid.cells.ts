import { getOffsetMeters, type Position } from '../../core';

/** About 280 meters from north to south. */
const CELL_DEGREES = 0.0025;

const toCellIndex = (degrees: number) => Math.floor(degrees / CELL_DEGREES);

export const getCellKey = ({ lat, lng }: Position) => `${toCellIndex(lat)} ${toCellIndex(lng)}`;

/** Returns the keys of the cells that cover the square around a circle. */
export function listCellKeys({ lat, lng }: Position, radiusMeters: number): string[] {
  const latRadius = radiusMeters / getOffsetMeters(1, 0);
  const lngRadius = radiusMeters / getOffsetMeters(0, 1);
  const keys: string[] = [];
  for (let y = toCellIndex(lat - latRadius); y <= toCellIndex(lat + latRadius); y++) {
    for (let x = toCellIndex(lng - lngRadius); x <= toCellIndex(lng + lngRadius); x++) {
      keys.push(`${y} ${x}`);
    }
  }
  return keys;
}
