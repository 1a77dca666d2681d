import {
  type Favorite,
  getAlertState,
  getSeenState,
  MAX_FAVORITES,
  rankFavorites,
  type Seen,
  type User,
} from '@placard/domain';
import { inTransaction } from '../../db/database';
import * as favorites from '../../db/repositories/favorite.repository';
import { lockUser } from '../../db/repositories/user.repository';
import { createError, requireFound } from '../../support/errors';
import type { Context } from '../context';

/** Those that need attention come first, then the most recently saved. */
export async function listFavorites({ db, catalog }: Context, member: User): Promise<Favorite[]> {
  const stored = await favorites.selectFavorites(db, member.id);
  return rankFavorites(
    stored.flatMap(row => {
      // For a moment after an import, another replica can know a restaurant that this one does not.
      const restaurant = catalog.snapshot.findRestaurant(row.restaurantId);
      return restaurant ? { restaurant, ...row } : [];
    }),
  );
}

export function saveFavorite({ db, catalog }: Context, member: User, restaurantId: string) {
  const { findDetail, runId } = catalog.snapshot;
  const restaurant = requireFound(findDetail(restaurantId), 'restaurant');
  return inTransaction(db, async tx => {
    if (!(await lockUser(tx, member.id))) throw createError('signInRequired');
    await favorites.insertFavorite(tx, member.id, restaurantId, getAlertState(restaurant), runId);
    if ((await favorites.countFavorites(tx, member.id)) > MAX_FAVORITES) {
      throw createError('tooManyFavorites');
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
  const current = getSeenState(
    requireFound(catalog.snapshot.findRestaurant(restaurantId), 'restaurant'),
  );
  // A caller that sends only the grade and status saw the rest as it is, if those two are current.
  const isCurrent = shown.grade === current.grade && shown.status === current.status;
  const closedDate = shown.status === current.status ? current.closedDate : null;
  const defaults = isCurrent ? current : { listed: true, closedDate, inspectionDate: null };
  const seen = { ...defaults, ...shown };
  return favorites.updateSeen(db, member.id, restaurantId, seen);
}
