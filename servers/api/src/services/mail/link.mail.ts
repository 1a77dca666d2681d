import { PAGES } from '@placard/domain';
import type { Jobs } from '../../db/repositories/job.repository';
import {
  issueToken,
  TOKEN_LIFETIMES,
  type TokenPurpose,
} from '../../db/repositories/mailed-token.repository';
import { findUser } from '../../db/repositories/user.repository';
import { publicUrlOf } from '../../settings/settings.loader';
import { notSetUp } from '../../support/errors';
import type { Context } from '../context';
import { layOut } from './mail.layout';

const LINK_PAGES: Record<TokenPurpose, string> = {
  reset: PAGES.resetPassword,
  confirm: PAGES.confirmEmail,
  unsubscribe: PAGES.unsubscribe,
};

export function requireMailer({ mailer }: Context) {
  if (!mailer) throw notSetUp('Mail');
  return mailer;
}

/** The token is made as the mail is sent, so it never waits in the queue and its time starts now. */
export async function mailedLink(
  { db, clock, settings }: Context,
  userId: string,
  purpose: TokenPurpose,
) {
  const token = await issueToken(db, userId, purpose, clock());
  return `${publicUrlOf(settings)}${LINK_PAGES[purpose]}?token=${token}`;
}

export async function mailReset(context: Context, { email }: Jobs['mailReset']) {
  const user = await findUser(context.db, 'email', email);
  if (!user) return;
  const url = await mailedLink(context, user.id, 'reset');
  await requireMailer(context).send({
    to: email,
    subject: 'Reset your Placard password',
    ...layOut([
      {
        lines: [`This link works once, for ${TOKEN_LIFETIMES.reset}.`],
        link: { label: 'Choose a new password', url },
      },
      { lines: ['If you did not ask for it, you can ignore this message.'] },
    ]),
  });
}

export async function mailConfirmation(context: Context, { userId }: Jobs['mailConfirmation']) {
  const user = await findUser(context.db, 'id', userId);
  if (!user?.email || user.emailConfirmed) return;
  const url = await mailedLink(context, userId, 'confirm');
  await requireMailer(context).send({
    to: user.email,
    subject: 'Confirm your address for Placard alerts',
    ...layOut([
      {
        lines: [
          'Confirm this address, and we will write when a favorite is closed, reopened or regraded.',
          `The link works for ${TOKEN_LIFETIMES.confirm}, while you are signed in.`,
        ],
        link: { label: 'Confirm my address', url },
      },
      { lines: ['If you did not ask for alerts, you can ignore this message.'] },
    ]),
  });
}
