import type { Change } from '@placard/domain';
import { gradeName, STANDING_LABELS } from './standing.messages';

const LINES = {
  unlisted: STANDING_LABELS.Unlisted,
  relisted: "Back in the city's records",
  closed: 'Closed',
  reopened: 'Reopened',
  closedAndReopened: 'Closed, then reopened',
  closureRetracted: 'No longer recorded as closed',
};

/** "A → B" */
export function describeChange(change: Change): string {
  if (change.kind !== 'graded') return LINES[change.kind];
  return `${gradeName(change.from)} → ${gradeName(change.to)}`;
}

/** "from A to B": a screen reader would name the arrow. */
export function speakChange(change: Change): string {
  if (change.kind !== 'graded') return LINES[change.kind];
  return `from ${gradeName(change.from)} to ${gradeName(change.to)}`;
}
