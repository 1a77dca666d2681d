import {
  addDays,
  type Alert,
  type AlertState,
  type AlertSubject,
  cityDate,
  deriveStanding,
  findAlert,
  getAlertState,
  newestFirst,
  type RestaurantDetail,
} from '@placard/domain';
import { PermanentMailError } from '../../clients/mail.client';
import { inTransaction, type Queryable } from '../../db/database';
import * as alerts from '../../db/repositories/alert.repository';
import { selectFavorites } from '../../db/repositories/favorite.repository';
import { findLastGoodRun } from '../../db/repositories/import-run.repository';
import { loadHiddenInspections } from '../../db/repositories/inspection.repository';
import type { Jobs } from '../../db/repositories/job.repository';
import { findUser } from '../../db/repositories/user.repository';
import type { Snapshot } from '../catalog/snapshot.loader';
import type { Context } from '../context';
import { sendAlertMail } from '../mail/alert.mail';

/** Rows that leave the city's data often return, so a removal becomes news only after this long. */
export const REMOVAL_GRACE_DAYS = 3;

/** True if `restaurant` would have no news, had nothing left the data within the grace period. */
async function isCausedByRemoval(
  db: Queryable,
  state: AlertState,
  restaurant: RestaurantDetail,
  now: Date,
) {
  const cutoffDate = addDays(cityDate(now), -REMOVAL_GRACE_DAYS);
  if (!restaurant.listed) return cityDate(new Date(restaurant.updatedAt)) > cutoffDate;
  const hidden = await loadHiddenInspections(db, restaurant.id, cutoffDate);
  const standing = deriveStanding([...restaurant.inspections, ...hidden].sort(newestFirst));
  return findAlert(state, { ...restaurant, ...standing }) === null;
}

async function comparePendingAlerts(tx: Queryable, userId: string, snapshot: Snapshot, now: Date) {
  const results: (alerts.AlertRecord & { restaurant: AlertSubject; alert: Alert | null })[] = [];
  for (const { restaurantId, state } of await alerts.loadPendingAlerts(tx, userId)) {
    const restaurant = snapshot.findDetail(restaurantId);
    if (!restaurant) continue;
    const alert = findAlert(state, restaurant);
    // A skipped favorite stays pending, so each later import queues it again.
    if (alert && (await isCausedByRemoval(tx, state, restaurant, now))) continue;
    results.push({ restaurantId, state, restaurant, alert });
  }
  return results;
}

/** Sends one mail about how the member's favorites differ now from what the member was last told. */
export function sendAlerts(context: Context, { userId }: Jobs['mailAlert']) {
  return inTransaction(context.db, async tx => {
    await alerts.lockAlerts(tx, userId);
    const user = await findUser(tx, 'id', userId);
    if (!user?.alerts || !user.emailConfirmed) return;

    const snapshot = await context.catalog.waitForRun((await findLastGoodRun(tx))?.id ?? 0);
    const results = await comparePendingAlerts(tx, userId, snapshot, context.clock());
    const news = results.flatMap(({ restaurant, alert }) =>
      alert ? { restaurant, ...alert } : [],
    );
    let records = results.map(({ restaurantId, restaurant, state }) => ({
      restaurantId,
      state: getAlertState(restaurant, state),
    }));
    try {
      if (news.length > 0) await sendAlertMail(context, user, news);
    } catch (error) {
      if (!(error instanceof PermanentMailError)) throw error;
      context.log.warn(error.message);
      // The member was not told, so the next mail covers these changes too.
      records = results.map(({ restaurantId, state }) => ({ restaurantId, state }));
    }
    await alerts.updateAlertStates(tx, userId, snapshot.runId, records);
  });
}

/** Makes the present the starting point, so that what changed while alerts were off is not mailed. */
export async function resetAlertStates(db: Queryable, snapshot: Snapshot, userId: string) {
  const records = (await selectFavorites(db, userId)).flatMap(({ restaurantId }) => {
    const restaurant = snapshot.findDetail(restaurantId);
    return restaurant ? { restaurantId, state: getAlertState(restaurant) } : [];
  });
  await alerts.updateAlertStates(db, userId, snapshot.runId, records);
}
