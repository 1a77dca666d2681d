import { QUERY_LENGTH, type SearchQuery } from '@placard/domain';
import { invalid } from '../../support/errors';
import { pageBounds, restaurantFields, writePage } from './page.writer';
import type { Snapshot } from './snapshot.loader';

/** A page of search results, as JSON. */
export function searchRestaurants({ index }: Snapshot, query: SearchQuery): string {
  const { q, borough, grade, lat, lng } = query;
  if ((lat === undefined) !== (lng === undefined))
    throw invalid('Give both lat and lng, or neither.');
  const position = lat !== undefined && lng !== undefined ? { lat, lng } : undefined;
  if (!q && !borough && !grade && !position) {
    throw invalid(`Type at least ${QUERY_LENGTH.min} characters, or give a filter or a position.`);
  }

  const { offset, limit } = pageBounds(query);
  const { hits, total } = index.search({ q, borough, grade, position }, offset, limit);
  const items = hits.map(
    ({ restaurant, similar, distanceMeters }) =>
      `{${restaurantFields(restaurant)},"similar":${similar},"distanceMeters":${distanceMeters}}`,
  );
  return writePage(items, offset, total);
}
