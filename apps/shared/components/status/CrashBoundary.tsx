import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { ICONS } from '../../constants';
import { useServices, useTheme, useTranslate } from '../../contexts';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const t = useTranslate();
  const { queryPersistence, queryClient } = useServices();
  const { colors } = useTheme();

  // A cached response is the most likely cause of a crash that repeats. Favorites stay stored.
  async function clearCacheAndRetry() {
    await queryPersistence.removeResponses();
    void queryClient.resetQueries();
    resetErrorBoundary();
  }

  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon={ICONS.warning}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.tryAgain')} onPress={() => void clearCacheAndRetry()} />
      </EmptyState>
    </ScrollView>
  );
}

/** Wraps each screen, so the header's back button and the tab bar survive a render error. */
export function CrashBoundary({ children }: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={CrashFallback}>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
