import { QUERY_LENGTH, type SearchQuery } from '@placard/domain';
import { invalid } from '../../support/errors';
import { getPageRange, writePage } from './page.writer';
import type { Snapshot } from './snapshot.loader';

function serializeMatchFields(similar: boolean, distanceMeters: number | null): Buffer {
  return Buffer.from(`,"similar":${similar},"distanceMeters":${distanceMeters}}`);
}

const EXACT_MATCH_FIELDS = serializeMatchFields(false, null);

/** Returns a page of search results as JSON. */
export function searchRestaurants({ index, entries }: Snapshot, query: SearchQuery): Buffer {
  const { q, borough, grade, lat, lng } = query;
  if ((lat === undefined) !== (lng === undefined))
    throw invalid('Give both lat and lng, or neither.');
  const position = lat !== undefined && lng !== undefined ? { lat, lng } : undefined;
  if (!q && !borough && !grade && !position) {
    throw invalid(`Type at least ${QUERY_LENGTH.min} characters, or give a filter or a position.`);
  }

  const { offset, limit } = getPageRange(query);
  const { hits, total } = index.search({ q, borough, grade, position }, offset, limit);
  const items = hits.map(({ restaurant, similar, distanceMeters }) => [
    entries.get(restaurant.id)!.restaurantJson,
    similar || position ? serializeMatchFields(similar, distanceMeters) : EXACT_MATCH_FIELDS,
  ]);
  return writePage(items, offset, total);
}
