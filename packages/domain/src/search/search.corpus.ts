import { inSlices } from '../core';
import type { Listing } from '../schemas';
import { createTokenizer, keyWordsOf, spanOf } from './search.tokens';
import { Vocabulary } from './search.vocabulary';

/** The offline directory keeps five decimals, and must rank exactly as the server does. */
const toDirectoryPrecision = (degrees: number | null) =>
  degrees === null ? NaN : Math.round(degrees * 1e5) / 1e5;

/** Names this short may be what a branch keeps of a chain's full name. */
const SHORT_NAME_WORDS = 2;

/** A token is three numbers in a row: term, field, span. */
export const TOKEN_SIZE = 3;

/** A term's bit in a row's Bloom filter. */
export const getTermBit = (term: number) => 1 << (term % 32);

function appendRow<Key>(rowsByKey: Map<Key, number[]>, key: Key, row: number) {
  const rows = rowsByKey.get(key);
  if (rows) rows.push(row);
  else rowsByKey.set(key, [row]);
}

async function invert(tokens: Int32Array, tokenStarts: Int32Array, termCount: number) {
  const eachToken = (visit: (term: number, row: number) => void) =>
    inSlices(tokenStarts.length - 1, row => {
      for (let at = tokenStarts[row]!; at < tokenStarts[row + 1]!; at += TOKEN_SIZE) {
        visit(tokens[at]!, row);
      }
    });

  const postingStarts = new Int32Array(termCount + 1);
  await eachToken(term => postingStarts[term + 1]!++);
  for (let term = 0; term < termCount; term++) postingStarts[term + 1]! += postingStarts[term]!;

  const postings = new Int32Array(tokens.length / TOKEN_SIZE);
  const next = postingStarts.slice();
  await eachToken((term, row) => (postings[next[term]!++] = row));
  return { postings, postingStarts };
}

/**
 * The restaurants as flat arrays of numbers, addressed by row: each row's tokens, and for each term
 * the rows that hold it. A search then touches no string and makes almost no garbage.
 */
export async function buildCorpus(restaurants: readonly Listing[]) {
  const size = restaurants.length;
  const vocabulary = new Vocabulary();
  const rowsByName = new Map<string, number[]>();
  const rowsByPhone = new Map<number, number[]>();
  const columns = {
    tokenStarts: new Int32Array(size + 1),
    /** A 32-bit Bloom filter of each row's terms. */
    termFilters: new Int32Array(size),
    nameWords: new Int32Array(size),
    nameKeyWords: new Int32Array(size),
    /** YYMMDD, or 0. */
    inspectedOn: new Int32Array(size),
    phones: new Float64Array(size),
    lats: new Float64Array(size),
    lngs: new Float64Array(size),
  };

  let buffer = new Int32Array(1024 * TOKEN_SIZE);
  let length = 0;
  const tokenize = createTokenizer(vocabulary, (term, field, span) => {
    if (length === buffer.length) {
      const full = buffer;
      buffer = new Int32Array(length * 2);
      buffer.set(full);
    }
    buffer[length++] = term;
    buffer[length++] = field;
    buffer[length++] = span;
  });

  await inSlices(size, row => {
    const restaurant = restaurants[row]!;
    const words = tokenize(restaurant);
    if (words.length <= SHORT_NAME_WORDS) appendRow(rowsByName, words.join(''), row);
    if (restaurant.phone) appendRow(rowsByPhone, Number(restaurant.phone), row);
    columns.tokenStarts[row + 1] = length;
    for (let offset = columns.tokenStarts[row]!; offset < length; offset += TOKEN_SIZE) {
      columns.termFilters[row]! |= getTermBit(buffer[offset]!);
    }
    columns.nameWords[row] = spanOf(0, words.length);
    columns.nameKeyWords[row] = keyWordsOf(words);
    columns.inspectedOn[row] = Number(restaurant.lastInspectionDate?.slice(2).replace(/-/g, ''));
    columns.phones[row] = Number(restaurant.phone ?? NaN);
    columns.lats[row] = toDirectoryPrecision(restaurant.lat);
    columns.lngs[row] = toDirectoryPrecision(restaurant.lng);
  });

  const tokens = buffer.slice(0, length);
  const inverted = await invert(tokens, columns.tokenStarts, vocabulary.size);
  return { size, vocabulary, rowsByName, rowsByPhone, tokens, ...columns, ...inverted };
}

export type Corpus = Awaited<ReturnType<typeof buildCorpus>>;
