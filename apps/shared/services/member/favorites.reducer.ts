import { type Favorite, rankFavorites, type Restaurant } from '@placard/domain';
import type { Catalog } from '@placard/domain/catalog';
import type { MemberAction } from './member-action.types';

/** The server-assigned fields stay empty until the list is refetched. */
function buildOptimisticFavorite(restaurant: Restaurant): Favorite {
  return {
    userId: '',
    createdAt: '',
    restaurantId: restaurant.id,
    restaurant,
    gradeAtSave: restaurant.currentGrade,
    lastSeenGrade: restaurant.currentGrade,
    lastSeenStatus: restaurant.status,
    lastSeenListed: restaurant.listed,
    lastSeenClosedDate: restaurant.closedDate,
    lastSeenInspectionDate: restaurant.lastFullInspection?.date ?? null,
    changed: false,
    newInspection: false,
  };
}

function addFavorite(favorites: Favorite[], added: Favorite): Favorite[] {
  if (favorites.some(favorite => favorite.restaurantId === added.restaurantId)) return favorites;
  return rankFavorites([added, ...favorites]);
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

/** Takes each restaurant from `catalog`, unless `favorites` has it from a later import. */
export function applyCatalog(favorites: Favorite[], catalog: Catalog | null): Favorite[] {
  return rankFavorites(
    favorites.map(favorite => {
      const restaurant = catalog?.findRestaurant(favorite.restaurantId);
      const isCurrent = restaurant && restaurant.updatedAt >= favorite.restaurant.updatedAt;
      return isCurrent ? { ...favorite, restaurant } : favorite;
    }),
  );
}
