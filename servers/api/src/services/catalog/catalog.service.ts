import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../../db/database';
import { findLastGoodRun } from '../../db/repositories/import-run.repository';
import { isDatabaseOutage } from '../../support/errors';
import type { Log } from '../../support/log';
import { warmSearchCache } from './search.service';
import { getCatalogVersion, loadSnapshot, type Snapshot } from './snapshot.loader';

const POLL_MS = 500;
const MAX_WAIT_MS = 30_000;

/** The city in memory. It changes once a day, so no public read needs the database. */
export interface CatalogService {
  snapshot: Snapshot;
  /** Waits until the snapshot includes that import. */
  waitForRun(runId: number): Promise<Snapshot>;
  close(): Promise<void>;
}

export async function startCatalogService(
  db: Database,
  log: Log,
  hasRatings: boolean,
): Promise<CatalogService> {
  const closing = new AbortController();
  const catalog: CatalogService = {
    snapshot: await loadSnapshot(db, hasRatings),
    async waitForRun(runId) {
      const deadline = Date.now() + MAX_WAIT_MS;
      while (catalog.snapshot.runId < runId) {
        if (Date.now() > deadline) throw new Error(`Import ${runId} is not being served yet.`);
        await sleep(POLL_MS / 5, null, { signal: closing.signal });
      }
      return catalog.snapshot;
    },
    close() {
      closing.abort();
      return watching;
    },
  };

  // Polling, unlike a notification, cannot be missed while the connection is down.
  async function watchImports() {
    let lastFailure: string | undefined;
    await warmSearchCache(catalog.snapshot);
    while (await sleep(POLL_MS, true, { signal: closing.signal }).catch(() => false)) {
      try {
        const version = getCatalogVersion(await findLastGoodRun(db), hasRatings);
        if (version && version !== catalog.snapshot.header.version) {
          catalog.snapshot = await loadSnapshot(db, hasRatings, catalog.snapshot);
          log.info({ runId: catalog.snapshot.runId }, 'Serving a new import');
          await warmSearchCache(catalog.snapshot);
        }
        if (lastFailure) log.warn(`Recovered from: ${lastFailure}`);
        lastFailure = undefined;
      } catch (err) {
        const failure = isDatabaseOutage(err)
          ? 'The database is unreachable'
          : 'Reloading the snapshot failed';
        if (failure !== lastFailure) log.error({ err }, failure);
        lastFailure = failure;
      }
    }
  }

  const watching = watchImports();
  return catalog;
}
