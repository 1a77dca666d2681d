import {
  getInspectionHighlight,
  type Grade,
  isLetter,
  type Listing,
  type Standing,
} from '@placard/domain';
import { formatDate } from './date.messages';
import { describeInspectionHighlight } from './highlight.messages';
import { joinSentences } from './list.messages';
import type { Translate } from './translator';

export const formatStanding = (t: Translate, standing: Standing) =>
  t(`record.standings.${standing}`);

/** "A", "Grade Pending": how a grade reads inside a change such as "A → B". */
export function formatGrade(t: Translate, grade: Grade): string {
  return isLetter(grade) ? grade : formatStanding(t, grade);
}

/** "A", "Pending": an awarded `grade` after a label that already says it is a grade. */
export function formatShortGrade(t: Translate, grade: Grade): string {
  return grade === 'Pending' ? t('feed.pending') : grade;
}

export function formatClosure(t: Translate, { closedDate }: Pick<Listing, 'closedDate'>): string {
  return closedDate
    ? t('record.closedOn', { date: formatDate(t, closedDate) })
    : formatStanding(t, 'Closed');
}

/** The grade with its date, after any closure. */
export function describeDatedGrade(t: Translate, restaurant: Listing): string {
  const { listed, status, closedDate, currentGrade, gradeDate } = restaurant;
  if (!listed) return t('record.gradeSentence', { grade: formatStanding(t, 'Unlisted') });
  const label = formatStanding(t, currentGrade);
  const grade = gradeDate
    ? t('record.datedGrade', { grade: label, date: formatDate(t, gradeDate) })
    : label;
  return status === 'closed' && closedDate
    ? t('record.closedWithGrade', { grade, date: formatDate(t, closedDate) })
    : t('record.gradeSentence', { grade });
}

/** The standing in full sentences, for text that travels without the app: shares and previews. */
export function describeStanding(t: Translate, restaurant: Listing): string {
  if (!restaurant.listed) return describeDatedGrade(t, restaurant);
  const highlight = getInspectionHighlight(restaurant);
  return joinSentences(t, [
    describeDatedGrade(t, restaurant),
    highlight && describeInspectionHighlight(t, highlight),
    restaurant.cleanRecord && t('record.cleanSentence'),
  ]);
}

/** The standing as a screen reader says it after a name: "grade A". */
export function speakStanding(t: Translate, standing: Standing): string {
  const hasLetter = standing !== 'Closed' && standing !== 'Unlisted' && isLetter(standing);
  return hasLetter ? t('record.spokenGrade', { grade: standing }) : formatStanding(t, standing);
}
