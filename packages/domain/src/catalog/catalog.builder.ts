import { TermColumnWriter } from '../columns';
import { mapValues, runInSlices, toDayNumber } from '../core';
import { listPoorScoreEvents, listWindowScores } from '../records';
import type { CatalogHeader, CatalogPart } from '../schemas';
import { type CatalogData, EMPTY_CATALOG_DATA } from './catalog.data';
import { createDictionaryWriter } from './dictionary.writer';
import { ENTRY_CODEC, getEncodedId } from './entry.columns';
import { toInspections, toRestaurant } from './entry.mapper';
import type { CatalogEntry } from './entry.types';
import { INDEX_COLUMNS } from './index.columns';
import { decodePart } from './part.codec';

const TERM_COLUMN_NAMES = Object.keys(INDEX_COLUMNS.terms) as (keyof CatalogData['terms'])[];
const NUMBER_COLUMN_NAMES = Object.keys(INDEX_COLUMNS.numbers) as (keyof CatalogData['numbers'])[];

/** No index column reads a violation's description. */
const NO_DESCRIPTIONS = new Map<number, string>();

/**
 * Builds the version `header` from `previous` and the entries that differ from it. Only those
 * entries are decoded and indexed. A first load is the same operation on EMPTY_CATALOG_DATA.
 */
export function createCatalogBuilder(previous: CatalogData, header: CatalogHeader) {
  const descriptions = { ...previous.descriptions };
  const dictionaryWriter = createDictionaryWriter(previous.dictionaries);
  const { dictionaries } = dictionaryWriter;

  // A source row is an index into the previous rows followed by the appended rows.
  const sourceEntries = previous.encodedEntries.slice();
  const sourceRowsById = new Map<string, number>();
  const termWriters = mapValues(previous.terms, column => new TermColumnWriter(column));
  const appendedNumbers = mapValues(previous.numbers, (): number[] => []);

  /** Replaces any earlier entry with the same id. */
  function addEncodedEntry(encodedEntry: string) {
    // Indexing the decoded entry gives the server and the device identical inputs.
    const entry = ENTRY_CODEC.decode(encodedEntry, dictionaries);
    const history = toInspections(entry, NO_DESCRIPTIONS);
    const source = Object.assign(toRestaurant(entry, history, header), {
      events: entry.events.concat(listPoorScoreEvents(history)),
      windowScores: listWindowScores(history),
    });
    sourceRowsById.set(entry.id, sourceEntries.push(encodedEntry) - 1);
    for (const name of TERM_COLUMN_NAMES) {
      termWriters[name].appendRow(entry.listed ? INDEX_COLUMNS.terms[name](source) : []);
    }
    for (const name of NUMBER_COLUMN_NAMES) {
      appendedNumbers[name].push(entry.listed ? INDEX_COLUMNS.numbers[name](source) : 0);
    }
  }

  function addEntries(entries: readonly CatalogEntry[]) {
    return runInSlices(entries.length, index =>
      addEncodedEntry(ENTRY_CODEC.encode(entries[index]!, dictionaryWriter)),
    );
  }

  function addDescriptions(added: CatalogData['descriptions']) {
    Object.assign(descriptions, added);
  }

  /** A clean record expires with the data's date, without any change to its entry. */
  function addExpiredEntries() {
    const isExpired = (row: number, { recordDate }: CatalogHeader) =>
      recordDate !== null && toDayNumber(recordDate) > previous.numbers.expiryDay[row]!;
    return runInSlices(previous.encodedEntries.length, row => {
      if (isExpired(row, header) === isExpired(row, previous.header)) return;
      const encodedEntry = previous.encodedEntries[row]!;
      if (!sourceRowsById.has(getEncodedId(encodedEntry))) addEncodedEntry(encodedEntry);
    });
  }

  /** Merges the previous and the appended rows by id, and returns the source row of each id. */
  async function listSourceRows(): Promise<number[]> {
    const addedIds = Array.from(sourceRowsById.keys()).sort();
    const sourceRows: number[] = [];
    let addedIndex = 0;
    const takeAddedRow = () => sourceRows.push(sourceRowsById.get(addedIds[addedIndex++]!)!);

    await runInSlices(previous.encodedEntries.length, row => {
      const id = getEncodedId(previous.encodedEntries[row]!);
      while (addedIndex < addedIds.length && addedIds[addedIndex]! <= id) takeAddedRow();
      if (!sourceRowsById.has(id)) sourceRows.push(row);
    });
    await runInSlices(addedIds.length - addedIndex, takeAddedRow);
    return sourceRows;
  }

  async function buildNumberColumn(name: keyof CatalogData['numbers'], sourceRows: number[]) {
    const sourceValues = new Float64Array(sourceEntries.length);
    sourceValues.set(previous.numbers[name]);
    sourceValues.set(appendedNumbers[name], previous.encodedEntries.length);
    const values = new Float64Array(sourceRows.length);
    await runInSlices(sourceRows.length, row => (values[row] = sourceValues[sourceRows[row]!]!));
    return values;
  }

  async function buildData(): Promise<CatalogData> {
    await addExpiredEntries();
    if (sourceRowsById.size === 0) return { ...previous, header, descriptions };
    const sourceRows = await listSourceRows();
    const terms = { ...previous.terms };
    const numbers = { ...previous.numbers };
    for (const name of TERM_COLUMN_NAMES) {
      terms[name] = await termWriters[name].buildColumn(sourceRows);
    }
    for (const name of NUMBER_COLUMN_NAMES) {
      numbers[name] = await buildNumberColumn(name, sourceRows);
    }
    const encodedEntries = sourceRows.map(sourceRow => sourceEntries[sourceRow]!);
    return { header, descriptions, dictionaries, encodedEntries, terms, numbers };
  }

  return { addEncodedEntry, addEntries, addDescriptions, buildData };
}

/** Applies `parts` in order. The result has the header of the last one. */
export async function applyParts(
  previous: CatalogData,
  parts: readonly CatalogPart[],
  onPartApplied?: (appliedCount: number) => void,
): Promise<CatalogData> {
  const header = parts[parts.length - 1]?.header ?? previous.header;
  const builder = createCatalogBuilder(previous, header);
  for (const [index, part] of parts.entries()) {
    builder.addDescriptions(part.descriptions);
    await builder.addEntries(await decodePart(part));
    onPartApplied?.(index + 1);
  }
  return builder.buildData();
}

/** Computes every index column from the entries alone. */
export async function rebuildIndex({
  encodedEntries,
  ...fields
}: Omit<CatalogData, 'terms' | 'numbers'>): Promise<CatalogData> {
  const builder = createCatalogBuilder({ ...EMPTY_CATALOG_DATA, ...fields }, fields.header);
  await runInSlices(encodedEntries.length, row => builder.addEncodedEntry(encodedEntries[row]!));
  return builder.buildData();
}
