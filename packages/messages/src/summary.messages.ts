import {
  type CalendarDate,
  type Inspection,
  isLetter,
  type Listing,
  listPestSightings,
  type RecordSummary,
} from '@placard/domain';
import { countOf } from './count.messages';
import { formatAge, formatDate, formatShortDate } from './date.messages';
import { formatInspectionType } from './report.messages';
import { formatPests } from './theme.messages';

const LETTER_PHRASES = { A: 'an A', B: 'a B', C: 'a C' };

/** The first sentence on Detail. Returns null for an unlisted restaurant, which has no current grade. */
export function describeGrade(restaurant: Listing, today: CalendarDate): string | null {
  const { listed, status, currentGrade, gradeDate, lastInspectionDate } = restaurant;
  if (!listed) return null;
  if (!lastInspectionDate) return 'Has no inspection on record yet.';
  if (!gradeDate) return 'Has no letter grade on record.';

  const grade = isLetter(currentGrade) ? LETTER_PHRASES[currentGrade] : 'Grade Pending';
  const date = formatDate(gradeDate);
  if (status === 'closed') return `Its last grade on record is ${grade}, from ${date}.`;
  const age = formatAge(gradeDate, today);
  return isLetter(currentGrade)
    ? `Holds ${grade} from ${date}, ${age}.`
    : `Was given ${grade} on ${date}, ${age}.`;
}

type LastFullInspection = Extract<RecordSummary, { kind: 'lastFullInspection' }>;

function describeLastFullInspection(summary: LastFullInspection, today: CalendarDate): string {
  const { date, isGradeInspection, band, sighting } = summary;
  const subject = isGradeInspection
    ? 'That inspection'
    : `Its last full inspection, on ${formatShortDate(date, today)},`;
  if (!sighting) return `${subject} scored in the ${band} range`;
  const pests = formatPests(sighting.pests);
  if (sighting.date === date)
    return `${subject} scored in the ${band} range and found signs of ${pests}`;
  const sightingDate = formatShortDate(sighting.date, today);
  return `${subject} scored in the ${band} range, and a visit on ${sightingDate} found signs of ${pests}`;
}

/** The second sentence on Detail. "That inspection" is the one that `describeGrade` dates. */
export function describeRecord(summary: RecordSummary, today: CalendarDate): string {
  const formatDay = ({ date }: { date: CalendarDate }) => formatShortDate(date, today);
  switch (summary.kind) {
    case 'clean':
      return `Its last ${summary.inspectionCount} full inspections scored in the A range, with no rats, mice or roaches cited.`;
    case 'noFullInspection':
      return summary.sighting
        ? `No full inspection is on record, but a visit on ${formatDay(summary.sighting)} found signs of ${formatPests(summary.sighting.pests)}.`
        : 'No full inspection is on record.';
    case 'earlierPests':
      return `That inspection cited no rats, mice or roaches, but one on ${formatDay(summary.sighting)} found signs of ${formatPests(summary.sighting.pests)}.`;
    case 'earlierScore':
      return `An earlier inspection, on ${formatDay(summary)}, scored in the ${summary.band} range.`;
    case 'lastFullInspection': {
      const result = describeLastFullInspection(summary, today);
      return summary.mayHaveHearing ? `${result}; a hearing can change the points.` : `${result}.`;
    }
  }
}

/** The small line under Detail's score scale. */
export function describePartialVisit(inspection: Inspection, today: CalendarDate): string {
  const [sighting] = listPestSightings([inspection]);
  const points = countOf(inspection.score ?? 0, 'point');
  const visit = `${formatShortDate(inspection.date, today)} ${formatInspectionType(inspection).toLowerCase()}`;
  return sighting
    ? `Latest score: ${points} at the ${visit}, a partial visit that found signs of ${formatPests(sighting.pests)}.`
    : `Latest score: ${points} at the ${visit}, a partial visit.`;
}

export function formatReopening(
  dates: { closedDate: CalendarDate | null; reopenedDate: CalendarDate },
  today: CalendarDate,
): string {
  const reopened = formatShortDate(dates.reopenedDate, today);
  if (!dates.closedDate) return `Reopened ${reopened} after a closure`;
  return `Closed ${formatShortDate(dates.closedDate, today)}, reopened ${reopened}`;
}
