import { EMPTY_TERM_COLUMN, type TermColumnData } from '../columns';
import { mapValues } from '../core';
import type { CatalogHeader } from '../schemas';
import type { Dictionaries } from './dictionary.writer';
import { INDEX_COLUMNS, type IndexColumns } from './index.columns';

/** One version of the city, as plain data. It is never modified. */
export interface CatalogData {
  header: CatalogHeader;
  descriptions: Record<string, string>;
  dictionaries: Dictionaries;
  /** Sorted by restaurant id. An index into this list is a row index in every column. */
  encodedEntries: string[];
  terms: Record<keyof IndexColumns['terms'], TermColumnData>;
  numbers: IndexColumns['numbers'];
}

export const EMPTY_CATALOG_DATA: CatalogData = {
  header: { version: '', lastRefreshedAt: null, recordDate: null, hasRatings: false },
  descriptions: {},
  dictionaries: {},
  encodedEntries: [],
  terms: mapValues(INDEX_COLUMNS.terms, () => EMPTY_TERM_COLUMN),
  numbers: mapValues(INDEX_COLUMNS.numbers, () => new Float64Array(0)),
};
