import { findTextIndex } from '../core';

/** A dictionary-coded column that holds an ordered list of strings in each row. */
export interface TermColumnData {
  /** The distinct strings, sorted. A term's id is its index here. */
  terms: string[];
  /** The term ids of all rows, concatenated. */
  termIds: Int32Array;
  /** Row `row` is `termIds` from `rowStarts[row]` up to `rowStarts[row + 1]`. */
  rowStarts: Int32Array;
}

export const EMPTY_TERM_COLUMN: TermColumnData = {
  terms: [],
  termIds: new Int32Array(0),
  rowStarts: new Int32Array(1),
};

const NO_ROWS = new Int32Array(0);

/** Inverts the column with a counting sort. */
function buildPostings({ terms, termIds, rowStarts }: TermColumnData) {
  const [termCount, entryCount, rowCount] = [terms.length, termIds.length, rowStarts.length - 1];
  const starts = new Int32Array(termCount + 1);
  for (let index = 0; index < entryCount; index++) starts[termIds[index]! + 1]!++;
  for (let termId = 0; termId < termCount; termId++) starts[termId + 1]! += starts[termId]!;

  const rows = new Int32Array(entryCount);
  const nextIndexes = starts.slice();
  for (let row = 0, index = 0; row < rowCount; row++) {
    for (const end = rowStarts[row + 1]!; index < end; index++) {
      rows[nextIndexes[termIds[index]!]!++] = row;
    }
  }
  return { starts, rows };
}

/** A term column with its inverted index, which is built on the first lookup of rows. */
export class TermColumn implements TermColumnData {
  readonly terms: string[];
  readonly termIds: Int32Array;
  readonly rowStarts: Int32Array;
  private postings?: ReturnType<typeof buildPostings>;

  constructor(data: TermColumnData) {
    this.terms = data.terms;
    this.termIds = data.termIds;
    this.rowStarts = data.rowStarts;
  }

  private getPostings() {
    return (this.postings ??= buildPostings(this));
  }

  /** Builds the inverted index now, so that no later lookup has to. */
  buildIndex(): void {
    this.getPostings();
  }

  findTermId(term: string): number | undefined {
    const termId = findTextIndex(this.terms, term);
    return this.terms[termId] === term ? termId : undefined;
  }

  /** Returns rows in ascending order, once for each occurrence of the term. */
  getRows(termId: number): Int32Array {
    const { starts, rows } = this.getPostings();
    return rows.subarray(starts[termId], starts[termId + 1]);
  }

  /** Returns the rows of the term ids from `start` up to `end`. */
  getRangeRows({ start, end }: { start: number; end: number }): Int32Array {
    const { starts, rows } = this.getPostings();
    return rows.subarray(starts[start], starts[end]);
  }

  findRows(term: string): Int32Array {
    const termId = this.findTermId(term);
    return termId === undefined ? NO_ROWS : this.getRows(termId);
  }

  countTerms(row: number): number {
    return this.rowStarts[row + 1]! - this.rowStarts[row]!;
  }

  /** Returns undefined for a row without terms. */
  getFirstTermId(row: number): number | undefined {
    const start = this.rowStarts[row]!;
    return start < this.rowStarts[row + 1]! ? this.termIds[start] : undefined;
  }

  getFirstTerm(row: number): string | undefined {
    const termId = this.getFirstTermId(row);
    return termId === undefined ? undefined : this.terms[termId];
  }

  /** Returns the rows that have the first term of `row`, including `row`. */
  getRowsLike(row: number): Int32Array {
    const termId = this.getFirstTermId(row);
    return termId === undefined ? NO_ROWS : this.getRows(termId);
  }

  hasTerm(row: number, termId: number | undefined): boolean {
    const { termIds, rowStarts } = this;
    for (let index = rowStarts[row]!, end = rowStarts[row + 1]!; index < end; index++) {
      if (termIds[index] === termId) return true;
    }
    return false;
  }
}
