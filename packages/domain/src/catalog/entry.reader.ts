import { findLowerBound, memoize } from '../core';
import type { GradeEvent } from '../schemas';
import type { CatalogData } from './catalog.data';
import { ENTRY_CODEC, getEncodedId } from './entry.columns';
import { toInspections, toRestaurant } from './entry.mapper';

/** Decodes rows on demand. Callers share the memoized objects and must not modify them. */
export function createEntryReader({
  header,
  descriptions,
  dictionaries,
  encodedEntries,
}: CatalogData) {
  const descriptionsById = new Map(
    Object.entries(descriptions).map(([id, description]) => [Number(id), description]),
  );

  function findRow(id: string): number | undefined {
    const row = findLowerBound(encodedEntries, encodedEntry => encodedEntry >= id);
    const encodedEntry = encodedEntries[row];
    return encodedEntry !== undefined && getEncodedId(encodedEntry) === id ? row : undefined;
  }

  const readEntry = (row: number) => ENTRY_CODEC.decode(encodedEntries[row]!, dictionaries);

  const readInspections = (row: number) => toInspections(readEntry(row), descriptionsById);

  const readRestaurant = memoize((row: number) => {
    const entry = readEntry(row);
    return toRestaurant(entry, toInspections(entry, descriptionsById), header);
  });

  const readEvents = memoize((row: number): GradeEvent[] => {
    const restaurant = readRestaurant(row);
    return readEntry(row).events.map(event => ({
      ...event,
      restaurantId: restaurant.id,
      restaurant,
    }));
  });

  return { findRow, readEntry, readInspections, readRestaurant, readEvents };
}

export type EntryReader = ReturnType<typeof createEntryReader>;
