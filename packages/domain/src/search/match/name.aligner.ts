import { FILLER_WORDS } from '../../text';
import type { SearchColumns } from '../search.columns';
import { COST } from '../search.costs';
import type { Match } from '../search.types';
import type { WordExpansion } from './word.expander';

const MAX_COUNTED_NAME_WORDS = 4;

interface NameMatch extends Match {
  /** The required words that neither the name nor the cuisine has. */
  missingCount: number;
  /** No paired word is misspelled or unfinished. */
  isSpelledRight: boolean;
  /** Every word of the name, apart from filler, was typed. */
  coversName: boolean;
}

/** Returns Infinity if the typed word cannot stand for the name word `termId`. */
function getTermCost({ terms, prefixRange, prefixCost }: WordExpansion, termId: number): number {
  const cost = termId >= prefixRange.start && termId < prefixRange.end ? prefixCost : Infinity;
  for (let index = 0; index < terms.length; index++) {
    const term = terms[index]!;
    if (term.termId === termId && term.cost < cost) return term.cost;
  }
  return cost;
}

export function createNameAligner({ terms: { nameWords, cuisine } }: SearchColumns) {
  const { termIds, rowStarts } = nameWords;
  const isFillerTerm = new Uint8Array(nameWords.terms.length);
  FILLER_WORDS.forEach(word => {
    const termId = nameWords.findTermId(word);
    if (termId !== undefined) isFillerTerm[termId] = 1;
  });

  /** `index` and `previousIndex` are indexes into `termIds`; the latter is -1 for the first word. */
  function getOrderCost(index: number, previousIndex: number): number {
    if (previousIndex < 0) return 0;
    if (index < previousIndex) return COST.outOfOrder;
    for (let between = previousIndex + 1; between < index; between++) {
      if (!isFillerTerm[termIds[between]!]) return COST.skippedNameWord;
    }
    return 0;
  }

  /** Prices the name's words from `start` up to `end` that are not among `usedIndexes`. */
  function getUntypedCost(start: number, end: number, usedIndexes: number[]): number {
    let cost = 0;
    let keyWordCount = 0;
    let untypedCount = 0;
    for (let index = start; index < end; index++) {
      const isFiller = isFillerTerm[termIds[index]!] === 1;
      if (!isFiller) keyWordCount++;
      if (usedIndexes.includes(index)) continue;
      if (isFiller) cost += COST.nameFiller;
      else if (++untypedCount === 1)
        cost += COST.partialName + (keyWordCount === 1 ? COST.nameStart : 0);
      else if (untypedCount <= MAX_COUNTED_NAME_WORDS) cost += COST.furtherNameWord;
    }
    return cost;
  }

  /**
   * Pairs each typed word with the cheapest unused word of the name of `row`, or else with its
   * cuisine. Returns null if more than `maxMissing` required words have no pair.
   */
  return function alignName(
    row: number,
    expansions: WordExpansion[],
    maxMissing: number,
  ): NameMatch | null {
    const start = rowStarts[row]!;
    const end = rowStarts[row + 1]!;
    const usedIndexes: number[] = [];
    let previousIndex = -1;
    let wordCost = 0;
    let otherCost = 0;
    let missingCount = 0;
    let isFoodQuery = true;
    let hasCuisine = false;
    let isSpelledRight = true;

    for (let wordIndex = 0; wordIndex < expansions.length; wordIndex++) {
      const expansion = expansions[wordIndex]!;
      const { food, cuisineIds, isOptional } = expansion;
      const matchesCuisine =
        food !== undefined && cuisineIds.includes(cuisine.getFirstTermId(row) ?? -1);
      let bestIndex = -1;
      let bestCost = matchesCuisine ? expansion.cuisineCost : Infinity;
      for (let index = start; index < end; index++) {
        const termCost = getTermCost(expansion, termIds[index]!);
        if (termCost === Infinity || (previousIndex >= 0 && usedIndexes.includes(index))) continue;
        const cost = termCost + getOrderCost(index, previousIndex);
        if (cost > bestCost || (cost === bestCost && bestIndex >= 0)) continue;
        bestIndex = index;
        bestCost = cost;
      }

      if (isOptional && bestCost > COST.unfinishedLast) {
        otherCost += COST.missingOptionalWord;
      } else if (bestCost === Infinity) {
        if (++missingCount > maxMissing) return null;
        wordCost += missingCount === 1 ? COST.firstMissingWord : COST.furtherMissingWord;
      } else {
        wordCost += bestCost;
        isSpelledRight &&= bestCost <= COST.plural;
        hasCuisine ||= matchesCuisine;
        isFoodQuery &&= isOptional || food !== undefined;
        if (bestIndex >= 0) usedIndexes.push((previousIndex = bestIndex));
      }
    }

    const untypedCost = previousIndex < 0 ? COST.noName : getUntypedCost(start, end, usedIndexes);
    const coversName = untypedCost < COST.partialName;
    otherCost += untypedCost;
    if (isFoodQuery && !hasCuisine && !coversName) otherCost += COST.otherCuisine;
    return { row, wordCost, cost: wordCost + otherCost, missingCount, isSpelledRight, coversName };
  };
}
