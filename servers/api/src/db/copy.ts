import { pipeline } from 'node:stream/promises';
import { from as copyFrom } from 'pg-copy-streams';
import type { Connection } from './database';

type Cell = string | number | boolean | null;

/** For each column of a table, how to get its value from a record. */
export type Columns<T> = Record<string, (record: T) => Cell>;

const SPECIAL = /[\\\t\n\r]/;

function encode(cell: Cell) {
  if (typeof cell !== 'string') return cell ?? '\\N';
  return SPECIAL.test(cell) ? cell.replace(new RegExp(SPECIAL, 'g'), '\\$&') : cell;
}

export const columnList = <T>(columns: Columns<T>) => Object.keys(columns).join(', ');

export async function copyInto<T>(
  tx: Connection,
  table: string,
  columns: Columns<T>,
  records: T[],
) {
  if (records.length === 0) return;
  const getters = Object.values(columns);
  const lines = records.map(record => `${getters.map(get => encode(get(record))).join('\t')}\n`);
  await pipeline(
    [lines.join('')],
    tx.query(copyFrom(`COPY ${table} (${columnList(columns)}) FROM STDIN`)),
  );
}
