import type { EventFields } from '../records';
import {
  BOOLEAN,
  type ColumnCodecs,
  COORDINATE,
  createDictionaryCodec,
  createListCodec,
  createNullableCodec,
  createRowCodec,
  DATE,
  INTEGER,
  TEXT,
} from './cell.codecs';
import type { Dictionaries } from './dictionary.writer';
import type { CatalogEntry, InspectionEntry } from './entry.types';

/** Increment after any change to the tables below. Devices then download the catalog again. */
export const CATALOG_FORMAT = 2;

export const CELL_SEPARATOR = '\t';

const REVISION_COLUMNS: ColumnCodecs<NonNullable<InspectionEntry['revision']>> = {
  previousScore: createNullableCodec(INTEGER),
  previousGrade: createDictionaryCodec('grade'),
  date: DATE,
};

const INSPECTION_COLUMNS: ColumnCodecs<InspectionEntry> = {
  date: DATE,
  revision: createNullableCodec(createRowCodec(REVISION_COLUMNS, ' ')),
  kind: createDictionaryCodec('inspectionKind'),
  score: createNullableCodec(INTEGER),
  citations: createListCodec(createDictionaryCodec('citation'), ' '),
};

const EVENT_COLUMNS: ColumnCodecs<EventFields> = {
  id: TEXT,
  kind: createDictionaryCodec('eventKind'),
  fromGrade: createDictionaryCodec('grade'),
  toGrade: createDictionaryCodec('grade'),
  stillClosed: BOOLEAN,
  date: DATE,
};

/** The one table from which entries are encoded and decoded, in memory, in storage and on the wire. */
export const ENTRY_COLUMNS: ColumnCodecs<CatalogEntry> = {
  // The id is first, so encoded entries sort by id.
  id: TEXT,
  name: createNullableCodec(TEXT),
  building: createNullableCodec(TEXT),
  street: createNullableCodec(TEXT),
  borough: createDictionaryCodec('borough'),
  zip: createNullableCodec(TEXT),
  phone: createNullableCodec(TEXT),
  cuisine: createDictionaryCodec('cuisine'),
  lat: createNullableCodec(COORDINATE),
  lng: createNullableCodec(COORDINATE),
  nta: createDictionaryCodec('nta'),
  listed: BOOLEAN,
  updatedAt: createDictionaryCodec('updatedAt'),
  inspections: createListCodec(createRowCodec(INSPECTION_COLUMNS, ','), ';'),
  events: createListCodec(createRowCodec(EVENT_COLUMNS, ','), ';'),
};

export const ENTRY_CODEC = createRowCodec(ENTRY_COLUMNS, CELL_SEPARATOR);

export const COLUMN_NAMES = Object.keys(ENTRY_COLUMNS);

export function decodeField<Name extends keyof CatalogEntry>(
  encodedEntry: string,
  name: Name,
  dictionaries: Dictionaries,
): CatalogEntry[Name] {
  const cell = encodedEntry.split(CELL_SEPARATOR)[COLUMN_NAMES.indexOf(name)]!;
  return ENTRY_COLUMNS[name].decode(cell, dictionaries);
}

export function getEncodedId(encodedEntry: string): string {
  return encodedEntry.slice(0, encodedEntry.indexOf(CELL_SEPARATOR));
}
