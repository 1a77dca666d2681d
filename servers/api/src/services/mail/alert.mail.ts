import { changeOfEvent, worstFirst } from '@placard/domain';
import {
  describeChange,
  describeStanding,
  displayName,
  fullAddress,
  restaurantLink,
} from '@placard/messages';
import { loadAlertEvents } from '../../db/repositories/event.repository';
import type { Jobs } from '../../db/repositories/job.repository';
import { findUser } from '../../db/repositories/user.repository';
import { publicUrlOf } from '../../settings/settings.loader';
import type { Context } from '../context';
import { mailedLink, requireMailer } from './link.mail';
import { layOut } from './mail.layout';

/** One message about all of a member's favourites that one import changed. */
export async function mailAlert(context: Context, { userId, runId }: Jobs['mailAlert']) {
  const { db, catalog, settings } = context;
  const user = await findUser(db, 'id', userId);
  const events = await loadAlertEvents(db, runId, userId);
  if (!user?.email || events.length === 0) return;

  // The standing is today's, so that a delayed message says nothing better than the record.
  const snapshot = await catalog.after(runId);
  const news = [...new Set(events.map(event => event.restaurantId))]
    .flatMap(id => snapshot.findRestaurant(id) ?? [])
    .sort(worstFirst)
    .map(restaurant => {
      const changes = events
        .filter(event => event.restaurantId === restaurant.id)
        .map(changeOfEvent);
      return {
        heading: `${displayName(restaurant)}: ${changes.map(describeChange).join(', ')}`,
        lines: [fullAddress(restaurant), describeStanding(restaurant)],
        link: {
          label: 'See the reports',
          url: restaurantLink(publicUrlOf(settings), restaurant.id),
        },
      };
    });

  const unsubscribeUrl = await mailedLink(context, userId, 'unsubscribe');
  await requireMailer(context).send({
    to: user.email,
    subject: `${news[0]?.heading}${news.length > 1 ? `, and ${news.length - 1} more` : ''}`,
    unsubscribeUrl,
    ...layOut([
      ...news,
      {
        lines: ['You asked for alerts about your favorites.'],
        link: { label: 'Unsubscribe', url: unsubscribeUrl },
      },
    ]),
  });
}
