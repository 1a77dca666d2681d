import type { CalendarDate } from '../core';
import type { DaySummary, Inspection } from '../schemas';
import { getThemeTier, listCitedThemes } from './theme.rules';
import { isFullInspection } from './visit.rules';

/** Summarizes what the inspections of `history` on `date` found. */
export function summarizeDay(history: readonly Inspection[], date: CalendarDate): DaySummary {
  const inspections = history.filter(inspection => inspection.date === date);
  const scored =
    inspections.find(isFullInspection) ?? inspections.find(({ score }) => score !== null);
  return {
    date,
    score: scored?.score ?? null,
    themes: listCitedThemes(inspections).filter(theme => getThemeTier(theme) === 'serious'),
  };
}
