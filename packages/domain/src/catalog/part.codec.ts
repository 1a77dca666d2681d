import { mapValues, runInSlices } from '../core';
import type { CatalogPart } from '../schemas';
import { createDictionaryWriter } from './dictionary.writer';
import {
  CATALOG_FORMAT,
  CELL_SEPARATOR,
  COLUMN_NAMES,
  ENTRY_CODEC,
  ENTRY_COLUMNS,
} from './entry.columns';
import type { CatalogEntry } from './entry.types';

/** A full download is this many parts. The count belongs to CATALOG_FORMAT. */
export const BLOCK_COUNT = 16;

/** Writes `entries` column by column, which compresses better than row by row. */
export async function encodePart(
  fields: Pick<CatalogPart, 'header' | 'descriptions'>,
  entries: readonly CatalogEntry[],
): Promise<CatalogPart> {
  const writer = createDictionaryWriter();
  const rows: string[][] = [];
  await runInSlices(entries.length, index => {
    rows.push(ENTRY_CODEC.encode(entries[index]!, writer).split(CELL_SEPARATOR));
  });
  const columns = mapValues(ENTRY_COLUMNS, (_, name) => {
    const columnIndex = COLUMN_NAMES.indexOf(name);
    return rows.map(cells => cells[columnIndex]).join(CELL_SEPARATOR);
  });
  return { format: CATALOG_FORMAT, ...fields, dictionaries: writer.dictionaries, columns };
}

export async function decodePart({ columns, dictionaries }: CatalogPart): Promise<CatalogEntry[]> {
  if (columns.id === '') return [];
  const cellsByColumn = COLUMN_NAMES.map(name => columns[name]?.split(CELL_SEPARATOR) ?? []);
  const cellCounts = cellsByColumn.map(cells => cells.length);
  const rowCount = Math.max(1, ...cellCounts);
  if (cellCounts.some(cellCount => cellCount !== rowCount)) {
    throw new Error(`Catalog columns have unequal cell counts: ${cellCounts.join(', ')}`);
  }

  const entries: CatalogEntry[] = [];
  await runInSlices(rowCount, row => {
    const encodedEntry = cellsByColumn.map(cells => cells[row]).join(CELL_SEPARATOR);
    entries.push(ENTRY_CODEC.decode(encodedEntry, dictionaries));
  });
  return entries;
}
