import {
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useServices, useTheme } from '../contexts';
import type { StackParams } from '../types';
import { LINKING } from './linking.config';
import { StackNavigator } from './StackNavigator';

const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }) =>
    options?.title ? `${options.title} · Placard` : 'Placard',
};

const FONTS: Theme['fonts'] = {
  regular: { fontFamily: 'System', fontWeight: '400' },
  medium: { fontFamily: 'System', fontWeight: '600' },
  bold: { fontFamily: 'System', fontWeight: '600' },
  heavy: { fontFamily: 'System', fontWeight: '700' },
};

function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: FONTS,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.dangerFill,
      },
    }),
    [isDark, colors],
  );
}

/** True for the member's tabs and the empty home screen. Other routes need no account. */
function opensSignInOnExpiry(route: { name: string; params?: object } | undefined): boolean {
  if (route?.name === 'Search') return route.params === undefined;
  return route?.name === 'Favorites' || route?.name === 'Profile';
}

export function AppNavigation() {
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [isReady, setIsReady] = useState(false);
  const { session } = useServices();
  const isSessionExpired = useStore(session.store, state => state.isExpired);
  const hasPendingActions = useStore(session.store, state => state.pendingActions.length > 0);

  useEffect(() => {
    if (!isReady) return;
    const needsSignIn = isSessionExpired && opensSignInOnExpiry(navigationRef.getCurrentRoute());
    if (hasPendingActions || needsSignIn) navigationRef.navigate('SignIn');
  }, [navigationRef, isReady, isSessionExpired, hasPendingActions]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      linking={LINKING}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setIsReady(true)}
    >
      <StackNavigator />
    </NavigationContainer>
  );
}
