import { hash } from 'node:crypto';
import {
  addDays,
  type CalendarDate,
  type Borough,
  type EventKind,
  type Grade,
  inSlices,
  type Restaurant,
} from '@placard/domain';
import { MAX_FEED_DAYS } from '@placard/domain/schemas';
import { buildSearchIndex } from '@placard/domain/search';
import { addressKey } from '@placard/domain/text';
import { type Connection, type Database, inFrozenView } from '../../db/database';
import { loadFeedEvents, type StoredEvent } from '../../db/repositories/event.repository';
import { findLastGoodRun } from '../../db/repositories/import-run.repository';
import { loadDescriptions } from '../../db/repositories/inspection.repository';
import { streamRestaurants } from '../../db/repositories/restaurant.repository';
import { VERSION } from '../../support/version';
import { serializeOpenObject } from './page.writer';

export interface Entry {
  restaurant: Restaurant;
  /** The JSON of `restaurant` without its closing brace. */
  restaurantJson: Buffer;
  /** The input of `unpackHistory`, kept outside the JavaScript heap. */
  history: Buffer;
  /** The listed restaurants in its building, itself included. */
  building: Restaurant[];
}

export interface FeedItem extends Pick<Entry, 'restaurantJson'> {
  date: CalendarDate;
  /** The event's JSON up to the value of its `restaurant` field. */
  jsonPrefix: Buffer;
}

export const getFeedKey = (kind: EventKind, borough?: Borough | null, grade?: Grade) =>
  `${kind}|${borough}|${grade}`;

/** Builds one list for each combination of filters, in the order of `events`. */
async function buildFeeds(events: StoredEvent[], entries: Map<string, Entry>) {
  const feeds = new Map<string, FeedItem[]>();
  await inSlices(events.length, index => {
    const event = events[index]!;
    const { restaurant, restaurantJson } = entries.get(event.restaurantId)!;
    const jsonPrefix = Buffer.from(`${JSON.stringify(event).slice(0, -1)},"restaurant":`);
    const item = { date: event.date, jsonPrefix, restaurantJson };
    for (const borough of [undefined, restaurant.borough]) {
      for (const grade of [undefined, restaurant.currentGrade]) {
        const key = getFeedKey(event.kind, borough, grade);
        const feed = feeds.get(key);
        if (feed) feed.push(item);
        else feeds.set(key, [item]);
      }
    }
  });
  return feeds;
}

/** A new name or address is a new place to the ratings provider. */
function getPlaceId({ id, name, building, street }: Restaurant) {
  return `${id}-${hash('sha1', `${name}|${building}|${street}`).slice(0, 8)}`;
}

async function loadEntries(
  tx: Connection,
  hasRatings: boolean,
  previousEntries?: Map<string, Entry>,
) {
  const entries = new Map<string, Entry>();
  const buildings = new Map<string, Restaurant[]>();
  const listed: Restaurant[] = [];
  for await (const batch of streamRestaurants(tx)) {
    for (const stored of batch) {
      // Sharing unchanged data with the previous snapshot keeps a reload from doubling memory use.
      const previous = previousEntries?.get(stored.restaurant.id);
      const unchanged =
        previous?.restaurant.updatedAt === stored.restaurant.updatedAt ? previous : undefined;
      const { restaurant } = unchanged ?? stored;
      if (hasRatings) restaurant.placeId = getPlaceId(restaurant);
      const address = addressKey(restaurant);
      const building = (address && buildings.get(address)) || [];
      if (address) buildings.set(address, building);
      if (restaurant.listed) {
        listed.push(restaurant);
        building.push(restaurant);
      }
      entries.set(restaurant.id, {
        restaurant,
        restaurantJson: unchanged?.restaurantJson ?? serializeOpenObject(restaurant),
        history: unchanged?.history ?? Buffer.from(stored.history),
        building,
      });
    }
  }
  return { entries, listed };
}

/** One import's whole result, read in one transaction, so that no reply mixes two days. */
export async function loadSnapshot(
  db: Database,
  today: CalendarDate,
  hasRatings: boolean,
  previousEntries?: Map<string, Entry>,
) {
  const { run, events, ...city } = await inFrozenView(db, async tx => {
    return {
      run: await findLastGoodRun(tx),
      descriptions: await loadDescriptions(tx),
      events: await loadFeedEvents(tx, addDays(today, -MAX_FEED_DAYS)),
      ...(await loadEntries(tx, hasRatings, previousEntries)),
    };
  });

  return {
    ...city,
    feeds: await buildFeeds(events, city.entries),
    index: await buildSearchIndex(city.listed),
    version: hash('sha1', JSON.stringify([VERSION, run, hasRatings]), 'base64url').slice(0, 16),
    runId: run?.id ?? 0,
    lastRefreshedAt: run?.finishedAt.toISOString() ?? null,
    recordDate: run?.recordDate ?? null,
  };
}

export type Snapshot = Awaited<ReturnType<typeof loadSnapshot>>;
