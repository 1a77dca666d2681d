import { getLastSeenState } from '@placard/domain';
import type { Services } from '../services.factory';
import { applyFavoriteAction } from './favorites.reducer';
import type { MemberAction } from './member-action.types';

async function removeMemberFromDevice({ session, feedbackDraft, queryPersistence }: Services) {
  feedbackDraft.clearDraft();
  await session.endSession();
  // Stored responses reveal which restaurants the member opened.
  await queryPersistence.removeResponses();
}

/** Signs out locally without waiting for the server, so it also works offline. */
export async function signOut(services: Services) {
  services.memberApi.logOut().catch(() => undefined);
  await removeMemberFromDevice(services);
}

function commitFavoriteAction(services: Services, action: MemberAction) {
  const { queryClient, queryPersistence, queries, session } = services;
  if (!session.getToken()) return;
  const { queryKey } = queries.favorites;
  queryClient.setQueryData(queryKey, favorites => applyFavoriteAction(favorites ?? [], action));
  void queryPersistence.saveAccountQuery(queryKey);
  void queryClient.invalidateQueries({ queryKey });
}

/** Sends `action` to the API and updates the query cache with the result. */
export async function executeMemberAction(services: Services, action: MemberAction): Promise<void> {
  const { memberApi, queryClient, queries, toasts, alertOffer } = services;
  const userId = queryClient.getQueryData(queries.user.queryKey)?.id;
  switch (action.type) {
    case 'saveFavorite':
      await memberApi.saveFavorite(action.restaurant.id);
      alertOffer.recordSave(action.restaurant.id);
      return commitFavoriteAction(services, action);
    case 'removeFavorite':
      await memberApi.removeFavorite(action.favorite.restaurantId);
      return commitFavoriteAction(services, action);
    case 'restoreFavorite':
      await memberApi.saveFavorite(action.favorite.restaurantId);
      await memberApi.markSeen(action.favorite.restaurantId, getLastSeenState(action.favorite));
      return commitFavoriteAction(services, action);
    case 'setAlerts':
      await memberApi.setAlerts(action.enabled);
      if (userId) alertOffer.recordAnswer(userId);
      return queryClient.invalidateQueries({ queryKey: queries.user.queryKey });
    case 'confirmEmail':
      await memberApi.confirmEmail(action.token);
      return queryClient.invalidateQueries({ queryKey: queries.user.queryKey });
    case 'deleteAccount':
      await memberApi.deleteAccount();
      if (userId) alertOffer.removeAnswer(userId);
      await removeMemberFromDevice(services);
      return toasts.showToast('Your account was deleted.');
  }
}
