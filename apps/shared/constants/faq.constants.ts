/** In display order. */
export const FAQ_IDS = [
  'scores',
  'cleanRecord',
  'pending',
  'ungraded',
  'checks',
  'critical',
  'newerScore',
  'partialVisits',
  'window',
  'closures',
  'alerts',
  'coverage',
  'complaints',
] as const;

export type FaqId = (typeof FAQ_IDS)[number];
