import type { Favorite, Listing, Seen } from '@placard/domain';
import type { MemberAction } from './member-action.types';

export function getLastSeen(favorite: Favorite): Required<Seen> {
  return {
    grade: favorite.lastSeenGrade,
    status: favorite.lastSeenStatus,
    listed: favorite.lastSeenListed,
    closedDate: favorite.lastSeenClosedDate,
  };
}

/** The server-assigned fields stay empty until the list is refetched. */
function buildOptimisticFavorite(restaurant: Listing): Favorite {
  return {
    userId: '',
    createdAt: '',
    restaurantId: restaurant.id,
    restaurant: { placeId: null, updatedAt: '', ...restaurant },
    gradeAtSave: restaurant.currentGrade,
    lastSeenGrade: restaurant.currentGrade,
    lastSeenStatus: restaurant.status,
    lastSeenListed: restaurant.listed,
    lastSeenClosedDate: restaurant.closedDate,
    changed: false,
  };
}

function addFavorite(favorites: Favorite[], added: Favorite): Favorite[] {
  if (favorites.some(favorite => favorite.restaurantId === added.restaurantId)) return favorites;
  const changed = favorites.filter(favorite => favorite.changed);
  const unchanged = favorites.filter(favorite => !favorite.changed);
  return [...changed, added, ...unchanged];
}

/** Returns `favorites` as they are after `action` succeeds. Idempotent. */
export function applyFavoriteAction(favorites: Favorite[], action: MemberAction): Favorite[] {
  switch (action.type) {
    case 'saveFavorite':
      return addFavorite(favorites, buildOptimisticFavorite(action.restaurant));
    case 'restoreFavorite':
      return addFavorite(favorites, action.favorite);
    case 'removeFavorite':
      return favorites.filter(favorite => favorite.restaurantId !== action.favorite.restaurantId);
    default:
      return favorites;
  }
}
