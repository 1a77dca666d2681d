import { runInSlices } from '../core';
import type { TermColumnData } from './term.column';

/**
 * Builds the next version of a term column from the previous version and appended rows, without
 * recomputing the terms of any previous row. The result equals a column built from scratch.
 */
export class TermColumnWriter {
  /** Appended terms get provisional ids, which follow the ids of the previous column. */
  private readonly provisionalIds = new Map<string, number>();
  private readonly appendedRows: number[][] = [];

  constructor(private readonly previous: TermColumnData) {}

  appendRow(terms: string[]): void {
    const { provisionalIds, previous } = this;
    const termIds = terms.map(term => {
      const termId = provisionalIds.get(term) ?? previous.terms.length + provisionalIds.size;
      provisionalIds.set(term, termId);
      return termId;
    });
    this.appendedRows.push(termIds);
  }

  /** Each of `sourceRows` is an index into the previous rows followed by the appended rows. */
  async buildColumn(sourceRows: number[]): Promise<TermColumnData> {
    const rowStarts = new Int32Array(sourceRows.length + 1);
    await runInSlices(sourceRows.length, row => {
      rowStarts[row + 1] = rowStarts[row]! + this.getTermIds(sourceRows[row]!).length;
    });

    const termIds = new Int32Array(rowStarts[sourceRows.length]!);
    const isUsed = new Uint8Array(this.previous.terms.length + this.provisionalIds.size);
    await runInSlices(sourceRows.length, row => {
      termIds.set(this.getTermIds(sourceRows[row]!), rowStarts[row]);
      for (let index = rowStarts[row]!; index < rowStarts[row + 1]!; index++) {
        isUsed[termIds[index]!] = 1;
      }
    });

    const { terms, finalIds } = await this.mergeTerms(isUsed);
    await runInSlices(sourceRows.length, row => {
      for (let index = rowStarts[row]!; index < rowStarts[row + 1]!; index++) {
        termIds[index] = finalIds[termIds[index]!]!;
      }
    });
    return { terms, termIds, rowStarts };
  }

  private getTermIds(sourceRow: number): ArrayLike<number> {
    const { termIds, rowStarts } = this.previous;
    const previousRowCount = rowStarts.length - 1;
    return sourceRow < previousRowCount
      ? termIds.subarray(rowStarts[sourceRow], rowStarts[sourceRow + 1])
      : this.appendedRows[sourceRow - previousRowCount]!;
  }

  /** Merges the previous and appended terms that are in use into one sorted list. */
  private async mergeTerms(isUsed: Uint8Array) {
    const previousTerms = this.previous.terms;
    const appendedTerms = Array.from(this.provisionalIds.keys()).sort();
    const terms: string[] = [];
    const finalIds = new Int32Array(isUsed.length);

    function addTerm(term: string, termId: number) {
      if (!isUsed[termId]) return;
      if (terms[terms.length - 1] !== term) terms.push(term);
      finalIds[termId] = terms.length - 1;
    }

    let previousIndex = 0;
    let appendedIndex = 0;
    await runInSlices(isUsed.length, () => {
      const previousTerm = previousTerms[previousIndex];
      const appendedTerm = appendedTerms[appendedIndex];
      if (
        appendedTerm !== undefined &&
        (previousTerm === undefined || appendedTerm < previousTerm)
      ) {
        addTerm(appendedTerm, this.provisionalIds.get(appendedTerm)!);
        appendedIndex++;
      } else {
        addTerm(previousTerm!, previousIndex++);
      }
    });
    return { terms, finalIds };
  }
}
