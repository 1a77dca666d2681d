import { type AppleCredential, validateEmail, normalizeEmail, type Session } from '@placard/domain';
import { inTransaction, type Queryable } from '../../db/database';
import { consumeNonce, deleteGrants, saveGrant } from '../../db/repositories/apple.repository';
import { ATTEMPTS, type Jobs, queueJob } from '../../db/repositories/job.repository';
import { deleteUserSessions } from '../../db/repositories/session.repository';
import * as users from '../../db/repositories/user.repository';
import { createError } from '../../support/errors';
import type { Context } from '../context';
import { startSession } from './session.service';

/** An authorization code lasts five minutes, which is about this many tries. */
const EXCHANGE_ATTEMPTS = 6;

export function requireApple({ apple }: Context) {
  if (!apple) throw createError('appleNotConfigured');
  return apple;
}

/** Returns undefined if `email` has no account, or has one with another Apple ID. */
async function joinAccount(tx: Queryable, appleSubject: string, email: string) {
  const previous = await users.findUser(tx, 'email', email);
  const hadPassword = (await users.findPasswordHash(tx, email)) !== null;
  const user = await users.attachApple(tx, email, appleSubject);
  if (!user) return undefined;
  if (previous?.emailConfirmed) return { user, passwordRemoved: false };
  // Whoever made that account never proved the address.
  await deleteUserSessions(tx, user.id);
  return { user, passwordRemoved: hadPassword };
}

async function findOrCreateUser(tx: Queryable, appleSubject: string, email: string | null) {
  const known = await users.findUser(tx, 'apple_subject', appleSubject);
  const joined = !known && email && (await joinAccount(tx, appleSubject, email));
  if (joined) return joined;
  const user =
    known ??
    (await users.insertUser(tx, { appleSubject, email })) ??
    // The address belongs to another Apple ID's account.
    (await users.insertUser(tx, { appleSubject })) ??
    // A concurrent request created the account.
    (await users.findUser(tx, 'apple_subject', appleSubject));
  if (!user) throw createError('appleRejected');
  return { user, passwordRemoved: false };
}

/** No login limit applies: a signed token cannot be guessed, and checking one is cheap. */
export async function signInWithApple(
  context: Context,
  credential: AppleCredential,
): Promise<Session> {
  const identity = await requireApple(context).verify(credential.identityToken, credential.nonce);
  const { verifiedEmail, clientId } = identity;
  const email =
    verifiedEmail && !validateEmail(verifiedEmail) ? normalizeEmail(verifiedEmail) : null;

  return inTransaction(context.db, async tx => {
    if (!(await consumeNonce(tx, identity.nonce, identity.expiresAt)))
      throw createError('appleRejected');
    const { user, passwordRemoved } = await findOrCreateUser(tx, identity.subject, email);
    const [userId, code] = [user.id, credential.authorizationCode];
    if (code)
      await queueJob(
        tx,
        'appleExchange',
        { userId, clientId, code },
        { attempts: EXCHANGE_ATTEMPTS },
      );
    if (passwordRemoved && context.mailer) await queueJob(tx, 'mailPasswordRemoved', { userId });
    return { ...(await startSession(tx, user, context.clock())), passwordRemoved };
  });
}

/** Ends a member's sessions when Apple reports that their credential is no longer valid. */
export async function handleAppleNotification(context: Context, token: string) {
  const { id, expiresAt, revokedSubject } = await requireApple(context).verifyNotification(token);
  if (!revokedSubject) return;
  await inTransaction(context.db, async tx => {
    const user = await users.findUser(tx, 'apple_subject', revokedSubject);
    // A repeated notification must not end the sessions that began after it.
    if (!user || !(await consumeNonce(tx, id, expiresAt))) return;
    await deleteUserSessions(tx, user.id);
    await deleteGrants(tx, user.id);
  });
}

export const queueRevocation = (tx: Queryable, grant: Jobs['appleRevoke']) =>
  queueJob(tx, 'appleRevoke', grant, { attempts: ATTEMPTS.days });

export async function keepAppleGrant(
  context: Context,
  { userId, clientId, code }: Jobs['appleExchange'],
) {
  const grant = { clientId, refreshToken: await requireApple(context).exchange(clientId, code) };
  await inTransaction(context.db, async tx => {
    const stillExists = await users.lockUser(tx, userId);
    await (stillExists ? saveGrant(tx, userId, grant) : queueRevocation(tx, grant));
  });
}
