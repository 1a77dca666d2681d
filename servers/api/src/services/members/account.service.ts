import { DAY_MS, type Language, type User } from '@placard/domain';
import { inTransaction } from '../../db/database';
import { listGrants } from '../../db/repositories/apple.repository';
import { openCounters } from '../../db/repositories/counter.repository';
import { unlinkFeedback } from '../../db/repositories/feedback.repository';
import { queueJob } from '../../db/repositories/job.repository';
import {
  consumeToken,
  deleteUserTokens,
  findTokenOwner,
} from '../../db/repositories/mailed-token.repository';
import {
  deleteUser,
  lockUser,
  setUserFlag,
  updateLanguage,
} from '../../db/repositories/user.repository';
import { createError } from '../../support/errors';
import { sha256 } from '../../support/secrets';
import type { Context } from '../context';
import { resetAlertStates } from './alert.service';
import { queueRevocation } from './apple.service';
import { consumeRateLimits } from './limit.service';
import { findMember } from './session.service';

/** Turning alerts on for an unproved address mails it a confirmation link. */
export async function setAlerts(context: Context, client: string, member: User, enabled: boolean) {
  if (enabled && !context.mailer) throw createError('mailNotConfigured');
  if (enabled && !member.email) throw createError('noEmail');
  const needsConfirmation = enabled && !member.emailConfirmed;
  if (needsConfirmation) {
    await consumeRateLimits(context, {
      mailsPerClient: client,
      mailsPerAccount: `confirm ${member.email}`,
    });
  }
  if (enabled && !member.alerts)
    await resetAlertStates(context.db, context.catalog.snapshot, member.id);
  // An earlier confirmation link would turn alerts on again.
  if (!enabled) await deleteUserTokens(context.db, member.id, 'confirm');
  const user = await setUserFlag(context.db, member.id, 'alerts', enabled);
  if (!user) throw createError('signInRequired');
  if (needsConfirmation) await queueJob(context.db, 'mailConfirmation', { userId: member.id });
  return user;
}

export async function setLanguage({ db }: Context, member: User, language: Language) {
  const user = await updateLanguage(db, member.id, language);
  if (!user) throw createError('signInRequired');
  return user;
}

/** Needs both the link and the session, or an address's owner could vouch for a stranger's account. */
export function confirmEmail({ db, clock, catalog }: Context, member: User, token: string) {
  return inTransaction(db, async tx => {
    const userId = await consumeToken(tx, token, 'confirm', clock());
    if (!userId) throw createError('expiredLink');
    if (userId !== member.id) throw createError('otherAccountLink');
    if (!member.emailConfirmed || !member.alerts)
      await resetAlertStates(tx, catalog.snapshot, userId);
    await setUserFlag(tx, userId, 'email_confirmed', true);
    // A password reset or a first Apple sign-in since the link was sent has turned alerts off.
    return (await setUserFlag(tx, userId, 'alerts', true))!;
  });
}

/** The token stays valid, so the link works every time. */
export async function unsubscribe({ db, clock }: Context, token: string) {
  const userId = await findTokenOwner(db, token, 'unsubscribe', clock());
  if (!userId) throw createError('expiredLink');
  await setUserFlag(db, userId, 'alerts', false);
}

/** A repeat within a day gets its own error code, so a caller that lost the reply learns the result. */
export async function deleteAccount(context: Context, sessionToken: string | null) {
  const deletions = openCounters(context.db, 'deletion', 1, DAY_MS / 1000);
  const tokenHash = sha256(sessionToken ?? '');
  const member = await findMember(context, sessionToken);
  if (!member) {
    if (!(await deletions.get(tokenHash))) throw createError('signInRequired');
    throw createError('accountDeleted');
  }
  await inTransaction(context.db, async tx => {
    await lockUser(tx, member.id);
    for (const grant of await listGrants(tx, member.id)) await queueRevocation(tx, grant);
    await unlinkFeedback(tx, member.id);
    await deleteUser(tx, member.id);
  });
  await deletions.penalty(tokenHash);
}
