import { addDays, type CalendarDate, cityTime } from '../core';
import type { Hours, Listing, Shift } from '../schemas';
import { formatTime } from '../words';

export const DAY_MINUTES = 1440;

const WEEKDAYS = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');

const weekdayOf = (date: CalendarDate) => (new Date(date).getUTCDay() + 6) % 7;

function shiftsOn(hours: Hours, date: CalendarDate): Shift[] {
  return hours.special.find(day => day.date === date)?.shifts ?? hours.week[weekdayOf(date)] ?? [];
}

export interface Opening {
  openNow: boolean;
  /** Null when closed, or open for the next 24 hours. */
  closesAt: string | null;
}

/** Works on New York's wall clock, as the sign on the door does, so clock changes need no care. */
export function openingAt(
  hours: Hours,
  place: Pick<Listing, 'status' | 'listed'>,
  instant: Date,
): Opening {
  if (place.status === 'closed' || !place.listed) return { openNow: false, closesAt: null };
  const { date, minutes } = cityTime(instant);
  const shifts = [-1, 0, 1]
    .flatMap(days =>
      shiftsOn(hours, addDays(date, days)).map(({ start, end }) => ({
        start: start + days * DAY_MINUTES,
        end: end + days * DAY_MINUTES,
      })),
    )
    .sort((a, b) => a.start - b.start);

  // A shift that begins as another ends keeps the door open.
  let until = minutes;
  for (const { start, end } of shifts) if (start <= until && end > until) until = end;
  const openNow = until > minutes;
  return {
    openNow,
    closesAt: openNow && until - minutes <= DAY_MINUTES ? formatTime(until) : null,
  };
}

export function describeOpening({ openNow, closesAt }: Opening): string {
  if (!openNow) return 'Closed';
  return closesAt ? `Open now · closes ${closesAt}` : 'Open now · 24 hours';
}

function describeShift({ start, end }: Shift) {
  return end - start === DAY_MINUTES
    ? 'Open 24 hours'
    : `${formatTime(start)} – ${formatTime(end)}`;
}

/** The seven days from today, special dates included, listed from Monday. */
export function describeWeek(hours: Hours, today: CalendarDate) {
  return WEEKDAYS.map((day, weekday) => {
    const date = addDays(today, (weekday - weekdayOf(today) + 7) % 7);
    const times = shiftsOn(hours, date).map(describeShift).join(', ') || 'Closed';
    return { day, times, isToday: date === today };
  });
}
