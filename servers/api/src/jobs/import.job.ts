import { fork } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { createInterface } from 'node:readline';
import { DAY_MS } from '@placard/domain';
import { withLock } from '../db/database';
import { findLastGoodRun } from '../db/repositories/import-run.repository';
import { type Jobs, queueJob } from '../db/repositories/job.repository';
import type { Context } from '../services/context';
import type { Log } from '../support/log';

/** Runs one import from the portal, and rejects if it fails. The signal asks it to stop. */
export type Importer = (signal: AbortSignal) => Promise<unknown>;

/** Runs the import command in a process of its own, at low priority, so that no request waits for it. */
export function importInChildProcess(entry: URL, log: Log, env = process.env): Importer {
  return async signal => {
    // An empty execArgv keeps the server's heap limit from applying to the import.
    const child = fork(entry, { env, signal, silent: true, execArgv: [] });
    if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
    let lastComplaint = 'The import was stopped.';
    createInterface(child.stdout!).on('line', line => log.info(line));
    createInterface(child.stderr!).on('line', line => log.warn((lastComplaint = line)));
    const [code] = (await once(child, 'close')) as [number | null];
    if (code !== 0) throw new Error(lastComplaint);
  };
}

export async function queueImportIfStale({ db, clock }: Context) {
  const last = await findLastGoodRun(db);
  if (last && clock().getTime() - last.finishedAt.getTime() < DAY_MS) return;
  await queueJob(db, 'import', { unlessAfter: last?.id ?? 0 }, { key: 'import' });
}

/** Replicas that start together each queue a catch-up. They take turns, and only the first imports. */
export function runScheduledImport(
  { db }: Context,
  { unlessAfter }: Jobs['import'],
  run: () => Promise<unknown>,
) {
  return withLock(db, 'placard.schedule', async holder => {
    const last = await findLastGoodRun(holder);
    if (unlessAfter === undefined || (last?.id ?? 0) <= unlessAfter) await run();
  });
}
