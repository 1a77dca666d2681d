import { addDays, type CalendarDate, cityDate, MAX_INSPECTION_AGE_DAYS } from '@placard/domain';
import type { Connection } from '../../db/database';
import { insertEvents, updateInspectionIds } from '../../db/repositories/event.repository';
import * as inspections from '../../db/repositories/inspection.repository';
import * as restaurants from '../../db/repositories/restaurant.repository';
import { createLossGuard, type LossGuard } from './check.step';
import type { CollectedCity } from './collect.step';
import { type DerivedRestaurant, deriveRestaurant, restoreMissingRows } from './derive.step';
import { diffFirstHistory, diffHistory } from './diff.step';

const BATCH_SIZE = 1000;

interface Run {
  runId: number;
  now: Date;
  /** Without these, no loss is refused. */
  guardedDates?: { storedDate: CalendarDate | null; publishedDate: CalendarDate | null };
}

async function prepareGuard(
  tx: Connection,
  { now, guardedDates }: Run,
  restaurantCount: number,
  goneIds: string[],
) {
  if (!guardedDates) return undefined;
  const firstRecentDate = addDays(
    guardedDates.publishedDate ?? cityDate(now),
    -MAX_INSPECTION_AGE_DAYS,
  );
  const recentInspectionCount = await inspections.countListedInspections(
    tx,
    firstRecentDate,
    goneIds,
  );
  const guard = createLossGuard({
    ...guardedDates,
    restaurantCount,
    firstRecentDate,
    recentInspectionCount,
  });
  guard.checkGoneCount(goneIds.length);
  return guard;
}

function createPlanner(city: CollectedCity, today: CalendarDate, guard: LossGuard | undefined) {
  return function planWrites(
    published: DerivedRestaurant,
    stored: restaurants.StoredRestaurant | undefined,
  ) {
    if (!stored) return { restaurant: published, diff: diffFirstHistory(published.history, today) };
    const isIncomplete = city.hasUnreadableRow(stored.identity.id, stored.identity.name);
    const restaurant = isIncomplete ? restoreMissingRows(published, stored.history) : published;
    if (stored.listed) guard?.checkRestaurant(restaurant, stored);
    return { restaurant, diff: diffHistory(restaurant.history, stored, today) };
  };
}

type Planner = ReturnType<typeof createPlanner>;

/** Returns the number of events written. */
async function writeBatch(
  tx: Connection,
  { runId, now }: Run,
  batch: DerivedRestaurant[],
  planWrites: Planner,
) {
  const storedById = await restaurants.loadRestaurants(
    tx,
    batch.map(({ identity }) => identity.id),
  );
  const plans = batch.map(published =>
    planWrites(published, storedById.get(published.identity.id)),
  );
  const diffs = plans.map(({ diff }) => diff);
  const updatedAt = now.toISOString();
  const records = plans.map(({ restaurant: { identity, fingerprint }, diff: { lastLetter } }) => ({
    identity,
    fingerprint,
    lastLetter,
    updatedAt,
    runId,
  }));
  const events = plans.flatMap(({ restaurant, diff }) =>
    diff.events.map(event => ({ restaurantId: restaurant.identity.id, ...event })),
  );

  await restaurants.insertRestaurants(
    tx,
    records.filter(({ identity }) => !storedById.has(identity.id)),
  );
  await restaurants.updateRestaurants(
    tx,
    records.filter(({ identity }) => storedById.has(identity.id)),
  );
  await inspections.hideInspections(
    tx,
    diffs.flatMap(diff => diff.hiddenIds),
    cityDate(now),
  );
  await inspections.deleteInspections(
    tx,
    diffs.flatMap(diff => diff.deletedIds),
  );
  await inspections.insertInspections(
    tx,
    diffs.flatMap(diff => diff.inserted),
  );
  await updateInspectionIds(
    tx,
    diffs.flatMap(diff => diff.idChanges),
  );
  await insertEvents(tx, runId, events);
  return events.length;
}

/** Writes what differs from the database, and nothing else. Requires a transaction. */
export async function applyCity(tx: Connection, city: CollectedCity, run: Run) {
  // Compiling these queries takes longer than running them.
  await tx.query('SET LOCAL jit = off');
  const summaries = await restaurants.loadSummaries(tx);
  const listed = [...summaries.values()].filter(summary => summary.listed);
  const publishedIds = new Set(city.restaurants.map(({ identity }) => identity.id));
  const goneIds = listed
    .filter(({ id, name }) => !publishedIds.has(id) && !city.hasUnreadableRow(id, name))
    .map(({ id }) => id);
  const guard = await prepareGuard(tx, run, listed.length, goneIds);
  const planWrites = createPlanner(city, cityDate(run.now), guard);

  const counts = { added: 0, changed: 0, unlisted: goneIds.length, events: 0 };
  const batch: DerivedRestaurant[] = [];
  for (const published of city.restaurants) {
    const restaurant = deriveRestaurant(published);
    const summary = summaries.get(restaurant.identity.id);
    if (summary?.listed && summary.fingerprint === restaurant.fingerprint) continue;
    counts[summary ? 'changed' : 'added']++;
    if (batch.push(restaurant) === BATCH_SIZE)
      counts.events += await writeBatch(tx, run, batch.splice(0), planWrites);
  }
  counts.events += await writeBatch(tx, run, batch, planWrites);
  await inspections.addDescriptions(tx, city.descriptions, run.runId);
  await restaurants.unlistRestaurants(tx, goneIds, run.now, run.runId);
  return counts;
}
