import { countOf } from './count.messages';

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

/** "250 ft", "0.4 mi", "12 mi" */
export function formatDistance(meters: number): string {
  const miles = meters / METERS_PER_MILE;
  if (miles < 0.1) return `${Math.max(10, Math.round(meters / METERS_PER_FOOT / 10) * 10)} ft`;
  return `${miles.toFixed(miles < 10 ? 1 : 0)} mi`;
}

/** "just now", "5 minutes ago", "3 hours ago", "2 days ago" */
export function formatElapsed(elapsedMs: number): string {
  const minutes = Math.floor(elapsedMs / 60_000);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return 'just now';
  if (hours < 1) return `${countOf(minutes, 'minute')} ago`;
  if (hours < 48) return `${countOf(hours, 'hour')} ago`;
  return `${countOf(Math.floor(hours / 24), 'day')} ago`;
}
