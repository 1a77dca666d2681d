import { isDeepStrictEqual } from 'node:util';
import {
  type CalendarDate,
  deriveEvents,
  isGradeChange,
  newestFirst,
  toDayNumber,
} from '@placard/domain';
import type { InspectionRecord } from '../../db/repositories/inspection.repository';
import type { StoredRestaurant } from '../../db/repositories/restaurant.repository';

const MAX_DATE_CORRECTION_DAYS = 7;

/** Keeps what the city first published, however often it is rewritten, until it is restored. */
function getRevision(published: InspectionRecord, stored: InspectionRecord, today: CalendarDate) {
  const differsFrom = (score: number | null, grade: InspectionRecord['grade']) =>
    published.score !== score || isGradeChange(grade, published.grade);
  if (!differsFrom(stored.score, stored.grade)) return stored.revision;
  const { previousScore, previousGrade } = stored.revision ?? {
    previousScore: stored.score,
    previousGrade: stored.grade,
  };
  return differsFrom(previousScore, previousGrade)
    ? { previousScore, previousGrade, date: today }
    : null;
}

/** True if `published` is `missing` with a corrected type or date, either of which changes its id. */
function isCorrection(published: InspectionRecord, missing: InspectionRecord): boolean {
  const missingCodes = missing.citations.map(([code]) => code);
  const hasNoNewViolation = published.citations.every(([code]) => missingCodes.includes(code));
  const hasSameScore = published.score === missing.score;
  const hasSameFindings = hasNoNewViolation && (hasSameScore || published.citations.length > 0);
  if (published.date === missing.date) return hasSameScore || hasSameFindings;
  const dayCount = Math.abs(toDayNumber(published.date) - toDayNumber(missing.date));
  return published.type === missing.type && dayCount <= MAX_DATE_CORRECTION_DAYS && hasSameFindings;
}

/** Maps the id of each stored inspection that the city corrected to its replacement in `history`. */
function findCorrections(
  history: InspectionRecord[],
  stored: StoredRestaurant,
  missing: InspectionRecord[],
) {
  const knownIds = new Set([...stored.history, ...stored.hidden].map(({ id }) => id));
  const corrections = new Map<string, InspectionRecord>();
  for (const published of history.filter(({ id }) => !knownIds.has(id))) {
    const original = [...missing, ...stored.hidden].find(
      other =>
        !corrections.has(other.id) &&
        !history.some(({ id }) => id === other.id) &&
        isCorrection(published, other),
    );
    if (original) corrections.set(original.id, published);
  }
  return corrections;
}

/** Returns the writes that turn `stored` into today's `history`. */
export function diffHistory(
  history: InspectionRecord[],
  stored: StoredRestaurant,
  today: CalendarDate,
) {
  const publishedIds = new Set(history.map(({ id }) => id));
  const missing = stored.history.filter(({ id }) => !publishedIds.has(id));
  const corrections = findCorrections(history, stored, missing);
  function applyCorrection(inspection: InspectionRecord) {
    const { id, date } = corrections.get(inspection.id) ?? inspection;
    return { ...inspection, id, date };
  }
  const corrected = {
    history: stored.history.map(applyCorrection).sort(newestFirst),
    hidden: stored.hidden.map(applyCorrection),
    lastLetter: stored.lastLetter,
  };

  const previousById = new Map(
    [...corrected.hidden, ...corrected.history].map(other => [other.id, other]),
  );
  const inserted = history
    .map(published => {
      const previous = previousById.get(published.id);
      return previous
        ? { ...published, revision: getRevision(published, previous, today) }
        : published;
    })
    .filter(
      inspection =>
        !isDeepStrictEqual(
          inspection,
          stored.history.find(({ id }) => id === inspection.id),
        ),
    );

  return {
    ...deriveEvents(history, corrected, today),
    inserted,
    deletedIds: [...inserted.map(({ id }) => id), ...corrections.keys()],
    hiddenIds: missing.map(({ id }) => id).filter(id => !corrections.has(id)),
    idChanges: Array.from(corrections, ([oldId, { id }]) => ({ oldId, newId: id })),
  };
}

type HistoryDiff = ReturnType<typeof diffHistory>;

/** Returns the writes for a restaurant that was never stored. */
export function diffFirstHistory(history: InspectionRecord[], today: CalendarDate): HistoryDiff {
  const { events, lastLetter } = deriveEvents(
    history,
    { history: [], hidden: [], lastLetter: null },
    today,
  );
  return { events, lastLetter, inserted: history, deletedIds: [], hiddenIds: [], idChanges: [] };
}
