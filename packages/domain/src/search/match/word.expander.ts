import { createBoundedCache, findPrefixRange, memoize } from '../../core';
import { FILLER_WORDS, synonymsOf } from '../../text';
import { findFood, type Food } from '../lookup/food.words';
import { createSpellingCorrector } from '../lookup/spelling.corrector';
import { startsWithDigit } from '../lookup/street.aligner';
import type { SearchColumns } from '../search.columns';
import { COST } from '../search.costs';
import type { Tolerance } from '../search.types';

/** Words that describe the search, not the restaurant: "best thai food". */
const QUERY_FILLER_WORDS = new Set(
  'best good great top cheap food foods cuisine place places spot spots eat mejor mejores barato barata'.split(
    ' ',
  ),
);

/** Correcting is the slow part of a search, so only this many words of a query get it. */
const MAX_CORRECTED_WORDS = 5;
const MIN_FAR_TYPO_LENGTH = 7;
const MAX_CACHED_WORDS = 20_000;
const EMPTY_RANGE = { start: 0, end: 0 };

export const isOptionalWord = (word: string) =>
  FILLER_WORDS.has(word) || QUERY_FILLER_WORDS.has(word);

interface TermCost {
  termId: number;
  cost: number;
}

/** Everything that one typed word can match. */
export interface WordExpansion {
  isOptional: boolean;
  /** The name words that it can stand for, cheapest first. */
  terms: TermCost[];
  /** The ids of the name words that start with the typed word. */
  prefixRange: { start: number; end: number };
  prefixCost: number;
  food: Food | undefined;
  cuisineIds: number[];
  cuisineCost: number;
}

const getCuisineCost = (food: Food | undefined) => (food?.isDish ? COST.dishCuisine : COST.cuisine);

/** Returns the food that `words` consist of, apart from optional words: "best dim sum". */
export function findQueriedFood(words: string[]): Food | undefined {
  return findFood(words.join('')) ?? findFood(words.filter(word => !isOptionalWord(word)).join(''));
}

export function createWordExpander({ terms: { nameWords, cuisine } }: SearchColumns) {
  const corrector = createSpellingCorrector(nameWords.terms);

  function findTerms(texts: string[], cost: number): TermCost[] {
    return texts.flatMap(text => {
      const termId = nameWords.findTermId(text);
      return termId === undefined ? [] : { termId, cost };
    });
  }

  function lookUpWord(word: string) {
    const otherNumber = word.endsWith('s') ? word.slice(0, -1) : `${word}s`;
    const food = findFood(word);
    return {
      terms: [
        ...findTerms([word], 0),
        ...findTerms(synonymsOf(word), COST.synonym),
        ...findTerms(word.length > 2 ? [otherNumber] : [], COST.plural),
        ...findTerms(food?.englishDish ? [food.englishDish] : [], COST.translation),
      ],
      prefixRange: findPrefixRange(nameWords.terms, word),
      food,
    };
  }

  const getCachedWord = createBoundedCache<ReturnType<typeof lookUpWord>>(MAX_CACHED_WORDS);
  const listCuisineIds = memoize(
    (food: Food | undefined) =>
      food?.cuisines.flatMap(name => cuisine.findTermId(name) ?? []) ?? [],
  );

  function expandExactly(words: string[]): WordExpansion[] {
    const firstRequiredIndex = words.findIndex(word => !isOptionalWord(word));
    const pairFoods = words.slice(1).map((word, index) => findFood(words[index] + word));
    return words.map((word, index) => {
      const entry = getCachedWord(word, () => lookUpWord(word));
      const isLast = index === words.length - 1;
      const followsRequiredWord = firstRequiredIndex >= 0 && index > firstRequiredIndex;
      const minPrefixLength =
        isLast && !startsWithDigit(word) ? 2 - Number(followsRequiredWord) : 3;
      const lastWordCost = index > 0 ? COST.unfinishedLast : COST.unfinishedOnly;
      const food = (index > 0 ? pairFoods[index - 1] : undefined) ?? pairFoods[index] ?? entry.food;
      return {
        isOptional: firstRequiredIndex >= 0 && isOptionalWord(word),
        terms: entry.terms,
        prefixRange: word.length >= minPrefixLength ? entry.prefixRange : EMPTY_RANGE,
        prefixCost: isLast ? lastWordCost : COST.unfinishedElsewhere,
        food,
        cuisineIds: listCuisineIds(food),
        cuisineCost: getCuisineCost(food),
      };
    });
  }

  function addCorrections(expansion: WordExpansion, word: string) {
    const corrections = corrector.listOneEditAway(word);
    if (expansion.terms.length === 0 && !expansion.food) {
      expansion.food = corrections.map(findFood).find(Boolean);
      expansion.cuisineIds = listCuisineIds(expansion.food);
      expansion.cuisineCost = COST.typo + getCuisineCost(expansion.food);
    }
    const terms = [...expansion.terms, ...findTerms(corrections, COST.typo)];
    const needsFarTypos = terms.length === 0 && word.length >= MIN_FAR_TYPO_LENGTH;
    expansion.terms = needsFarTypos
      ? findTerms(corrector.listTwoEditsAway(word), COST.farTypo)
      : terms;
  }

  return function expandWords(words: string[], tolerance: Tolerance): WordExpansion[] {
    const expansions = expandExactly(words);
    if (tolerance === 'exact') return expansions;

    const minLength = words.length > 1 ? 3 : 4;
    expansions
      .map((expansion, index) => ({ expansion, word: words[index]! }))
      .filter(({ word }) => word.length >= minLength && /[a-z]{3}/.test(word))
      // Unknown words first.
      .sort((a, b) => Math.sign(a.expansion.terms.length) - Math.sign(b.expansion.terms.length))
      .slice(0, MAX_CORRECTED_WORDS)
      .forEach(({ expansion, word }) => addCorrections(expansion, word));
    return expansions;
  };
}
