import { countOf, formatDistance, type Listing } from '@placard/domain';
import type { SearchCriteria } from '@placard/domain/search';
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
import { NoMatches } from './NoMatches';
import { RecentSuggestions } from './RecentSuggestions';
import { SearchIntro } from './SearchIntro';
import { type Hit, useSearchResults } from './useSearchResults';

interface SearchResultsProps {
  criteria: SearchCriteria;
  selectedId: string | undefined;
  onOpen: (listing: Listing) => void;
  areRecentsOpen: boolean;
  onSelectRecent: (query: string) => void;
}

function describeResults(total: number, firstHit: Hit, { q, position }: SearchCriteria): string {
  if (firstHit.similar) return `No exact match · ${countOf(total, 'similar restaurant')}`;
  if (q) return countOf(total, 'restaurant');
  const order = position ? 'nearest first' : 'latest inspections first';
  return `${countOf(total, 'restaurant')} · ${order}`;
}

export const SearchResults = memo(function SearchResults(props: SearchResultsProps) {
  const { criteria, selectedId, onOpen, areRecentsOpen, onSelectRecent } = props;
  const { query, status, hits, total, fetchedAt, isSlow, loadMore } = useSearchResults(criteria);

  function renderHit({ item: hit, index }: { item: Hit; index: number }) {
    const startsSimilar = hit.similar && hits[index - 1]?.similar === false;
    return (
      <>
        {startsSimilar && (
          <AppText variant="captionStrong" color="secondary" style={styles.caption}>
            Similar restaurants
          </AppText>
        )}
        <RestaurantRow
          listing={hit.restaurant}
          onOpen={onOpen}
          isSelected={hit.restaurant.id === selectedId}
          distance={hit.distanceMeters === null ? undefined : formatDistance(hit.distanceMeters)}
          accessibilityDetail={hit.similar ? 'similar match' : undefined}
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
      <DataBanners fetchedAt={fetchedAt} isSlow={isSlow} />
      {status === 'ready' && <RefetchError query={query} />}
      <RowList
        data={hits}
        keyExtractor={hit => hit.restaurant.id}
        renderItem={renderHit}
        onEndReached={loadMore}
        scrollResetKey={JSON.stringify([criteria, areRecentsOpen])}
        ListHeaderComponent={
          <View>
            {areRecentsOpen && <RecentSuggestions onSelect={onSelectRecent} />}
            {hits[0] && (
              <AnnouncedText variant="captionStrong" color="secondary" style={styles.caption}>
                {describeResults(total, hits[0], criteria)}
              </AnnouncedText>
            )}
          </View>
        }
        ListEmptyComponent={emptyStates[status]}
        ListFooterComponent={<NextPageStatus query={query} />}
      />
    </>
  );
});

const styles = StyleSheet.create({
  caption: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
