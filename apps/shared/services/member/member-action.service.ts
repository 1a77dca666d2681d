import { getLastSeenState } from '@placard/domain';
import { hasErrorCode } from '../api/api.error';
import type { Services } from '../services.factory';
import { applyFavoriteAction } from './favorites.reducer';
import type { MemberAction } from './member-action.types';

function commitFavoriteAction(services: Services, action: MemberAction) {
  const { queryClient, queryPersistence, queries, session, alertOffer } = services;
  if (!session.getToken()) return;
  if (action.type === 'saveFavorite') alertOffer.recordSave(action.restaurant.id);
  const { queryKey } = queries.favorites;
  queryClient.setQueryData(queryKey, favorites => applyFavoriteAction(favorites ?? [], action));
  void queryPersistence.saveAccountQuery(queryKey);
  void queryClient.invalidateQueries({ queryKey });
}

async function setAlerts(services: Services, enabled: boolean) {
  const { memberApi, member, queryClient, queries, toasts, alertOffer } = services;
  const wasEnabled = queryClient.getQueryData(queries.user.queryKey)?.alerts;
  const user = await memberApi.setAlerts(enabled);
  if (user.id !== member.getUserId()) return;
  alertOffer.recordOffer(user.id);
  if (wasEnabled && user.alerts && !user.emailConfirmed) {
    const { t } = services.language.store.getState();
    toasts.showToast(t('account.alerts.resent', { email: user.email }));
  }
  await queryClient.invalidateQueries({ queryKey: queries.user.queryKey });
}

async function confirmEmail(services: Services, token: string) {
  const { memberApi, emailConfirmation, queryClient, queries } = services;
  try {
    emailConfirmation.setOutcome({ token, user: await memberApi.confirmEmail(token) });
  } catch (error) {
    if (!hasErrorCode(error, 'INVALID_TOKEN')) throw error;
    emailConfirmation.setOutcome({ token, error });
  }
  await queryClient.invalidateQueries({ queryKey: queries.user.queryKey });
}

/** Sends `action` to the API and updates the query cache with the result. */
export async function executeMemberAction(services: Services, action: MemberAction): Promise<void> {
  const { memberApi, member, mailLanguage } = services;
  const generation = member.getGeneration();
  switch (action.type) {
    case 'setAlerts':
      // Enabling alerts can send a confirmation mail.
      if (action.enabled) await mailLanguage.syncLanguage();
      if (generation !== member.getGeneration()) return;
      return setAlerts(services, action.enabled);
    case 'confirmEmail':
      return confirmEmail(services, action.token);
    case 'deleteAccount':
      return member.deleteAccount();
    case 'saveFavorite':
      await memberApi.saveFavorite(action.restaurant.id);
      break;
    case 'removeFavorite':
      await memberApi.removeFavorite(action.favorite.restaurantId);
      break;
    case 'restoreFavorite':
      await memberApi.saveFavorite(action.favorite.restaurantId);
      await memberApi.markSeen(action.favorite.restaurantId, getLastSeenState(action.favorite));
  }
  if (generation === member.getGeneration()) commitFavoriteAction(services, action);
}
