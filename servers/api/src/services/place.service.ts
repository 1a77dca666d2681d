import { hash } from 'node:crypto';
import { cityDate, type PlaceInfo, type Restaurant } from '@placard/domain';
import { isSamePlace, openingAt } from '@placard/domain/places';
import { addressKey } from '@placard/domain/text';
import { describeWeek, formatTime } from '@placard/messages';
import { ProviderError, type RatingsClient } from '../clients/ratings.client';
import type { ListedBusiness } from '../clients/ratings.wire';
import * as places from '../db/repositories/place.repository';
import { createError, explain } from '../support/errors';
import type { Context } from './context';
import { ClientShareError, createRatingsBudget } from './ratings-budget.service';
import { TRANSLATORS } from '../support/translators';

/** A new name or address needs a new match, so both are part of the key. */
function getCacheKey({ id, name, building, street }: Restaurant): string {
  return `${id}-${hash('sha1', `${name}|${building}|${street}`).slice(0, 8)}`;
}

export function createPlaceService(context: Context) {
  const { db, clock, catalog, ratings, log } = context;
  const settings = context.settings.places;
  const budget = createRatingsBudget(context);
  const pendingLookups = new Map<string, Promise<places.CachedPlace | null>>();

  async function findBusiness(provider: RatingsClient, restaurant: Restaurant, knownId?: string) {
    const signal = AbortSignal.timeout(settings.timeoutMs);
    const neighbors = catalog.snapshot.findNeighbors(restaurant.id) ?? [];
    const isMatch = (business: ListedBusiness) =>
      !business.isPermanentlyClosed && isSamePlace(restaurant, business.candidate, neighbors);

    let businessId = knownId;
    if (!businessId) {
      await budget.consumeCall();
      businessId = (await provider.findCandidates(restaurant, signal)).find(isMatch)?.id;
    }
    if (!businessId) return null;
    await budget.consumeCall();
    const business = await provider.getBusiness(businessId, signal);
    return business && isMatch(business) ? business : null;
  }

  async function loadPlace(provider: RatingsClient, restaurant: Restaurant, clientKey: string) {
    const cacheKey = getCacheKey(restaurant);
    const cached = await places.findContent(db, cacheKey, clock());
    if (cached) return cached;
    const match = await places.findMatch(db, cacheKey, clock());
    if (match?.businessId === null) return null;

    if (await budget.isPaused()) throw createError('ratingsUnavailable');
    const callCount = match ? 1 : 2;
    await budget.consumeClientShare(clientKey, callCount);
    try {
      const business = await findBusiness(provider, restaurant, match?.businessId);
      await budget.recordSuccess();
      await places.saveMatch(db, cacheKey, business?.id ?? null, clock());
      const fresh = business && { content: business.content, fetchedAt: clock().toISOString() };
      if (fresh) await places.saveContent(db, cacheKey, fresh);
      return fresh;
    } catch (error) {
      if (!(error instanceof ProviderError)) throw error;
      log.warn(explain(error));
      await budget.recordFailure(restaurant.id, error);
      throw createError('ratingsUnavailable');
    }
  }

  /** Concurrent requests share one lookup, but not another client's ClientShareError. */
  function loadPlaceOnce(
    provider: RatingsClient,
    restaurant: Restaurant,
    clientKey: string,
  ): Promise<places.CachedPlace | null> {
    const cacheKey = getCacheKey(restaurant);
    const pendingLookup = pendingLookups.get(cacheKey);
    if (pendingLookup) {
      return pendingLookup.catch((error: unknown) => {
        if (!(error instanceof ClientShareError)) throw error;
        return loadPlaceOnce(provider, restaurant, clientKey);
      });
    }
    const lookup = loadPlace(provider, restaurant, clientKey).finally(() =>
      pendingLookups.delete(cacheKey),
    );
    pendingLookups.set(cacheKey, lookup);
    return lookup;
  }

  function buildPlaceInfo(
    restaurant: Restaurant,
    placeId: string,
    cached: places.CachedPlace,
  ): PlaceInfo {
    const { url, temporarilyClosed = false, ...content } = cached.content;
    const { hours, rating } = content;
    const week = hours ? describeWeek(TRANSLATORS.en, hours, cityDate(clock())) : [];
    const opening = hours && openingAt(hours, restaurant, clock());
    const stars =
      rating && settings.starsUrl?.replace('{rating}', String(Math.round(rating * 2) / 2));
    return {
      ...content,
      temporarilyClosed,
      openNow: temporarilyClosed ? false : (opening?.openNow ?? null),
      closesAt: opening?.closingMinute ? formatTime(TRANSLATORS.en, opening.closingMinute) : null,
      placeId,
      weekdayHours: week.map(({ day, times }) => `${day}: ${times.join(', ')}`),
      source: {
        name: settings.name ?? '',
        url,
        logoUrl: settings.logoUrl ?? null,
        starsUrl: stars || null,
      },
      fetchedAt: cached.fetchedAt,
    };
  }

  return async function getPlace(placeId: string, clientKey: string): Promise<PlaceInfo> {
    const restaurant = catalog.snapshot.findRestaurant(placeId);
    if (!ratings || !restaurant) throw createError('noRatings');
    if (!restaurant.listed || !restaurant.name || !addressKey(restaurant))
      throw createError('noRatings');

    const cached = await loadPlaceOnce(ratings, restaurant, clientKey);
    if (!cached) throw createError('noRatings');
    return buildPlaceInfo(restaurant, placeId, cached);
  };
}
