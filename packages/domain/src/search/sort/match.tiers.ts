import type { MatchedInterpretation } from '../match/query.matcher';
import { COST, SIMILAR_WORD_COST } from '../search.costs';
import type { Match } from '../search.types';

/** A plural, a synonym or the cuisine in place of the name still makes a good match. */
const GOOD_MARGIN = COST.unfinishedLast;

export const isSimilar = ({ wordCost }: Pick<Match, 'wordCost'>) => wordCost >= SIMILAR_WORD_COST;

/** Splits matches into the tiers that are listed one after another. Each row appears once. */
export function groupIntoTiers([best, ...alternatives]: MatchedInterpretation[]) {
  const tiers = {
    good: [] as Match[],
    /** Unfinished or reordered words, or another interpretation. */
    weak: [] as Match[],
    /** Good matches outside the region. */
    nearby: [] as Match[],
    /** Matches of another interpretation, outside the place. */
    elsewhere: [] as Match[],
    similar: [] as Match[],
  };
  if (!best) return tiers;

  const { matches } = best;
  const { region, streets } = best.interpretation;
  const minWordCost = matches.reduce(
    (min, { wordCost }) => (wordCost < min ? wordCost : min),
    Infinity,
  );
  const areAllSimilar = isSimilar({ wordCost: minWordCost });
  const maxGoodCost = Math.min(
    minWordCost + GOOD_MARGIN,
    areAllSimilar ? Infinity : SIMILAR_WORD_COST - 1,
  );
  for (let index = 0; index < matches.length; index++) {
    const match = matches[index]!;
    const isInside = !region || region.containsRow(match.row);
    if (match.wordCost <= maxGoodCost) (isInside ? tiers.good : tiers.nearby).push(match);
    else if (isInside) (isSimilar(match) ? tiers.similar : tiers.weak).push(match);
  }
  if (alternatives.length === 0) return tiers;

  const alternativesByRow = new Map<number, Match>();
  for (const { interpretation, matches: otherMatches } of alternatives) {
    for (const { row, wordCost, cost } of otherMatches) {
      if (alternativesByRow.has(row) || interpretation.region?.containsRow(row) === false) continue;
      alternativesByRow.set(row, {
        row,
        wordCost: Math.max(wordCost, minWordCost),
        cost: cost + interpretation.cost,
      });
    }
  }
  for (const tier of Object.values(tiers)) tier.forEach(({ row }) => alternativesByRow.delete(row));
  alternativesByRow.forEach(match => {
    const isInside = !streets && (!region || region.containsRow(match.row));
    if (isSimilar(match)) tiers.similar.push(match);
    else (isInside ? tiers.weak : tiers.elsewhere).push(match);
  });
  return tiers;
}

export type Tiers = ReturnType<typeof groupIntoTiers>;
