import { severity } from '../core';
import type { Favorite, Listing, SeenState } from '../schemas';
import { getSeenState, listChanges } from './change.rules';

type StoredFavorite = Omit<Favorite, 'changed' | 'newInspection'>;

export function getLastSeenState(favorite: StoredFavorite): SeenState {
  return {
    grade: favorite.lastSeenGrade,
    status: favorite.lastSeenStatus,
    listed: favorite.lastSeenListed,
    closedDate: favorite.lastSeenClosedDate,
    inspectionDate: favorite.lastSeenInspectionDate,
  };
}

function hasNewInspection({ restaurant, lastSeenInspectionDate }: StoredFavorite): boolean {
  const date = restaurant.lastFullInspection?.date ?? '';
  return restaurant.listed && date > (lastSeenInspectionDate ?? '');
}

/** True if recording that `restaurant` was seen would change what `favorite` stores. */
export function differsFromLastSeen(favorite: StoredFavorite, restaurant: Listing): boolean {
  const [seen, shown] = [getLastSeenState(favorite), getSeenState(restaurant)];
  const fields = ['grade', 'status', 'listed', 'closedDate'] as const;
  return (
    fields.some(field => seen[field] !== shown[field]) ||
    (shown.inspectionDate ?? '') > (seen.inspectionDate ?? '')
  );
}

export function needsAttention({ changed, restaurant }: Favorite): boolean {
  const { listed, status, caution, recentPests } = restaurant;
  return changed || (listed && (status === 'closed' || caution !== null || recentPests.length > 0));
}

export const compareBySeverity = (a: Listing, b: Listing) =>
  severity(b.currentGrade, b.status) - severity(a.currentGrade, a.status);

const isClosed = ({ restaurant }: Favorite) => restaurant.listed && restaurant.status === 'closed';

/**
 * Sets `changed` and `newInspection`, and moves the favorites that need attention to the front:
 * closed, then changed, then by the worst grade. The sort is stable.
 */
export function rankFavorites(stored: StoredFavorite[]): Favorite[] {
  const favorites = stored.map(favorite =>
    Object.assign({}, favorite, {
      changed: listChanges(getLastSeenState(favorite), favorite.restaurant).length > 0,
      newInspection: hasNewInspection(favorite),
    }),
  );
  const flagged = favorites
    .filter(needsAttention)
    .sort(
      (a, b) =>
        Number(isClosed(b)) - Number(isClosed(a)) ||
        Number(b.changed) - Number(a.changed) ||
        compareBySeverity(a.restaurant, b.restaurant),
    );
  return [...flagged, ...favorites.filter(favorite => !needsAttention(favorite))];
}
