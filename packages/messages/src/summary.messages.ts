import {
  type CalendarDate,
  type Inspection,
  type Listing,
  listPestSightings,
  type RecordSummary,
} from '@placard/domain';
import { formatAge, formatDate, formatShortDate } from './date.messages';
import { joinSentences } from './list.messages';
import { formatPoints } from './quantity.messages';
import { formatInspectionType } from './report.messages';
import { formatPests } from './theme.messages';
import type { Translate } from './translator';

/** The first sentence on Detail. Returns null for an unlisted restaurant, which has no current grade. */
export function describeGrade(
  t: Translate,
  restaurant: Listing,
  today: CalendarDate,
): string | null {
  const { listed, status, currentGrade: grade, gradeDate, lastInspectionDate } = restaurant;
  if (!listed) return null;
  if (!lastInspectionDate) return t('record.grade.neverInspected');
  if (!gradeDate) return t('record.grade.none');
  return t(status === 'closed' ? 'record.grade.last' : 'record.grade.current', {
    context: grade === 'A' || grade === 'Pending' ? grade : undefined,
    grade,
    date: formatDate(t, gradeDate),
    age: formatAge(t, gradeDate, today),
  });
}

function getSightingValues(
  t: Translate,
  { date, pests }: Listing['pestSightings'][number],
  today: CalendarDate,
) {
  return { pestDate: formatShortDate(t, date, today), pests: formatPests(t, pests) };
}

type LastFullInspection = Extract<RecordSummary, { kind: 'lastFullInspection' }>;

function describeLastFullInspection(
  t: Translate,
  summary: LastFullInspection,
  today: CalendarDate,
): string {
  const { date, isGradeInspection, band, sighting, mayHaveHearing } = summary;
  const pestVariant = sighting?.date === date ? 'pests' : 'laterPests';
  const variant = sighting ? pestVariant : 'score';
  const result = t(
    isGradeInspection ? `record.summary.graded.${variant}` : `record.summary.lastFull.${variant}`,
    {
      band,
      date: formatShortDate(t, date, today),
      ...(sighting && getSightingValues(t, sighting, today)),
    },
  );
  return joinSentences(t, [result, mayHaveHearing && t('record.summary.hearing')]);
}

/** The second sentence on Detail. "That inspection" is the one that `describeGrade` dates. */
export function describeRecord(t: Translate, summary: RecordSummary, today: CalendarDate): string {
  switch (summary.kind) {
    case 'clean':
      return t('record.summary.clean', { inspectionCount: summary.inspectionCount });
    case 'noFullInspection':
      return summary.sighting
        ? t(
            'record.summary.noFullInspectionButPests',
            getSightingValues(t, summary.sighting, today),
          )
        : t('record.summary.noFullInspection');
    case 'earlierPests':
      return t('record.summary.earlierPests', getSightingValues(t, summary.sighting, today));
    case 'earlierScore':
      return t('record.summary.earlierScore', {
        date: formatShortDate(t, summary.date, today),
        band: summary.band,
      });
    case 'lastFullInspection':
      return describeLastFullInspection(t, summary, today);
  }
}

/** The small line under Detail's score scale. */
export function describePartialVisit(
  t: Translate,
  inspection: Inspection,
  today: CalendarDate,
): string {
  const [sighting] = listPestSightings([inspection]);
  return t(sighting ? 'record.partialVisit.pests' : 'record.partialVisit.score', {
    points: formatPoints(t, inspection.score ?? 0),
    date: formatShortDate(t, inspection.date, today),
    type: formatInspectionType(t, inspection),
    pests: formatPests(t, sighting?.pests ?? []),
  });
}

export function formatReopening(
  t: Translate,
  dates: { closedDate: CalendarDate | null; reopenedDate: CalendarDate },
  today: CalendarDate,
): string {
  const date = formatShortDate(t, dates.reopenedDate, today);
  if (!dates.closedDate) return t('record.reopenedAfterClosure', { date });
  return t('record.closureDates', {
    date,
    closedDate: formatShortDate(t, dates.closedDate, today),
  });
}
