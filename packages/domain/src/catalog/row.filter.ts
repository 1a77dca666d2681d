import { FILTER_NAMES, type Filters } from '../core';
import type { IndexColumns } from './index.columns';

/** Returns a predicate that is true for the rows that match every filter in `filters`. */
export function createRowFilter({ terms }: IndexColumns, filters: Filters) {
  const conditions = FILTER_NAMES.flatMap(name => {
    const value = filters[name];
    return value === undefined
      ? []
      : { column: terms[name], termId: terms[name].findTermId(value) };
  });
  if (conditions.length === 0) return () => true;
  return (row: number) => conditions.every(({ column, termId }) => column.hasTerm(row, termId));
}
