import type { CalendarDate, Hours, Shift } from '@placard/domain';
import { DAY_MINUTES, listWeekShifts, type Opening } from '@placard/domain/places';
import { formatTime } from './date.messages';

const WEEKDAYS = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');

export function describeOpening({ openNow, closingMinute }: Opening): string {
  if (!openNow) return 'Closed';
  return closingMinute === null
    ? 'Open now · 24 hours'
    : `Open now · closes ${formatTime(closingMinute)}`;
}

function describeShift({ start, end }: Shift) {
  return end - start === DAY_MINUTES
    ? 'Open 24 hours'
    : `${formatTime(start)} – ${formatTime(end)}`;
}

export function describeWeek(hours: Hours, today: CalendarDate) {
  return listWeekShifts(hours, today).map(({ date, shifts }, weekday) => ({
    day: WEEKDAYS[weekday]!,
    times: shifts.map(describeShift).join(', ') || 'Closed',
    isToday: date === today,
  }));
}
