import { findBorough } from '../lookup/region.index';
import { COST } from '../search.costs';
import type { Interpretation } from '../search.types';

const ZIP = /^1[01]\d{3}$/;

/** Endings that say nothing within the city. */
const CITY_ENDINGS = new Set([
  'unitedstatesofamerica',
  'unitedstates',
  'usa',
  'us',
  'newyorkcity',
  'newyork',
  'nuevayork',
  'nyc',
  'ny',
]);
const MAX_ENDING_WORDS = 4;

/** Removes one ending. Returns null if `what` has none, or has nothing before a city ending. */
function stripEnding(interpretation: Interpretation): Interpretation | null {
  const { what } = interpretation;
  const zipIndex = what.length - (/^\d{4}$/.test(what[what.length - 1] ?? '') ? 2 : 1);
  const zip = what[zipIndex];
  if (zip && ZIP.test(zip)) return { ...interpretation, what: what.slice(0, zipIndex), zip };

  for (let start = Math.max(0, what.length - MAX_ENDING_WORDS); start < what.length; start++) {
    const ending = what.slice(start);
    const borough = interpretation.borough ? undefined : findBorough(ending);
    if (borough) return { ...interpretation, what: what.slice(0, start), borough };
    if (start > 0 && CITY_ENDINGS.has(ending.join('')))
      return { ...interpretation, what: what.slice(0, start) };
  }
  return null;
}

/**
 * Strips a postal ending such as "Brooklyn, NY 11231, USA" one part at a time, and returns every
 * stage, because any part can belong to a name: "Downtown Brooklyn", "Taste of New York".
 */
export function splitLocality(words: string[]): Interpretation[] {
  const stages: Interpretation[] = [{ what: words, cost: 0 }];
  for (let stage = stripEnding(stages[0]!); stage; stage = stripEnding(stage)) {
    stages.push({ ...stage, cost: COST.locality });
  }
  return stages;
}
