import { type CalendarDate, cityTime, daysBetween } from '@placard/domain';
import type { Translate } from './translator';

// prettier-ignore
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'] as const;

function getDateParts(t: Translate, date: CalendarDate) {
  const [year, month, day] = date.split('-');
  return { year, month: t(`format.months.${MONTHS[Number(month) - 1]!}`), day: Number(day) };
}

/** "Jul 18, 2026", whatever the reader's time zone. */
export function formatDate(t: Translate, date: CalendarDate): string {
  return t('format.date', getDateParts(t, date));
}

/** "Jul 18" in the year of `today`, else "Jul 18, 2025". */
export function formatShortDate(t: Translate, date: CalendarDate, today: CalendarDate): string {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return t(isThisYear ? 'format.dateWithoutYear' : 'format.date', getDateParts(t, date));
}

/** "today", "12 days ago", "5 months ago", "2 years ago" */
export function formatAge(t: Translate, date: CalendarDate, today: CalendarDate): string {
  const days = daysBetween(date, today);
  if (days < 1) return t('format.today');
  if (days < 2) return t('format.yesterday');
  if (days < 61) return t('format.daysAgo', { count: days });
  if (days < 730) return t('format.monthsAgo', { count: Math.min(Math.floor(days / 30.4), 23) });
  return t('format.yearsAgo', { count: Math.floor(days / 365) });
}

/** "10 PM", "11:30 AM", from minutes after midnight. */
export function formatTime(t: Translate, minutes: number): string {
  const hour24 = Math.floor(minutes / 60) % 24;
  const parts = { hour24, hour: hour24 % 12 || 12, minute: String(minutes % 60).padStart(2, '0') };
  const period = hour24 < 12 ? 'am' : 'pm';
  return t(minutes % 60 ? `format.time.${period}` : `format.hour.${period}`, parts);
}

/** "Jul 18, 2026 at 9:04 PM", in New York's time. */
export function formatInstant(t: Translate, instant: string): string {
  const { date, minutes } = cityTime(new Date(instant));
  return t('format.instant', { date: formatDate(t, date), time: formatTime(t, minutes) });
}
