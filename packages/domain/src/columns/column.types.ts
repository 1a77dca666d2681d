import type { TermColumn } from './term.column';

/** For each column name, the function that computes one row's value from `Source`. */
export interface ColumnDefinitions<Source> {
  terms: Record<string, (source: Source) => string[]>;
  numbers: Record<string, (source: Source) => number>;
}

/** The columns that `Definitions` produce, addressed by row index. */
export interface Columns<Definitions extends ColumnDefinitions<never>> {
  rowCount: number;
  terms: Record<keyof Definitions['terms'], TermColumn>;
  numbers: Record<keyof Definitions['numbers'], Float64Array>;
}

export const toTerms = (term: string | null) => (term ? [term] : []);
