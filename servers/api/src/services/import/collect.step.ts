import type { CalendarDate } from '@placard/domain';
import type { CitySource } from '../../clients/city.source';
import type { ImportStats } from '../../db/repositories/import-run.repository';
import type { ProgressLog } from '../../support/log';
import { NEVER } from './cell.parsers';
import { CityGroups } from './group.step';
import type { Header } from './header.step';
import { type CityRow, createRowParser, UnreadableRowError } from './parse.step';
import { createProblemLog } from './problem.log';
import { readRows, type RowHandler } from './read.step';

const MAX_ROWS = 5_000_000;
const PROGRESS_INTERVAL_ROWS = 50_000;

interface CollectOptions {
  source: CitySource;
  today: CalendarDate;
  log: ProgressLog;
  force?: boolean;
}

/** Reads the whole source into groups, and updates `counts` as it reads. */
export async function collectCity(
  { source, today, log, force }: CollectOptions,
  counts: ImportStats,
) {
  const groups = new CityGroups();
  /** The ids or names of restaurants with an unreadable row. */
  const incompleteKeys = new Set<string>();
  const futureDateWarnings = new Set<string>();
  let currentLine = 0;
  const problems = createProblemLog(() => currentLine);

  function updateRecordDate(date: CalendarDate | null) {
    if (date && date > (counts.recordDate ?? NEVER) && date <= today) counts.recordDate = date;
  }

  function addRow(row: CityRow) {
    if (row.date > today) {
      futureDateWarnings.add(
        `Restaurant ${row.id} has an inspection dated ${row.date}, after today. It is left out.`,
      );
      row.date = NEVER;
    }
    if (row.gradeDate && row.gradeDate > today) row.gradeDate = null;
    groups.add(row);
    updateRecordDate(row.date);
    updateRecordDate(row.recordDate);
  }

  function createRowHandler(header: Header): RowHandler {
    const { parseRow, listRowKeys } = createRowParser(header, groups.getDescriptionId, problems);
    return (cells, line) => {
      currentLine = line;
      if (++counts.rowsRead > MAX_ROWS)
        throw new Error(`The data is over the limit of ${MAX_ROWS} rows.`);
      if (counts.rowsRead % PROGRESS_INTERVAL_ROWS === 0) {
        log.info(`Read ${counts.rowsRead.toLocaleString('en-US')} rows`);
        problems.checkUnreadableShare(MAX_ROWS);
      }
      try {
        addRow(parseRow(cells));
      } catch (error) {
        if (!(error instanceof UnreadableRowError)) throw error;
        counts.rowsSkipped++;
        problems.addUnreadableRow(error.message);
        for (const key of listRowKeys(cells)) incompleteKeys.add(key);
      }
    };
  }

  for await (const document of source.documents()) await readRows(document, createRowHandler);
  await source.confirm?.(counts.rowsRead);
  if (counts.rowsRead === 0) throw new Error('The data has no rows.');
  problems.checkUnreadableShare(counts.rowsRead);
  if (!force) problems.checkDateOrder();

  const restaurants = groups.listRestaurants(log);
  for (const warning of [...problems.listWarnings(), ...futureDateWarnings]) log.warn(warning);
  counts.restaurants = restaurants.length;
  for (const { inspections } of restaurants) {
    counts.inspections += inspections.length;
    for (const { citations } of inspections) counts.violations += citations.length;
  }

  return {
    restaurants,
    descriptions: groups.descriptions,
    hasUnreadableRow: (id: string, name: string | null) =>
      incompleteKeys.has(id) || incompleteKeys.has(name ?? ''),
  };
}

export type CollectedCity = Awaited<ReturnType<typeof collectCity>>;
