import { useMutation, useMutationState } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices, useTranslate } from '../contexts';
import { executeMemberAction, getErrorMessage, hasErrorCode, type MemberAction } from '../services';

const MUTATION_KEY = ['memberAction'];

/** These are safe to resume under whichever account signs in next. */
const ACCOUNT_INDEPENDENT_TYPES: MemberAction['type'][] = ['saveFavorite', 'confirmEmail'];

interface ActionRequest {
  action: MemberAction;
  /** The member generation in which the action was requested. */
  generation: number;
}

/** Returns a function that runs an action. Without a valid session, the action waits for Sign In. */
export function useMemberAction() {
  const t = useTranslate();
  const services = useServices();
  const { session, member, toasts } = services;

  const deferAction = useCallback(
    (action: MemberAction) => {
      const isIndependent = ACCOUNT_INDEPENDENT_TYPES.includes(action.type);
      const userId = isIndependent ? undefined : (member.getUserId() ?? '');
      session.enqueueAction({ action, userId });
    },
    [session, member],
  );

  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    // A shared scope runs the requests serially, so a quick save and remove cannot be reordered.
    scope: { id: 'memberAction' },
    async mutationFn({ action, generation }: ActionRequest) {
      if (generation !== member.getGeneration()) return;
      if (session.getToken()) await executeMemberAction(services, action);
      else deferAction(action);
    },
    onMutate({ action, generation }): void {
      if (action.type !== 'removeFavorite' || !action.canUndo) return;
      const restoreFavorite = () =>
        mutate({ action: { type: 'restoreFavorite', favorite: action.favorite }, generation });
      toasts.showToast(t('account.favoriteRemoved'), {
        label: t('account.undo'),
        onPress: restoreFavorite,
      });
    },
    onError(error, request): void {
      if (request.generation !== member.getGeneration()) return;
      if (!hasErrorCode(error, 'UNAUTHORIZED')) return toasts.showToast(getErrorMessage(t, error));
      // There is a token if the member signed in again before this response arrived.
      if (session.getToken()) mutate(request);
      else deferAction(request.action);
    },
  });

  return useCallback(
    (action: MemberAction) => {
      if (session.getToken()) mutate({ action, generation: member.getGeneration() });
      else deferAction(action);
    },
    [session, member, mutate, deferAction],
  );
}

/** The actions awaiting a response, oldest first. Screens render them optimistically. */
export function useRunningActions(): MemberAction[] {
  const { member } = useServices();
  return useMutationState({
    filters: {
      mutationKey: MUTATION_KEY,
      status: 'pending',
      predicate: ({ state }) =>
        (state.variables as ActionRequest).generation === member.getGeneration(),
    },
    select: ({ state }) => (state.variables as ActionRequest).action,
  });
}
