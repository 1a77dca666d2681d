import type { Listing } from '../schemas';
import { FILLER_WORDS, foldWords, houseNumber, isStreetFiller, streetNames } from '../text';
import type { Vocabulary } from './search.vocabulary';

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

/** `span` is the set of words that the term covers, among the name's or among all the others. */
type Emit = (term: number, field: number, span: number) => void;

function tokenizeName(words: string[], vocabulary: Vocabulary, emit: Emit) {
  words.forEach((word, first) => {
    emit(vocabulary.addWord(word), NAME, spanOf(first, 1));
    const longest = first === 0 ? words.length : Math.min(words.length - first, MAX_RUN - 1);
    let run = word;
    for (let count = 2; count <= longest; count++) {
      run += words[first + count - 1];
      const isOpening = first === 0 && count === 2;
      emit(
        isOpening ? vocabulary.addOpening(run) : vocabulary.addExact(run),
        NAME,
        spanOf(first, count),
      );
    }
    const afterAnd = words[first + 1] === 'and' && words[first + 2];
    // "L&B" is also typed "lb".
    if (afterAnd) emit(vocabulary.addExact(word + afterAnd), NAME, spanOf(first, 3));
  });
}

/** Returns a function that emits a restaurant's tokens and gives the words of its name. */
export function createTokenizer(vocabulary: Vocabulary, emit: Emit) {
  // Streets, boroughs and cuisines repeat, so each is worked out once.
  const known = new Map<string, { term: number; first: number; count: number; mark: number }[]>();
  let position = 0;

  function addPhrase(key: string, field: number, readWords: () => string[]) {
    let tokens = known.get(key);
    if (!tokens) {
      tokens = readWords().flatMap((word, first, words) => {
        const previous = words[first - 1];
        const mark = field === STREET ? NAMES_STREET : 0;
        const single = {
          term: vocabulary.addWord(word),
          first,
          count: 1,
          mark: isStreetFiller(word) ? 0 : mark,
        };
        if (!previous || /\d/.test(previous + word)) return [single];
        return [
          { term: vocabulary.addExact(previous + word), first: first - 1, count: 2, mark },
          single,
        ];
      });
      known.set(key, tokens);
    }
    const start = position;
    for (const { term, first, count, mark } of tokens) {
      position = start + first + count;
      if (position <= MAX_WORDS) emit(term, field | mark, spanOf(start + first, count));
    }
  }

  return ({ name, building, street, borough, zip, cuisine }: Listing) => {
    const words = foldWords(name ?? '').slice(0, MAX_WORDS);
    tokenizeName(words, vocabulary, emit);

    const house = houseNumber(building);
    if (house) emit(vocabulary.addExact(house), HOUSE, 1);
    if (/[a-z]$/.test(house)) emit(vocabulary.addExact(house.slice(0, -1)), HOUSE, 1);
    position = 1;
    if (street) {
      addPhrase(`${street}|${borough}`, STREET, () =>
        foldWords(streetNames(street, borough).join(' ')),
      );
    }
    if (borough) addPhrase(borough, AREA, () => foldWords(borough));
    if (zip) addPhrase(zip, AREA, () => foldWords(zip));
    if (cuisine) addPhrase(cuisine, CUISINE, () => foldWords(cuisine));
    return words;
  };
}

/** The set of words that are not filler; all of them when there is nothing else. */
export function keyWordsOf(words: string[]): number {
  const keys = words.reduce((set, word, at) => (FILLER_WORDS.has(word) ? set : set | (1 << at)), 0);
  return keys || spanOf(0, words.length);
}
