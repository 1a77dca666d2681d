import type { Match } from '../search.types';

export function findBestMatch(matches: Match[]): Match | undefined {
  let best = matches[0];
  for (let index = 1; index < matches.length; index++) {
    if (matches[index]!.cost < best!.cost) best = matches[index];
  }
  return best;
}

/**
 * Collects matches, keeping the lowest costs of each row. It takes ownership of what is added.
 * With `candidateRows`, matching may skip all other rows.
 */
export function createMatchSet(candidateRows?: Int32Array[]) {
  const matchesByRow = new Map<number, Match>();
  const matches: Match[] = [];

  function add(match: Match) {
    const existing = matchesByRow.get(match.row);
    if (existing) {
      existing.wordCost = Math.min(existing.wordCost, match.wordCost);
      existing.cost = Math.min(existing.cost, match.cost);
    } else {
      matchesByRow.set(match.row, match);
      matches.push(match);
    }
  }

  return { candidateRows, add, list: () => matches, findBest: () => findBestMatch(matches) };
}

export type MatchSet = ReturnType<typeof createMatchSet>;
