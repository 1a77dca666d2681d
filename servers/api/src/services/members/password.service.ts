import { availableParallelism } from 'node:os';
import { passwordProblem } from '@placard/domain';
import bcrypt from 'bcrypt';
import pLimit from 'p-limit';
import { tooMany } from '../../support/errors';
import type { Context } from '../context';

// Hashing shares its threads with compression and its cores with searches, so it gets only some.
const hashing = pLimit(availableParallelism() > 4 ? 2 : 1);
const MAX_WAITING = 50;

function inTurn<T>(work: () => Promise<T>): Promise<T> {
  if (hashing.pendingCount >= MAX_WAITING) throw tooMany(10_000);
  return hashing(work);
}

export function hashPassword({ settings }: Context, password: string): Promise<string> {
  return inTurn(() => bcrypt.hash(password, settings.passwords.cost));
}

/** Takes as long whether or not there is a hash to compare with. */
export async function isPassword(context: Context, password: string, hash: string | null) {
  // bcrypt would accept anything that starts with the right 72 bytes.
  if (hash && !passwordProblem(password)) return inTurn(() => bcrypt.compare(password, hash));
  await hashPassword(context, password);
  return false;
}
