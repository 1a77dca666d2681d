import { findUser, setUserFlag } from '@placard/api/db/repositories/user.repository';
import type { Context } from '@placard/api/services/context';
import { saveFavorite } from '@placard/api/services/members/favorite.service';
import { addDays, cityDate } from '@placard/domain';
import { TEST_LOGIN } from '../logins';
import { WEB_URL } from '../options';
import { findNewsExamples } from './news';

/**
 * Saves one restaurant for each kind of the next day's news as a favorite of the test login.
 * Call it before that day's import. Returns a report for the terminal.
 */
export async function saveNextDayFavorites(context: Context): Promise<string> {
  const { db, clock, catalog } = context;
  const user = await findUser(db, 'email', TEST_LOGIN.email);
  if (!user) return 'The test login was deleted. Restart `npm run dev` to create it again.';
  // Only the first time, so that alerts stay off once they are turned off in the app.
  if (!user.emailConfirmed) {
    await setUserFlag(db, user.id, 'email_confirmed', true);
    await setUserFlag(db, user.id, 'alerts', true);
  }

  const lines = [`News among the favorites of ${TEST_LOGIN.email}:`];
  for (const [kind, { camis, dba }] of findNewsExamples(addDays(cityDate(clock()), 1))) {
    // A database that is several days behind lacks the newest restaurants.
    if (!catalog.snapshot.findRestaurant(camis)) continue;
    await saveFavorite(context, user, camis);
    lines.push(`  ${kind.padEnd(21)}${WEB_URL}/r/${camis}  ${dba}`);
  }
  return [...lines, `Alert mail: ${WEB_URL}/dev/inbox`].join('\n');
}
