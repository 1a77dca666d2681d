import { type Grade, gradeTrend, type Trend } from '../core';
import type { Listing, SeenState } from '../schemas';
import { isGradeChange } from './visit.rules';

export type Change =
  | { kind: 'unlisted' | 'relisted' }
  | { kind: 'closed' | 'reopened' | 'closedAndReopened' | 'closureRetracted' }
  | { kind: 'graded'; from: Grade; to: Grade };

/** Returns what a screen or a mail about `restaurant` tells a member. */
export function getSeenState(restaurant: Listing): SeenState {
  const { currentGrade: grade, status, listed, closedDate, lastFullInspection } = restaurant;
  return { grade, status, listed, closedDate, inspectionDate: lastFullInspection?.date ?? null };
}

function findClosureChange(seen: SeenState, restaurant: Listing): Change | null {
  const closedDate = restaurant.closedDate ?? '';
  const reopenedDate = restaurant.reopenedDate ?? '';
  const hasNewClosure = closedDate > (seen.closedDate ?? '');
  if (restaurant.status === 'closed') {
    return seen.status !== 'closed' || hasNewClosure ? { kind: 'closed' } : null;
  }
  if (seen.status === 'closed') {
    const hasReopened = restaurant.status === 'reopened' && reopenedDate >= (seen.closedDate ?? '');
    return { kind: hasReopened ? 'reopened' : 'closureRetracted' };
  }
  // Most closures end within a week, so a whole one can fall between two states.
  const hasNewReopening = reopenedDate > (seen.inspectionDate ?? '');
  const isNews = hasNewReopening && (hasNewClosure || seen.status === 'open');
  return isNews ? { kind: 'closedAndReopened' } : null;
}

/** Lists how the standing of `restaurant` differs from `seen`, the most serious change first. */
export function listChanges(seen: SeenState, restaurant: Listing): Change[] {
  if (!restaurant.listed) return seen.listed ? [{ kind: 'unlisted' }] : [];
  const closureChange = findClosureChange(seen, restaurant);
  const changes = closureChange ? [closureChange] : [];
  const [from, to] = [seen.grade, restaurant.currentGrade];
  if (isGradeChange(from, to)) changes.push({ kind: 'graded', from, to });
  if (!seen.listed) changes.push({ kind: 'relisted' });
  return changes;
}

export function getTrend(change: Change): Trend {
  if (change.kind === 'graded') return gradeTrend(change.from, change.to);
  return change.kind === 'closed' ? 'worse' : 'neutral';
}
