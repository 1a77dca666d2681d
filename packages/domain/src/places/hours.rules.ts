import { addDays, type CalendarDate, cityTime } from '../core';
import type { Hours, Listing, Shift } from '../schemas';

export const DAY_MINUTES = 1440;

const weekdayOf = (date: CalendarDate) => (new Date(date).getUTCDay() + 6) % 7;

function shiftsOn(hours: Hours, date: CalendarDate): Shift[] {
  return hours.special.find(day => day.date === date)?.shifts ?? hours.week[weekdayOf(date)] ?? [];
}

export interface Opening {
  openNow: boolean;
  /** Minutes after today's midnight. Null when closed, or open for the next 24 hours. */
  closingMinute: number | null;
}

/** Works on New York's wall clock, as the sign on the door does, so clock changes need no care. */
export function openingAt(
  hours: Hours,
  place: Pick<Listing, 'status' | 'listed'>,
  instant: Date,
): Opening {
  if (place.status === 'closed' || !place.listed) return { openNow: false, closingMinute: null };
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
    closingMinute: openNow && until - minutes <= DAY_MINUTES ? until : null,
  };
}

/** The seven days from today, special dates included, listed from Monday. */
export function listWeekShifts(hours: Hours, today: CalendarDate) {
  return Array.from({ length: 7 }, (_, weekday) => {
    const date = addDays(today, (weekday - weekdayOf(today) + 7) % 7);
    return { date, shifts: shiftsOn(hours, date) };
  });
}
