import { type AppleCredential, type Credentials } from '@placard/domain';
import { displayName } from '@placard/messages';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts';
import { useMemberAction, useStackNavigation } from '../../hooks';

export type SignInRequest =
  | { method: 'logIn' | 'signUp'; credentials: Credentials }
  | { method: 'apple'; credential: AppleCredential };

/** Starts a session, resumes the pending action and closes the screen. */
export function useSignIn() {
  const { memberApi, session, queryClient, queries } = useServices();
  const navigation = useStackNavigation();
  const runAction = useMemberAction();
  const { isExpired, pendingAction } = useStore(session.store);

  // Covers the Cancel button, the swipe gesture and Android's back button.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        session.store.setState({ pendingAction: null, isExpired: false }),
      ),
    [navigation, session],
  );

  const signIn = useMutation({
    mutationFn: (request: SignInRequest) =>
      request.method === 'apple'
        ? memberApi.signInWithApple(request.credential)
        : memberApi[request.method](request.credentials),
    async onSuccess({ token, user }) {
      await session.startSession(token);
      queryClient.setQueryData(queries.user.queryKey, user);
      const pending = session.store.getState().pendingAction;
      if (pending && (pending.userId ?? user.id) === user.id) runAction(pending.action);
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  function getPrompt(): string {
    if (isExpired) return 'Your session has ended. Sign in again to continue.';
    if (pendingAction?.action.type === 'saveFavorite') {
      return `Sign in to save ${displayName(pendingAction.action.restaurant)} and follow its grade.`;
    }
    return 'Sign in to save restaurants and follow their grades on every device.';
  }

  return { signIn, prompt: getPrompt() };
}
