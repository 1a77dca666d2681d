import type { SearchColumns } from '../search.columns';

/** One typical score is added to every mean, so that a single lucky inspection does not lead. */
const PRIOR_SCORE = 17;
/** Divisible by every count of scores from 1 to 5, so each rank is an exact integer. */
const RANKS_PER_POINT = 60;
const LAST_RANK = 2 ** 16 - 1;

/** Lower is cleaner. Restaurants without a full inspection rank next to last, and closed ones last. */
export function getCleanlinessRank({ numbers }: SearchColumns, row: number): number {
  const scoreCount = numbers.scoreCount[row]!;
  if (numbers.closedNow[row]) return LAST_RANK;
  if (scoreCount === 0) return LAST_RANK - 1;
  const rank = ((numbers.scoreSum[row]! + PRIOR_SCORE) * RANKS_PER_POINT) / (scoreCount + 1);
  return Math.min(rank, LAST_RANK - 2);
}
