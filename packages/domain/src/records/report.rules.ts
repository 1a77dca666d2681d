import { BAND_FLOORS } from '../core';
import type { Inspection } from '../schemas';
import { isAwarded, isClosing, isReclosing, isReopening } from './visit.rules';

/** The city writes a type as "program / kind". The first pattern that matches wins. */
const TYPE_PATTERNS = [
  ['paperwork', /administrative/i],
  ['smoking', /smoke-? ?free/i],
  ['transFat', /trans ?fat/i],
  ['calories', /calorie/i],
  ['sodium', /sodium/i],
  ['taskForce', /inter-? ?agency/i],
  ['reopening', /re-?opening/i],
  ['compliance', /compliance/i],
  ['preOpening', /non-? ?operational/i],
  ['reinspection', /re-?inspection/i],
  ['newPermit', /pre-? ?permit/i],
  ['routine', /cycle.*initial/i],
] as const;

type InspectionType = (typeof TYPE_PATTERNS)[number][0] | 'other';

export function getInspectionType({ type }: Pick<Inspection, 'type'>): InspectionType {
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(type ?? ''))?.[0] ?? 'other';
}

type InspectionAction = 'reopened' | 'keptClosed' | 'closed' | 'cited' | 'noViolations';

/** Returns null for an action that is blank or unknown. */
export function getInspectionAction(inspection: Inspection): InspectionAction | null {
  const action = inspection.action ?? '';
  if (isReopening(inspection)) return 'reopened';
  if (isClosing(inspection)) return isReclosing(inspection) ? 'keptClosed' : 'closed';
  // Some inspections list violations under the action "No violations were recorded".
  if (inspection.violations.length > 0 || /cited/i.test(action)) return 'cited';
  return /no violations/i.test(action) ? 'noViolations' : null;
}

type NoGradeReason = 'unscored' | 'closure' | 'ungradedType' | 'missedA' | 'notRecorded';

const UNGRADED_TYPES: InspectionType[] = ['taskForce', 'reopening', 'compliance', 'preOpening'];

/** Returns null for an inspection that gave a letter or Grade Pending. */
export function getNoGradeReason(inspection: Inspection): NoGradeReason | null {
  const { grade, score } = inspection;
  const type = getInspectionType(inspection);
  if (isAwarded(grade)) return null;
  if (score === null) return 'unscored';
  if (isClosing(inspection)) return 'closure';
  if (UNGRADED_TYPES.includes(type)) return 'ungradedType';
  const isInitial = type === 'routine' || type === 'newPermit';
  return isInitial && score >= BAND_FLOORS.B ? 'missedA' : 'notRecorded';
}
