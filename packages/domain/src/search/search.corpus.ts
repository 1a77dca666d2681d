import type { SearchColumns } from './search.columns';
import { Vocabulary } from './search.vocabulary';

/** A term's bit in a row's Bloom filter. */
export const getTermBit = (term: number) => 1 << (term % 32);

/** Derives from the stored columns the lookup tables that matching reads. */
export function openCorpus({ rowCount, terms, numbers }: SearchColumns) {
  const { tokens, tokenShapes } = terms;
  const { termIds, rowStarts } = tokens;
  const shapeIds = tokenShapes.termIds;
  const shapes = tokenShapes.terms.map(shape => shape.split(' ').map(Number));
  const [kinds, fields, spans] = [0, 1, 2].map(index =>
    Int32Array.from(shapes, shape => shape[index]!),
  ) as [Int32Array, Int32Array, Int32Array];

  const termKinds = new Uint8Array(tokens.terms.length);
  /** A 32-bit Bloom filter of each row's terms. */
  const termFilters = new Int32Array(rowCount);
  for (let row = 0, index = 0; row < rowCount; row++) {
    let filter = 0;
    for (const end = rowStarts[row + 1]!; index < end; index++) {
      termKinds[termIds[index]!]! |= kinds[shapeIds[index]!]!;
      filter |= getTermBit(termIds[index]!);
    }
    termFilters[row] = filter;
  }

  const vocabulary = new Vocabulary(tokens, termKinds);
  return { size: rowCount, vocabulary, tokens, shapeIds, fields, spans, termFilters, ...numbers };
}

export type Corpus = ReturnType<typeof openCorpus>;
