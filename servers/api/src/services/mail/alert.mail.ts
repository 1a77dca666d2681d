import {
  type Alert,
  compareBySeverity,
  getStanding,
  type Listing,
  type User,
} from '@placard/domain';
import {
  describeAlert,
  formatAlertHeading,
  formatFullAddress,
  buildRestaurantLink,
} from '@placard/messages';
import { getPublicUrl } from '../../settings/settings.loader';
import { TRANSLATORS } from '../../support/translators';
import type { Context } from '../context';
import { renderMail } from './mail.layout';
import { sendWithToken } from './mail.sender';

export function sendAlertMail(
  context: Context,
  user: User,
  news: (Alert & { restaurant: Listing })[],
) {
  const t = TRANSLATORS[user.language];
  const sections = news
    .toSorted(
      (a, b) =>
        compareBySeverity(a.restaurant, b.restaurant) || b.changes.length - a.changes.length,
    )
    .map(({ restaurant, ...alert }) => ({
      standing: getStanding(restaurant),
      heading: formatAlertHeading(t, restaurant, alert),
      caption: formatFullAddress(t, restaurant),
      lines: describeAlert(t, restaurant, alert),
      link: {
        label: t('mail.alert.link'),
        url: buildRestaurantLink(getPublicUrl(context.settings), restaurant.id),
      },
    }));
  const { heading } = sections[0]!;

  return sendWithToken(context, user, 'unsubscribe', unsubscribeUrl => ({
    subject:
      sections.length > 1
        ? t('mail.alert.subjectWithMore', { heading, count: sections.length - 1 })
        : heading,
    unsubscribeUrl,
    ...renderMail(user.language, sections, {
      lines: [t('mail.alert.reason')],
      link: { label: t('mail.alert.unsubscribe'), url: unsubscribeUrl },
    }),
  }));
}
