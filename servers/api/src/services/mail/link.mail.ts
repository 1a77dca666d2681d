import type { Jobs } from '../../db/repositories/job.repository';
import { TOKEN_LIFETIMES } from '../../db/repositories/mailed-token.repository';
import { findUser } from '../../db/repositories/user.repository';
import type { Context } from '../context';
import { renderMail } from './mail.layout';
import { sendWithToken } from './mail.sender';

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
  if (!user || user.emailConfirmed) return;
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
