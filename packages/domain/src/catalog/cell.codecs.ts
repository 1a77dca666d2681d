import { type CalendarDate, fromDayNumber, toDayNumber } from '../core';
import type { Dictionaries, DictionaryWriter } from './dictionary.writer';

/** Converts a value to and from the text of one cell. */
interface Codec<Value> {
  encode: (value: Value, writer: DictionaryWriter) => string;
  decode: (cell: string, dictionaries: Dictionaries) => Value;
}

export type ColumnCodecs<Row> = { [Name in keyof Row]: Codec<Row[Name]> };

const RADIX = 36;
/** Five decimals, or about one meter. */
const STEPS_PER_DEGREE = 1e5;

/** The import collapses white space, so no text contains the tab that separates cells. */
export const TEXT: Codec<string> = { encode: value => value, decode: cell => cell };

export const BOOLEAN: Codec<boolean> = {
  encode: value => (value ? '1' : '0'),
  decode: cell => cell === '1',
};

export const INTEGER: Codec<number> = {
  encode: value => value.toString(RADIX),
  decode: cell => parseInt(cell, RADIX),
};

export const DATE: Codec<CalendarDate> = {
  encode: date => toDayNumber(date).toString(RADIX),
  decode: cell => fromDayNumber(parseInt(cell, RADIX)),
};

export const COORDINATE: Codec<number> = {
  encode: degrees => Math.round(degrees * STEPS_PER_DEGREE).toString(RADIX),
  decode: cell => parseInt(cell, RADIX) / STEPS_PER_DEGREE,
};

/** Encodes null as an empty cell. */
export function createNullableCodec<Value>(codec: Codec<Value>): Codec<Value | null> {
  return {
    encode: (value, writer) => (value === null ? '' : codec.encode(value, writer)),
    decode: (cell, dictionaries) => (cell === '' ? null : codec.decode(cell, dictionaries)),
  };
}

/** Encodes any JSON value as its index in the dictionary `name`. */
export function createDictionaryCodec<Value>(name: string): Codec<Value> {
  return {
    encode: (value, writer) => writer.getIndex(name, value).toString(RADIX),
    decode: (cell, dictionaries) => dictionaries[name]![parseInt(cell, RADIX)] as Value,
  };
}

export function createListCodec<Item>(codec: Codec<Item>, separator: string): Codec<Item[]> {
  return {
    encode: (items, writer) => items.map(item => codec.encode(item, writer)).join(separator),
    decode: (cell, dictionaries) =>
      cell === '' ? [] : cell.split(separator).map(item => codec.decode(item, dictionaries)),
  };
}

export function createRowCodec<Row>(codecs: ColumnCodecs<Row>, separator: string): Codec<Row> {
  const names = Object.keys(codecs) as (keyof Row)[];
  const columns = names.map(name => ({ name, codec: codecs[name] }));
  return {
    encode: (row, writer) =>
      columns.map(({ name, codec }) => codec.encode(row[name], writer)).join(separator),
    decode(text, dictionaries) {
      const cells = text.split(separator);
      if (cells.length !== columns.length) {
        throw new Error(`Row has ${cells.length} cells, expected ${columns.length}`);
      }
      const row = {} as Row;
      columns.forEach(({ name, codec }, index) => {
        row[name] = codec.decode(cells[index]!, dictionaries);
      });
      return row;
    },
  };
}
