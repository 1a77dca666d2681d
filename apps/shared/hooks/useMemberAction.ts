import { useMutation, useMutationState } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../contexts';
import { executeMemberAction, getErrorMessage, hasErrorCode, type MemberAction } from '../services';
import { useStackNavigation } from './useStackNavigation';

const MUTATION_KEY = ['memberAction'];

/** These are safe to resume under whichever account signs in next. */
const ACCOUNT_INDEPENDENT_TYPES: MemberAction['type'][] = ['saveFavorite', 'confirmEmail'];

/** Returns a function that runs an action, opening Sign In first if there is no valid session. */
export function useMemberAction() {
  const services = useServices();
  const { session, toasts, queryClient, queries } = services;
  const navigation = useStackNavigation();

  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    // A shared scope runs the requests serially, so a quick save and remove cannot be reordered.
    scope: { id: 'memberAction' },
    mutationFn: (action: MemberAction) => executeMemberAction(services, action),
    onMutate(action): { userId: string } {
      if (action.type === 'removeFavorite' && action.canUndo) {
        const restoreFavorite = () =>
          mutate({ type: 'restoreFavorite', favorite: action.favorite });
        toasts.showToast('Removed from Favorites.', { label: 'Undo', onPress: restoreFavorite });
      }
      return { userId: queryClient.getQueryData(queries.user.queryKey)?.id ?? '' };
    },
    onError(error, action, context) {
      if (!hasErrorCode(error, 'UNAUTHORIZED')) return toasts.showToast(getErrorMessage(error));
      toasts.hideToast();
      const userId = ACCOUNT_INDEPENDENT_TYPES.includes(action.type) ? undefined : context?.userId;
      session.store.setState({ pendingAction: { action, userId }, isExpired: true });
    },
  });

  return useCallback(
    (action: MemberAction) => {
      if (session.getToken()) return mutate(action);
      session.store.setState({ pendingAction: { action } });
      navigation.navigate('SignIn');
    },
    [session, mutate, navigation],
  );
}

/** The actions awaiting a response, oldest first. Screens render them optimistically. */
export function useRunningActions(): MemberAction[] {
  return useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: mutation => mutation.state.variables as MemberAction,
  });
}
