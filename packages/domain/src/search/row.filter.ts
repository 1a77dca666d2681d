import { FILTER_NAMES, type Filters } from '../core';
import type { SearchColumns } from './search.columns';

export const getFilterKey = (filters: Filters) => FILTER_NAMES.map(name => filters[name]).join('|');

/** Returns the filters that are set, the most selective first. */
function listConditions({ terms }: SearchColumns, filters: Filters) {
  return FILTER_NAMES.flatMap(name => {
    const [column, value] = [terms[name], filters[name]];
    return value === undefined
      ? []
      : { column, termId: column.findTermId(value), rows: column.findRows(value) };
  }).sort((a, b) => a.rows.length - b.rows.length);
}

/** Returns a predicate that is true for the rows that match every filter in `filters`. */
export function createRowFilter(columns: SearchColumns, filters: Filters) {
  const conditions = listConditions(columns, filters);
  return (row: number) => conditions.every(({ column, termId }) => column.hasTerm(row, termId));
}

/** Returns the listed rows that match every filter in `filters`. */
export function listFilteredRows(columns: SearchColumns, filters: Filters): Int32Array {
  const [first, ...others] = listConditions(columns, filters);
  let rows = first?.rows ?? columns.terms.listed.findRows('listed');
  for (const { column, termId } of others) rows = rows.filter(row => column.hasTerm(row, termId));
  return rows;
}
