import { isStreetFiller, standardWord } from '../../text';
import { COST } from '../search.costs';
import { isOneEditApart } from './spelling.corrector';

const KINDS = new Set(
  'street avenue road place drive lane terrace court boulevard parkway turnpike highway expressway'.split(
    ' ',
  ),
);

const MIN_CORRECTED_LENGTH = 5;

/** "St" is both Street and Saint, so the two are one word here. */
export const toStreetWord = (word: string) => (word === 'saint' ? 'street' : standardWord(word));

export const startsWithDigit = (word: string) => word.charCodeAt(0) <= 57;

interface Street {
  words: string[];
  /** For each word, whether people may leave it out. */
  isOptional: boolean[];
}

export function parseStreet(name: string): Street {
  const words = name.split(' ').map(toStreetWord);
  const firstRequiredIndex = words.findIndex(word => !isStreetFiller(word));
  // "West Street" and "Avenue N" consist of generic words, and need all of them.
  if (firstRequiredIndex < 0) return { words, isOptional: words.map(() => false) };
  // Words after the kind are a unit, as in "9 Avenue Street Level".
  const kindIndex = words.findIndex((word, index) => index > firstRequiredIndex && KINDS.has(word));
  return {
    words,
    isOptional: words.map(
      (word, index) => isStreetFiller(word) || (kindIndex >= 0 && index > kindIndex),
    ),
  };
}

/** Compares the words at one position. Returns how many of each side were consumed, or null. */
function compareWords(street: string[], streetIndex: number, typed: string[], typedIndex: number) {
  const [streetWord, typedWord] = [street[streetIndex]!, typed[typedIndex]];
  if (typedWord === undefined) return null;
  if (typedWord === streetWord) return { streetCount: 1, typedCount: 1, cost: 0 };
  if (startsWithDigit(typedWord) || startsWithDigit(streetWord)) return null;
  if (typedWord === streetWord + street[streetIndex + 1])
    return { streetCount: 2, typedCount: 1, cost: 0 };
  if (typedWord + typed[typedIndex + 1] === streetWord)
    return { streetCount: 1, typedCount: 2, cost: 0 };

  const isUnfinished = typedIndex === typed.length - 1 && streetWord.startsWith(typedWord);
  const isMisspelled =
    !isUnfinished &&
    typedWord.length >= MIN_CORRECTED_LENGTH &&
    isOneEditApart(typedWord, streetWord);
  return isUnfinished || isMisspelled
    ? { streetCount: 1, typedCount: 1, cost: COST.unfinishedLast }
    : null;
}

/** Matches `street` against the typed words from `start`. `end` is the index after the last one used. */
export function alignStreet({ words, isOptional }: Street, typed: string[], start: number) {
  let end = start;
  let cost = 0;
  for (let index = 0; index < words.length;) {
    const step = compareWords(words, index, typed, end);
    if (step) {
      index += step.streetCount;
      end += step.typedCount;
      cost += step.cost;
      continue;
    }
    // "5th Avenue" is not "5th Street".
    if (index > 0 && KINDS.has(words[index]!) && KINDS.has(typed[end] ?? '')) return null;
    if (isOptional[index]) cost += COST.omittedStreetWord;
    else if (end === typed.length) cost += COST.unfinishedLast;
    else return null;
    index++;
  }
  return { end, cost };
}
