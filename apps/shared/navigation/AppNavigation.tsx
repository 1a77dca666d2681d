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

export function AppNavigation() {
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [isReady, setIsReady] = useState(false);
  const isSessionExpired = useStore(useServices().session.store, state => state.isExpired);

  useEffect(() => {
    if (isReady && isSessionExpired) navigationRef.navigate('SignIn');
  }, [navigationRef, isReady, isSessionExpired]);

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
