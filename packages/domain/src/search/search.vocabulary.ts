import { distance as getEditDistance } from 'fastest-levenshtein';
import type { TermColumn } from '../columns';
import { appendToGroup, findLowerBound } from '../core';
import { OPENING, WORD } from './search.tokens';

function listByPrefix(sortedTerms: string[], prefix: string): string[] {
  const start = findLowerBound(sortedTerms, term => term >= prefix);
  const end = findLowerBound(sortedTerms, term => term >= prefix && !term.startsWith(prefix));
  return sortedTerms.slice(start, end);
}

function filterByDistance(candidates: string[], word: string, maxDistance: number): string[] {
  return candidates.filter(
    candidate =>
      Math.abs(candidate.length - word.length) <= maxDistance &&
      getEditDistance(candidate, word) <= maxDistance,
  );
}

/** Finds the ids of the terms that a typed word may stand for. */
export class Vocabulary {
  private readonly words: string[] = [];
  private readonly wordIds = new Map<string, number>();
  private readonly wordsBySuffix = new Map<string, string[]>();
  /** The first two words of each name run together, for "burgerk" and "burgerkng". */
  private readonly openings: string[] = [];
  /** Kept only for known terms, so it cannot grow with what people type. */
  private readonly knownCompletions = new Map<number, number[]>();

  constructor(
    private readonly tokens: TermColumn,
    termKinds: Uint8Array,
  ) {
    tokens.terms.forEach((term, termId) => {
      if (termKinds[termId]! & OPENING) this.openings.push(term);
      if (!(termKinds[termId]! & WORD)) return;
      this.words.push(term);
      this.wordIds.set(term, termId);
      appendToGroup(this.wordsBySuffix, term.slice(-2), term);
    });
  }

  get size(): number {
    return this.tokens.terms.length;
  }

  find(text: string): number | undefined {
    return this.wordIds.get(text) ?? this.tokens.findTermId(text);
  }

  findAll(texts: string[]): number[] {
    return texts.map(text => this.find(text)).filter(termId => termId !== undefined);
  }

  completions(prefix: string): number[] {
    const own = this.find(prefix);
    let found = own === undefined ? undefined : this.knownCompletions.get(own);
    if (!found) {
      const words = listByPrefix(this.words, prefix);
      const terms = words.length > 0 ? words : listByPrefix(this.openings, prefix);
      found = this.findAll(terms).filter(term => term !== own);
      if (own !== undefined) this.knownCompletions.set(own, found);
    }
    return found;
  }

  /** Returns the words at edit distance 1, counting a transposition as one edit. */
  findCorrections(word: string): number[] {
    const swaps = Array.from(
      word.slice(1),
      (letter, index) => word.slice(0, index) + letter + word.charAt(index) + word.slice(index + 2),
    );
    // One edit leaves one half of the word intact.
    const halfLength = Math.floor(word.length / 2);
    const candidates = [
      ...listByPrefix(this.words, word.slice(0, halfLength)),
      ...this.listBySuffix(word.slice(halfLength)),
    ];
    return this.findAll([...filterByDistance(candidates, word, 1), ...swaps]);
  }

  /** For a long word: two edits, or one edit and a missing space. It scans every word. */
  farCorrections(word: string): number[] {
    return this.findAll([
      ...filterByDistance(this.words, word, 2),
      ...filterByDistance(this.openings, word, 1),
    ]);
  }

  /** `suffix` has at least two characters. */
  private listBySuffix(suffix: string): string[] {
    return this.wordsBySuffix.get(suffix.slice(-2))?.filter(word => word.endsWith(suffix)) ?? [];
  }
}
