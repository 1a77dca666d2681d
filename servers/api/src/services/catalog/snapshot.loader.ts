import { hash } from 'node:crypto';
import { addDays, type CalendarDate, type EventKind, type Restaurant } from '@placard/domain';
import { MAX_FEED_DAYS } from '@placard/domain/schemas';
import { buildSearchIndex } from '@placard/domain/search';
import { addressKey } from '@placard/domain/text';
import { type Connection, type Database, inFrozenView } from '../../db/database';
import { loadFeedEvents } from '../../db/repositories/event.repository';
import { findLastGoodRun } from '../../db/repositories/import-run.repository';
import { loadDescriptions } from '../../db/repositories/inspection.repository';
import { streamRestaurants } from '../../db/repositories/restaurant.repository';
import { VERSION } from '../../support/version';

export interface Entry {
  restaurant: Restaurant;
  /** As `unpackHistory` takes it: a tenth of the memory that the objects would need. */
  history: string;
  /** The listed restaurants in its building, itself included. */
  building: Restaurant[];
}

/** A new name or address is a new place to the ratings provider. */
function placeIdOf({ id, name, building, street }: Omit<Restaurant, 'placeId'>) {
  return `${id}-${hash('sha1', `${name}|${building}|${street}`).slice(0, 8)}`;
}

async function loadEntries(tx: Connection, hasRatings: boolean) {
  const entries = new Map<string, Entry>();
  const buildings = new Map<string, Restaurant[]>();
  const listed: Restaurant[] = [];
  for await (const batch of streamRestaurants(tx)) {
    for (const { history, ...stored } of batch) {
      const restaurant = { ...stored, placeId: hasRatings ? placeIdOf(stored) : null };
      const address = addressKey(restaurant);
      const building = (address && buildings.get(address)) || [];
      if (address) buildings.set(address, building);
      if (restaurant.listed) {
        listed.push(restaurant);
        building.push(restaurant);
      }
      entries.set(restaurant.id, { restaurant, history, building });
    }
  }
  return { entries, listed };
}

/** One import's whole result, read in one transaction, so that no reply mixes two days. */
export async function loadSnapshot(db: Database, today: CalendarDate, hasRatings: boolean) {
  const { run, events, ...city } = await inFrozenView(db, async tx => {
    return {
      run: await findLastGoodRun(tx),
      descriptions: await loadDescriptions(tx),
      events: await loadFeedEvents(tx, addDays(today, -MAX_FEED_DAYS)),
      ...(await loadEntries(tx, hasRatings)),
    };
  });

  const feed = (kind: EventKind) =>
    events
      .filter(event => event.kind === kind)
      .map(event => ({ event, restaurant: city.entries.get(event.restaurantId)!.restaurant }));

  return {
    ...city,
    feeds: { graded: feed('graded'), closed: feed('closed'), reopened: feed('reopened') },
    index: await buildSearchIndex(city.listed),
    version: hash('sha1', JSON.stringify([VERSION, run, hasRatings]), 'base64url').slice(0, 16),
    runId: run?.id ?? 0,
    lastRefreshedAt: run?.finishedAt.toISOString() ?? null,
    recordDate: run?.recordDate ?? null,
  };
}

export type Snapshot = Awaited<ReturnType<typeof loadSnapshot>>;
