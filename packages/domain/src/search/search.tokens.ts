import type { Listing } from '../schemas';
import { FILLER_WORDS, foldWords, houseNumber, isStreetFiller, streetNames } from '../text';

/** Where in a record a word stands. Bits, so that a typed word can be allowed in several. */
export const NAME = 1;
export const HOUSE = 2;
export const STREET = 4;
export const AREA = 8;
export const CUISINE = 16;
export const ANY_FIELD = NAME | HOUSE | STREET | AREA | CUISINE;
/** Set beside STREET on the words that say which street it is. */
export const NAMES_STREET = 32;

/** Sets of words are bit masks, so a name, an address or a query counts this many at most. */
export const MAX_WORDS = 30;

/** How many neighbouring words may be typed as one, or one word as. */
export const MAX_RUN = 4;

export const spanOf = (first: number, count: number) => ((1 << count) - 1) << first;

/** How a term can be found: by exact spelling only, as a word, or as a name's first two words. */
const EXACT = 0;
export const WORD = 1;
export const OPENING = 2;

interface Token {
  term: string;
  kind: number;
  field: number;
  /** The set of words that the term covers, among the name's or among all the others. */
  span: number;
}

export const getNameWords = ({ name }: Listing) => foldWords(name ?? '').slice(0, MAX_WORDS);

function tokenizeName(words: string[]): Token[] {
  const tokens: Token[] = [];
  words.forEach((word, first) => {
    const addToken = (term: string, kind: number, count: number) =>
      tokens.push({ term, kind, field: NAME, span: spanOf(first, count) });
    addToken(word, WORD, 1);
    const longest = first === 0 ? words.length : Math.min(words.length - first, MAX_RUN - 1);
    let run = word;
    for (let count = 2; count <= longest; count++) {
      run += words[first + count - 1];
      addToken(run, first === 0 && count === 2 ? OPENING : EXACT, count);
    }
    const afterAnd = words[first + 1] === 'and' && words[first + 2];
    // "L&B" is also typed "lb".
    if (afterAnd) addToken(word + afterAnd, EXACT, 3);
  });
  return tokens;
}

function tokenizeAttributes({ building, street, borough, zip, cuisine }: Listing): Token[] {
  const tokens: Token[] = [];
  const house = houseNumber(building);
  if (house) tokens.push({ term: house, kind: EXACT, field: HOUSE, span: 1 });
  if (/[a-z]$/.test(house))
    tokens.push({ term: house.slice(0, -1), kind: EXACT, field: HOUSE, span: 1 });

  let position = 1;
  function addPhrase(phrase: string | null, field: number) {
    const mark = field === STREET ? NAMES_STREET : 0;
    foldWords(phrase ?? '').forEach((word, index, words) => {
      if (position >= MAX_WORDS) return;
      const pair = index > 0 && words[index - 1] + word;
      if (pair && !/\d/.test(pair)) {
        tokens.push({
          term: pair,
          kind: EXACT,
          field: field | mark,
          span: spanOf(position - 1, 2),
        });
      }
      const wordField = isStreetFiller(word) ? field : field | mark;
      tokens.push({ term: word, kind: WORD, field: wordField, span: spanOf(position++, 1) });
    });
  }
  addPhrase(street && streetNames(street, borough).join(' '), STREET);
  addPhrase(borough, AREA);
  addPhrase(zip, AREA);
  addPhrase(cuisine, CUISINE);
  return tokens;
}

export function tokenizeRestaurant(restaurant: Listing): Token[] {
  return tokenizeName(getNameWords(restaurant)).concat(tokenizeAttributes(restaurant));
}

/** The set of words that are not filler; all of them when there is nothing else. */
export function keyWordsOf(words: string[]): number {
  const keys = words.reduce((set, word, at) => (FILLER_WORDS.has(word) ? set : set | (1 << at)), 0);
  return keys || spanOf(0, words.length);
}
