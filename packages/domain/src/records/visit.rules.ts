import { BAND_FLOORS, type Grade, isLetter, type Letter, memoize, severity } from '../core';
import type { Inspection } from '../schemas';

/** As much of an inspection as decides a restaurant's standing. */
export type Visit = Pick<
  Inspection,
  'id' | 'date' | 'type' | 'action' | 'score' | 'grade' | 'gradeDate'
>;

/** Not Yet Graded is the absence of a grade, so it never hides an earlier one. */
export function isAwarded(grade: Grade | null): grade is Letter | 'Pending' {
  return grade === 'Pending' || isLetter(grade);
}

/** False between Not Yet Graded and a blank, which both mean that there is no grade. */
export function isGradeChange(from: Grade | null, to: Grade | null): boolean {
  return from !== to && (isAwarded(from) || isAwarded(to));
}

/** Of two grades that compete, the one with the higher weight is shown: the worse. */
export function gradeWeight(grade: Grade | null): number {
  if (isAwarded(grade)) return 2 + severity(grade);
  return grade ? 1 : 0;
}

export const isClosing = ({ action }: Pick<Visit, 'action'>) => /closed/i.test(action ?? '');

export const isReclosing = ({ action }: Pick<Visit, 'action'>) => /re-?closed/i.test(action ?? '');

export const isReopening = ({ action }: Pick<Visit, 'action'>) => /re-?opened/i.test(action ?? '');

/** These visits look at little or follow a known failure, so a low score vouches for nothing. */
const isPartialType = memoize((type: string | null) =>
  /re-?opening|compliance|inter-? ?agency/i.test(type ?? ''),
);

/** A partial type counts as full when it scores in the C band. */
export function isFullInspection<Item extends Visit>(
  visit: Item,
): visit is Item & { score: number } {
  return visit.score !== null && (visit.score >= BAND_FLOORS.C || !isPartialType(visit.type));
}

export const isPartialVisit = (visit: Visit) => visit.score !== null && !isFullInspection(visit);

export const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** Within a day, the graded inspection speaks for the day and comes first, else the higher score. */
export function newestFirst(a: Visit, b: Visit): number {
  return (
    compareText(b.date, a.date) ||
    gradeWeight(b.grade) - gradeWeight(a.grade) ||
    (b.score ?? -1) - (a.score ?? -1) ||
    compareText(a.id, b.id)
  );
}

/** Turns a newest-first history into days, oldest first, each led by the visit that speaks for it. */
export function daysOf<Item extends Visit>(history: readonly Item[]): [Item, ...Item[]][] {
  const days: [Item, ...Item[]][] = [];
  for (const visit of history) {
    const day = days[days.length - 1];
    if (day?.[0].date === visit.date) day.push(visit);
    else days.push([visit]);
  }
  return days.reverse();
}
