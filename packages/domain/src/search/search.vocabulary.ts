import SearchableMap from 'minisearch/SearchableMap';

const reverseText = (text: string) => text.split('').reverse().join('');

/** Finds the keys that start with the first `prefixLength` characters of `word` and are one edit from it. */
function findByExactPrefix(
  tree: SearchableMap<number>,
  word: string,
  prefixLength: number,
): number[] {
  // On a prefix view, fuzzyGet compares only the part of each key after the prefix.
  const matches = tree.atPrefix(word.slice(0, prefixLength)).fuzzyGet(word.slice(prefixLength), 1);
  return Array.from(matches.values(), ([term]) => term);
}

/** Numbers every word in the records, and finds the ones that a typed word may stand for. */
export class Vocabulary {
  private readonly terms = new Map<string, number>();
  private readonly words = new SearchableMap<number>();
  private readonly reversedWords = new SearchableMap<number>();
  private readonly isWord: boolean[] = [];
  /** The first two words of each name run together, for "burgerk" and "burgerkng". */
  private readonly openings = new SearchableMap<number>();
  /** Kept only for known terms, so it cannot grow with what people type. */
  private readonly knownCompletions = new Map<number, number[]>();

  get size(): number {
    return this.terms.size;
  }

  /** A term that is found only by its exact spelling. */
  addExact(text: string): number {
    let term = this.terms.get(text);
    if (term === undefined) {
      term = this.terms.size;
      this.terms.set(text, term);
      this.isWord.push(false);
    }
    return term;
  }

  addWord(word: string): number {
    const term = this.addExact(word);
    if (this.isWord[term]) return term;
    this.words.set(word, term);
    this.reversedWords.set(reverseText(word), term);
    this.isWord[term] = true;
    return term;
  }

  addOpening(text: string): number {
    const term = this.addExact(text);
    this.openings.set(text, term);
    return term;
  }

  find(text: string): number | undefined {
    return this.terms.get(text);
  }

  findAll(texts: string[]): number[] {
    const found: number[] = [];
    for (const text of texts) {
      const term = this.terms.get(text);
      if (term !== undefined) found.push(term);
    }
    return found;
  }

  completions(prefix: string): number[] {
    const own = this.terms.get(prefix);
    let found = own === undefined ? undefined : this.knownCompletions.get(own);
    if (!found) {
      found = Array.from(this.words.atPrefix(prefix).values());
      if (found.length === 0) found = Array.from(this.openings.atPrefix(prefix).values());
      found = found.filter(term => term !== own);
      if (own !== undefined) this.knownCompletions.set(own, found);
    }
    return found;
  }

  /** Returns the words at edit distance 1, counting a transposition as one edit. */
  findCorrections(word: string): number[] {
    const swaps = Array.from(
      word.slice(1),
      (letter, at) => word.slice(0, at) + letter + word.charAt(at) + word.slice(at + 2),
    );
    // One edit leaves one half of the word intact, so two small subtrees cover every candidate.
    const halfLength = Math.floor(word.length / 2);
    return [
      ...findByExactPrefix(this.words, word, halfLength),
      ...findByExactPrefix(this.reversedWords, reverseText(word), word.length - halfLength),
      ...this.findAll(swaps),
    ];
  }

  /** For a long word: two slips, or one slip and a missing space. Slow, so a last resort. */
  farCorrections(word: string): number[] {
    return this.findAll([
      ...this.words.fuzzyGet(word, 2).keys(),
      ...this.openings.fuzzyGet(word, 1).keys(),
    ]);
  }
}
