import {
  changesOf,
  countOf,
  type Favorite,
  MAX_FAVORITES,
  type Seen,
  seenOf,
  type User,
  worstFirst,
} from '@placard/domain';
import { inTransaction } from '../../db/database';
import * as favorites from '../../db/repositories/favorite.repository';
import { lockUser } from '../../db/repositories/user.repository';
import { Refusal } from '../../support/errors';
import { requireEntry } from '../catalog/restaurant.service';
import type { Context } from '../context';
import { signInNeeded } from './session.service';

/** Changed ones first, the worst of those on top; then the most recently saved. */
export async function listFavorites({ db, catalog }: Context, member: User): Promise<Favorite[]> {
  const stored = await favorites.selectFavorites(db, member.id);
  return stored
    .flatMap(row => {
      // For a moment after an import, another replica can know a restaurant that this one does not.
      const restaurant = catalog.snapshot.entries.get(row.restaurantId)?.restaurant;
      if (!restaurant) return [];
      const favorite = { restaurant, changed: false, ...row };
      favorite.changed = changesOf(favorite).length > 0;
      return favorite;
    })
    .sort(
      (a, b) =>
        Number(b.changed) - Number(a.changed) ||
        (a.changed ? worstFirst(a.restaurant, b.restaurant) : 0),
    );
}

export function saveFavorite({ db, catalog }: Context, member: User, restaurantId: string) {
  const { restaurant } = requireEntry(catalog.snapshot, restaurantId);
  return inTransaction(db, async tx => {
    if (!(await lockUser(tx, member.id))) throw signInNeeded();
    await favorites.insertFavorite(tx, member.id, restaurantId, seenOf(restaurant));
    if ((await favorites.countFavorites(tx, member.id)) > MAX_FAVORITES) {
      const message = `You can save ${countOf(MAX_FAVORITES, 'restaurant')}. Remove one to make room.`;
      throw new Refusal(409, 'TOO_MANY_FAVORITES', message);
    }
  });
}

export function removeFavorite({ db }: Context, member: User, restaurantId: string) {
  return favorites.deleteFavorite(db, member.id, restaurantId);
}

export function markSeen(
  { db, catalog }: Context,
  member: User,
  restaurantId: string,
  shown: Seen,
) {
  const current = seenOf(requireEntry(catalog.snapshot, restaurantId).restaurant);
  // A caller that sends only the grade and status saw the rest as it is, if those two are current.
  const isCurrent = shown.grade === current.grade && shown.status === current.status;
  const closedDate = shown.status === current.status ? current.closedDate : null;
  const seen = { listed: isCurrent ? current.listed : true, closedDate, ...shown };
  return favorites.updateSeen(db, member.id, restaurantId, seen);
}
