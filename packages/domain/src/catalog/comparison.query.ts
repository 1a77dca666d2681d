import { memoize } from '../core';
import type { ScoreComparison } from '../schemas';
import type { IndexColumns } from './index.columns';

const MIN_INSPECTIONS = 2;
const MIN_RESTAURANTS = 30;

/** A group's average is the mean of its restaurants' averages, so each restaurant counts once. */
export function createComparisonQuery({ terms, numbers }: IndexColumns) {
  const { scoreSum, scoreCount } = numbers;

  function getGroupAverage(rows: Int32Array): number | null {
    let sum = 0;
    let restaurantCount = 0;
    rows.forEach(row => {
      if (scoreCount[row] === 0) return;
      sum += scoreSum[row]! / scoreCount[row]!;
      restaurantCount++;
    });
    return restaurantCount >= MIN_RESTAURANTS ? Math.round(sum / restaurantCount) : null;
  }

  const getCityAverage = memoize<void, number | null>(() =>
    getGroupAverage(terms.listed.findRows('listed')),
  );
  const getCuisineAverage = memoize((cuisine: string) =>
    getGroupAverage(terms.cuisine.findRows(cuisine)),
  );

  return function getComparison(row: number, cuisine: string | null): ScoreComparison | null {
    const inspectionCount = scoreCount[row]!;
    const cityAverage = getCityAverage();
    if (inspectionCount < MIN_INSPECTIONS || cityAverage === null) return null;
    return {
      inspectionCount,
      average: Math.round(scoreSum[row]! / inspectionCount),
      cuisineAverage: cuisine === null ? null : getCuisineAverage(cuisine),
      cityAverage,
    };
  };
}
