import { type Grade, isLetter, type Letter, severity } from '../core';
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

/** Of two grades that compete, the one with the higher weight is shown: the worse. */
export function gradeWeight(grade: Grade | null): number {
  if (isAwarded(grade)) return 2 + severity(grade);
  return grade ? 1 : 0;
}

export const isClosing = ({ action }: Pick<Visit, 'action'>) => /closed/i.test(action ?? '');

export const isReopening = ({ action }: Pick<Visit, 'action'>) => /re-?opened/i.test(action ?? '');

/** Reopening and inter-agency visits look at little and score near 0, so they vouch for nothing. */
export const isFullInspection = ({ score, type }: Visit) =>
  score !== null && !/re-?opening|inter-? ?agency/i.test(type ?? '');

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
export function daysOf(history: readonly Visit[]): [Visit, ...Visit[]][] {
  const days: [Visit, ...Visit[]][] = [];
  for (const visit of history) {
    const day = days[days.length - 1];
    if (day?.[0].date === visit.date) day.push(visit);
    else days.push([visit]);
  }
  return days.reverse();
}
