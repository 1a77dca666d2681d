import {
  type CalendarDate,
  type DaySummary,
  getInspectionHighlight,
  type GradeEvent,
  PESTS,
  scoreBand,
} from '@placard/domain';
import {
  describeThemes,
  formatClosingFinding,
  formatClosureDates,
  formatDatedFinding,
  formatFinding,
  formatLaterClosure,
  formatOngoingClosure,
  type Translate,
} from '@placard/messages';
import type { ColorName } from '../../constants';

interface EventLine {
  text: string;
  color: ColorName;
}

function getFindingColor({ score, themes }: DaySummary): ColorName {
  const band = scoreBand(score ?? 0);
  if (band === 'C') return 'danger';
  return band === 'B' || PESTS.some(pest => themes.includes(pest)) ? 'caution' : 'secondary';
}

/** Returns the closure or caution in the present standing that `event` itself does not state. */
function findStandingLine(t: Translate, event: GradeEvent, today: CalendarDate): EventLine | null {
  const { kind, date, finding, restaurant } = event;
  const { status, closedDate: startDate, reopenedDate: endDate, closureThemes } = restaurant;
  if (status === 'closed') {
    if (kind === 'closed' || !startDate) return null;
    const closure = { startDate, endDate: null, themes: closureThemes };
    return { text: formatLaterClosure(t, closure, today), color: 'danger' };
  }

  const highlight = getInspectionHighlight(restaurant);
  if (startDate && endDate && startDate > date && (highlight?.date ?? '') <= endDate) {
    const themes = highlight?.date === startDate ? highlight.pests : [];
    return { text: formatLaterClosure(t, { startDate, endDate, themes }, today), color: 'danger' };
  }

  if (!highlight || highlight.date === finding?.date) return null;
  const caution = { date: highlight.date, score: highlight.score, themes: highlight.pests };
  const text = formatDatedFinding(t, caution, { hasBand: true }, today);
  return { text, color: getFindingColor(caution) };
}

function formatEventFinding(
  t: Translate,
  event: GradeEvent,
  finding: DaySummary,
  today: CalendarDate,
): string {
  if (event.closure?.endDate || event.stillClosed) return formatClosingFinding(t, finding);
  // A closure, or a letter of the same band, already tells the reader how to take the score.
  const hasBand = event.kind !== 'closed' && scoreBand(finding.score ?? 0) !== event.toGrade;
  return finding.date === event.date
    ? formatFinding(t, finding, { hasBand })
    : formatDatedFinding(t, finding, { hasBand }, today);
}

function findClosureLine(t: Translate, event: GradeEvent, today: CalendarDate): EventLine | null {
  if (event.kind === 'closed' && event.restaurant.status === 'closed')
    return { text: formatOngoingClosure(t, event, today), color: 'danger' };
  return event.closure && { text: formatClosureDates(t, event.closure, today), color: 'text' };
}

function listCandidateLines(
  t: Translate,
  event: GradeEvent,
  today: CalendarDate,
): (EventLine | null)[] {
  const { kind, finding } = event;
  const standingLine = findStandingLine(t, event, today);
  if (!finding) return [findClosureLine(t, event, today), standingLine];

  const color = getFindingColor(finding);
  const findingLine = { text: formatEventFinding(t, event, finding, today), color };
  if (kind !== 'poorScore') return [findClosureLine(t, event, today), standingLine ?? findingLine];
  if (standingLine) return [findingLine, standingLine];
  return [
    { text: formatFinding(t, { ...finding, themes: [] }, { hasBand: true }), color },
    { text: describeThemes(t, finding.themes), color: 'text' },
  ];
}

/**
 * Returns the lines under a row's name and address: at most two, or one for a `graded` event, whose
 * change takes a line. The present standing has priority over the event's own finding.
 */
export function listEventLines(t: Translate, event: GradeEvent, today: CalendarDate): EventLine[] {
  return listCandidateLines(t, event, today).filter((line): line is EventLine => !!line?.text);
}
