import { type Grade, isLetter, scoreBand, severity } from '../core';
import type { Listing } from '../schemas';
import { closureSteps } from './closure.rules';
import { isAwarded, isFullInspection, type Visit } from './visit.rules';

export type StandingRecord = Pick<
  Listing,
  | 'currentGrade'
  | 'gradeDate'
  | 'latestScore'
  | 'lastInspectionDate'
  | 'caution'
  | 'status'
  | 'closedDate'
  | 'reopenedDate'
>;

/** The inspection that gave the current grade. */
export const gradingVisit = <T extends Visit>(history: readonly T[]) =>
  history.find(visit => isAwarded(visit.grade));

function ungraded(history: readonly Visit[]): Grade {
  return history.length === 0 || history.some(visit => visit.grade) ? 'NotYetGraded' : 'None';
}

function cautionOf(history: readonly Visit[], graded: Visit | undefined): Listing['caution'] {
  const newest = history.find(isFullInspection);
  if (newest?.score == null) return null;
  const band = scoreBand(newest.score);
  const warns =
    graded && isLetter(graded.grade)
      ? newest.date > graded.date && severity(band) > severity(graded.grade)
      : band === 'C';
  return warns ? { score: newest.score, date: newest.date } : null;
}

/** What a newest-first history says about a restaurant today. */
export function deriveStanding(history: readonly Visit[]): StandingRecord {
  const graded = gradingVisit(history);
  const steps = closureSteps(history).reverse();
  const [latest] = steps;
  return {
    currentGrade: graded?.grade ?? ungraded(history),
    gradeDate: graded ? (graded.gradeDate ?? graded.date) : null,
    latestScore: history.find(visit => visit.score !== null)?.score ?? null,
    lastInspectionDate: history[0]?.date ?? null,
    caution: cautionOf(history, graded),
    status: latest?.kind ?? 'open',
    closedDate: steps.find(step => step.kind === 'closed' && !step.continues)?.visit.date ?? null,
    reopenedDate: latest?.kind === 'reopened' ? latest.visit.date : null,
  };
}
