import type { Change } from '@placard/domain';
import { formatGrade } from './standing.messages';
import type { Translate } from './translator';

/** "A → B" */
export function describeChange(t: Translate, change: Change): string {
  if (change.kind !== 'graded') return t(`record.changes.${change.kind}`);
  return `${formatGrade(t, change.from)} → ${formatGrade(t, change.to)}`;
}

/** "from A to B": a screen reader would name the arrow. */
export function speakChange(t: Translate, change: Change): string {
  if (change.kind !== 'graded') return describeChange(t, change);
  return t('record.spokenGradeChange', {
    from: formatGrade(t, change.from),
    to: formatGrade(t, change.to),
  });
}
