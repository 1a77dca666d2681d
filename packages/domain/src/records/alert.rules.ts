import { BAND_FLOORS, type CalendarDate } from '../core';
import type { DaySummary, Inspection, Listing, SeenState } from '../schemas';
import { type Change, getSeenState, listChanges } from './change.rules';
import { summarizeDay } from './day.rules';
import { gradingVisit } from './standing.rules';
import { listPestSightings } from './track-record.rules';

/** What a member was last told about a favorite, by mail or on saving it. */
export interface AlertState extends SeenState {
  /** The day of the newest inspection that had pests or missed the A range. */
  findingDate: CalendarDate | null;
}

export interface Alert {
  changes: Change[];
  /** A new inspection, or the one behind a new grade, that had pests or missed the A range. */
  finding: DaySummary | null;
}

export type AlertSubject = Listing & { inspections: Inspection[] };

function isAdverse(inspection: Inspection): boolean {
  return (inspection.score ?? 0) >= BAND_FLOORS.B || listPestSightings([inspection]).length > 0;
}

const getLaterDate = (a: CalendarDate | null, b: CalendarDate | null = null) =>
  (a ?? '') > (b ?? '') ? a : b;

/** The inspection dates never go back from `previous`, so an inspection that returns is not new. */
export function getAlertState(restaurant: AlertSubject, previous?: AlertState): AlertState {
  const seen = getSeenState(restaurant);
  const findingDate = restaurant.inspections.find(isAdverse)?.date ?? null;
  return {
    ...seen,
    inspectionDate: getLaterDate(seen.inspectionDate, previous?.inspectionDate),
    findingDate: getLaterDate(findingDate, previous?.findingDate),
  };
}

/** Returns null if `restaurant` has no news for a member who was last told `previous`. */
export function findAlert(previous: AlertState, restaurant: AlertSubject): Alert | null {
  const { inspections, listed } = restaurant;
  const changes = listChanges(previous, restaurant);
  const date = inspections.find(isAdverse)?.date ?? '';
  const isNew =
    listed && date > (previous.findingDate ?? '') && date >= (previous.inspectionDate ?? '');
  if (isNew) return { changes, finding: summarizeDay(inspections, date) };
  if (changes.length === 0) return null;
  const graded = changes.some(({ kind }) => kind === 'graded') && gradingVisit(inspections);
  return {
    changes,
    finding: graded && isAdverse(graded) ? summarizeDay(inspections, graded.date) : null,
  };
}
