import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { ICONS } from '../../constants';
import { useServices, useTheme } from '../../contexts';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { queryPersistence, queryClient } = useServices();
  const { colors } = useTheme();

  // A cached response is the most likely cause of a crash that repeats. Favorites stay stored.
  async function clearCacheAndRetry() {
    await queryPersistence.removeResponses();
    void queryClient.resetQueries();
    resetErrorBoundary();
  }

  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <EmptyState
        icon={ICONS.warning}
        title="This screen ran into a problem."
        message="Your favorites and searches are safe."
      >
        <Button label="Try again" onPress={() => void clearCacheAndRetry()} />
      </EmptyState>
    </View>
  );
}

/** Wraps each screen, so the header's back button and the tab bar survive a render error. */
export function CrashBoundary({ children }: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={CrashFallback}>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({ container: { flex: 1, justifyContent: 'center' } });
