import { BAND_FLOORS, type CalendarDate } from '../core';
import type { GradeEvent, Inspection } from '../schemas';
import { closureSteps, continuesClosure } from './closure.rules';
import { summarizeDay } from './day.rules';
import { gradingVisit } from './standing.rules';
import { isClosing, isFullInspection, type Visit } from './visit.rules';

/** The fields of an event that its restaurant's history does not determine. */
export type EventFields = Omit<GradeEvent, 'restaurant' | 'restaurantId' | 'closure' | 'finding'>;

export interface StoredEvent extends EventFields {
  inspectionDate: CalendarDate;
}

/** Returns the last of `events` of each kind that `history` still supports. */
export function selectSupportedEvents(
  events: StoredEvent[],
  history: readonly Visit[],
): EventFields[] {
  const steps = closureSteps(history);
  const closureStart = steps.filter(step => step.kind === 'closed' && !step.continues).pop();
  const currentGrade = gradingVisit(history)?.grade;
  const eventsByKind = new Map<string, EventFields>();

  for (const { inspectionDate, ...event } of events) {
    const { kind, toGrade } = event;
    if (kind === 'graded') {
      const hasVisit = history.some(
        ({ date, grade }) => date === inspectionDate && grade === toGrade,
      );
      if (hasVisit && toGrade === currentGrade) eventsByKind.set(kind, event);
      continue;
    }
    const step = steps.find(other => other.kind === kind && other.visit.date === inspectionDate);
    const isSuperseded = kind === 'closed' && inspectionDate < (closureStart?.visit.date ?? '');
    if (step && !isSuperseded)
      eventsByKind.set(kind, { ...event, stillClosed: continuesClosure(step) });
  }
  return Array.from(eventsByKind.values());
}

/** Returns an event if the last full inspection is in the C range and did not close the restaurant. */
export function listPoorScoreEvents(history: readonly Visit[]): EventFields[] {
  const inspection = history.find(isFullInspection);
  if (!inspection || inspection.score < BAND_FLOORS.C) return [];
  const { id, date } = inspection;
  if (history.some(visit => visit.date === date && isClosing(visit))) return [];
  return [{ id, kind: 'poorScore', fromGrade: null, toGrade: null, date, stillClosed: false }];
}

/** Returns the latest closure, or for a reopening the latest one that has ended. */
function findClosure(kind: 'closed' | 'reopened', history: readonly Visit[]) {
  const closures: NonNullable<GradeEvent['closure']>[] = [];
  for (const step of closureSteps(history)) {
    const { date } = step.visit;
    const latest = closures[0];
    if (step.kind === 'closed') {
      if (!step.continues) closures.unshift({ startDate: date, endDate: null });
    } else if (latest && latest.endDate === null) latest.endDate = date;
    else closures.unshift({ startDate: null, endDate: date });
  }
  return (
    closures.find(({ startDate, endDate }) => (kind === 'closed' ? startDate : endDate)) ?? null
  );
}

function findGradeDate({ date, toGrade }: EventFields, history: readonly Visit[]) {
  return history.find(visit => visit.date <= date && visit.grade === toGrade)?.date;
}

/** Reads from `history` what a feed row says besides `event` itself. */
export function getEventDetails(
  event: EventFields,
  history: readonly Inspection[],
): Pick<GradeEvent, 'closure' | 'finding'> {
  const summarizeDate = (date?: CalendarDate | null) => (date ? summarizeDay(history, date) : null);
  if (event.kind === 'poorScore') return { closure: null, finding: summarizeDate(event.date) };
  if (event.kind === 'graded')
    return { closure: null, finding: summarizeDate(findGradeDate(event, history)) };
  const closure = findClosure(event.kind, history);
  return { closure, finding: summarizeDate(closure?.startDate) };
}
