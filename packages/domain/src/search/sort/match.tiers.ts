import type { MatchedInterpretation } from '../match/query.matcher';
import { COST, SIMILAR_WORD_COST } from '../search.costs';
import type { Match } from '../search.types';

/** A plural, a synonym or the cuisine in place of the name still makes a good match. */
const GOOD_MARGIN = COST.unfinishedLast;

export const isSimilar = ({ wordCost }: Pick<Match, 'wordCost'>) => wordCost >= SIMILAR_WORD_COST;

export interface Tiers {
  good: Match[];
  /** Unfinished or reordered words, or another interpretation. */
  weak: Match[];
  /** Good matches outside the region. */
  nearby: Match[];
  /** Matches of another interpretation, outside the place. */
  elsewhere: Match[];
  similar: Match[];
}

/** Returns the lowest word cost of the matches. */
function addBestMatches(tiers: Tiers, { interpretation, matches }: MatchedInterpretation): number {
  const { what, region, streets } = interpretation;
  // A region alone matches exactly its rows, and a borough has over 10,000.
  if (what.length === 0 && !streets && matches.length === region?.rows.length) {
    tiers.good = matches;
    return 0;
  }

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
  return minWordCost;
}

/** Splits matches into the tiers that are listed one after another. Each row appears once. */
export function groupIntoTiers([best, ...alternatives]: MatchedInterpretation[]): Tiers {
  const tiers: Tiers = { good: [], weak: [], nearby: [], elsewhere: [], similar: [] };
  if (!best) return tiers;
  const minWordCost = addBestMatches(tiers, best);
  if (alternatives.length === 0) return tiers;

  const alternativesByRow = new Map<number, Match>();
  for (const { interpretation, matches } of alternatives) {
    for (const { row, wordCost, cost } of matches) {
      if (alternativesByRow.has(row) || interpretation.region?.containsRow(row) === false) continue;
      alternativesByRow.set(row, {
        row,
        wordCost: Math.max(wordCost, minWordCost),
        cost: cost + interpretation.cost,
      });
    }
  }
  for (const tier of [tiers.good, tiers.weak, tiers.nearby, tiers.similar]) {
    for (let index = 0; index < tier.length; index++) alternativesByRow.delete(tier[index]!.row);
  }
  const { region, streets } = best.interpretation;
  alternativesByRow.forEach(match => {
    const isInside = !streets && (!region || region.containsRow(match.row));
    if (isSimilar(match)) tiers.similar.push(match);
    else (isInside ? tiers.weak : tiers.elsewhere).push(match);
  });
  return tiers;
}
