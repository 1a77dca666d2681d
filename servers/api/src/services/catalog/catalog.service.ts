import { setTimeout as sleep } from 'node:timers/promises';
import { cityDate, type Clock } from '@placard/domain';
import type { Database } from '../../db/database';
import { findLastGoodRun } from '../../db/repositories/import-run.repository';
import type { Log } from '../../support/log';
import { loadSnapshot, type Snapshot } from './snapshot.loader';

const POLL_MS = 500;
const MAX_WAIT_MS = 30_000;

/** The city in memory. It changes once a day, so no public read needs the database. */
export interface Catalog {
  snapshot: Snapshot;
  /** False while the database is out of reach, when a newer import could go unnoticed. */
  isConnected: boolean;
  /** Waits until the snapshot includes that import. */
  after(runId: number): Promise<Snapshot>;
  close(): Promise<void>;
}

export async function openCatalog(
  db: Database,
  clock: Clock,
  log: Log,
  hasRatings: boolean,
): Promise<Catalog> {
  const loadNextSnapshot = (previous?: Snapshot) =>
    loadSnapshot(db, cityDate(clock()), hasRatings, previous?.entries);
  const closing = new AbortController();
  const catalog: Catalog = {
    snapshot: await loadNextSnapshot(),
    isConnected: true,
    async after(runId) {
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
  async function watch() {
    while (await sleep(POLL_MS, true, { signal: closing.signal }).catch(() => false)) {
      try {
        const run = await findLastGoodRun(db);
        const { runId, lastRefreshedAt } = catalog.snapshot;
        if (run && (run.id !== runId || run.finishedAt.toISOString() !== lastRefreshedAt)) {
          catalog.snapshot = await loadNextSnapshot(catalog.snapshot);
          log.info({ runId: catalog.snapshot.runId }, 'Serving a new import');
        }
        if (!catalog.isConnected) log.warn('The database is back');
        catalog.isConnected = true;
      } catch (err) {
        if (catalog.isConnected) log.error({ err }, 'The database is out of reach');
        catalog.isConnected = false;
      }
    }
  }

  const watching = watch();
  return catalog;
}
