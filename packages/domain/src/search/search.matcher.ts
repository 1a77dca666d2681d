import { Aligner } from './search.aligner';
import type { Corpus } from './search.corpus';
import { type Query, readQuery, unknownWords, withTypos, withUnfinishedRun } from './search.query';
import { spanOf } from './search.tokens';

/** Where matches go. It applies the filters, and takes each row once. */
export interface MatchSink {
  accept(row: number, similar: boolean, match: Pick<Aligner, 'typingCost' | 'fullCost'>): void;
}

/** With fewer true matches than this and no convincing one among them, a typo is worth suspecting. */
const FEW_MATCHES = 4;

/** A word held by more than this share of the city does not point at any restaurant. */
const COMMON_WORD_SHARE = 0.04;
const MAX_PARTIAL_WORDS = 4;

/** Names this short may be what a branch keeps of a chain's full name. */
const SHORT_NAME_WORDS = 2;

/**
 * Finds the rows for a list of words: true matches first, then ever looser ones while there is need.
 * That need is judged on the whole city, so a filter only ever takes results away.
 */
export class Matcher {
  private readonly aligner: Aligner;
  private readonly visitedIn: Float64Array;
  private pass = 0;
  private matches = 0;
  private sawConvincing = false;
  private sawAllInName = false;
  private sawName = false;

  constructor(private readonly corpus: Corpus) {
    this.aligner = new Aligner(corpus);
    this.visitedIn = new Float64Array(corpus.size);
  }

  match(words: string[], sink: MatchSink): void {
    const { vocabulary } = this.corpus;
    this.matches = 0;
    this.sawConvincing = this.sawAllInName = this.sawName = false;

    let query = withUnfinishedRun(readQuery(words, vocabulary), vocabulary);
    this.matchEveryWord(query, sink);
    if (this.sawAllInName) this.matchShorterNames(query, sink);
    const isAddress = this.matches > 0 && !this.sawName && words.length > 1;
    if (this.sawConvincing || isAddress || this.matches >= FEW_MATCHES) return;

    const unknown = unknownWords(query);
    if (unknown) {
      query = withTypos(query, vocabulary, unknown, 'near');
      this.matchEveryWord(query, sink);
      if (this.matches > 0) return;
    }
    query = withTypos(query, vocabulary, query.required & ~unknown, 'near');
    query = withTypos(query, vocabulary, unknown, 'far');
    this.matchEveryWord(query, sink);
    if (this.matches > 0) return;
    this.matchSomeWords(query, sink);
    this.matchShorterNames(query, sink);
  }

  private matchEveryWord(query: Query, sink: MatchSink): void {
    const { aligner } = this;
    const { required } = query;
    const counts = this.countRows(query);
    let rarest = -1;
    counts.forEach((count, word) => {
      if (required & (1 << word) && (rarest < 0 || count < counts[rarest]!)) rarest = word;
    });

    aligner.load(query);
    this.eachRowWith(query, 1 << rarest, row => {
      if (!aligner.canMatchAllWords(row)) return;
      aligner.align(row);
      if (required & ~aligner.found) return;
      this.matches++;
      this.sawConvincing ||=
        (aligner.coversName && !aligner.isLoose) || (aligner.opensName && aligner.typingCost === 0);
      this.sawName ||= aligner.foundInName !== 0;
      this.sawAllInName ||= !(required & ~aligner.foundInName);
      sink.accept(row, aligner.isLoose, aligner);
    });
  }

  /** A chain's branches are filed under longer and shorter names: "Popeyes Louisiana Kitchen", "Popeyes". */
  private matchShorterNames(query: Query, sink: MatchSink): void {
    const { aligner } = this;
    const opening = query.required & -query.required;
    if (opening === query.required) return;
    const first = Math.log2(opening);
    let name = '';
    for (const word of query.words.slice(first, -1)) {
      name += word;
      for (const row of this.findRowsByShortName(name)) {
        aligner.align(row);
        sink.accept(row, true, aligner);
      }
    }
  }

  /** Returns the rows whose whole name, of at most SHORT_NAME_WORDS words, is `name`. */
  private findRowsByShortName(name: string): Int32Array {
    const { tokens, nameWords } = this.corpus;
    // A name's first token is its first word, and its second token is its first two words.
    return tokens.findRows(name).filter(row => {
      const wordCount = Math.log2(nameWords[row]! + 1);
      const termId = tokens.termIds[tokens.rowStarts[row]! + wordCount - 1]!;
      return wordCount > 0 && wordCount <= SHORT_NAME_WORDS && tokens.terms[termId] === name;
    });
  }

  /** Names that hold the telling part of a query whose other words the record lacks. */
  private matchSomeWords(query: Query, sink: MatchSink): void {
    const { aligner } = this;
    const { size } = this.corpus;
    const words = this.countRows(query)
      .map((rows, word) => ({ bit: 1 << word, rows, weight: Math.log(1 + size / (rows + 10)) }))
      .filter(({ bit }) => bit & query.required);
    const weigh = (set: number) =>
      words.reduce((sum, { bit, weight }) => (set & bit ? sum + weight : sum), 0);
    const half = weigh(query.required) / 2;
    const telling = words
      .filter(({ rows }) => rows > 0 && rows <= Math.max(size * COMMON_WORD_SHARE, 50))
      .sort((a, b) => a.rows - b.rows || a.bit - b.bit)
      .slice(0, MAX_PARTIAL_WORDS)
      .reduce((set, { bit }) => set | bit, 0);

    this.eachRowWith(query, telling, row => {
      aligner.align(row);
      if (!(aligner.foundInName & telling)) return;
      const opensWithName =
        aligner.coversName && aligner.foundInName & query.required & -query.required;
      if (opensWithName || weigh(aligner.found) > half) sink.accept(row, true, aligner);
    });
  }

  /** For each typed word, about how many rows could hold it. */
  private countRows({ words, readings }: Query): number[] {
    const { tokens } = this.corpus;
    const counts = words.map(() => 0);
    for (const { first, count, terms } of readings) {
      let rows = 0;
      for (const term of terms) rows += tokens.countRows(term);
      for (let word = first; word < first + count; word++) counts[word]! += rows;
    }
    return counts;
  }

  private eachRowWith({ readings }: Query, anyOf: number, visit: (row: number) => void): void {
    const { tokens } = this.corpus;
    const pass = ++this.pass;
    for (const { first, count, terms } of readings) {
      if (!(spanOf(first, count) & anyOf)) continue;
      for (const term of terms) {
        const rows = tokens.getRows(term);
        for (let index = 0; index < rows.length; index++) {
          const row = rows[index]!;
          if (this.visitedIn[row] === pass) continue;
          this.visitedIn[row] = pass;
          visit(row);
        }
      }
    }
  }
}
