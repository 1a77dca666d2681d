import { type CalendarDate, cityTime, daysBetween } from '@placard/domain';
import { countOf } from './count.messages';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** "Jul 18, 2026", whatever the reader's time zone. */
export function formatDate(date: CalendarDate): string {
  const [year, month, day] = date.split('-');
  return `${MONTHS[Number(month) - 1]} ${Number(day)}, ${year}`;
}

/** "Jul 18" in the year of `today`, else "Jul 18, 2025". */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date).replace(`, ${today.slice(0, 4)}`, '');
}

/** "today", "12 days ago", "5 months ago", "2 years ago" */
export function formatAge(date: CalendarDate, today: CalendarDate): string {
  const days = daysBetween(date, today);
  if (days < 1) return 'today';
  if (days < 2) return 'yesterday';
  if (days < 61) return `${days} days ago`;
  if (days < 730) return `${Math.min(Math.floor(days / 30.4), 23)} months ago`;
  return `${countOf(Math.floor(days / 365), 'year')} ago`;
}

/** "10 PM", "11:30 AM", from minutes after midnight. */
export function formatTime(minutes: number): string {
  const hour = Math.floor(minutes / 60) % 24;
  const past = minutes % 60 ? `:${String(minutes % 60).padStart(2, '0')}` : '';
  return `${hour % 12 || 12}${past} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "Jul 18, 2026 at 9:04 PM", in New York's time. */
export function formatInstant(instant: string): string {
  const { date, minutes } = cityTime(new Date(instant));
  return `${formatDate(date)} at ${formatTime(minutes)}`;
}
