import type { Credentials } from '@placard/domain';
import { formatName } from '@placard/messages';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useServices, useTranslate } from '../../contexts';
import { useExclusiveMutation, useMemberAction, useStackNavigation } from '../../hooks';
import type { DeviceAppleCredential } from '../../types';

export type SignInRequest =
  | { method: 'logIn' | 'signUp'; credentials: Credentials }
  | { method: 'apple'; credential: DeviceAppleCredential };

/** Starts a session, resumes the pending actions and closes the screen. */
export function useSignIn() {
  const t = useTranslate();
  const { memberApi, member, session } = useServices();
  const navigation = useStackNavigation();
  const runAction = useMemberAction();
  const { isExpired, pendingActions } = useStore(session.store);
  const isClosedRef = useRef(false);

  // Covers the Cancel button, the swipe gesture and Android's back button.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        isClosedRef.current = true;
        session.resetSignInState();
      }),
    [navigation, session],
  );

  const signIn = useExclusiveMutation({
    mutationFn: (request: SignInRequest) =>
      request.method === 'apple'
        ? memberApi.signInWithApple(request.credential)
        : memberApi[request.method](request.credentials),
    async onSuccess(response, request) {
      if (isClosedRef.current) return member.discardToken(response.token);
      const resumableActions = session.store
        .getState()
        .pendingActions.filter(({ userId }) => userId === undefined || userId === response.user.id);
      await member.signIn(response, request.method === 'apple' ? request.credential.userId : null);
      for (const { action } of resumableActions) runAction(action);
      if (navigation.isFocused() && !response.passwordRemoved) navigation.goBack();
    },
  });

  function getPrompt(): string {
    if (isExpired) return t('account.signIn.prompts.expired');
    const action = pendingActions[0]?.action;
    if (action?.type === 'saveFavorite') {
      return t('account.signIn.prompts.saveFavorite', { name: formatName(t, action.restaurant) });
    }
    if (action?.type === 'confirmEmail') return t('account.signIn.prompts.confirmEmail');
    return t('account.signIn.prompts.default');
  }

  return { signIn, prompt: getPrompt() };
}
