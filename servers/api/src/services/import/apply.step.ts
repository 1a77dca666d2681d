import { cityDate, deriveEvents } from '@placard/domain';
import type { Connection } from '../../db/database';
import { insertEvents } from '../../db/repositories/event.repository';
import { addDescriptions, replaceInspections } from '../../db/repositories/inspection.repository';
import * as restaurants from '../../db/repositories/restaurant.repository';
import type { CollectedCity } from './collect.step';
import { type DerivedRestaurant, deriveRestaurant } from './derive.step';
import { diffInspections } from './diff.step';

const BATCH_SIZE = 1000;

async function writeBatch(
  tx: Connection,
  batch: DerivedRestaurant[],
  existingIds: string[],
  runId: number,
  now: Date,
) {
  const [today, updatedAt] = [cityDate(now), now.toISOString()];
  const allHeld = await restaurants.loadHeld(tx, existingIds);

  const plans = batch.map(({ listing, history, fingerprint }) => {
    const held = allHeld.get(listing.id) ?? { history: [], lastLetter: null };
    const { events, lastLetter } = deriveEvents(history, held, today);
    return {
      record: { listing, lastLetter, fingerprint, updatedAt, runId },
      events: events.map(event => ({ restaurantId: listing.id, ...event })),
      inspections: diffInspections(history, held.history, today),
    };
  });

  const records = plans.map(plan => plan.record);
  const events = plans.flatMap(plan => plan.events);
  await restaurants.insertRestaurants(
    tx,
    records.filter(({ listing }) => !allHeld.has(listing.id)),
  );
  await restaurants.updateRestaurants(
    tx,
    records.filter(({ listing }) => allHeld.has(listing.id)),
  );
  await replaceInspections(
    tx,
    plans.flatMap(plan => plan.inspections.staleIds),
    plans.flatMap(plan => plan.inspections.fresh),
  );
  await insertEvents(tx, runId, events);
  return events.length;
}

/** Writes what differs from the database, and nothing else. Call it inside a transaction. */
export async function applyCity(
  tx: Connection,
  { groups, incomplete }: CollectedCity,
  runId: number,
  now: Date,
) {
  const fingerprints = await restaurants.loadFingerprints(tx);
  const counts = { added: 0, changed: 0, unlisted: 0, events: 0 };
  await addDescriptions(tx, groups.descriptions, runId);

  const batch: DerivedRestaurant[] = [];
  async function flushBatch() {
    const existingIds = batch.map(({ listing }) => listing.id).filter(id => fingerprints.has(id));
    counts.events += await writeBatch(tx, batch.splice(0), existingIds, runId, now);
  }
  for (const group of groups.restaurants.values()) {
    if (incomplete.has(group.id)) continue;
    const derived = deriveRestaurant(group);
    if (derived.fingerprint === fingerprints.get(group.id)) continue;
    counts[fingerprints.has(group.id) ? 'changed' : 'added']++;
    if (batch.push(derived) === BATCH_SIZE) await flushBatch();
  }
  await flushBatch();

  const vanished = [...fingerprints.keys()].filter(
    id => !groups.restaurants.has(id) && !incomplete.has(id) && fingerprints.get(id),
  );
  await restaurants.unlistRestaurants(tx, vanished, now, runId);
  return { ...counts, unlisted: vanished.length };
}
