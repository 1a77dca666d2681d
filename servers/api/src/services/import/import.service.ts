import { cityDate, type Clock } from '@placard/domain';
import { countOf } from '@placard/messages';
import type { CitySource } from '../../clients/city.source';
import { type Database, transact, withLock } from '../../db/database';
import * as runs from '../../db/repositories/import-run.repository';
import { queueAlerts } from '../../db/repositories/job.repository';
import { explain, SetupError } from '../../support/errors';
import type { ProgressLog } from '../../support/log';
import { applyCity } from './apply.step';
import { checkPlausible } from './check.step';
import { collectCity } from './collect.step';

interface ImportRequest {
  db: Database;
  clock: Clock;
  log: ProgressLog;
  source: CitySource;
  /** Accept data that is older or smaller than ours. */
  force?: boolean;
}

/** Makes the database equal to the source, or changes nothing. It waits for an import under way. */
export function importCity({ db, clock, log, source, force }: ImportRequest): Promise<runs.Tally> {
  return withLock(db, runs.IMPORT_LOCK, async connection => {
    await runs.failAbandonedRuns(connection, clock());
    const runId = await runs.startRun(connection, source.name, clock());
    const read = runs.emptyTally();
    try {
      log.info(`Importing from ${source.name}`);
      const city = await collectCity(source, cityDate(clock()), read, log);
      const last = await runs.findLastGoodRun(connection);
      if (last && !force) checkPlausible(read, last, source.confirm !== undefined);

      return await transact(connection, async tx => {
        const tally = { ...read, ...(await applyCity(tx, city, runId, clock())) };
        if (last) await queueAlerts(tx, runId);
        await runs.finishRun(tx, runId, clock(), tally);
        return tally;
      });
    } catch (error) {
      await runs.finishRun(connection, runId, clock(), read, explain(error));
      throw new SetupError(`The import failed and changed nothing. ${explain(error)}`);
    }
  });
}

export function summarizeImport(tally: runs.Tally): string {
  return (
    `Imported ${countOf(tally.restaurants, 'restaurant')}, ${countOf(tally.inspections, 'inspection')} ` +
    `and ${countOf(tally.violations, 'violation')} from ${countOf(tally.rowsRead, 'row')} ` +
    `(${tally.rowsSkipped} skipped), dated ${tally.recordDate}: ${tally.added} added, ` +
    `${tally.changed} changed, ${tally.unlisted} unlisted, ${countOf(tally.events, 'event')}.`
  );
}
