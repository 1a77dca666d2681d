import type { Restaurant } from '@placard/domain';
import { DEFAULT_PAGE_SIZE } from '@placard/domain/schemas';

// Turning restaurants into JSON would take longer than finding them, so each is written once
// and lists are put together from that text.
const written = new WeakMap<Restaurant, string>();

/** A restaurant's fields as JSON, without the braces. */
export function restaurantFields(restaurant: Restaurant): string {
  let fields = written.get(restaurant);
  if (!fields) written.set(restaurant, (fields = JSON.stringify(restaurant).slice(1, -1)));
  return fields;
}

/** A cursor is the number of items already given. */
export function pageBounds({
  cursor,
  limit = DEFAULT_PAGE_SIZE,
}: {
  cursor?: string;
  limit?: number;
}) {
  return { offset: Number(cursor ?? 0), limit };
}

export function writePage(items: string[], offset: number, total: number): string {
  const given = offset + items.length;
  return `{"data":[${items.join(',')}],"total":${total},"nextCursor":${given < total ? `"${given}"` : null}}`;
}
