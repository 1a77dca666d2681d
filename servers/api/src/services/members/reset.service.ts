import {
  validateEmail,
  type NewPassword,
  type ResetRequest,
  normalizeEmail,
  validatePassword,
} from '@placard/domain';
import { inTransaction } from '../../db/database';
import { queueJob } from '../../db/repositories/job.repository';
import * as tokens from '../../db/repositories/mailed-token.repository';
import { deleteUserSessions } from '../../db/repositories/session.repository';
import { resetPassword } from '../../db/repositories/user.repository';
import { createError, requireValid } from '../../support/errors';
import type { Context } from '../context';
import { consumeRateLimits, trustClient } from './limit.service';
import { hashPassword } from './password.service';

/** The job looks the address up, so the answer and its timing are the same for an unknown one. */
export async function requestReset(
  context: Context,
  client: string,
  { email: address, language }: ResetRequest,
) {
  if (!context.mailer) throw createError('mailNotConfigured');
  requireValid(validateEmail(address));
  const email = normalizeEmail(address);
  await consumeRateLimits(context, { mailsPerClient: client, mailsPerAccount: `reset ${email}` });
  await queueJob(context.db, 'mailReset', { email, language });
}

export async function checkResetToken({ db, clock }: Context, token: string) {
  if (!(await tokens.findTokenOwner(db, token, 'reset', clock()))) throw createError('expiredLink');
}

export async function confirmReset(
  context: Context,
  client: string,
  { token, password }: NewPassword,
) {
  const { db, clock } = context;
  requireValid(validatePassword(password));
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
  if (!user?.email) throw createError('expiredLink');
  await trustClient(context, client, user.email);
}
