import { memoize } from '../../core';
import { listNearbyRows } from '../lookup/position.grid';
import type { ParsedQuery } from '../parse/query.parser';
import type { SearchColumns } from '../search.columns';
import { COST, SIMILAR_WORD_COST } from '../search.costs';
import type { Interpretation, Match, Region, Tolerance } from '../search.types';
import { createAddressMatcher } from './address.matcher';
import { findBestMatch } from './match.set';
import { createNameMatcher } from './name.matcher';
import { findQueriedFood } from './word.expander';

/** The matches of other interpretations follow the best one's if they cost at most this much more. */
const ALTERNATIVE_MARGIN = 8;
/** With fewer matches than this and no cheap one, a typo is worth suspecting. */
const FEW_MATCHES = 4;
const MAX_CONVINCING_COST = COST.typo;
const MAX_CORRECTED_COST = COST.typo * 2;
/** A place without a name to match is followed by about this many restaurants around it. */
const SURROUNDING_COUNT = 20;

export interface MatchedInterpretation {
  interpretation: Interpretation;
  matches: Match[];
  /** The cost of the interpretation and of its best match. */
  cost: number;
}

/** A name that cannot win is not matched, unless a place narrows it: "astoria seafood". */
function canCompete({ what, region, streets, cost }: Interpretation, bestCost: number): boolean {
  const canBeAlternative = what.length === 0 || (region && !streets);
  return canBeAlternative ? cost <= bestCost + ALTERNATIVE_MARGIN : cost < bestCost;
}

function getTotalCost(
  { what, region, streets, house, cost }: Interpretation,
  matches: Match[],
): number {
  const matchCost = findBestMatch(matches)!.cost;
  if (region && !matches.some(({ row }) => region.containsRow(row)))
    return cost + matchCost + COST.nothingInPlace;
  const isFoodInPlace = (region || streets) && !house && findQueriedFood(what);
  return cost + (isFoodInPlace ? Math.min(matchCost, COST.foodInPlace) : matchCost);
}

export function createQueryMatcher(columns: SearchColumns) {
  const names = createNameMatcher(columns);
  const addresses = createAddressMatcher(columns, names);

  function matchRegion({ place, rows, centers, containsRow }: Region): Match[] {
    const toMatch = (row: number) => ({ row, wordCost: 0, cost: 0 });
    const matches: Match[] = [];
    for (let index = 0; index < rows.length; index++) matches.push(toMatch(rows[index]!));
    const [center] = centers;
    if (!center || (place.kind === 'area' && rows.length >= SURROUNDING_COUNT)) return matches;
    return matches.concat(
      listNearbyRows(columns, center, SURROUNDING_COUNT, row => !containsRow(row)).map(toMatch),
    );
  }

  function listMatches(
    interpretation: Interpretation,
    tolerance: Tolerance,
    matchName: (text: string) => Match[],
  ): Match[] {
    const { what, phone, house, streets, region } = interpretation;
    if (phone) return addresses.matchPhone(what, phone);
    if (streets && house) return addresses.matchAddress(interpretation, streets, tolerance);
    if (streets) return addresses.matchStreet(what, streets, tolerance);
    if (house)
      return names
        .matchName(what, 'exact')
        .map(match => ({ ...match, wordCost: match.wordCost + SIMILAR_WORD_COST }));
    if (what.length > 0) return matchName(what.join(' '));
    return region ? matchRegion(region) : [];
  }

  function matchInterpretations(interpretations: Interpretation[], tolerance: Tolerance) {
    // Interpretations that differ only in their region have the same matches.
    const matchName = memoize((text: string) => names.matchName(text.split(' '), tolerance));
    const results: MatchedInterpretation[] = [];
    let bestCost = Infinity;
    for (const interpretation of interpretations) {
      if (!canCompete(interpretation, bestCost)) continue;
      const matches = listMatches(interpretation, tolerance, matchName);
      if (matches.length === 0) continue;
      const cost = getTotalCost(interpretation, matches);
      results.push({ interpretation, matches, cost });
      bestCost = Math.min(bestCost, cost);
      const isIdentified =
        (interpretation.phone ?? interpretation.house) !== undefined && cost <= COST.address;
      if (isIdentified) break;
    }
    return results
      .filter(({ cost }) => cost <= bestCost + ALTERNATIVE_MARGIN)
      .sort((a, b) => a.cost - b.cost);
  }

  /**
   * Returns the plausible interpretations with their matches, best first. The need to tolerate more
   * is judged on the whole city, so a filter only ever removes results.
   */
  return function matchQuery({
    interpretations,
    listInexactInterpretations,
  }: ParsedQuery): MatchedInterpretation[] {
    const exact = matchInterpretations(interpretations, 'exact');
    const [best] = exact;
    if (best && (best.cost <= MAX_CONVINCING_COST || best.matches.length >= FEW_MATCHES))
      return exact;

    const allInterpretations = [...interpretations, ...listInexactInterpretations()];
    const corrected = matchInterpretations(allInterpretations, 'typos');
    if (corrected[0] && corrected[0].cost <= MAX_CORRECTED_COST) return corrected;
    return matchInterpretations(interpretations, 'missingWords');
  };
}
