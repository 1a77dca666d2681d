import { findBorough, type RegionIndex } from '../lookup/region.index';
import { COST } from '../search.costs';
import type { Interpretation } from '../search.types';

const MAX_PLACE_WORDS = 7;

/** Reads a neighborhood or landmark at the end or the start of `what`. */
export function splitPlace(interpretation: Interpretation, regions: RegionIndex): Interpretation[] {
  const { what, borough, cost } = interpretation;
  const splits: Interpretation[] = [];
  function addSplits(placeWords: string[], otherWords: string[], splitCost: number) {
    regions.listPlaces(placeWords, borough).forEach((region, index) =>
      splits.push({
        what: otherWords,
        region: (otherWords[otherWords.length - 1] === 'near' && region.surroundings) || region,
        cost: splitCost + index,
      }),
    );
  }

  for (let count = Math.min(what.length, MAX_PLACE_WORDS); count > 0; count--) {
    const followsNear = what[what.length - count - 1] === 'near';
    addSplits(what.slice(-count), what.slice(0, -count), followsNear ? COST.nearPlace : COST.place);
    if (count === what.length) continue;

    const [placeWords, otherWords] = [what.slice(0, count), what.slice(count)];
    addSplits(placeWords, otherWords, cost + COST.place);
    const leadingBorough = findBorough(placeWords);
    if (leadingBorough)
      splits.push({
        what: otherWords,
        region: regions.getBoroughRegion(leadingBorough),
        cost: cost + COST.leadingBorough,
      });
  }
  return splits;
}

/** Reads an unfinished or misspelled place at the end of `what`. */
export function splitInexactPlace(
  { what, borough, cost }: Interpretation,
  regions: RegionIndex,
): Interpretation[] {
  for (let count = Math.min(what.length, MAX_PLACE_WORDS); count > 0; count--) {
    const region = regions.findInexactPlace(what.slice(-count), borough);
    if (region) return [{ what: what.slice(0, -count), region, cost: cost + COST.inexactPlace }];
  }
  return [];
}
