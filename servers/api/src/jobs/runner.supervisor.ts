import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { run, type RunnerOptions } from 'graphile-worker';
import { unlockJobs } from '../db/repositories/job.repository';
import type { Context } from '../services/context';

const RESTART_DELAY_MS = 1000;
const STOP_TIMEOUT_MS = 30_000;

// Without batching, a failure to record a job's result is an unhandled rejection that ends the process.
const PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/**
 * Keeps a graphile-worker runner alive until `signal` aborts. A runner does not survive every
 * database outage: it exits when it cannot record a job's result, and it permanently stops
 * fetching jobs when its first query fails.
 */
export async function superviseRunner(
  { db, log }: Context,
  options: RunnerOptions,
  signal: AbortSignal,
) {
  let previousPoolId: string | undefined;

  async function runUntilFailure() {
    if (previousPoolId) await unlockJobs(db, previousPoolId);
    const events = new EventEmitter();
    events.on('pool:create', ({ workerPool }: { workerPool: { id: string } }) => {
      previousPoolId = workerPool.id;
    });
    const runner = await run({
      ...options,
      pgPool: db,
      events,
      preset: PRESET,
      noHandleSignals: true,
    });
    try {
      await Promise.race([runner.promise, once(events, 'worker:getJob:error', { signal })]);
    } finally {
      // stop() rejects if the runner has already exited.
      const stopped = Promise.allSettled([runner.stop(), runner.promise]);
      await Promise.race([stopped, sleep(STOP_TIMEOUT_MS, undefined, { ref: false })]);
    }
  }

  while (!signal.aborted) {
    const err = await runUntilFailure().catch((error: unknown) => error);
    if (!signal.aborted) log.warn(err ? { err } : {}, 'A job runner exited, and is restarted');
    await sleep(RESTART_DELAY_MS, undefined, { signal }).catch(() => undefined);
  }
}
