import { type Grade, isLetter } from '../core';
import type { Listing } from '../schemas';
import { countOf } from './count.words';
import { formatDate } from './date.words';

/** What leads wherever a restaurant is shown. Leaving the records and closure outrank any grade. */
export type Standing = Grade | 'Closed' | 'Unlisted';

export function standingOf(place: Pick<Listing, 'listed' | 'status' | 'currentGrade'>): Standing {
  if (!place.listed) return 'Unlisted';
  return place.status === 'closed' ? 'Closed' : place.currentGrade;
}

export const STANDING_LABELS: Record<Standing, string> = {
  A: 'Grade A',
  B: 'Grade B',
  C: 'Grade C',
  Pending: 'Grade Pending',
  NotYetGraded: 'Not Yet Graded',
  None: 'No grade on record',
  Closed: 'Closed by health department',
  Unlisted: "No longer in the city's records",
};

/** "A", "Grade Pending": how a grade reads inside a change such as "A → B". */
export function gradeName(grade: Grade): string {
  return isLetter(grade) ? grade : STANDING_LABELS[grade];
}

export function closureLine({ closedDate }: Pick<Listing, 'closedDate'>): string {
  return STANDING_LABELS.Closed + (closedDate ? ` on ${formatDate(closedDate)}` : '');
}

/** "Newer inspection: 19 points", or null when the grade tells the whole story. */
export function cautionLine({ caution }: Pick<Listing, 'caution'>): string | null {
  return caution && `Newer inspection: ${countOf(caution.score, 'point')}`;
}

/** The standing in full sentences, for text that travels without the app: shares, previews, mail. */
export function describeStanding(place: Listing): string {
  if (!place.listed) return `${STANDING_LABELS.Unlisted}.`;
  const dated = (words: string, date: string | null) =>
    date ? `${words} (${formatDate(date)}).` : `${words}.`;
  const grade = dated(STANDING_LABELS[place.currentGrade], place.gradeDate);
  const lead =
    place.status === 'closed' ? `${closureLine(place)}. Last on record: ${grade}` : grade;
  return place.caution ? `${lead} ${dated(`${cautionLine(place)}`, place.caution.date)}` : lead;
}
