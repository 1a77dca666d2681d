import { type AppleCredential, emailProblem, normalizeEmail } from '@placard/domain';
import { appleRefused } from '../../clients/apple.client';
import { inTransaction, type Queryable } from '../../db/database';
import { saveGrant, spendNonce } from '../../db/repositories/apple.repository';
import { ATTEMPTS, type Jobs, queueJob } from '../../db/repositories/job.repository';
import { deleteSessionsOf } from '../../db/repositories/session.repository';
import * as users from '../../db/repositories/user.repository';
import { notSetUp } from '../../support/errors';
import type { Context } from '../context';
import { spendTry } from './limit.service';
import { startSession } from './session.service';

/** An authorization code lasts five minutes, which is about this many tries. */
const EXCHANGE_ATTEMPTS = 6;

export function requireApple({ apple }: Context) {
  if (!apple) throw notSetUp('Sign in with Apple');
  return apple;
}

async function findOrCreateUser(tx: Queryable, appleSubject: string, email: string | null) {
  const known = await users.findUser(tx, 'apple_subject', appleSubject);
  if (known) return known;

  const joined = email && (await users.attachApple(tx, email, appleSubject));
  if (joined) {
    // Whoever made that account never showed that the address was theirs.
    if (!joined.emailConfirmed) await deleteSessionsOf(tx, joined.id);
    return joined;
  }
  return (
    (await users.insertUser(tx, { appleSubject, email })) ??
    // The address belongs to another Apple ID's account.
    (await users.insertUser(tx, { appleSubject })) ??
    // A second request made the account just now.
    (await users.findUser(tx, 'apple_subject', appleSubject))
  );
}

export async function signInWithApple(
  context: Context,
  client: string,
  credential: AppleCredential,
) {
  const apple = requireApple(context);
  const forgive = await spendTry(context, 'failedLoginsPerClient', client);
  const identity = await apple.verify(credential.identityToken, credential.nonce);
  const { verifiedEmail, clientId } = identity;
  const email =
    verifiedEmail && !emailProblem(verifiedEmail) ? normalizeEmail(verifiedEmail) : null;

  const session = await inTransaction(context.db, async tx => {
    if (!(await spendNonce(tx, identity.nonce, identity.expiresAt))) return undefined;
    const user = await findOrCreateUser(tx, identity.subject, email);
    const code = credential.authorizationCode;
    if (user && code) {
      await queueJob(
        tx,
        'appleExchange',
        { userId: user.id, clientId, code },
        { attempts: EXCHANGE_ATTEMPTS },
      );
    }
    return user && startSession(tx, user, context.clock());
  });
  if (!session) throw appleRefused();
  await forgive();
  return session;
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
