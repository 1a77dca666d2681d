import { CITY_TIME_ZONE } from './city.constants';
import { memoize } from './collection.util';

/** `YYYY-MM-DD`. It names a day, not an instant, so it reads the same in every time zone. */
export type CalendarDate = string;

export type Clock = () => Date;

export const DAY_MS = 86_400_000;

let cityClock: Intl.DateTimeFormat | undefined;

/** What a wall clock in New York reads at an instant: the day, and minutes after midnight. */
export function cityTime(instant: Date): { date: CalendarDate; minutes: number } {
  cityClock ??= new Intl.DateTimeFormat('en-US', {
    timeZone: CITY_TIME_ZONE,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });
  // Hermes does not have formatToParts on every phone.
  const [month, day, year, hour, minute] = cityClock.format(instant).match(/\d+/g) ?? [];
  return { date: `${year}-${month}-${day}`, minutes: (Number(hour) % 24) * 60 + Number(minute) };
}

export const cityDate = (instant: Date) => cityTime(instant).date;

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(earlier: CalendarDate, later: CalendarDate): number {
  return Math.round((Date.parse(later) - Date.parse(earlier)) / DAY_MS);
}

/** Days since 1970-01-01. */
export const toDayNumber = memoize((date: CalendarDate) => Date.parse(date) / DAY_MS);

export const fromDayNumber = memoize((dayNumber: number) => addDays('1970-01-01', dayNumber));
