import { emailProblem, type NewPassword, normalizeEmail, passwordProblem } from '@placard/domain';
import { inTransaction } from '../../db/database';
import { queueJob } from '../../db/repositories/job.repository';
import * as tokens from '../../db/repositories/mailed-token.repository';
import { deleteUserSessions } from '../../db/repositories/session.repository';
import { resetPassword } from '../../db/repositories/user.repository';
import { deadLink, notSetUp, requireValid } from '../../support/errors';
import type { Context } from '../context';
import { consumeRateLimits, trustClient } from './limit.service';
import { hashPassword } from './password.service';

/** The job looks the address up, so the answer and its timing are the same for an unknown one. */
export async function requestReset(context: Context, client: string, address: string) {
  if (!context.mailer) throw notSetUp('Mail');
  requireValid(emailProblem(address));
  const email = normalizeEmail(address);
  await consumeRateLimits(context, { mailsPerClient: client, mailsPerAccount: `reset ${email}` });
  await queueJob(context.db, 'mailReset', { email });
}

export async function checkResetToken({ db, clock }: Context, token: string) {
  if (!(await tokens.findTokenOwner(db, token, 'reset', clock()))) throw deadLink();
}

export async function confirmReset(
  context: Context,
  client: string,
  { token, password }: NewPassword,
) {
  const { db, clock } = context;
  requireValid(passwordProblem(password));
  await checkResetToken(context, token);
  const passwordHash = await hashPassword(context, `${client} trusted`, password);

  const user = await inTransaction(db, async tx => {
    const userId = await tokens.consumeToken(tx, token, 'reset', clock());
    if (!userId) return undefined;
    const updated = await resetPassword(tx, userId, passwordHash);
    await deleteUserSessions(tx, userId);
    await tokens.deleteUserTokens(tx, userId, 'reset');
    return updated;
  });
  if (!user?.email) throw deadLink();
  await trustClient(context, client, user.email);
}
