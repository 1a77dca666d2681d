import {
  getInspectionHighlight,
  type Grade,
  isLetter,
  type Listing,
  type Standing,
} from '@placard/domain';
import { formatDate } from './date.messages';
import { describeInspectionHighlight, UNLISTED_LABEL } from './highlight.messages';

export const STANDING_LABELS: Record<Standing, string> = {
  A: 'Grade A',
  B: 'Grade B',
  C: 'Grade C',
  Pending: 'Grade Pending',
  NotYetGraded: 'Not Yet Graded',
  None: 'No grade on record',
  Closed: 'Closed by health department',
  Unlisted: UNLISTED_LABEL,
};

/** "A", "Grade Pending": how a grade reads inside a change such as "A → B". */
export function gradeName(grade: Grade): string {
  return isLetter(grade) ? grade : STANDING_LABELS[grade];
}

/** The standing as a screen reader says it after a name: "grade A". */
export function speakStanding(standing: Standing): string {
  const hasLetter = standing !== 'Closed' && standing !== 'Unlisted' && isLetter(standing);
  return hasLetter ? `grade ${standing}` : STANDING_LABELS[standing];
}

export function closureLine({ closedDate }: Pick<Listing, 'closedDate'>): string {
  return STANDING_LABELS.Closed + (closedDate ? ` on ${formatDate(closedDate)}` : '');
}

/** The grade with its date, after any closure. */
export function describeDatedGrade(restaurant: Listing): string {
  const { listed, status, currentGrade, gradeDate } = restaurant;
  if (!listed) return `${UNLISTED_LABEL}.`;
  const label = STANDING_LABELS[currentGrade];
  const grade = gradeDate ? `${label} (${formatDate(gradeDate)})` : label;
  return status === 'closed'
    ? `${closureLine(restaurant)}. Last on record: ${grade}.`
    : `${grade}.`;
}

/** The standing in full sentences, for text that travels without the app: shares and previews. */
export function describeStanding(restaurant: Listing): string {
  if (!restaurant.listed) return describeDatedGrade(restaurant);
  const highlight = getInspectionHighlight(restaurant);
  const sentences = [
    describeDatedGrade(restaurant),
    highlight && describeInspectionHighlight(highlight),
    restaurant.cleanRecord && 'Clean record.',
  ];
  return sentences.filter(Boolean).join(' ');
}
