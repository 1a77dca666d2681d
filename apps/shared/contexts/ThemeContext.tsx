import { createContext, type PropsWithChildren, useContext, useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { THEMES } from '../constants';
import { useServices } from './ServicesContext';

const ThemeContext = createContext(THEMES.light);

export const useTheme = () => useContext(ThemeContext);

export function ThemeProvider({ children }: PropsWithChildren) {
  const { device, appearanceStore } = useServices();
  const { appearance } = useStore(appearanceStore);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];

  useEffect(() => device.setAppearance(appearance), [device, appearance]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
