import { PAGES } from '@placard/domain';
import type { Jobs } from '../../db/repositories/job.repository';
import { TOKEN_LIFETIMES } from '../../db/repositories/mailed-token.repository';
import { findUser } from '../../db/repositories/user.repository';
import { getPublicUrl } from '../../settings/settings.loader';
import type { Context } from '../context';
import { renderMail } from './mail.layout';
import { requireMailer, sendWithToken } from './mail.sender';

export async function sendResetMail(context: Context, { email }: Jobs['mailReset']) {
  const user = await findUser(context.db, 'email', email);
  if (!user) return;
  const subject = 'Reset your Placard password';
  await sendWithToken(context, user, 'reset', url => ({
    subject,
    ...renderMail(
      [
        {
          heading: subject,
          lines: [`This link works once, for ${TOKEN_LIFETIMES.reset}.`],
          link: { label: 'Choose a new password', url },
        },
      ],
      { lines: ['If you did not ask for it, you can ignore this message.'] },
    ),
  }));
}

export async function sendConfirmationMail(context: Context, { userId }: Jobs['mailConfirmation']) {
  const user = await findUser(context.db, 'id', userId);
  if (!user?.alerts || user.emailConfirmed) return;
  const subject = 'Confirm your address for Placard alerts';
  const lines = [
    'Confirm this address, and we will write when a favorite is closed, reopened or regraded, or has a poor inspection.',
    `The link works for ${TOKEN_LIFETIMES.confirm}, while you are signed in.`,
  ];
  await sendWithToken(context, user, 'confirm', url => ({
    subject,
    ...renderMail([{ heading: subject, lines, link: { label: 'Confirm my address', url } }], {
      lines: ['If you did not ask for alerts, you can ignore this message.'],
    }),
  }));
}

export async function sendPasswordRemovedMail(
  context: Context,
  { userId }: Jobs['mailPasswordRemoved'],
) {
  const user = await findUser(context.db, 'id', userId);
  if (!user?.email) return;
  const subject = 'Your Placard password was removed';
  const lines = [
    'You signed in with Apple to an account whose address was never confirmed. In case someone else made that account, we removed its password, signed out its other devices and turned its alerts off.',
    'Sign in with Apple keeps working. To log in with a password too, set a new one.',
  ];
  const link = {
    label: 'Set a password',
    url: getPublicUrl(context.settings) + PAGES.forgotPassword,
  };
  await requireMailer(context).send({
    to: user.email,
    subject,
    ...renderMail([{ heading: subject, lines, link }], {
      lines: ['Your favorites are unchanged.'],
    }),
  });
}
