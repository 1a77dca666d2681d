import {
  cautionLine,
  countOf,
  daysBetween,
  formatAge,
  formatDate,
  gradeName,
  type Inspection,
  isFullInspection,
  type Listing,
  scoreBand,
  STANDING_LABELS,
} from '@placard/domain';
import type { FaqId } from '../../../constants';

const TWO_YEARS_IN_DAYS = 730;

/** Returns null where no grade applies: an unlisted restaurant, or a closed one that never had one. */
export function describeGrade(restaurant: Listing, inspections: Inspection[], today: string) {
  const { currentGrade, gradeDate, lastInspectionDate } = restaurant;
  const isClosed = restaurant.status === 'closed';
  if (!restaurant.listed || (isClosed && !gradeDate)) return null;

  const title = isClosed
    ? `Last grade on record: ${gradeName(currentGrade)}`
    : STANDING_LABELS[currentGrade];
  if (!gradeDate) {
    return { title, detail: lastInspectionDate ? 'No graded inspection yet' : 'Not inspected yet' };
  }

  const score = inspections.find(
    inspection => inspection.gradeDate === gradeDate && inspection.grade === currentGrade,
  )?.score;
  return {
    title: typeof score === 'number' && !isClosed ? `${title} · ${countOf(score, 'point')}` : title,
    detail: `${formatDate(gradeDate)} · ${formatAge(gradeDate, today)}`,
  };
}

/** Returns undefined while `inspections` is missing or older than `restaurant`. */
export function describeLatestScore(restaurant: Listing, inspections: Inspection[]) {
  const inspection = inspections.find(({ score }) => score !== null);
  const isCurrent = inspections[0]?.date === restaurant.lastInspectionDate;
  if (!inspection || !isCurrent) return undefined;
  const date = formatDate(inspection.date);
  return isFullInspection(inspection) ? date : `${date}, not a full inspection`;
}

export interface CautionNote {
  title: string;
  detail: string;
  faqId: FaqId;
}

/** The reasons why the grade alone would give too good an impression. */
export function listCautionNotes(restaurant: Listing, today: string): CautionNote[] {
  const { caution, closedDate, reopenedDate, gradeDate, lastInspectionDate } = restaurant;
  const notes: CautionNote[] = [];
  if (caution) {
    notes.push({
      title: cautionLine(restaurant) ?? '',
      detail: `${formatDate(caution.date)} · in the ${scoreBand(caution.score)} range`,
      faqId: gradeDate ? 'newerScore' : 'ungraded',
    });
  }
  if (reopenedDate && reopenedDate >= (gradeDate ?? '')) {
    notes.push({
      title: `Reopened on ${formatDate(reopenedDate)}`,
      detail: closedDate ? `After a closure on ${formatDate(closedDate)}` : 'After a closure',
      faqId: 'closures',
    });
  }
  if (lastInspectionDate && daysBetween(lastInspectionDate, today) > TWO_YEARS_IN_DAYS) {
    notes.push({
      title: `No inspection since ${formatDate(lastInspectionDate)}`,
      detail: 'Much may have changed since then',
      faqId: 'checks',
    });
  }
  return notes;
}
