import { cityDate, type Clock } from '@placard/domain';
import type { CitySource } from '../../clients/city.source';
import { type Database, transact, withLock } from '../../db/database';
import { queueAlerts } from '../../db/repositories/alert.repository';
import * as runs from '../../db/repositories/import-run.repository';
import { explain, SetupError } from '../../support/errors';
import type { ProgressLog } from '../../support/log';
import { applyCity } from './apply.step';
import { collectCity } from './collect.step';

interface ImportRequest {
  db: Database;
  clock: Clock;
  log: ProgressLog;
  source: CitySource;
  /** Accepts data that is older than the stored data, has lost too much, or has ambiguous dates. */
  force?: boolean;
}

/** Makes the database equal to the source, or changes nothing. It waits for an import under way. */
export async function importCity({
  db,
  clock,
  log,
  source,
  force,
}: ImportRequest): Promise<runs.ImportStats> {
  if (await runs.isImportRunning(db)) log.info('Another import is running. Waiting for it to end.');
  return withLock(db, runs.IMPORT_LOCK, async connection => {
    await runs.failAbandonedRuns(connection, clock());
    const runId = await runs.startRun(connection, source.name, clock());
    const readCounts = runs.createImportStats();
    try {
      log.info(`Importing from ${source.name}`);
      const city = await collectCity({ source, today: cityDate(clock()), log, force }, readCounts);
      const lastRun = await runs.findLastGoodRun(connection);
      const guardedDates =
        lastRun && !force
          ? { storedDate: lastRun.recordDate, publishedDate: readCounts.recordDate }
          : undefined;

      return await transact(connection, async tx => {
        const counts = {
          ...readCounts,
          ...(await applyCity(tx, city, { runId, now: clock(), guardedDates })),
        };
        await queueAlerts(tx);
        await runs.finishRun(tx, runId, clock(), counts);
        return counts;
      });
    } catch (error) {
      await runs.finishRun(connection, runId, clock(), readCounts, explain(error));
      throw new SetupError(`The import failed and changed nothing. ${explain(error)}`);
    }
  });
}

const formatCount = (count: number, noun: string) =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

export function summarizeImport(counts: runs.ImportStats): string {
  return (
    `Imported ${formatCount(counts.restaurants, 'restaurant')}, ${formatCount(counts.inspections, 'inspection')} ` +
    `and ${formatCount(counts.violations, 'violation')} from ${formatCount(counts.rowsRead, 'row')} ` +
    `(${counts.rowsSkipped} skipped), dated ${counts.recordDate}: ${counts.added} added, ` +
    `${counts.changed} changed, ${counts.unlisted} unlisted, ${formatCount(counts.events, 'event')}.`
  );
}
