import {
  NavigationContainer,
  type NavigationContainerRef,
  StackActions,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useServices, useTheme } from '../contexts';
import type { StackParams } from '../types';
import { createLinking } from './linking.config';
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

function useLinkingOptions(navigation: NavigationContainerRef<StackParams>) {
  const { device, sheets } = useServices();
  return useMemo(() => {
    // In a native stack, a screen that is pushed after a modal becomes a modal too.
    function returnToTabs() {
      sheets.closeSheets();
      if (!navigation.isReady()) return;
      const routeCount = navigation.getRootState()?.routes.length ?? 0;
      if (routeCount > 1) navigation.dispatch(StackActions.popToTop());
    }
    return createLinking(device.linkHost, returnToTabs);
  }, [navigation, device, sheets]);
}

export function AppNavigation() {
  const navigationRef = useNavigationContainerRef<StackParams>();
  const linking = useLinkingOptions(navigationRef);
  const [isReady, setIsReady] = useState(false);
  const { session, sheets } = useServices();
  const isSessionExpired = useStore(session.store, state => state.isExpired);
  const hasPendingActions = useStore(session.store, state => state.pendingActions.length > 0);

  useEffect(() => {
    if (!isReady) return;
    const needsSignIn = isSessionExpired && opensSignInOnExpiry(navigationRef.getCurrentRoute());
    if (!hasPendingActions && !needsSignIn) return;
    sheets.closeSheets();
    return sheets.runAfterDismissal(() => navigationRef.navigate('SignIn'));
  }, [navigationRef, sheets, isReady, isSessionExpired, hasPendingActions]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setIsReady(true)}
    >
      <StackNavigator />
    </NavigationContainer>
  );
}
