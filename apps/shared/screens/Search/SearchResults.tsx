import { type SearchResult } from '@placard/domain';
import { countOf } from '@placard/messages';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AnnouncedText,
  AppText,
  DataBanners,
  ErrorState,
  NextPageStatus,
  RefetchError,
  RestaurantRow,
  RowList,
  Skeleton,
} from '../../components';
import { SPACING } from '../../constants';
import type { ManualRefresh } from '../../hooks';
import type { SearchCriteria } from '../../services';
import { NoMatches } from './NoMatches';
import { RecentSuggestions } from './RecentSuggestions';
import { SearchIntro } from './SearchIntro';
import { getResultKey, useSearchResults } from './useSearchResults';

interface SearchResultsProps {
  criteria: SearchCriteria;
  selectedId: string | undefined;
  onOpen: (id: string) => void;
  refresh: ManualRefresh;
  areRecentsOpen: boolean;
  onSelectRecent: (query: string) => void;
}

function describeResults(
  total: number,
  first: SearchResult,
  { q, lat, sort }: SearchCriteria,
): string {
  if (first.similar) return `No exact match · ${countOf(total, 'similar restaurant')}`;
  if (sort === 'cleanest') return `${countOf(total, 'restaurant')} · cleanest first`;
  if (q) return countOf(total, 'restaurant');
  const order = lat !== undefined ? 'nearest first' : 'latest inspections first';
  return `${countOf(total, 'restaurant')} · ${order}`;
}

export const SearchResults = memo(function SearchResults(props: SearchResultsProps) {
  const { criteria, selectedId, onOpen, refresh, areRecentsOpen, onSelectRecent } = props;
  const { query, status, results, total, loadMore } = useSearchResults(criteria);

  function renderResult({ item: result, index }: { item: SearchResult; index: number }) {
    const startsSimilar = result.similar && results[index - 1]?.similar === false;
    return (
      <>
        {startsSimilar && (
          <AppText variant="captionStrong" color="secondary" style={styles.caption}>
            Similar restaurants
          </AppText>
        )}
        <RestaurantRow
          restaurant={result}
          onOpen={onOpen}
          isSelected={result.id === selectedId}
          accessibilityDetail={result.similar ? 'similar match' : undefined}
        />
      </>
    );
  }

  const emptyStates = {
    idle: <SearchIntro />,
    loading: <Skeleton />,
    error: <ErrorState error={query.error} onRetry={query.refetch} />,
    ready: <NoMatches filters={criteria} />,
  };

  return (
    <>
      <DataBanners fetchedAt={query.dataUpdatedAt} />
      {status === 'ready' && <RefetchError query={query} />}
      <RowList
        data={results}
        keyExtractor={getResultKey}
        isOutdated={status === 'loading' && results.length > 0}
        renderItem={renderResult}
        onEndReached={loadMore}
        scrollResetKey={JSON.stringify([criteria, areRecentsOpen])}
        ListHeaderComponent={
          <View>
            {areRecentsOpen && <RecentSuggestions onSelect={onSelectRecent} />}
            {results[0] && (
              <AnnouncedText variant="captionStrong" color="secondary" style={styles.caption}>
                {status === 'loading' ? 'Searching…' : describeResults(total, results[0], criteria)}
              </AnnouncedText>
            )}
          </View>
        }
        ListEmptyComponent={emptyStates[status]}
        ListFooterComponent={<NextPageStatus query={query} />}
        {...refresh}
      />
    </>
  );
});

const styles = StyleSheet.create({
  caption: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
