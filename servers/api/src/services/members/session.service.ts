import {
  type Credentials,
  emailProblem,
  normalizeEmail,
  passwordProblem,
  type Session,
  type User,
} from '@placard/domain';
import { inTransaction, type Queryable } from '../../db/database';
import * as sessions from '../../db/repositories/session.repository';
import * as users from '../../db/repositories/user.repository';
import { Refusal, requireValid } from '../../support/errors';
import type { Context } from '../context';
import { spendLogin, spendTry, trustClient } from './limit.service';
import { hashPassword, isPassword } from './password.service';

export const signInNeeded = () => new Refusal(401, 'UNAUTHORIZED', 'Sign in to continue.');

const wrongPassword = () =>
  new Refusal(401, 'INVALID_CREDENTIALS', 'That email and password do not match.');

export async function startSession(db: Queryable, user: User, now: Date): Promise<Session> {
  return { token: await sessions.insertSession(db, user.id, now), user };
}

export async function signUp(context: Context, client: string, credentials: Credentials) {
  requireValid(emailProblem(credentials.email), passwordProblem(credentials.password));
  const email = normalizeEmail(credentials.email);
  await spendTry(context, 'signUpsPerClient', client);
  const passwordHash = await hashPassword(context, credentials.password);

  const session = await inTransaction(context.db, async tx => {
    const user = await users.insertUser(tx, { email, passwordHash });
    return user && startSession(tx, user, context.clock());
  });
  if (!session) {
    throw new Refusal(
      409,
      'EMAIL_TAKEN',
      'That email already has an account. Log in, or reset its password.',
    );
  }
  await trustClient(context, client, email);
  return session;
}

export async function logIn(context: Context, client: string, credentials: Credentials) {
  requireValid(emailProblem(credentials.email));
  const email = normalizeEmail(credentials.email);
  const forgive = await spendLogin(context, client, email);
  const hash = await users.findPasswordHash(context.db, email);
  if (!(await isPassword(context, credentials.password, hash)) || !hash) throw wrongPassword();

  const session = await inTransaction(context.db, async tx => {
    const user = await users.lockUserWithPassword(tx, email, hash);
    return user && startSession(tx, user, context.clock());
  });
  if (!session) throw wrongPassword();
  await forgive();
  await trustClient(context, client, email);
  return session;
}

export async function findMember({ db, clock }: Context, token: string | null) {
  return (token && (await sessions.touchSession(db, token, clock()))) || null;
}

export async function logOut({ db }: Context, token: string | null) {
  if (token) await sessions.deleteSession(db, token);
}
