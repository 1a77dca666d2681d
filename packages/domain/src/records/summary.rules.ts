import {
  BAND_FLOORS,
  type CalendarDate,
  daysBetween,
  isLetter,
  type Letter,
  type Pest,
  scoreBand,
} from '../core';
import type { Inspection, RestaurantDetail } from '../schemas';
import { gradingVisit } from './standing.rules';
import { getWindow, listPestSightings, listWindowScores } from './track-record.rules';
import { isFullInspection } from './visit.rules';

/** The data has no hearing dates. Nearly all hearings are over within this time. */
const HEARING_PERIOD_DAYS = 180;

interface Sighting {
  date: CalendarDate;
  pests: Pest[];
}

/** The most important thing that the history says beyond the grade. */
export type RecordSummary =
  | { kind: 'clean'; inspectionCount: number }
  | { kind: 'noFullInspection'; sighting: Sighting | null }
  /** The last full inspection gave the current A and cited no pests, but an earlier one was worse. */
  | { kind: 'earlierPests'; sighting: Sighting }
  | { kind: 'earlierScore'; date: CalendarDate; band: Letter }
  | {
      kind: 'lastFullInspection';
      date: CalendarDate;
      /** It has the date of the current grade. */
      isGradeInspection: boolean;
      band: Letter;
      /** Pests cited on that day, or else on a later one. */
      sighting: Sighting | null;
      mayHaveHearing: boolean;
    };

function mayHaveHearing({ date, score, grade }: Inspection, today: CalendarDate): boolean {
  if (grade === 'Pending') return true;
  const isFailing = !isLetter(grade) && (score ?? 0) >= BAND_FLOORS.B;
  return isFailing && daysBetween(date, today) <= HEARING_PERIOD_DAYS;
}

function findEarlierProblem(history: Inspection[], beforeDate: CalendarDate): RecordSummary | null {
  const earlier = getWindow(history).filter(({ date }) => date < beforeDate);
  const [sighting] = listPestSightings(earlier);
  if (sighting) return { kind: 'earlierPests', sighting };
  const [worst] = earlier.filter(isFullInspection).sort((a, b) => b.score - a.score);
  if (!worst || worst.score < BAND_FLOORS.B) return null;
  return { kind: 'earlierScore', date: worst.date, band: scoreBand(worst.score) };
}

/** Returns null if there is no inspection, or nothing to add to the grade. */
export function summarizeRecord(
  detail: RestaurantDetail,
  today: CalendarDate,
): RecordSummary | null {
  const { listed, inspections, pestSightings } = detail;
  if (inspections.length === 0) return null;
  if (listed && detail.cleanRecord) {
    return { kind: 'clean', inspectionCount: listWindowScores(inspections).length };
  }
  const lastFull = inspections.find(isFullInspection);
  const sighting =
    pestSightings.find(({ date }) => date === lastFull?.date) ?? pestSightings[0] ?? null;
  if (!lastFull) return { kind: 'noFullInspection', sighting };

  const { date } = lastFull;
  const band = scoreBand(lastFull.score);
  const isGradeInspection =
    listed && lastFull === gradingVisit(inspections) && date === detail.gradeDate;
  const repeatsGrade = isGradeInspection && lastFull.grade === band && !sighting;
  if (repeatsGrade) return band === 'A' ? findEarlierProblem(inspections, date) : null;
  return {
    kind: 'lastFullInspection',
    date,
    isGradeInspection,
    band,
    sighting,
    mayHaveHearing: mayHaveHearing(lastFull, today),
  };
}

/** Returns the newest scored inspection if it is partial and later than the last full one. */
export function findLaterPartialVisit(history: readonly Inspection[]): Inspection | undefined {
  const lastFullDate = history.find(isFullInspection)?.date ?? '';
  return history.find(({ date, score }) => score !== null && date > lastFullDate);
}
