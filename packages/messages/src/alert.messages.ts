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
import { joinSentences, joinWithCommas } from './list.messages';
import { formatName } from './restaurant.messages';
import { describeDatedGrade } from './standing.messages';
import { formatThemeList } from './theme.messages';
import type { Translate } from './translator';

export function formatAlertHeading(t: Translate, restaurant: Listing, { changes }: Alert): string {
  const news =
    joinWithCommas(
      t,
      changes.map(change => describeChange(t, change)),
    ) || t(restaurant.status === 'closed' ? 'record.stillClosed' : 'record.newInspection');
  return t('mail.alert.heading', { name: formatName(t, restaurant), news });
}

function describeFinding(t: Translate, { date, score, themes }: DaySummary): string {
  const pests = PESTS.filter(pest => themes.includes(pest));
  const otherThemes = themes.filter(theme => !pests.some(pest => pest === theme));
  return joinSentences(t, [
    describeInspectionHighlight(t, { kind: 'inspection', date, score, pests }),
    otherThemes.length > 0 &&
      t('record.finding.themes', { themes: formatThemeList(t, otherThemes) }),
  ]);
}

function describeReopening(t: Translate, { closedDate, reopenedDate }: Listing): string | null {
  if (!reopenedDate) return null;
  const date = formatDate(t, reopenedDate);
  return closedDate
    ? t('record.closedAndReopenedOn', { date, closedDate: formatDate(t, closedDate) })
    : t('record.reopenedOn', { date });
}

/** Returns the paragraphs of a mail about `restaurant`. Each is true of its present record. */
export function describeAlert(
  t: Translate,
  restaurant: Listing,
  { changes, finding }: Alert,
): string[] {
  const hasReopened = changes.some(
    ({ kind }) => kind === 'reopened' || kind === 'closedAndReopened',
  );
  const highlight = restaurant.listed ? getInspectionHighlight(restaurant) : null;
  return [
    hasReopened ? describeReopening(t, restaurant) : null,
    describeDatedGrade(t, restaurant),
    finding && describeFinding(t, finding),
    highlight && highlight.date !== finding?.date
      ? describeInspectionHighlight(t, highlight)
      : null,
  ].filter(paragraph => paragraph !== null);
}
