import {
  type CalendarDate,
  type Highlight,
  type InspectionHighlight,
  scoreBand,
} from '@placard/domain';
import { countOf } from './count.messages';
import { formatDate, formatShortDate } from './date.messages';
import { formatPests, THEME_LABELS } from './theme.messages';

export const UNLISTED_LABEL = "No longer in the city's records";

/** The band comes first, because a bare high number reads as a good score. */
export const formatBandScore = (score: number) =>
  `${scoreBand(score)} range, ${countOf(score, 'point')}`;

function formatInspectionLine({ date, score, pests }: InspectionHighlight, today: CalendarDate) {
  const day = formatShortDate(date, today);
  if (score === null) return `${day} inspection: signs of ${formatPests(pests)}`;
  if (pests.length === 0) return `${day} inspection: ${formatBandScore(score)}`;
  return `${day} inspection: ${formatBandScore(score)} · ${pests.join(', ')}`;
}

/** The line under a row. */
export function formatHighlight(highlight: Highlight, today: CalendarDate): string {
  switch (highlight.kind) {
    case 'unlisted':
      return UNLISTED_LABEL;
    case 'clean':
      return 'Clean record';
    case 'inspection':
      return formatInspectionLine(highlight, today);
    case 'closed': {
      const closure = `Closed by health department ${formatShortDate(highlight.date, today)}`;
      const themes = highlight.themes.map(theme => THEME_LABELS[theme].toLowerCase());
      return themes.length > 0 ? `${closure} · ${themes.join(', ')}` : closure;
    }
  }
}

/** The same fact as a sentence, for a reader who does not know the scoring. */
export function describeInspectionHighlight({ date, score, pests }: InspectionHighlight): string {
  const day = formatDate(date);
  if (score === null) return `An inspection on ${day} found signs of ${formatPests(pests)}.`;
  const range = `${scoreBand(score)} range (${countOf(score, 'point')}; lower is better)`;
  if (pests.length === 0) return `An inspection on ${day} scored in the ${range}.`;
  return `An inspection on ${day} scored in the ${range} and found signs of ${formatPests(pests)}.`;
}
