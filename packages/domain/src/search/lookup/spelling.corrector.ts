import { distance as getEditDistance } from 'fastest-levenshtein';
import { appendToGroup, findPrefixRange } from '../../core';

/** True if `a` and `b` differ by at most one edit, counting a transposition as one. */
export function isOneEditApart(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  const distance = getEditDistance(a, b);
  if (distance !== 2 || a.length !== b.length) return distance <= 1;
  const index = Array.from(a).findIndex((letter, letterIndex) => letter !== b[letterIndex]);
  return (
    a[index] === b[index + 1] &&
    a[index + 1] === b[index] &&
    a.slice(index + 2) === b.slice(index + 2)
  );
}

/** Combines the last two letters of `word`, which is ASCII, with `length`. */
function getEndingKey(word: string, length: number): number {
  return (
    (length * 128 + word.charCodeAt(word.length - 1)) * 128 +
    (word.charCodeAt(word.length - 2) || 0)
  );
}

/** Finds the members of `sortedWords` that a misspelled word may stand for. */
export function createSpellingCorrector(sortedWords: string[]) {
  const wordsByEnding = new Map<number, string[]>();
  sortedWords.forEach(word => appendToGroup(wordsByEnding, getEndingKey(word, word.length), word));

  /** Edits leave a part of the word intact, so only words that share its start or end are compared. */
  function listCandidates(word: string, editCount: number, sharedLength: number): string[] {
    const ending = word.slice(-Math.max(2, sharedLength));
    const { start, end } = findPrefixRange(sortedWords, word.slice(0, sharedLength));
    const candidates = sortedWords.slice(start, end);
    for (let length = word.length - editCount; length <= word.length + editCount; length++) {
      const sameEnding = wordsByEnding.get(getEndingKey(word, length)) ?? [];
      candidates.push(...sameEnding.filter(other => other.endsWith(ending)));
    }
    return candidates;
  }

  return {
    listOneEditAway: (word: string) =>
      listCandidates(word, 1, Math.floor((word.length - 1) / 2)).filter(other =>
        isOneEditApart(word, other),
      ),

    listTwoEditsAway: (word: string) =>
      listCandidates(word, 2, Math.floor(word.length / 3)).filter(
        other => Math.abs(other.length - word.length) <= 2 && getEditDistance(word, other) <= 2,
      ),
  };
}
