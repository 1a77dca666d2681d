import type { CalendarDate, Hours, Shift } from '@placard/domain';
import { DAY_MINUTES, listWeekShifts, type Opening } from '@placard/domain/places';
import { formatTime } from './date.messages';
import type { Translate } from './translator';

// prettier-ignore
const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const;

export function describeOpening(t: Translate, { openNow, closingMinute }: Opening): string {
  if (!openNow) return t('hours.closed');
  return closingMinute === null
    ? t('hours.openAllDayNow')
    : t('hours.openUntil', { time: formatTime(t, closingMinute) });
}

function describeShift(t: Translate, { start, end }: Shift) {
  return end - start === DAY_MINUTES
    ? t('hours.openAllDay')
    : `${formatTime(t, start)} – ${formatTime(t, end)}`;
}

export function describeWeek(t: Translate, hours: Hours, today: CalendarDate) {
  return listWeekShifts(hours, today).map(({ date, shifts }, weekday) => ({
    day: t(`format.weekdays.${WEEKDAYS[weekday]!}`),
    times: shifts.length > 0 ? shifts.map(shift => describeShift(t, shift)) : [t('hours.closed')],
    isToday: date === today,
  }));
}
