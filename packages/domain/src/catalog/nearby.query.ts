import { positionOf } from '../core';
import type { NearbyRestaurant } from '../schemas';
import { getRowDistance } from '../search';
import type { EntryReader } from './entry.reader';
import type { IndexColumns } from './index.columns';

const MAX_RESULTS = 5;
/** One mile. */
const MAX_ALTERNATIVE_METERS = 1609;

interface RowDistance {
  row: number;
  distanceMeters: number;
}

export function createNearbyQueries(columns: IndexColumns, reader: EntryReader) {
  const { terms } = columns;

  /** Returns the located `candidateRows` other than `originRow`, with their distances from it. */
  function measureDistances(originRow: number, candidateRows: Int32Array): RowDistance[] {
    const origin = positionOf(reader.readRestaurant(originRow));
    if (!origin) return [];
    const distances: RowDistance[] = [];
    candidateRows.forEach(row => {
      const distanceMeters = getRowDistance(columns, row, origin);
      if (row !== originRow && distanceMeters !== null) distances.push({ row, distanceMeters });
    });
    return distances;
  }

  function readNearest(candidates: RowDistance[]): NearbyRestaurant[] {
    return candidates
      .sort((a, b) => a.distanceMeters - b.distanceMeters || a.row - b.row)
      .slice(0, MAX_RESULTS)
      .map(({ row, distanceMeters }) => ({ ...reader.readRestaurant(row), distanceMeters }));
  }

  /** Lists the nearest clean records within a mile, those of the same cuisine first. */
  function listAlternatives(originRow: number): NearbyRestaurant[] {
    const cuisineId = terms.cuisine.findTermId(reader.readRestaurant(originRow).cuisine ?? '');
    const hasSameCuisine = ({ row }: RowDistance) => terms.cuisine.hasTerm(row, cuisineId);
    const candidates = measureDistances(originRow, terms.record.findRows('clean')).filter(
      ({ distanceMeters }) => distanceMeters <= MAX_ALTERNATIVE_METERS,
    );
    return [
      ...readNearest(candidates.filter(hasSameCuisine)),
      ...readNearest(candidates.filter(candidate => !hasSameCuisine(candidate))),
    ].slice(0, MAX_RESULTS);
  }

  /** Lists the nearest restaurants of the same name, apart from `excludedRows`. */
  function listBranches(originRow: number, excludedRows: number[]): NearbyRestaurant[] {
    const rows = terms.chain.getRowsLike(originRow);
    return readNearest(
      measureDistances(
        originRow,
        rows.filter(row => !excludedRows.includes(row)),
      ),
    );
  }

  return { listAlternatives, listBranches };
}
