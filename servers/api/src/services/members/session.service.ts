import {
  type Credentials,
  validateEmail,
  normalizeEmail,
  validatePassword,
  type Session,
  type User,
} from '@placard/domain';
import { inTransaction, type Queryable } from '../../db/database';
import * as sessions from '../../db/repositories/session.repository';
import * as users from '../../db/repositories/user.repository';
import { createError, requireValid } from '../../support/errors';
import type { Context } from '../context';
import { consumeLoginAttempt, consumeRateLimits, trustClient } from './limit.service';
import { hashPassword, verifyPassword } from './password.service';

/** An attempt that the server was too busy to check counts for nothing. */
async function refundOnError<Result>(
  result: Promise<Result>,
  refundAttempt: () => Promise<unknown>,
) {
  try {
    return await result;
  } catch (error) {
    await refundAttempt();
    throw error;
  }
}

export async function startSession(db: Queryable, user: User, now: Date): Promise<Session> {
  return { token: await sessions.insertSession(db, user.id, now), user };
}

export async function signUp(context: Context, client: string, credentials: Credentials) {
  requireValid(validateEmail(credentials.email), validatePassword(credentials.password));
  const email = normalizeEmail(credentials.email);
  const refundAttempt = await consumeRateLimits(context, { signUpsPerClient: client });
  const passwordHash = await refundOnError(
    hashPassword(context, client, credentials.password),
    refundAttempt,
  );

  const session = await inTransaction(context.db, async tx => {
    const user = await users.insertUser(tx, { email, passwordHash });
    return user && startSession(tx, user, context.clock());
  });
  if (!session) {
    throw createError('emailTaken');
  }
  await trustClient(context, client, email);
  return session;
}

export async function logIn(context: Context, client: string, credentials: Credentials) {
  requireValid(validateEmail(credentials.email));
  const email = normalizeEmail(credentials.email);
  const hash = await users.findPasswordHash(context.db, email);
  const { isTrusted, refundAttempt } = await consumeLoginAttempt(context, client, email);
  // Members behind a shared address do not queue behind strangers' guesses.
  const queueKey = isTrusted ? `${client} trusted` : client;
  const isValid = await refundOnError(
    verifyPassword(context, queueKey, credentials.password, hash),
    refundAttempt,
  );
  if (!isValid || !hash) throw createError('wrongPassword');

  const session = await inTransaction(context.db, async tx => {
    const user = await users.lockUserWithPassword(tx, email, hash);
    return user && startSession(tx, user, context.clock());
  });
  if (!session) throw createError('wrongPassword');
  await refundAttempt();
  await trustClient(context, client, email);
  return session;
}

export async function findMember({ db, clock }: Context, token: string | null) {
  return (token && (await sessions.touchSession(db, token, clock()))) || null;
}

export async function logOut({ db }: Context, token: string | null) {
  if (token) await sessions.deleteSession(db, token);
}
