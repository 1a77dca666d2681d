import { digitsOf, NUMBERED_STREET_KINDS, synonymsOf } from '../text';
import { COST } from './search.costs';
import {
  ANY_FIELD,
  AREA,
  CUISINE,
  HOUSE,
  keyWordsOf,
  MAX_RUN,
  NAME,
  spanOf,
} from './search.tokens';
import type { Vocabulary } from './search.vocabulary';

/** One way to read one typed word, or a run of them: as any of these terms, at this cost. */
export interface Reading {
  first: number;
  count: number;
  terms: number[];
  cost: number;
  fields: number;
}

export interface Query {
  words: string[];
  /** The set of words that a true match must account for. */
  required: number;
  readings: Reading[];
}

/** Correcting is the slow part of a search, so only this many words of a query get it. */
const MAX_CORRECTED_WORDS = 5;
const MAX_CORRECTED_LENGTH = 24;

/** Three or more query words are joined only up to the length of a plausible single word. */
const MAX_RUN_LENGTH = 14;

const startsWithDigit = (word: string) => word.charCodeAt(0) <= 57;

/** "57th" and the 57 of "w 57 st" are streets, never house numbers. The 6 of "6 st marks" is one. */
function namesStreet(words: string[], at: number) {
  const word = words[at]!;
  if (!digitsOf(word)) return false;
  const precedesKind = at === words.length - 2 && NUMBERED_STREET_KINDS.has(words[at + 1]!);
  return precedesKind || /(st|nd|rd|th)$/.test(word);
}

function requiredWords(words: string[]) {
  const keys = keyWordsOf(words);
  const york = words.lastIndexOf('york');
  if (york < 2 || words[york - 1] !== 'new') return keys;
  return keys & ~spanOf(york - 1, words[york + 1] === 'city' ? 3 : 2) || keys;
}

/** Every reading that takes the words as rightly spelled. */
export function readQuery(words: string[], vocabulary: Vocabulary): Query {
  const readings: Reading[] = [];
  const required = requiredWords(words);
  const add = (first: number, count: number, terms: number[], cost: number, fields: number) => {
    if (terms.length > 0) readings.push({ first, count, terms, cost, fields });
  };

  words.forEach((word, first) => {
    const isLast = first === words.length - 1;
    const fields = namesStreet(words, first) ? ANY_FIELD & ~HOUSE : ANY_FIELD;
    add(first, 1, vocabulary.findAll([word]), 0, fields);
    add(first, 1, vocabulary.findAll(synonymsOf(word)), COST.synonym, fields);

    const followsKeyWord = (required & spanOf(0, first)) !== 0;
    const unfinished = isLast && followsKeyWord ? COST.unfinishedLast : COST.unfinishedElsewhere;
    if (!startsWithDigit(word)) {
      const otherNumber = word.endsWith('s') ? word.slice(0, -1) : `${word}s`;
      if (word.length > 2) add(first, 1, vocabulary.findAll([otherNumber]), COST.plural, fields);
      // The "e" of "dunkin e" may be East or an unfinished name, but not every street in E.
      const within = word.length > 1 ? fields : NAME | CUISINE;
      if (isLast || word.length > 2)
        add(first, 1, vocabulary.completions(word), unfinished, within);
    } else if (isLast && word.length > 2) {
      add(first, 1, vocabulary.completions(word), unfinished, NAME | AREA);
    }

    let run = word;
    for (let count = 2; count <= MAX_RUN && first + count <= words.length; count++) {
      const next = words[first + count - 1]!;
      // Two numbers make one only as the halves of a Queens house number.
      if (startsWithDigit(words[first + count - 2]!) && startsWithDigit(next)) {
        if (count > 2 || next.length < 2 || namesStreet(words, first + 1)) break;
      }
      run += next;
      if (count > 2 && run.length > MAX_RUN_LENGTH) break;
      const terms = vocabulary.findAll([run]);
      add(first, count, terms, 0, ANY_FIELD);
      if (count === 2 && !startsWithDigit(run) && digitsOf(run)) {
        add(first, count, vocabulary.findAll(synonymsOf(run)), COST.synonym, ANY_FIELD);
      }
    }
  });
  return { words, required, readings };
}

/** The set of words that have no reading at all. */
export function unknownWords({ words, readings }: Query): number {
  return readings.reduce(
    (set, { first, count }) => set & ~spanOf(first, count),
    spanOf(0, words.length),
  );
}

/** Adds the reading of "mc dona": an extra space inside a word that is also unfinished. */
export function withUnfinishedRun(query: Query, vocabulary: Vocabulary): Query {
  const first = query.words.length - 2;
  if (first < 0 || startsWithDigit(query.words[first]!)) return query;
  // In a longer query, a last word that exists on its own is taken as complete.
  if (first > 0 && vocabulary.find(query.words[first + 1]!) !== undefined) return query;
  const terms = vocabulary.completions(query.words.slice(first).join(''));
  const reading = { first, count: 2, terms, cost: COST.unfinishedLast, fields: ANY_FIELD };
  return terms.length > 0 ? { ...query, readings: [...query.readings, reading] } : query;
}

/** Adds readings that take the suspect words as misspelled. */
export function withTypos(
  query: Query,
  vocabulary: Vocabulary,
  suspects: number,
  reach: 'near' | 'far',
): Query {
  const shortest = reach === 'far' ? 7 : query.words.length > 1 ? 3 : 4;
  const readings: Reading[] = [];
  query.words.forEach((word, first) => {
    const fits = word.length >= shortest && word.length <= MAX_CORRECTED_LENGTH;
    if (!fits || !(suspects & (1 << first)) || !/[a-z]{3}/.test(word)) return;
    if (readings.length === (reach === 'far' ? 2 : MAX_CORRECTED_WORDS)) return;
    const [terms, cost] =
      reach === 'far'
        ? [vocabulary.farCorrections(word), COST.farTypo]
        : [vocabulary.findCorrections(word), COST.typo];
    readings.push({ first, count: 1, terms, cost, fields: ANY_FIELD });
  });
  return { ...query, readings: [...query.readings, ...readings] };
}
