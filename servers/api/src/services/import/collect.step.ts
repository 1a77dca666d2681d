import { type CalendarDate } from '@placard/domain';
import { countOf } from '@placard/messages';
import type { CitySource } from '../../clients/city.source';
import type { Tally } from '../../db/repositories/import-run.repository';
import type { ProgressLog } from '../../support/log';
import { NEVER } from './cell.parsers';
import { CityGroups } from './group.step';
import type { Header } from './header.step';
import { createRowParser, UnreadableRow } from './parse.step';
import { readRows, type RowHandler } from './read.step';

const MAX_ROWS = 5_000_000;
const MAX_UNREADABLE_SHARE = 0.01;
const PROGRESS_EVERY = 50_000;

/** Reads the whole source into groups, counting into `tally` as it goes. */
export async function collectCity(
  source: CitySource,
  today: CalendarDate,
  tally: Tally,
  log: ProgressLog,
) {
  const groups = new CityGroups();
  /** Restaurants with an unreadable row. The rest of their rows could tell a better story than the truth. */
  const incomplete = new Set<string>();
  const problems: string[] = [];

  const tooManyUnreadable = () =>
    new Error(
      `${problems.length} of ${tally.rowsRead} rows are unreadable, which is over 1%. ${problems[0]}`,
    );

  function noteDate(date: CalendarDate | null) {
    if (date && date > (tally.recordDate ?? NEVER) && date <= today) tally.recordDate = date;
  }

  function open(header: Header): RowHandler {
    const { parse, idOf } = createRowParser(header, groups.describe);
    return (cells, line) => {
      if (++tally.rowsRead > MAX_ROWS)
        throw new Error(`The data is over the limit of ${countOf(MAX_ROWS, 'row')}.`);
      if (tally.rowsRead % PROGRESS_EVERY === 0) log.info(`Read ${countOf(tally.rowsRead, 'row')}`);
      try {
        const row = parse(cells);
        groups.add(row);
        noteDate(row.date);
        noteDate(row.recordDate);
      } catch (error) {
        if (!(error instanceof UnreadableRow)) throw error;
        tally.rowsSkipped = problems.push(`Line ${line}: ${error.message}.`);
        if (problems.length > MAX_ROWS * MAX_UNREADABLE_SHARE) throw tooManyUnreadable();
        const id = idOf(cells);
        if (id) incomplete.add(id);
      }
    };
  }

  for await (const document of source.documents()) await readRows(document, open);
  await source.confirm?.(tally.rowsRead);
  if (tally.rowsRead === 0) throw new Error('The data has no rows.');
  if (problems.length > tally.rowsRead * MAX_UNREADABLE_SHARE) throw tooManyUnreadable();
  for (const problem of problems) log.warn(`${problem} Its restaurant keeps what it had.`);

  tally.restaurants = groups.restaurants.size;
  for (const { inspections } of groups.restaurants.values()) {
    tally.inspections += inspections.length;
    for (const { citations } of inspections) tally.violations += citations.length;
  }
  return { groups, incomplete };
}

export type CollectedCity = Awaited<ReturnType<typeof collectCity>>;
