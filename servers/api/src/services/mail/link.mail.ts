import { PAGES } from '@placard/domain';
import type { Jobs } from '../../db/repositories/job.repository';
import { TOKEN_LIFETIME_MINUTES } from '../../db/repositories/mailed-token.repository';
import { findUser } from '../../db/repositories/user.repository';
import { getPublicUrl } from '../../settings/settings.loader';
import { TRANSLATORS } from '../../support/translators';
import type { Context } from '../context';
import { renderMail } from './mail.layout';
import { requireMailer, sendWithToken } from './mail.sender';

export async function sendResetMail(context: Context, request: Jobs['mailReset']) {
  const user = await findUser(context.db, 'email', request.email);
  if (!user) return;
  const language = request.language ?? user.language;
  const t = TRANSLATORS[language];
  const subject = t('mail.reset.subject');
  const lines = [t('mail.reset.lifetime', { minutes: TOKEN_LIFETIME_MINUTES.reset })];
  await sendWithToken(context, user, 'reset', url => ({
    subject,
    ...renderMail(
      language,
      [{ heading: subject, lines, link: { label: t('mail.reset.link'), url } }],
      { lines: [t('mail.reset.footer')] },
    ),
  }));
}

export async function sendConfirmationMail(context: Context, { userId }: Jobs['mailConfirmation']) {
  const user = await findUser(context.db, 'id', userId);
  if (!user?.alerts || user.emailConfirmed) return;
  const t = TRANSLATORS[user.language];
  const subject = t('mail.confirm.subject');
  const lines = [
    t('mail.confirm.body'),
    t('mail.confirm.lifetime', { hours: TOKEN_LIFETIME_MINUTES.confirm / 60 }),
  ];
  await sendWithToken(context, user, 'confirm', url => ({
    subject,
    ...renderMail(
      user.language,
      [{ heading: subject, lines, link: { label: t('mail.confirm.link'), url } }],
      { lines: [t('mail.confirm.footer')] },
    ),
  }));
}

export async function sendPasswordRemovedMail(
  context: Context,
  { userId }: Jobs['mailPasswordRemoved'],
) {
  const user = await findUser(context.db, 'id', userId);
  if (!user?.email) return;
  const t = TRANSLATORS[user.language];
  const subject = t('mail.passwordRemoved.subject');
  const lines = [t('mail.passwordRemoved.cause'), t('mail.passwordRemoved.remedy')];
  const link = {
    label: t('mail.passwordRemoved.link'),
    url: getPublicUrl(context.settings) + PAGES.forgotPassword,
  };
  await requireMailer(context).send({
    to: user.email,
    subject,
    ...renderMail(user.language, [{ heading: subject, lines, link }], {
      lines: [t('mail.passwordRemoved.footer')],
    }),
  });
}
