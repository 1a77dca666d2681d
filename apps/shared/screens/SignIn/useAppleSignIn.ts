import type { AppleSetup } from '@placard/domain';
import { CommonActions } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../contexts';
import { useStackNavigation } from '../../hooks';
import type { PendingAction } from '../../services';
import type { AppleResult, StackNavigation } from '../../types';
import type { SignInRequest } from './useSignIn';

/** The in-memory state that a browser would lose while it is on Apple's page. */
interface ResumeState {
  pendingActions: PendingAction[];
  previousRoutes: ReturnType<StackNavigation['getState']>['routes'];
}

export function useAppleSignIn(setup: AppleSetup | null, signIn: (request: SignInRequest) => void) {
  const { device, session } = useServices();
  const navigation = useStackNavigation();

  const { data: lastResult, mutate: handleResult } = useMutation({
    mutationFn: (result: Promise<AppleResult>) => result,
    onSuccess(result) {
      if (typeof result !== 'string') signIn({ method: 'apple', credential: result });
    },
  });

  useEffect(() => {
    const redirect = device.apple.takeRedirectResult?.();
    if (!redirect) return;
    if (redirect.resumeState) {
      const { pendingActions, previousRoutes } = JSON.parse(redirect.resumeState) as ResumeState;
      session.store.setState({ pendingActions });
      navigation.dispatch(state => {
        const routes = [...previousRoutes, ...state.routes.slice(-1)];
        return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
      });
    }
    handleResult(Promise.resolve(redirect.result));
  }, [device, session, navigation, handleResult]);

  function startSignIn() {
    if (!setup) return;
    const resumeState: ResumeState = {
      pendingActions: session.store.getState().pendingActions,
      previousRoutes: navigation.getState().routes.slice(0, -1),
    };
    handleResult(device.apple.requestCredential(setup, JSON.stringify(resumeState)));
  }

  return {
    isAvailable: setup !== null && device.apple.isAvailable(setup),
    hasFailed: lastResult === 'failed',
    startSignIn,
  };
}
