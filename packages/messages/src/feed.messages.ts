import {
  type CalendarDate,
  type DaySummary,
  type GradeEvent,
  isAwarded,
  PESTS,
  type Theme,
} from '@placard/domain';
import { capitalize } from './capitals.messages';
import { formatShortDate } from './date.messages';
import { formatBandScore } from './highlight.messages';
import { joinFacts } from './list.messages';
import { formatPoints } from './quantity.messages';
import { formatShortGrade } from './standing.messages';
import { formatPests, formatTheme, formatThemeList } from './theme.messages';
import type { Translate } from './translator';

const isPest = (theme: Theme) => PESTS.some(pest => pest === theme);

/** Names sewage and every pest, or else the first of `themes`, and counts the rest: "rats, mice +2". */
function formatThemes(t: Translate, themes: Theme[]): string {
  const worst = themes.filter(theme => theme === 'sewage' || isPest(theme));
  const named = worst.length > 0 ? worst : themes.slice(0, 1);
  const labels = formatThemeList(t, named);
  const count = themes.length - named.length;
  return count > 0 ? t('feed.moreThemesShort', { themes: labels, count }) : labels;
}

/** `themes` on a line of their own: "Signs of mice +2 more". Empty without any. */
export function describeThemes(t: Translate, themes: Theme[]): string {
  const [firstTheme] = themes;
  if (!firstTheme) return '';
  const pests = PESTS.filter(pest => themes.includes(pest));
  const isFirstNamed = !isPest(firstTheme);
  const named = joinFacts([
    isFirstNamed && formatTheme(t, firstTheme),
    pests.length > 0 && t('feed.signsOfPests', { pests: formatPests(t, pests) }),
  ]);
  const count = themes.length - pests.length - Number(isFirstNamed);
  return count > 0 ? t('feed.moreThemes', { themes: named, count }) : named;
}

type Finding = Pick<DaySummary, 'score' | 'themes'>;

/** "B range, 21 points · mice", or "21 points · mice" without `hasBand`. */
export function formatFinding(
  t: Translate,
  { score, themes }: Finding,
  { hasBand }: { hasBand: boolean },
): string {
  if (score === null) return describeThemes(t, themes);
  return joinFacts([
    hasBand ? capitalize(formatBandScore(t, score)) : formatPoints(t, score),
    formatThemes(t, themes),
  ]);
}

/** "Jul 9: C range, 68 points · rats". Empty if the day has no score and no theme. */
export function formatDatedFinding(
  t: Translate,
  day: DaySummary,
  options: { hasBand: boolean },
  today: CalendarDate,
): string {
  const finding = formatFinding(t, day, options);
  return finding && t('feed.datedFinding', { date: formatShortDate(t, day.date, today), finding });
}

/** What closed a restaurant that has since reopened. Empty if the day has no score and no theme. */
export function formatClosingFinding(t: Translate, day: Finding): string {
  const finding = formatFinding(t, day, { hasBand: false });
  return finding && t('feed.closingFinding', { finding });
}

/** "Closed Jul 11 · Reopened Jul 14" */
export function formatClosureDates(
  t: Translate,
  { startDate, endDate }: NonNullable<GradeEvent['closure']>,
  today: CalendarDate,
): string {
  return joinFacts([
    startDate && t('feed.closed', { date: formatShortDate(t, startDate, today) }),
    endDate && t('feed.reopened', { date: formatShortDate(t, endDate, today) }),
  ]);
}

/** For a `closed` event of a restaurant that is closed now: "Closed Jul 18 · Last grade: A". */
export function formatOngoingClosure(t: Translate, event: GradeEvent, today: CalendarDate): string {
  const {
    stillClosed,
    restaurant: { currentGrade },
  } = event;
  const date = formatShortDate(t, event.closure?.startDate ?? event.date, today);
  const grade = formatShortGrade(t, currentGrade);
  return joinFacts([
    t(stillClosed ? 'feed.stillClosed' : 'feed.closed', { date }),
    isAwarded(currentGrade) && t(stillClosed ? 'feed.lastGradeShort' : 'feed.lastGrade', { grade }),
  ]);
}

/** For a closure that came after a row's event: "Closed since Jul 18 · rats". */
export function formatLaterClosure(
  t: Translate,
  closure: { startDate: CalendarDate; endDate: CalendarDate | null; themes: Theme[] },
  today: CalendarDate,
): string {
  const date = formatShortDate(t, closure.startDate, today);
  const endDate = closure.endDate && formatShortDate(t, closure.endDate, today);
  return joinFacts([
    endDate ? t('feed.closedBetween', { date, endDate }) : t('feed.closedSince', { date }),
    formatThemes(t, closure.themes),
  ]);
}
