import { type Corpus, getTermBit } from './search.corpus';
import { COST } from './search.costs';
import type { Query, Reading } from './search.query';
import { ANY_FIELD, CUISINE, HOUSE, NAME, NAMES_STREET, spanOf, STREET } from './search.tokens';

function countBits(set: number) {
  let count = 0;
  for (let rest = set; rest; rest &= rest - 1) count++;
  return count;
}

/** A reading that takes up several typed words is preferred to one that strands the rest. */
const RUN_BONUS = 8;

/** It follows the house number. */
const FIRST_STREET_WORD = spanOf(1, 1);

/**
 * Lines up the words of one query with the words of a record, each used once, and prices the result.
 * It is reused for every row of every search, so the outcome is left in its fields.
 */
export class Aligner {
  /** The set of typed words that were found. */
  found = 0;
  /** The set of typed words that were found in the name as they were spelled. */
  foundInName = 0;
  /** It may be another place than the one meant. */
  isLoose = false;
  opensName = false;
  coversName = false;
  /** The cost of how the words were typed. A chain's branches tie on it. */
  typingCost = 0;
  /** That, plus how much of the name and the query is left over. */
  fullCost = 0;

  private query: Query = { words: [], required: 0, readings: [] };
  /** By term: the typed words that it can stand for, and the head of its list of readings. */
  private readonly wordsOf: Int32Array;
  private readonly firstLink: Int32Array;
  /** By term: the most query words that one token can match. */
  private readonly maxWordCounts: Uint8Array;
  /** For each required word, a Bloom filter of the terms that can match it. */
  private requiredFilters: number[] = [];
  private readonly nextLink: number[] = [0];
  private readonly linkedReading: number[] = [0];
  private readonly pairShapeIds: number[] = [];
  private readonly pairReadings: Reading[] = [];

  constructor(private readonly corpus: Corpus) {
    this.wordsOf = new Int32Array(corpus.vocabulary.size);
    this.firstLink = new Int32Array(corpus.vocabulary.size);
    this.maxWordCounts = new Uint8Array(corpus.vocabulary.size);
  }

  load(query: Query): void {
    const { wordsOf, firstLink, nextLink, linkedReading, maxWordCounts } = this;
    for (const { terms } of this.query.readings) {
      for (const term of terms) wordsOf[term] = firstLink[term] = maxWordCounts[term] = 0;
    }
    this.query = query;
    const filters = query.words.map(() => 0);
    let link = 0;
    query.readings.forEach(({ terms, first, count }, index) => {
      let filter = 0;
      for (const term of terms) {
        filter |= getTermBit(term);
        wordsOf[term]! |= spanOf(first, count);
        maxWordCounts[term] = Math.max(maxWordCounts[term]!, count);
        nextLink[++link] = firstLink[term]!;
        linkedReading[link] = index;
        firstLink[term] = link;
      }
      for (let word = first; word < first + count; word++) filters[word]! |= filter;
    });
    this.requiredFilters = filters.filter((_, word) => query.required & (1 << word));
  }

  /** A cheap necessary condition for `align` to find every required word. */
  canMatchAllWords(row: number): boolean {
    const { termFilters } = this.corpus;
    const { termIds: tokens, rowStarts: tokenStarts } = this.corpus.tokens;
    for (const filter of this.requiredFilters) if (!(filter & termFilters[row]!)) return false;

    let words = 0;
    let maxWordCount = 0;
    for (let at = tokenStarts[row]!, end = tokenStarts[row + 1]!; at < end; at++) {
      words |= this.wordsOf[tokens[at]!]!;
      maxWordCount += this.maxWordCounts[tokens[at]!]!;
    }
    return (this.query.required & ~words) === 0 && maxWordCount >= this.requiredFilters.length;
  }

  align(row: number): void {
    const { fields: shapeFields, spans: shapeSpans } = this.corpus;
    const { pairShapeIds, pairReadings } = this;
    const pairCount = this.pairUp(row);
    let usedInName = 0;
    let usedElsewhere = 0;
    let fields = 0;
    let lastField = 0;
    let lastSpan = 0;
    this.found = this.foundInName = this.typingCost = this.fullCost = 0;
    this.isLoose = false;

    for (let word = 0; word < this.query.words.length; word++) {
      if (this.found & (1 << word)) continue;
      let best = -1;
      let bestRank = Infinity;
      let bestTyping = 0;
      let bestPlacing = 0;
      for (let pair = 0; pair < pairCount; pair++) {
        const reading = pairReadings[pair]!;
        if (reading.first !== word) continue;
        const field = shapeFields[pairShapeIds[pair]!]! & ANY_FIELD;
        const span = shapeSpans[pairShapeIds[pair]!]!;
        if (span & (field === NAME ? usedInName : usedElsewhere)) continue;

        let typing = reading.cost;
        let placing = field === NAME ? 0 : COST.outsideName;
        if (reading.count === 1 && span & (span - 1)) placing += COST.missingSpace;
        const follows = (field === NAME) === (lastField === NAME) && span & (lastSpan << 1);
        if (lastField && !follows) {
          if (field === lastField) typing += COST.outOfOrder;
          else placing += COST.otherField;
          // Passing over the name's own filler, the "and" of "Bar & Grill", is not disorder.
          if (field === NAME && lastField === NAME && span > lastSpan) {
            const between = ((span & -span) - 1) & -(lastSpan & -lastSpan) & ~lastSpan;
            if (!(between & this.corpus.nameKeyWords[row]!)) typing -= COST.outOfOrder;
          }
        }
        const rank = typing + placing - reading.count * RUN_BONUS;
        if (rank < bestRank) {
          best = pair;
          bestRank = rank;
          bestTyping = typing;
          bestPlacing = placing;
        }
      }
      if (best < 0) continue;

      const { first, count, cost } = pairReadings[best]!;
      const words = spanOf(first, count);
      const isOptional = !(words & this.query.required);
      if (isOptional && bestTyping + bestPlacing > COST.unfinishedLast) continue;
      fields |= shapeFields[pairShapeIds[best]!]!;
      lastField = shapeFields[pairShapeIds[best]!]! & ANY_FIELD;
      lastSpan = shapeSpans[pairShapeIds[best]!]!;
      if (lastField === NAME) usedInName |= lastSpan;
      else usedElsewhere |= lastSpan;
      if (cost >= COST.typo) this.isLoose = true;
      else if (lastField === NAME) this.foundInName |= words;
      this.found |= words;
      this.typingCost += bestTyping > COST.synonym ? bestTyping : 0;
      this.fullCost += bestTyping + bestPlacing;
    }

    // Several inexact words together are as uncertain as one typo.
    this.isLoose ||= this.typingCost >= COST.typo;
    this.priceAddress(fields, usedElsewhere);
    this.priceLeftovers(row, usedInName, fields);
  }

  private priceAddress(fields: number, used: number): void {
    if (!(fields & (NAME | CUISINE))) this.typingCost += COST.outsideName;
    if (!(fields & STREET)) return;
    if (!(used & FIRST_STREET_WORD)) this.fullCost += COST.streetStart;
    // "Osteria 57" on West 10th Street has every word of "w 57th st", and is not on it.
    if (!(fields & (NAMES_STREET | HOUSE))) {
      this.isLoose ||= (fields & NAME) !== 0;
      this.typingCost += COST.otherStreet;
      this.fullCost += COST.otherStreet;
    }
  }

  /** Lists each token of the row with each reading that allows it. */
  private pairUp(row: number): number {
    const { shapeIds, fields } = this.corpus;
    const { termIds: tokens, rowStarts: tokenStarts } = this.corpus.tokens;
    let count = 0;
    for (let at = tokenStarts[row]!, end = tokenStarts[row + 1]!; at < end; at++) {
      for (let link = this.firstLink[tokens[at]!]!; link; link = this.nextLink[link]!) {
        const reading = this.query.readings[this.linkedReading[link]!]!;
        if (!(reading.fields & fields[shapeIds[at]!]!)) continue;
        this.pairShapeIds[count] = shapeIds[at]!;
        this.pairReadings[count++] = reading;
      }
    }
    return count;
  }

  private priceLeftovers(row: number, usedInName: number, fields: number): void {
    const { required, words } = this.query;
    const missing = countBits(required & ~this.found) * COST.missingWord;
    const skipped = spanOf(0, words.length) & ~required & ~this.found;
    this.typingCost += missing;
    this.fullCost += missing + countBits(skipped) * COST.skippedFiller;

    const keyWords = this.corpus.nameKeyWords[row]!;
    const untyped = keyWords & ~usedInName;
    this.coversName = keyWords !== 0 && untyped === 0;
    this.opensName = (usedInName & keyWords & -keyWords) !== 0;
    if (untyped === keyWords) {
      this.fullCost += fields & HOUSE && fields & NAMES_STREET ? COST.addressOnly : COST.noName;
      return;
    }
    if (untyped) {
      this.fullCost +=
        COST.partialName + Math.min(countBits(untyped) - 1, 4) * COST.furtherNameWord;
    }
    if (!this.opensName) this.fullCost += COST.nameStart;
    if (this.corpus.nameWords[row]! & ~keyWords & ~usedInName) this.fullCost += COST.nameFiller;
  }
}
