import { BAND_FLOORS, type CalendarDate, type Pest, PESTS, toDayNumber } from '../core';
import type { Inspection, Listing, Violation } from '../schemas';
import { summarizeDay } from './day.rules';
import type { StandingRecord } from './standing.rules';
import { getCurrentCode } from './theme.rules';
import { daysOf, isClosing, isFullInspection } from './visit.rules';

const WINDOW_FULL_INSPECTIONS = 4;
const MIN_CLEAN_INSPECTIONS = 2;

/** Two years. An older inspection no longer vouches for a restaurant. */
export const MAX_INSPECTION_AGE_DAYS = 730;

const PEST_CODES: Record<Pest, string> = { rats: '04K', mice: '04L', roaches: '04M' };

export type TrackRecord = Pick<
  Listing,
  | 'lastFullInspection'
  | 'pendingInspection'
  | 'recentPests'
  | 'pestSightings'
  | 'closureThemes'
  | 'noPests'
  | 'cleanRecord'
>;

/**
 * Returns every inspection since the oldest of the last four full ones, or all of `history` if
 * none is full. Both lists are newest first.
 */
export function getWindow(history: readonly Inspection[]): Inspection[] {
  const fullInspections = history.filter(isFullInspection).slice(0, WINDOW_FULL_INSPECTIONS);
  const firstDate = fullInspections.pop()?.date ?? '';
  return history.filter(({ date }) => date >= firstDate);
}

/** Returns the scores of the last four full inspections, newest first. */
export function listWindowScores(history: readonly Inspection[]): number[] {
  return history
    .filter(isFullInspection)
    .slice(0, WINDOW_FULL_INSPECTIONS)
    .map(({ score }) => score);
}

/** The day number of the last data date on which an inspection on `date` supports a clean record. */
export const getExpiryDay = (date: CalendarDate) => toDayNumber(date) + MAX_INSPECTION_AGE_DAYS;

function listPests(inspections: Inspection[], getCode: (violation: Violation) => string): Pest[] {
  return PESTS.filter(pest =>
    inspections.some(({ violations }) =>
      violations.some(violation => getCode(violation) === PEST_CODES[pest]),
    ),
  );
}

const listPestsByCode = (inspections: Inspection[]) => listPests(inspections, ({ code }) => code);

/** Reads each description too, because the pest codes had other meanings before 2011. Newest first. */
export function listPestSightings(inspections: Inspection[]): TrackRecord['pestSightings'] {
  return daysOf(inspections)
    .reverse()
    .map(day => ({ date: day[0].date, pests: listPests(day, getCurrentCode) }))
    .filter(({ pests }) => pests.length > 0);
}

function findLastFullInspection(inspections: readonly Inspection[]) {
  const inspection = inspections.find(isFullInspection);
  return inspection ? { date: inspection.date, score: inspection.score } : null;
}

/** A reopening check can carry Grade Pending. The score behind it is then the closing inspection's. */
function findPendingInspection(history: readonly Inspection[], standing: StandingRecord) {
  if (standing.currentGrade !== 'Pending') return null;
  const inspections = history.slice(history.findIndex(({ grade }) => grade === 'Pending'));
  const full = findLastFullInspection(inspections);
  const isBehindGrade = inspections.some(
    (inspection, index) => inspection.date === full?.date && (index === 0 || isClosing(inspection)),
  );
  return isBehindGrade ? full : null;
}

function listClosureThemes(history: readonly Inspection[], { status, closedDate }: StandingRecord) {
  return status === 'closed' && closedDate ? summarizeDay(history, closedDate).themes : [];
}

/** Derives the facts that tell one A from another. `history` is newest first. */
export function deriveTrackRecord(
  history: readonly Inspection[],
  standing: StandingRecord,
  recordDate: CalendarDate | null,
): TrackRecord {
  const lastFullInspection = findLastFullInspection(history);
  const window = getWindow(history);
  const scores = listWindowScores(history);
  const recentInspections = history.filter(({ date }) => date >= (lastFullInspection?.date ?? ''));

  const noPests = lastFullInspection !== null && listPestsByCode(window).length === 0;
  const cleanRecord =
    noPests &&
    standing.currentGrade === 'A' &&
    scores.length >= MIN_CLEAN_INSPECTIONS &&
    scores.every(score => score < BAND_FLOORS.B) &&
    !window.some(isClosing) &&
    recordDate !== null &&
    toDayNumber(recordDate) <= getExpiryDay(lastFullInspection.date);

  return {
    lastFullInspection,
    pendingInspection: findPendingInspection(history, standing),
    recentPests: listPestsByCode(recentInspections),
    pestSightings: listPestSightings(recentInspections),
    closureThemes: listClosureThemes(history, standing),
    noPests,
    cleanRecord,
  };
}
