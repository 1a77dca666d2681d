import { getOffsetMeters, type Position } from '../../core';
import { getRowDistance, getRowPosition } from '../lookup/position.grid';
import type { SearchColumns } from '../search.columns';
import type { Region } from '../search.types';

const OUTLINE_SAMPLE_COUNT = 40;

/** Returns the distance of a row in meters, or null if it cannot be measured. */
export type DistanceMetric = (row: number) => number | null;

export function createPointMetric(
  columns: SearchColumns,
  point: Position | undefined,
): DistanceMetric {
  return point ? row => getRowDistance(columns, row, point) : () => null;
}

/** Measures to the bounding box of the region's centers. It is rough, but cheap enough for every match. */
export function createBoundsMetric(
  { numbers }: SearchColumns,
  { centers }: Region,
): DistanceMetric {
  const [lats, lngs] = [centers.map(({ lat }) => lat), centers.map(({ lng }) => lng)];
  const [south, north, west, east] = [
    Math.min(...lats),
    Math.max(...lats),
    Math.min(...lngs),
    Math.max(...lngs),
  ];
  const getGap = (value: number, min: number, max: number) =>
    value < min ? min - value : value > max ? value - max : 0;
  return row => {
    const lat = numbers.lat[row]!;
    if (lat === 0 || centers.length === 0) return null;
    return getOffsetMeters(getGap(lat, south, north), getGap(numbers.lng[row]!, west, east));
  };
}

/** An area has no outline, so this measures to the nearest of a sample of its restaurants. */
export function createRegionMetric(
  columns: SearchColumns,
  { place, rows, centers }: Region,
): DistanceMetric {
  if (place.kind !== 'area') return createPointMetric(columns, centers[0]);
  const step = Math.ceil(rows.length / OUTLINE_SAMPLE_COUNT);
  return row => {
    const position = getRowPosition(columns, row);
    if (position.lat === 0) return null;
    let nearest = centers[0] ? getRowDistance(columns, row, centers[0]) : null;
    for (let index = 0; index < rows.length; index += step) {
      const distance = getRowDistance(columns, rows[index]!, position);
      if (distance !== null && (nearest === null || distance < nearest)) nearest = distance;
    }
    return nearest;
  };
}
