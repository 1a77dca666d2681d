import { isDeepStrictEqual } from 'node:util';
import type { CalendarDate } from '@placard/domain';
import type { InspectionRecord } from '../../db/repositories/inspection.repository';

/** Keeps what the city first published, however often it is rewritten, until it is restored. */
function revisionOf(now: InspectionRecord, held: InspectionRecord, today: CalendarDate) {
  if (now.score === held.score && now.grade === held.grade) return held.revision;
  const { previousScore, previousGrade } = held.revision ?? {
    previousScore: held.score,
    previousGrade: held.grade,
  };
  const isRestored = now.score === previousScore && now.grade === previousGrade;
  return isRestored ? null : { previousScore, previousGrade, date: today };
}

/** The rows to delete and to insert that turn a held history into today's. */
export function diffInspections(
  history: InspectionRecord[],
  held: InspectionRecord[],
  today: CalendarDate,
) {
  if (held.length === 0) return { staleIds: [], fresh: history };
  const stale = new Map(held.map(inspection => [inspection.id, inspection]));
  const fresh: InspectionRecord[] = [];
  for (const published of history) {
    const before = stale.get(published.id);
    const inspection = before
      ? { ...published, revision: revisionOf(published, before, today) }
      : published;
    if (isDeepStrictEqual(inspection, before)) stale.delete(inspection.id);
    else fresh.push(inspection);
  }
  return { staleIds: [...stale.keys()], fresh };
}
