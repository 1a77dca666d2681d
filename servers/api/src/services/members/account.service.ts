import type { User } from '@placard/domain';
import { inTransaction } from '../../db/database';
import { listGrants } from '../../db/repositories/apple.repository';
import { unlinkFeedback } from '../../db/repositories/feedback.repository';
import { queueJob } from '../../db/repositories/job.repository';
import { spendToken } from '../../db/repositories/mailed-token.repository';
import { deleteUser, lockUser, setUserFlag } from '../../db/repositories/user.repository';
import { deadLink, invalid, notSetUp, Refusal } from '../../support/errors';
import type { Context } from '../context';
import { resetAlertStates } from './alert.service';
import { queueRevocation } from './apple.service';
import { spendMail } from './limit.service';
import { signInNeeded } from './session.service';

/** Turning alerts on for an unproved address mails it a confirmation link. */
export async function setAlerts(context: Context, client: string, member: User, enabled: boolean) {
  if (enabled && !context.mailer) throw notSetUp('Mail');
  if (enabled && !member.email)
    throw invalid('This account has no email address to send alerts to.');
  if (enabled && !member.emailConfirmed) {
    await spendMail(context, client, `confirm ${member.email}`);
    await queueJob(context.db, 'mailConfirmation', { userId: member.id });
  }
  if (enabled && !member.alerts)
    await resetAlertStates(context.db, context.catalog.snapshot, member.id);
  const user = await setUserFlag(context.db, member.id, 'alerts', enabled);
  if (!user) throw signInNeeded();
  return user;
}

/** Needs both the link and the session, or an address's owner could vouch for a stranger's account. */
export function confirmEmail({ db, clock, catalog }: Context, member: User, token: string) {
  return inTransaction(db, async tx => {
    const userId = await spendToken(tx, token, 'confirm', clock());
    if (!userId) throw deadLink();
    const user = userId === member.id && (await setUserFlag(tx, userId, 'email_confirmed', true));
    if (!user) throw new Refusal(400, 'INVALID_TOKEN', 'That link is for another account.');
    if (!member.emailConfirmed) await resetAlertStates(tx, catalog.snapshot, userId);
    return user;
  });
}

export function unsubscribe({ db, clock }: Context, token: string) {
  return inTransaction(db, async tx => {
    const userId = await spendToken(tx, token, 'unsubscribe', clock());
    if (!userId) throw deadLink();
    await setUserFlag(tx, userId, 'alerts', false);
  });
}

export function deleteAccount({ db }: Context, member: User) {
  return inTransaction(db, async tx => {
    await lockUser(tx, member.id);
    for (const grant of await listGrants(tx, member.id)) await queueRevocation(tx, grant);
    await unlinkFeedback(tx, member.id);
    await deleteUser(tx, member.id);
  });
}
