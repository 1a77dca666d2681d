import type { CalendarDate } from '../core';
import type { Inspection } from '../schemas';
import { getTheme, getThemeTier, listCitedThemes, type Theme } from './theme.rules';
import { getWindow } from './track-record.rules';
import { daysOf, isFullInspection } from './visit.rules';

/** `partial` is a visit without a full inspection that did not cite the theme, which proves nothing. */
export type VisitMark = 'cited' | 'notCited' | 'partial';

export interface Finding {
  theme: Theme;
  /** One for each visit in the window, oldest first. */
  marks: VisitMark[];
  lastCitedIn: Inspection;
  /** It was cited on or after the day of the last full inspection. */
  isRecent: boolean;
}

const TIER_ORDER = ['serious', 'general', 'upkeep'];

const getTierIndex = ({ theme }: Finding) => TIER_ORDER.indexOf(getThemeTier(theme));

/** Lists the themes cited in the window, by tier and then recent first. A visit is one day. */
export function summarizeFindings(history: readonly Inspection[]) {
  const window = getWindow(history);
  const visits = daysOf(window);
  const lastFullDate = history.find(isFullInspection)?.date ?? '';

  const findings = listCitedThemes(window).map((theme): Finding => {
    const citesTheme = ({ violations }: Inspection) =>
      violations.some(violation => getTheme(violation) === theme);
    const lastCitedIn = window.find(citesTheme)!;
    const marks = visits.map((inspections): VisitMark => {
      if (inspections.some(citesTheme)) return 'cited';
      return inspections.some(isFullInspection) ? 'notCited' : 'partial';
    });
    return { theme, marks, lastCitedIn, isRecent: lastCitedIn.date >= lastFullDate };
  });

  findings.sort(
    (a, b) => getTierIndex(a) - getTierIndex(b) || Number(b.isRecent) - Number(a.isRecent),
  );
  const visitDates: CalendarDate[] = visits.map(([inspection]) => inspection.date);
  return { visitDates, findings };
}
