import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary, ToastHost } from './components';
import { ServicesContext, ThemeProvider, TodayProvider } from './contexts';
import { useBackgroundSync } from './hooks';
import { AppNavigation } from './navigation';
import { createServices } from './services';
import type { Device } from './types';

interface PlacardAppProps {
  device: Device;
  /** The API's origin. */
  apiUrl: string;
}

/** A leaf component, so that its state changes do not re-render the navigators. */
function BackgroundSync() {
  useBackgroundSync();
  return null;
}

export function PlacardApp({ device, apiUrl }: PlacardAppProps) {
  const [services] = useState(() => createServices(device, apiUrl));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void services.restoreState().then(() => setIsRestored(true));
  }, [services]);

  if (!isRestored) return null;
  return (
    <View style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={services.queryClient}>
            <ThemeProvider>
              <CrashBoundary>
                <BackgroundSync />
                <TodayProvider>
                  <AppNavigation />
                </TodayProvider>
                <ToastHost />
              </CrashBoundary>
            </ThemeProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
