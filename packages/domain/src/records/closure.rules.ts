import { daysOf, isClosing, isReclosing, isReopening, type Visit } from './visit.rules';

interface ClosureStep {
  kind: 'closed' | 'reopened';
  visit: Visit;
  /** The restaurant was closed already. */
  continues: boolean;
}

/** Every closing and reopening in a newest-first history, oldest first. */
export function closureSteps(history: readonly Visit[]): ClosureStep[] {
  const steps: ClosureStep[] = [];
  let closed = false;
  for (const day of daysOf(history)) {
    const closing = day.find(isClosing);
    if (closing) {
      steps.push({ kind: 'closed', visit: closing, continues: closed });
      closed = true;
    }
    // Another row of the closing day is usually paperwork, and reopens nothing.
    const reopening: Visit | undefined =
      day.find(isReopening) ?? (closed && !closing ? day[0] : undefined);
    if (reopening) {
      steps.push({ kind: 'reopened', visit: reopening, continues: false });
      closed = false;
    }
  }
  return steps;
}

/** A "re-closed" continues a closure even if its first day is no longer on file. */
export function continuesClosure({ kind, visit, continues }: ClosureStep): boolean {
  return kind === 'closed' && (continues || isReclosing(visit));
}
