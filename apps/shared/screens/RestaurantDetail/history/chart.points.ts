import {
  daysBetween,
  daysOf,
  getBandPosition,
  type Inspection,
  isClosing,
  isFullInspection,
} from '@placard/domain';

export interface ChartPoint {
  date: string;
  /** Null for a closure that has no score. It is drawn at the top. */
  score: number | null;
  isClosure: boolean;
  /** Only full inspections are on the line. */
  isFull: boolean;
  /** From 0 (oldest) to 1 (newest). */
  x: number;
  /** From 0 (best) to 1 (worst). */
  y: number;
}

/** Returns one point for each day that has a score or a closure, oldest first. */
export function buildChartPoints(inspections: Inspection[]): ChartPoint[] {
  const days = daysOf(inspections)
    .map(visits => ({
      date: visits[0].date,
      score:
        (visits.find(isFullInspection) ?? visits.find(visit => visit.score !== null))?.score ??
        null,
      isFull: visits.some(isFullInspection),
      isClosure: visits.some(isClosing),
    }))
    .filter(day => day.score !== null || day.isClosure);

  const firstDate = days[0]?.date ?? '';
  const dayCount = daysBetween(firstDate, days[days.length - 1]?.date ?? '') || 1;
  const maxScore = Math.max(...days.map(day => day.score ?? 0));
  return days.map(day => ({
    ...day,
    x: daysBetween(firstDate, day.date) / dayCount,
    y: day.score === null ? 1 : getBandPosition(day.score, maxScore),
  }));
}
