import { getOffsetMeters, type Position } from '../../core';
import type { SearchColumns } from '../search.columns';
import { listCellKeys } from './grid.cells';

// The grid is an index column, so unlike a k-d tree it is stored and needs no build at launch.

/** Returns null for a row without coordinates. */
export function getRowDistance(
  { numbers }: SearchColumns,
  row: number,
  from: Position,
): number | null {
  const lat = numbers.lat[row]!;
  return lat === 0 ? null : getOffsetMeters(lat - from.lat, numbers.lng[row]! - from.lng);
}

export function getRowPosition({ numbers }: SearchColumns, row: number): Position {
  return { lat: numbers.lat[row]!, lng: numbers.lng[row]! };
}

export function listRowsWithin(
  columns: SearchColumns,
  center: Position,
  radiusMeters: number,
): number[] {
  const rows: number[] = [];
  for (const key of listCellKeys(center, radiusMeters + 1)) {
    const cellRows = columns.terms.cell.findRows(key);
    for (let index = 0; index < cellRows.length; index++) {
      const row = cellRows[index]!;
      if (getRowDistance(columns, row, center)! <= radiusMeters) rows.push(row);
    }
  }
  return rows;
}

const SEARCH_RADII_METERS = [150, 400, 1000];

/**
 * Returns all accepted rows within the smallest radius that has `count` of them, unsorted.
 * The result is shorter than `count` if the largest radius has too few.
 */
export function listNearbyRows(
  columns: SearchColumns,
  center: Position,
  count: number,
  isAccepted: (row: number) => boolean,
): number[] {
  let rows: number[] = [];
  for (const radiusMeters of SEARCH_RADII_METERS) {
    rows = listRowsWithin(columns, center, radiusMeters).filter(isAccepted);
    if (rows.length >= count) break;
  }
  return rows;
}
