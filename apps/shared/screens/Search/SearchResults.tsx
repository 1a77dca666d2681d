import { type Filters, NO_FILTERS, type SearchResult } from '@placard/domain';
import { hasUnknownChinese } from '@placard/domain/text';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AnnouncedText,
  DataBanners,
  ErrorState,
  HeaderBanners,
  NextPageStatus,
  RefetchError,
  RestaurantRow,
  RowList,
  Skeleton,
} from '../../components';
import { SPACING } from '../../constants';
import { useTranslate } from '../../contexts';
import type { HeaderCollapse, ManualRefresh } from '../../hooks';
import type { SearchCriteria } from '../../services';
import { NoMatches } from './NoMatches';
import { RecentSuggestions } from './RecentSuggestions';
import { ResultDivider } from './ResultDivider';
import { ResultsHeading } from './ResultsHeading';
import { SearchIntro } from './SearchIntro';
import { getResultKey, useSearchResults } from './useSearchResults';

interface SearchResultsProps {
  criteria: SearchCriteria;
  isQueryTooShort: boolean;
  areRecentsOpen: boolean;
  selectedId: string | undefined;
  refresh: ManualRefresh;
  collapse: HeaderCollapse;
  onOpen: (id: string) => void;
  onSubmitQuery: (query: string) => void;
  onChangeFilters: (changes: Filters) => void;
}

export const SearchResults = memo(function SearchResults({
  criteria,
  isQueryTooShort,
  areRecentsOpen,
  selectedId,
  refresh,
  collapse,
  onOpen,
  onSubmitQuery,
  onChangeFilters,
}: SearchResultsProps) {
  const t = useTranslate();
  const { query, status, results, firstPage, loadMore } = useSearchResults(criteria);
  const hasResults = results.length > 0;
  const place = firstPage?.interpretation.place ?? null;
  const clearFilters = () => onChangeFilters(NO_FILTERS);

  function renderResult({ item: result, index }: { item: SearchResult; index: number }) {
    return (
      <>
        <ResultDivider result={result} previous={results[index - 1]} place={place} />
        <RestaurantRow
          restaurant={result}
          distanceOrigin={firstPage?.hasPosition ? null : place}
          onOpen={onOpen}
          isSelected={result.id === selectedId}
          accessibilityDetail={result.similar ? t('search.similarMatch') : undefined}
        />
      </>
    );
  }

  const emptyStates = {
    idle: (
      <SearchIntro
        onSelectQuery={onSubmitQuery}
        onSelectCuisine={cuisine => onChangeFilters({ cuisine })}
      />
    ),
    loading: <Skeleton />,
    error: <ErrorState error={query.error} onRetry={query.refetch} />,
    ready: <NoMatches filters={criteria} query={criteria.q} onClearFilters={clearFilters} />,
  };

  return (
    <>
      <HeaderBanners collapse={collapse}>
        <DataBanners fetchedAt={query.dataUpdatedAt} />
        {status === 'ready' && <RefetchError query={query} />}
      </HeaderBanners>
      <RowList
        data={results}
        keyExtractor={getResultKey}
        isOutdated={status === 'loading' && hasResults}
        renderItem={renderResult}
        onEndReached={loadMore}
        onScroll={collapse.onScroll}
        headerOverlap={collapse.collapsibleHeight}
        scrollResetKey={JSON.stringify([criteria, areRecentsOpen])}
        ListHeaderComponent={
          <View>
            {isQueryTooShort && (
              <AnnouncedText color="secondary" style={styles.hint}>
                {t('search.tooShort')}
              </AnnouncedText>
            )}
            {hasResults && hasUnknownChinese(criteria.q ?? '') && (
              <AnnouncedText color="secondary" style={styles.hint}>
                {t('search.englishNames')}
              </AnnouncedText>
            )}
            {areRecentsOpen && (
              <RecentSuggestions isCompact={hasResults} onSelect={onSubmitQuery} />
            )}
            {firstPage && hasResults && (
              <ResultsHeading
                firstPage={firstPage}
                criteria={criteria}
                isLoading={status === 'loading'}
                onClearFilters={clearFilters}
              />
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
  hint: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
