import { hash } from 'node:crypto';
import { cityDate, DAY_MS, type PlaceInfo, type Restaurant } from '@placard/domain';
import { isSamePlace, openingAt } from '@placard/domain/places';
import { addressKey } from '@placard/domain/text';
import { describeWeek, formatTime } from '@placard/messages';
import { ProviderFailure, type RatingsClient } from '../clients/ratings.client';
import type { ListedBusiness } from '../clients/ratings.wire';
import { openCounters } from '../db/repositories/counter.repository';
import * as places from '../db/repositories/place.repository';
import { explain, HttpError } from '../support/errors';
import type { Context } from './context';

const noMatch = () => new HttpError(404, 'NOT_FOUND', 'We have no ratings for that restaurant.');

/** A new name or address needs a new match, so both are part of the key. */
function getCacheKey({ id, name, building, street }: Restaurant): string {
  return `${id}-${hash('sha1', `${name}|${building}|${street}`).slice(0, 8)}`;
}

export function createPlaceService(context: Context) {
  const { db, clock, catalog, ratings, log } = context;
  const settings = context.settings.places;
  const calls = openCounters(db, 'ratings', settings.dailyBudget, DAY_MS / 1000);
  const underWay = new Map<string, Promise<places.CachedPlace | null>>();

  /** Every call to the provider passes here. Its quota starts again at midnight UTC. */
  async function withinBudget<T>(call: () => Promise<T>): Promise<T> {
    if (await calls.get('pause'))
      throw new ProviderFailure('The ratings provider asked for a pause');
    const { consumedPoints } = await calls.penalty(clock().toISOString().slice(0, 10));
    if (consumedPoints > settings.dailyBudget)
      throw new ProviderFailure('PLACES_DAILY_BUDGET is spent');
    return call();
  }

  async function findBusiness(provider: RatingsClient, restaurant: Restaurant, knownId?: string) {
    const signal = AbortSignal.timeout(settings.timeoutMs);
    const neighbors = catalog.snapshot.findNeighbors(restaurant.id) ?? [];
    const fits = (business: ListedBusiness) =>
      !business.closedForGood && isSamePlace(restaurant, business.candidate, neighbors);

    const id =
      knownId ??
      (await withinBudget(() => provider.findCandidates(restaurant, signal))).find(fits)?.id;
    const business = id ? await withinBudget(() => provider.getBusiness(id, signal)) : null;
    return business && fits(business) ? business : null;
  }

  async function lookUp(provider: RatingsClient, restaurant: Restaurant, cacheKey: string) {
    const cached = await places.findContent(db, cacheKey, clock());
    if (cached) return cached;
    const match = await places.findMatch(db, cacheKey, clock());
    if (match?.businessId === null) return null;

    try {
      const business = await findBusiness(provider, restaurant, match?.businessId);
      await places.saveMatch(db, cacheKey, business?.id ?? null, clock());
      const fresh = business && { content: business.content, fetchedAt: clock().toISOString() };
      if (fresh) await places.saveContent(db, cacheKey, fresh);
      return fresh;
    } catch (error) {
      if (!(error instanceof ProviderFailure)) throw error;
      if (error.backOffSeconds) await calls.block('pause', error.backOffSeconds);
      log.warn(explain(error));
      throw new HttpError(502, 'PROVIDER_UNAVAILABLE', 'Ratings are not available right now.');
    }
  }

  function present(restaurant: Restaurant, placeId: string, cached: places.CachedPlace): PlaceInfo {
    const { url, ...content } = cached.content;
    const { hours, rating } = content;
    const week = hours ? describeWeek(hours, cityDate(clock())) : [];
    const opening = hours && openingAt(hours, restaurant, clock());
    const stars =
      rating && settings.starsUrl?.replace('{rating}', String(Math.round(rating * 2) / 2));
    return {
      ...content,
      openNow: opening?.openNow ?? null,
      closesAt: opening?.closingMinute ? formatTime(opening.closingMinute) : null,
      placeId,
      weekdayHours: week.map(({ day, times }) => `${day}: ${times}`),
      source: {
        name: settings.name ?? '',
        url,
        logoUrl: settings.logoUrl ?? null,
        starsUrl: stars || null,
      },
      fetchedAt: cached.fetchedAt,
    };
  }

  return async function getPlace(placeId: string): Promise<PlaceInfo> {
    const restaurant = catalog.snapshot.findRestaurant(placeId);
    if (!ratings || !restaurant) throw noMatch();
    if (!restaurant.listed || !restaurant.name || !addressKey(restaurant)) throw noMatch();

    const cacheKey = getCacheKey(restaurant);
    let lookup = underWay.get(cacheKey);
    if (!lookup) {
      lookup = lookUp(ratings, restaurant, cacheKey).finally(() => underWay.delete(cacheKey));
      underWay.set(cacheKey, lookup);
    }
    const cached = await lookup;
    if (!cached) throw noMatch();
    return present(restaurant, placeId, cached);
  };
}
