import type { Translate } from './translator';

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

export const formatPoints = (t: Translate, score: number) => t('format.points', { count: score });

/** "250 ft", "0.4 mi", "12 mi" */
export function formatDistance(t: Translate, meters: number): string {
  const miles = meters / METERS_PER_MILE;
  if (miles >= 0.1) return t('format.miles', { value: miles.toFixed(miles < 10 ? 1 : 0) });
  return t('format.feet', { value: Math.max(10, Math.round(meters / METERS_PER_FOOT / 10) * 10) });
}

/** "just now", "5 minutes ago", "3 hours ago", "2 days ago" */
export function formatElapsed(t: Translate, elapsedMs: number): string {
  const minutes = Math.floor(elapsedMs / 60_000);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t('format.justNow');
  if (hours < 1) return t('format.minutesAgo', { count: minutes });
  if (hours < 48) return t('format.hoursAgo', { count: hours });
  return t('format.daysAgo', { count: Math.floor(hours / 24) });
}
