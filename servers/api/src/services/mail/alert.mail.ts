import {
  type Alert,
  compareBySeverity,
  getStanding,
  type Listing,
  type User,
} from '@placard/domain';
import { describeAlert, formatAlertHeading, fullAddress, restaurantLink } from '@placard/messages';
import { getPublicUrl } from '../../settings/settings.loader';
import type { Context } from '../context';
import { renderMail } from './mail.layout';
import { sendWithToken } from './mail.sender';

export function sendAlertMail(
  context: Context,
  user: User,
  news: (Alert & { restaurant: Listing })[],
) {
  const sections = news
    .toSorted(
      (a, b) =>
        compareBySeverity(a.restaurant, b.restaurant) || b.changes.length - a.changes.length,
    )
    .map(({ restaurant, ...alert }) => ({
      standing: getStanding(restaurant),
      heading: formatAlertHeading(restaurant, alert),
      caption: fullAddress(restaurant),
      lines: describeAlert(restaurant, alert),
      link: {
        label: 'See the reports',
        url: restaurantLink(getPublicUrl(context.settings), restaurant.id),
      },
    }));
  const { heading } = sections[0]!;

  return sendWithToken(context, user, 'unsubscribe', unsubscribeUrl => ({
    subject: sections.length > 1 ? `${heading}, and ${sections.length - 1} more` : heading,
    unsubscribeUrl,
    ...renderMail(sections, {
      lines: ['You asked for alerts about your favorites.'],
      link: { label: 'Unsubscribe', url: unsubscribeUrl },
    }),
  }));
}
