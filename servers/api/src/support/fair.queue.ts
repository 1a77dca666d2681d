import pLimit from 'p-limit';
import { createError } from './errors';

interface FairQueueLimits {
  concurrency: number;
  maxTasksPerKey: number;
  maxKeys: number;
}

/** Lets one task of each key into a shared queue, so a task waits for at most one of each other key. */
export function createFairQueue({ concurrency, maxTasksPerKey, maxKeys }: FairQueueLimits) {
  const runShared = pLimit(concurrency);
  const queuesByKey = new Map<string, { run: typeof runShared; taskCount: number }>();

  return async function enqueueTask<Result>(key: string, runTask: () => Promise<Result>) {
    const queue = queuesByKey.get(key) ?? { run: pLimit(1), taskCount: 0 };
    const isFull = queuesByKey.has(key)
      ? queue.taskCount >= maxTasksPerKey
      : queuesByKey.size >= maxKeys;
    if (isFull) throw createError('busy');

    queuesByKey.set(key, queue);
    queue.taskCount++;
    try {
      return await queue.run(() => runShared(runTask));
    } finally {
      if (--queue.taskCount === 0) queuesByKey.delete(key);
    }
  };
}
