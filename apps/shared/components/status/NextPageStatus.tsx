import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING } from '../../constants';
import { useTranslate } from '../../contexts';
import { InlineError } from './InlineError';

export function NextPageStatus({ query }: { query: UseInfiniteQueryResult }) {
  const t = useTranslate();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel={t('common.loadingMore')}
        style={styles.spinner}
      />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return <InlineError error={query.error} onRetry={query.fetchNextPage} />;
}

const styles = StyleSheet.create({ spinner: { padding: SPACING.lg } });
