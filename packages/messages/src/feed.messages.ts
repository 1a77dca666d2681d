import {
  BAND_FLOORS,
  type CalendarDate,
  type DaySummary,
  type EventKind,
  FEED_DAYS,
  type GradeEvent,
  isAwarded,
  PESTS,
  type Theme,
} from '@placard/domain';
import { countOf } from './count.messages';
import { formatShortDate } from './date.messages';
import { formatBandScore } from './highlight.messages';
import { formatPests, THEME_LABELS } from './theme.messages';

export const FEED_LABELS: Record<EventKind, string> = {
  graded: 'Recently Graded',
  closed: 'Recently Closed',
  reopened: 'Recently Reopened',
  poorScore: 'Poor Scores',
};

export const EMPTY_FEED_TITLES: Record<EventKind, string> = {
  graded: `None graded in the last ${FEED_DAYS} days.`,
  closed: `None closed in the last ${FEED_DAYS} days.`,
  reopened: `None reopened in the last ${FEED_DAYS} days.`,
  poorScore: `No poor scores in the last ${FEED_DAYS} days.`,
};

export const EMPTY_FILTERED_FEED_TITLE = `None match in the last ${FEED_DAYS} days.`;

export const POOR_SCORES_NOTE = `Last scored ${BAND_FLOORS.C} points or more. The letter in the window may be unchanged.`;

export const formatSectionCount = (count: number) => countOf(count, 'restaurant');

const joinFacts = (facts: (string | null | false)[]) => facts.filter(Boolean).join(' · ');

const isPest = (theme: Theme) => PESTS.some(pest => pest === theme);

/** Names sewage and every pest, or else the first of `themes`, and counts the rest: "rats, mice +2". */
function formatThemes(themes: Theme[]): string {
  const worst = themes.filter(theme => theme === 'sewage' || isPest(theme));
  const named = worst.length > 0 ? worst : themes.slice(0, 1);
  const labels = named.map(theme => THEME_LABELS[theme].toLowerCase()).join(', ');
  return themes.length > named.length ? `${labels} +${themes.length - named.length}` : labels;
}

/** `themes` on a line of their own: "Signs of mice +2 more". Empty without any. */
export function describeThemes(themes: Theme[]): string {
  const [firstTheme] = themes;
  if (!firstTheme) return '';
  const pests = PESTS.filter(pest => themes.includes(pest));
  const isFirstNamed = !isPest(firstTheme);
  const named = joinFacts([
    isFirstNamed && THEME_LABELS[firstTheme],
    pests.length > 0 && `Signs of ${formatPests(pests)}`,
  ]);
  const otherCount = themes.length - pests.length - Number(isFirstNamed);
  return otherCount > 0 ? `${named} +${otherCount} more` : named;
}

type Finding = Pick<DaySummary, 'score' | 'themes'>;

/** "B range, 21 points · mice", or "21 points · mice" without `hasBand`. */
export function formatFinding(
  { score, themes }: Finding,
  { hasBand }: { hasBand: boolean },
): string {
  const points = score !== null && (hasBand ? formatBandScore(score) : countOf(score, 'point'));
  return points ? joinFacts([points, formatThemes(themes)]) : describeThemes(themes);
}

/** "Jul 9: C range, 68 points · rats". Empty if the day has no score and no theme. */
export function formatDatedFinding(
  finding: DaySummary,
  options: { hasBand: boolean },
  today: CalendarDate,
): string {
  const facts = formatFinding(finding, options);
  return facts && `${formatShortDate(finding.date, today)}: ${facts}`;
}

/** What closed a restaurant that has since reopened. Empty if the day has no score and no theme. */
export function formatClosingFinding(finding: Finding): string {
  const facts = formatFinding(finding, { hasBand: false });
  return facts && `At closing: ${facts}`;
}

/** "Closed Jul 11 · Reopened Jul 14" */
export function formatClosureDates(
  { startDate, endDate }: NonNullable<GradeEvent['closure']>,
  today: CalendarDate,
): string {
  return joinFacts([
    startDate && `Closed ${formatShortDate(startDate, today)}`,
    endDate && `Reopened ${formatShortDate(endDate, today)}`,
  ]);
}

/** For a `closed` event of a restaurant that is closed now: "Closed Jul 18 · Last grade: A". */
export function formatOngoingClosure(event: GradeEvent, today: CalendarDate): string {
  const day = formatShortDate(event.closure?.startDate ?? event.date, today);
  const { currentGrade } = event.restaurant;
  if (!isAwarded(currentGrade))
    return event.stillClosed ? `Still closed since ${day}` : `Closed ${day}`;
  return event.stillClosed
    ? `Still closed since ${day} · Last: ${currentGrade}`
    : `Closed ${day} · Last grade: ${currentGrade}`;
}

/** For a closure that came after a row's event: "Closed since Jul 18 · rats". */
export function formatLaterClosure(
  closure: { startDate: CalendarDate; endDate: CalendarDate | null; themes: Theme[] },
  today: CalendarDate,
): string {
  const start = formatShortDate(closure.startDate, today);
  const end = closure.endDate && formatShortDate(closure.endDate, today);
  return joinFacts([
    end ? `Closed ${start} to ${end}` : `Closed since ${start}`,
    formatThemes(closure.themes),
  ]);
}
