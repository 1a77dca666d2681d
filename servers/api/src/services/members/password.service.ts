import { availableParallelism } from 'node:os';
import { validatePassword } from '@placard/domain';
import bcrypt from 'bcrypt';
import { createFairQueue } from '../../support/fair.queue';
import type { Context } from '../context';

// Hashing shares its threads with compression and its cores with searches, so it gets only some.
const enqueueHashing = createFairQueue({
  concurrency: availableParallelism() > 4 ? 2 : 1,
  maxTasksPerKey: 20,
  maxKeys: 50,
});

/** Calls with the same `queueKey` run one at a time. */
export function hashPassword(
  { settings }: Context,
  queueKey: string,
  password: string,
): Promise<string> {
  return enqueueHashing(queueKey, () => bcrypt.hash(password, settings.passwords.cost));
}

/** Takes as long whether or not there is a `hash` to compare with. */
export async function verifyPassword(
  context: Context,
  queueKey: string,
  password: string,
  hash: string | null,
) {
  // bcrypt would accept anything that starts with the right 72 bytes.
  if (hash && !validatePassword(password))
    return enqueueHashing(queueKey, () => bcrypt.compare(password, hash));
  await hashPassword(context, queueKey, password);
  return false;
}
