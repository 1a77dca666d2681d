import { type CalendarDate, type Grade, isLetter, type Letter } from '../core';
import type { GradeEvent } from '../schemas';
import { closureSteps, continuesClosure } from './closure.rules';
import { gradingVisit } from './standing.rules';
import { daysOf, isAwarded, type Visit } from './visit.rules';

export type NewEvent = Pick<
  GradeEvent,
  'kind' | 'fromGrade' | 'toGrade' | 'date' | 'stillClosed'
> & {
  inspectionId: string;
};

/** What was stored for a restaurant before this import. */
interface StoredHistory {
  /** Newest first. */
  history: readonly Visit[];
  /** Inspections that left the city's data earlier. One that returns is not new. */
  hidden: readonly Visit[];
  /** Outlives the inspection that gave it, so that A → Pending → B can be reported as A → B. */
  lastLetter: Letter | null;
}

function findStoredVisit({ history, hidden }: StoredHistory, visit: Visit) {
  return history.find(({ id }) => id === visit.id) ?? hidden.find(({ id }) => id === visit.id);
}

function deriveGradeEvents(history: readonly Visit[], stored: StoredHistory, today: CalendarDate) {
  const start = gradingVisit(stored.history);
  const events: NewEvent[] = [];
  let current: Grade = start?.grade ?? 'NotYetGraded';
  let { lastLetter } = stored;

  for (const [visit] of daysOf(history)) {
    const { grade } = visit;
    if (!isAwarded(grade) || (start && visit.date < start.date)) continue;
    const previous = findStoredVisit(stored, visit);
    if (grade !== current && previous?.grade !== grade) {
      const fromLetter = current === 'Pending' && lastLetter !== grade ? lastLetter : null;
      events.push({
        kind: 'graded',
        fromGrade: fromLetter ?? current,
        toGrade: grade,
        date: previous ? today : visit.date,
        stillClosed: false,
        inspectionId: visit.id,
      });
    }
    current = grade;
    if (isLetter(grade)) lastLetter = grade;
  }

  // A removal can uncover an older letter without any event.
  const shown = gradingVisit(history)?.grade ?? null;
  return { events, lastLetter: isLetter(shown) ? shown : lastLetter };
}

function deriveClosureEvents(
  history: readonly Visit[],
  stored: StoredHistory,
  today: CalendarDate,
) {
  const known = new Set(closureSteps(stored.history).map(({ kind, visit }) => kind + visit.date));
  const events: NewEvent[] = [];
  let followsNewClosure = false;

  for (const step of closureSteps(history)) {
    const { kind, visit } = step;
    const previous = findStoredVisit(stored, visit);
    const isRewrite = !!previous && previous.action !== visit.action;
    const isNews: boolean =
      !known.has(kind + visit.date) && (!previous || isRewrite || followsNewClosure);
    followsNewClosure = isNews && kind === 'closed';
    if (!isNews) continue;
    events.push({
      kind,
      fromGrade: null,
      toGrade: null,
      date: isRewrite ? today : visit.date,
      stillClosed: continuesClosure(step),
      inspectionId: visit.id,
    });
  }
  return events;
}

/**
 * Returns the events that today's `history` adds to `stored`, oldest first. A new inspection dates
 * its event; a rewrite of a stored one is dated `today`.
 */
export function deriveEvents(
  history: readonly Visit[],
  stored: StoredHistory,
  today: CalendarDate,
) {
  const { events, lastLetter } = deriveGradeEvents(history, stored, today);
  return { events: [...events, ...deriveClosureEvents(history, stored, today)], lastLetter };
}
