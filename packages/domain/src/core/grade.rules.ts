import type { Grade, Letter, Status } from './city.constants';

/** The lowest score of each band. A band explains a score; it never stands in for the grade. */
export const BAND_FLOORS = { A: 0, B: 14, C: 28 } as const satisfies Record<Letter, number>;

export function scoreBand(score: number): Letter {
  if (score >= BAND_FLOORS.C) return 'C';
  return score >= BAND_FLOORS.B ? 'B' : 'A';
}

export function isLetter(grade: Grade | null): grade is Letter {
  return grade === 'A' || grade === 'B' || grade === 'C';
}

const SEVERITY: Record<Grade, number> = { A: 0, Pending: 1, NotYetGraded: 1, None: 1, B: 2, C: 3 };

/** A sort key: higher is worse. Grades without a letter sit between A and B. */
export function severity(grade: Grade, status: Status = 'open'): number {
  return status === 'closed' ? SEVERITY.C + 1 : SEVERITY[grade];
}

export type Trend = 'better' | 'worse' | 'neutral';

/** Only a move between letters has a direction. */
export function gradeTrend(from: Grade | null, to: Grade | null): Trend {
  if (!isLetter(from) || !isLetter(to) || from === to) return 'neutral';
  return severity(to) > severity(from) ? 'worse' : 'better';
}
