import { findTextIndex, memoize } from '../core';
import { getEventDetails, listPoorScoreEvents } from '../records';
import type { GradeEvent, Inspection } from '../schemas';
import type { CatalogData } from './catalog.data';
import { decodeField, ENTRY_CODEC, getEncodedId } from './entry.columns';
import { getInspectionId, toInspections, toRestaurant } from './entry.mapper';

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
    const row = findTextIndex(encodedEntries, id);
    const encodedEntry = encodedEntries[row];
    return encodedEntry !== undefined && getEncodedId(encodedEntry) === id ? row : undefined;
  }

  const readEntry = (row: number) => ENTRY_CODEC.decode(encodedEntries[row]!, dictionaries);

  const readZip = (row: number) => decodeField(encodedEntries[row]!, 'zip', dictionaries);

  const readHistory = (row: number) =>
    decodeField(encodedEntries[row]!, 'inspections', dictionaries);

  function readInspections(row: number): Inspection[] {
    const id = getEncodedId(encodedEntries[row]!);
    return toInspections({ id, inspections: readHistory(row) }, descriptionsById);
  }

  /** An inspection's id starts with its restaurant's id. */
  function findInspection(inspectionId: string): Inspection | undefined {
    const id = inspectionId.split('-')[0]!;
    const row = findRow(id);
    if (row === undefined) return undefined;
    const inspections = readHistory(row).filter(
      entry => getInspectionId(id, entry) === inspectionId,
    );
    return toInspections({ id, inspections }, descriptionsById)[0];
  }

  const readRestaurant = memoize((row: number) => {
    const entry = readEntry(row);
    return toRestaurant(entry, toInspections(entry, descriptionsById), header);
  });

  const readEvents = memoize((row: number): GradeEvent[] => {
    const restaurant = readRestaurant(row);
    const entry = readEntry(row);
    const history = toInspections(entry, descriptionsById);
    return [...entry.events, ...listPoorScoreEvents(history)].map(event => ({
      ...event,
      ...getEventDetails(event, history),
      stillClosed: event.stillClosed && restaurant.status === 'closed',
      restaurantId: restaurant.id,
      restaurant,
    }));
  });

  return {
    findRow,
    findInspection,
    readEntry,
    readZip,
    readInspections,
    readRestaurant,
    readEvents,
  };
}

export type EntryReader = ReturnType<typeof createEntryReader>;
