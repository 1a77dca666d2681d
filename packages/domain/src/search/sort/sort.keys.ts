import type { SortOrder } from '../../core';
import type { SearchColumns } from '../search.columns';
import type { Match } from '../search.types';
import { getCleanlinessRank } from './cleanliness.rank';
import type { DistanceMetric } from './region.distance';
import { toSortKey } from './top.selector';

/** More than any distance in the city. Rows without coordinates rank just below it. */
const METERS_LIMIT = 2 ** 17;
/** More than the cost of any match. */
const COST_LIMIT = 2 ** 12;

/** Returns the key that orders matches by `order`, and then by what remains of distance and cost. */
export function createSortKey(
  columns: SearchColumns,
  order: SortOrder,
  getDistance: DistanceMetric,
) {
  const { lastInspectionDay } = columns.numbers;
  return ({ row, cost }: Match): number => {
    if (order === 'cleanest') return toSortKey(getCleanlinessRank(columns, row), row);
    const distance = getDistance(row);
    const meters = distance !== null && distance < METERS_LIMIT ? distance : METERS_LIMIT - 1;
    // Of two permits that tie, the inspected one is first.
    const twinRank = lastInspectionDay[row] === 0 ? 1 : 0;
    const rank =
      order === 'nearest'
        ? (meters * 2 + twinRank) * COST_LIMIT + cost
        : (cost * 2 + twinRank) * METERS_LIMIT + meters;
    return toSortKey(rank, row);
  };
}
