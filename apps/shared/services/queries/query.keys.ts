/** Key prefixes. TanStack Query matches a key by its prefix. */
export const QUERY_KEYS = {
  meta: ['meta'],
  user: ['user'],
  favorites: ['favorites'],
  place: ['place'],
  /** Every query that the catalog can answer. */
  city: ['city'],
  search: ['city', 'search'],
  /** A search without a position. */
  storableSearch: ['city', 'search', 'storable'],
  gradeEvents: ['city', 'gradeEvents'],
  restaurant: ['city', 'restaurant'],
  /** The lists of other restaurants on Detail. */
  related: ['city', 'related'],
};
