import {
  type Alert,
  type DaySummary,
  getInspectionHighlight,
  type Listing,
  PESTS,
} from '@placard/domain';
import { describeChange } from './change.messages';
import { formatDate } from './date.messages';
import { describeInspectionHighlight } from './highlight.messages';
import { displayName } from './restaurant.messages';
import { closureLine, describeDatedGrade } from './standing.messages';
import { THEME_LABELS } from './theme.messages';

export const NEW_INSPECTION_LABEL = 'New inspection';

export function formatAlertHeading(restaurant: Listing, { changes }: Alert): string {
  const fallback = restaurant.status === 'closed' ? 'Still closed' : NEW_INSPECTION_LABEL;
  return `${displayName(restaurant)}: ${changes.map(describeChange).join(', ') || fallback}`;
}

function describeFinding({ date, score, themes }: DaySummary): string {
  const pests = PESTS.filter(pest => themes.includes(pest));
  const labels = themes
    .filter(theme => !pests.some(pest => pest === theme))
    .map(theme => THEME_LABELS[theme].toLowerCase());
  const sentence = describeInspectionHighlight({ kind: 'inspection', date, score, pests });
  return labels.length > 0 ? `${sentence} It cited: ${labels.join(', ')}.` : sentence;
}

function describeReopening({ closedDate, reopenedDate }: Listing): string | null {
  if (!reopenedDate) return null;
  const reopening = `Reopened on ${formatDate(reopenedDate)}.`;
  return closedDate ? `${closureLine({ closedDate })}. ${reopening}` : reopening;
}

/** Returns the paragraphs of a mail about `restaurant`. Each is true of its present record. */
export function describeAlert(restaurant: Listing, { changes, finding }: Alert): string[] {
  const hasReopened = changes.some(
    ({ kind }) => kind === 'reopened' || kind === 'closedAndReopened',
  );
  const highlight = restaurant.listed ? getInspectionHighlight(restaurant) : null;
  return [
    hasReopened ? describeReopening(restaurant) : null,
    describeDatedGrade(restaurant),
    finding && describeFinding(finding),
    highlight && highlight.date !== finding?.date ? describeInspectionHighlight(highlight) : null,
  ].filter(paragraph => paragraph !== null);
}
