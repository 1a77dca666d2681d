import { type CalendarDate, type Grade, isLetter, type Letter } from '../core';
import type { GradeEvent } from '../schemas';
import { closureSteps } from './closure.rules';
import { gradingVisit } from './standing.rules';
import { daysOf, isAwarded, type Visit } from './visit.rules';

export type NewEvent = Pick<
  GradeEvent,
  'kind' | 'fromGrade' | 'toGrade' | 'date' | 'stillClosed'
> & {
  inspectionId: string;
};

/** What we held of a restaurant before this import. */
export interface Held {
  history: readonly Visit[];
  /** Outlives the inspection that gave it, so that A → Pending → B can be told as A → B. */
  lastLetter: Letter | null;
}

const heldCopy = (held: Held, visit: Visit) => held.history.find(({ id }) => id === visit.id);

function gradeEvents(history: readonly Visit[], held: Held, today: CalendarDate) {
  const start = gradingVisit(held.history);
  const events: NewEvent[] = [];
  let current: Grade = start?.grade ?? 'NotYetGraded';
  let { lastLetter } = held;

  for (const [visit] of daysOf(history)) {
    const { grade } = visit;
    if (!isAwarded(grade) || (start && visit.date < start.date)) continue;
    const before = heldCopy(held, visit);
    if (grade !== current && before?.grade !== grade) {
      const fromLetter = current === 'Pending' && lastLetter !== grade ? lastLetter : null;
      events.push({
        kind: 'graded',
        fromGrade: fromLetter ?? current,
        toGrade: grade,
        date: before ? today : visit.date,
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

function closureEvents(history: readonly Visit[], held: Held, today: CalendarDate) {
  const known = new Set(closureSteps(held.history).map(({ kind, visit }) => kind + visit.date));
  const events: NewEvent[] = [];
  let followsNewClosure = false;

  for (const { kind, visit, continues } of closureSteps(history)) {
    const before = heldCopy(held, visit);
    const isRewrite = !!before && before.action !== visit.action;
    const isNews: boolean =
      !known.has(kind + visit.date) && (!before || isRewrite || followsNewClosure);
    followsNewClosure = isNews && kind === 'closed';
    if (!isNews) continue;
    events.push({
      kind,
      fromGrade: null,
      toGrade: null,
      date: isRewrite ? today : visit.date,
      stillClosed: kind === 'closed' && (continues || /re-?closed/i.test(visit.action ?? '')),
      inspectionId: visit.id,
    });
  }
  return events;
}

/**
 * The events that today's history adds to what we held, in the order that they happened.
 * A new inspection dates its event; a rewrite of an old one is news today.
 */
export function deriveEvents(history: readonly Visit[], held: Held, today: CalendarDate) {
  const { events, lastLetter } = gradeEvents(history, held, today);
  return { events: [...events, ...closureEvents(history, held, today)], lastLetter };
}
