import {
  hasFilters,
  QUERY_LENGTH,
  type Restaurant,
  runInSlices,
  type SearchQuery,
} from '@placard/domain';
import type { Catalog, SearchHit } from '@placard/domain/catalog';
import { createInvalidRequestError } from '../../support/errors';
import { memoizeWeakly } from '../../support/memoize';
import { writePage } from './page.writer';

/** Omits the closing brace, so that the fields of the match can follow. */
const serializeRestaurant = memoizeWeakly((restaurant: Restaurant) =>
  Buffer.from(JSON.stringify(restaurant).slice(0, -1)),
);

function serializeMatch(match: SearchHit['match']): Buffer {
  return Buffer.from(`,${JSON.stringify(match).slice(1)}`);
}

const EXACT_MATCH = serializeMatch({ similar: false, outsidePlace: false, distanceMeters: null });

function serializeHit({ restaurant, match }: SearchHit): Buffer[] {
  const isExact = !match.similar && !match.outsidePlace && match.distanceMeters === null;
  return [serializeRestaurant(restaurant), isExact ? EXACT_MATCH : serializeMatch(match)];
}

/** Decodes and serializes every restaurant in the background, so that no search has to. */
export function warmSearchCache({ data, reader }: Catalog): Promise<void> {
  return runInSlices(data.encodedEntries.length, row =>
    serializeRestaurant(reader.readRestaurant(row)),
  );
}

/** Returns a page of search results as JSON. */
export function searchRestaurants(catalog: Catalog, query: SearchQuery): Buffer {
  const { q, lat, lng } = query;
  if ((lat === undefined) !== (lng === undefined))
    throw createInvalidRequestError('Give both lat and lng, or neither.');
  if (!q && lat === undefined && !query.sort && !hasFilters(query)) {
    throw createInvalidRequestError(
      `Type at least ${QUERY_LENGTH.min} characters, or give a filter or a position.`,
    );
  }
  if (query.sort === 'nearest' && lat === undefined)
    throw createInvalidRequestError('sort=nearest needs lat and lng.');
  return writePage(catalog.searchRestaurants(query), serializeHit);
}
