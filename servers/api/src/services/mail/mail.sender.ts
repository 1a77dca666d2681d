import { PAGES, type User } from '@placard/domain';
import type { Mail } from '../../clients/mail.client';
import {
  issueToken,
  consumeToken,
  type TokenPurpose,
} from '../../db/repositories/mailed-token.repository';
import { getPublicUrl } from '../../settings/settings.loader';
import { createError } from '../../support/errors';
import type { Context } from '../context';

const LINK_PAGES: Record<TokenPurpose, string> = {
  reset: PAGES.resetPassword,
  confirm: PAGES.confirmEmail,
  unsubscribe: PAGES.unsubscribe,
};

export function requireMailer({ mailer }: Context) {
  if (!mailer) throw createError('mailNotConfigured');
  return mailer;
}

/**
 * Sends the mail that `buildMail` forms around a link with a new token. The token is issued here so
 * that it never waits in the queue, and is deleted if sending fails.
 */
export async function sendWithToken(
  context: Context,
  { id, email }: User,
  purpose: TokenPurpose,
  buildMail: (url: string) => Omit<Mail, 'to'>,
) {
  if (!email) return;
  const { db, clock, settings } = context;
  const token = await issueToken(db, id, purpose, clock());
  try {
    const url = `${getPublicUrl(settings)}${LINK_PAGES[purpose]}?token=${token}`;
    await requireMailer(context).send({ to: email, ...buildMail(url) });
  } catch (error) {
    await consumeToken(db, token, purpose, clock());
    throw error;
  }
}
