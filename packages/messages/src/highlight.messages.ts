import {
  type CalendarDate,
  type Highlight,
  type InspectionHighlight,
  scoreBand,
} from '@placard/domain';
import { formatDate, formatShortDate } from './date.messages';
import { joinFacts } from './list.messages';
import { formatPoints } from './quantity.messages';
import { formatPests, formatThemeList } from './theme.messages';
import type { Translate } from './translator';

/** The band comes first, because a bare high number reads as a good score. */
export function formatBandScore(t: Translate, score: number): string {
  return t('record.bandScore', { band: scoreBand(score), count: score });
}

function formatInspectionLine(t: Translate, highlight: InspectionHighlight, today: CalendarDate) {
  const { score, pests } = highlight;
  const date = formatShortDate(t, highlight.date, today);
  if (score === null) return t('record.highlight.pests', { date, pests: formatPests(t, pests) });
  return joinFacts([
    t('record.highlight.score', { date, score: formatBandScore(t, score) }),
    formatThemeList(t, pests),
  ]);
}

/** The line under a row. */
export function formatHighlight(t: Translate, highlight: Highlight, today: CalendarDate): string {
  switch (highlight.kind) {
    case 'unlisted':
      return t('record.standings.Unlisted');
    case 'clean':
      return t('record.clean');
    case 'inspection':
      return formatInspectionLine(t, highlight, today);
    case 'closed':
      return joinFacts([
        t('record.highlight.closed', { date: formatShortDate(t, highlight.date, today) }),
        formatThemeList(t, highlight.themes),
      ]);
  }
}

/** The same fact as a sentence, for a reader who does not know the scoring. */
export function describeInspectionHighlight(
  t: Translate,
  { date, score, pests }: InspectionHighlight,
): string {
  const values = { date: formatDate(t, date), pests: formatPests(t, pests) };
  if (score === null) return t('record.finding.pests', values);
  const key = pests.length === 0 ? 'record.finding.score' : 'record.finding.scoreAndPests';
  return t(key, { ...values, band: scoreBand(score), points: formatPoints(t, score) });
}
