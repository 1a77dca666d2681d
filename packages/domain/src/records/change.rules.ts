import { type Grade, gradeTrend, severity, type Trend } from '../core';
import type { Favorite, GradeEvent, Listing, Seen } from '../schemas';

export type Change =
  | { kind: 'unlisted' | 'relisted' | 'closed' | 'reopened' | 'closedAndReopened' }
  | { kind: 'graded'; from: Grade; to: Grade };

/** What a screen that shows this restaurant has told the member. */
export function seenOf(place: Listing): Required<Seen> {
  const { currentGrade: grade, status, listed, closedDate } = place;
  return { grade, status, listed, closedDate };
}

type Watched = Pick<
  Favorite,
  'restaurant' | 'lastSeenGrade' | 'lastSeenStatus' | 'lastSeenListed' | 'lastSeenClosedDate'
>;

function closureChange({ restaurant, lastSeenStatus, lastSeenClosedDate }: Watched): Change | null {
  const { status } = restaurant;
  const closedSince = (restaurant.closedDate ?? '') > (lastSeenClosedDate ?? '');
  if (status === 'closed')
    return lastSeenStatus !== 'closed' || closedSince ? { kind: 'closed' } : null;
  if (lastSeenStatus === 'closed') return { kind: 'reopened' };
  // Most closures are over in a week, so a whole one can pass between two looks.
  const reopenedSince = status === 'reopened' && (closedSince || lastSeenStatus === 'open');
  return reopenedSince ? { kind: 'closedAndReopened' } : null;
}

/** How a favourite differs from when its member last looked, the gravest first. */
export function changesOf(favorite: Watched): Change[] {
  const { restaurant, lastSeenGrade, lastSeenListed } = favorite;
  if (!restaurant.listed) return lastSeenListed ? [{ kind: 'unlisted' }] : [];
  const closure = closureChange(favorite);
  const changes = closure ? [closure] : [];
  if (restaurant.currentGrade !== lastSeenGrade) {
    changes.push({ kind: 'graded', from: lastSeenGrade, to: restaurant.currentGrade });
  }
  if (!lastSeenListed) changes.push({ kind: 'relisted' });
  return changes;
}

export function changeOfEvent(event: Pick<GradeEvent, 'kind' | 'fromGrade' | 'toGrade'>): Change {
  const { kind, fromGrade, toGrade } = event;
  return kind === 'graded' ? { kind, from: fromGrade ?? 'None', to: toGrade ?? 'None' } : { kind };
}

export function trendOf(change: Change): Trend {
  if (change.kind === 'graded') return gradeTrend(change.from, change.to);
  return change.kind === 'closed' ? 'worse' : 'neutral';
}

export const worstFirst = (a: Listing, b: Listing) =>
  severity(b.currentGrade, b.status) - severity(a.currentGrade, a.status);

/** Sets `changed`, and moves changed favorites to the front, worst first. The sort is stable. */
export function rankFavorites(favorites: Omit<Favorite, 'changed'>[]): Favorite[] {
  const marked = favorites.map(favorite => ({
    ...favorite,
    changed: changesOf(favorite).length > 0,
  }));
  const changed = marked.filter(favorite => favorite.changed);
  return [
    ...changed.sort((a, b) => worstFirst(a.restaurant, b.restaurant)),
    ...marked.filter(favorite => !favorite.changed),
  ];
}
