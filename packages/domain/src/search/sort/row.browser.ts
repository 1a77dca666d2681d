import { createBoundedCache, type Position } from '../../core';
import { getRowDistance, listNearbyRows } from '../lookup/position.grid';
import { createRowFilter, getFilterKey, listFilteredRows } from '../row.filter';
import type { SearchColumns } from '../search.columns';
import type { RowPage, SearchRequest } from '../search.types';
import { getCleanlinessRank } from './cleanliness.rank';
import { selectTop, toSortKey } from './top.selector';

const MAX_CACHED_LISTS = 500;
const CACHED_ROW_COUNT = 120;
/** Later than any inspection's day number. */
const MAX_DAY = 2 ** 16;

/** Lists restaurants without a query: nearest, cleanest or most recently inspected first. */
export function createRowBrowser(columns: SearchColumns) {
  const { lat, lastInspectionDay } = columns.numbers;
  const getCachedTotal = createBoundedCache<number>(MAX_CACHED_LISTS);
  const getCachedRows = createBoundedCache<number[]>(MAX_CACHED_LISTS);

  const getRecencyKey = (row: number) => toSortKey(MAX_DAY - lastInspectionDay[row]!, row);
  const getCleanlinessKey = (row: number) => toSortKey(getCleanlinessRank(columns, row), row);

  function countLocatedRows(rows: Int32Array): number {
    let count = 0;
    for (let index = 0, length = rows.length; index < length; index++) {
      if (lat[rows[index]!] !== 0) count++;
    }
    return count;
  }

  function listByRank({ filters, sort }: SearchRequest, count: number) {
    const key = `${sort}|${getFilterKey(filters)}`;
    const selectRows = (rowCount: number) =>
      selectTop(
        listFilteredRows(columns, filters),
        rowCount,
        sort === 'cleanest' ? getCleanlinessKey : getRecencyKey,
      );
    return {
      rows:
        count <= CACHED_ROW_COUNT
          ? getCachedRows(key, () => selectRows(CACHED_ROW_COUNT))
          : selectRows(count),
      total: getCachedTotal(key, () => listFilteredRows(columns, filters).length),
    };
  }

  /** Rows without coordinates are left out. */
  function listByDistance({ filters, sort }: SearchRequest, position: Position, count: number) {
    const matchesFilters = createRowFilter(columns, filters);
    if (sort === 'cleanest') {
      const rows = listNearbyRows(columns, position, CACHED_ROW_COUNT, matchesFilters);
      return { rows: selectTop(rows, count, getCleanlinessKey), total: rows.length };
    }
    const total = getCachedTotal(`located|${getFilterKey(filters)}`, () =>
      countLocatedRows(listFilteredRows(columns, filters)),
    );
    const nearbyRows = listNearbyRows(columns, position, count, matchesFilters);
    const candidates = nearbyRows.length >= count ? nearbyRows : listFilteredRows(columns, filters);
    const getDistanceKey = (row: number) =>
      toSortKey(getRowDistance(columns, row, position) ?? 2 ** 31, row);
    return { rows: selectTop(candidates, Math.min(count, total), getDistanceKey), total };
  }

  return function browseRows(request: SearchRequest): RowPage {
    const { position, offset, limit } = request;
    const end = offset + limit;
    const { rows, total } = position
      ? listByDistance(request, position, end)
      : listByRank(request, end);
    const hits = rows.slice(offset, end).map(row => ({
      row,
      match: {
        similar: false,
        outsidePlace: false,
        distanceMeters: position ? getRowDistance(columns, row, position) : null,
      },
    }));
    return { hits, total, interpretation: { cuisine: null, place: null, matchCount: total } };
  };
}
