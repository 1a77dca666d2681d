import { appendToGroup, findPrefixRange } from '../../core';
import type { StreetCosts } from '../search.types';
import { createSpellingCorrector } from './spelling.corrector';
import { alignStreet, parseStreet, startsWithDigit, toStreetWord } from './street.aligner';

const MIN_PREFIX_LENGTH = 3;
const MIN_CORRECTED_LENGTH = 5;
/** "East Saint Marks" has two words before its key word. */
const MAX_LEADING_WORDS = 2;

/** The typed words from `start` up to `end`, read as a street. */
export interface StreetSpan {
  start: number;
  end: number;
  streets: StreetCosts;
  /** The lowest of `streets`. */
  cost: number;
}

/** A street's id is its index in `streetNames`. */
export function createStreetIndex(streetNames: string[]) {
  const streets = streetNames.map(parseStreet);
  // A street's key is its first required word, alone and joined to the next ("macdougal").
  const streetIdsByKey = new Map<string, number[]>();
  streets.forEach(({ words, isOptional }, streetId) => {
    const index = isOptional.indexOf(false);
    appendToGroup(streetIdsByKey, words[index]!, streetId);
    if (isOptional[index + 1] === false)
      appendToGroup(streetIdsByKey, words[index]! + words[index + 1], streetId);
  });
  const keys = Array.from(streetIdsByKey.keys()).sort();
  const corrector = createSpellingCorrector(keys);

  function listKeys(words: string[], index: number): string[] {
    const word = words[index]!;
    if (startsWithDigit(word)) return [word];
    const exactKeys = [word, word + words[index + 1]];
    if (streetIdsByKey.has(word) || word.length < MIN_PREFIX_LENGTH) return exactKeys;

    const { start, end } = findPrefixRange(keys, word);
    const completions = index === words.length - 1 ? keys.slice(start, end) : [];
    const isInAddress = words.slice(Math.max(0, index - 2), index).some(startsWithDigit);
    const corrections =
      isInAddress && word.length >= MIN_CORRECTED_LENGTH ? corrector.listOneEditAway(word) : [];
    return [...exactKeys, ...completions, ...corrections];
  }

  /** Lists every run of `typedWords` that reads as a street, with the streets that fit it best. */
  function findSpans(typedWords: string[]): StreetSpan[] {
    const words = typedWords.map(toStreetWord);
    const spans: (StreetSpan & { streets: Map<number, number> })[] = [];

    function addStreet(streetId: number, start: number, keyIndex: number) {
      const alignment = alignStreet(streets[streetId]!, words, start);
      if (!alignment || alignment.end <= keyIndex) return;
      const { end, cost } = alignment;
      let span = spans.find(candidate => candidate.start === start && candidate.end === end);
      if (!span) spans.push((span = { start, end, streets: new Map(), cost }));
      span.streets.set(streetId, cost);
      span.cost = Math.min(span.cost, cost);
    }

    words.forEach((_, keyIndex) => {
      for (const key of listKeys(words, keyIndex)) {
        for (const streetId of streetIdsByKey.get(key) ?? []) {
          const leadingCount = Math.min(
            streets[streetId]!.isOptional.indexOf(false),
            MAX_LEADING_WORDS,
            keyIndex,
          );
          for (let start = keyIndex - leadingCount; start <= keyIndex; start++)
            addStreet(streetId, start, keyIndex);
        }
      }
    });
    return spans;
  }

  return { findSpans };
}

export type StreetIndex = ReturnType<typeof createStreetIndex>;
