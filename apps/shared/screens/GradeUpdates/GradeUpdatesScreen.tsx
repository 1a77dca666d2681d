import { BAND_FLOORS, type EventKind, FEED_DAYS, type GradeEvent } from '@placard/domain';
import { formatDate, formatRestaurantCount } from '@placard/messages';
import { useScrollToTop } from '@react-navigation/native';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  CollapsingTabScreen,
  DataBanners,
  EmptyState,
  ErrorState,
  HeaderBanners,
  ListHeading,
  NextPageStatus,
  RefetchError,
  RowList,
  type RowListHandle,
  SegmentedTabs,
  Skeleton,
} from '../../components';
import { ICONS, SPACING } from '../../constants';
import { useTranslate } from '../../contexts';
import { useHeaderCollapse, useManualRefresh } from '../../hooks';
import type { TabScreenProps } from '../../types';
import { SplitView } from '../SplitView/SplitView';
import { useSelection } from '../SplitView/useSelection';
import { hasFeedFilters, NO_FEED_FILTERS } from './feed.criteria';
import { FeedFilters } from './FeedFilters';
import { GradeEventRow } from './GradeEventRow';
import { useFeedCriteria } from './useFeedCriteria';
import { getEventKey, useGradeEvents } from './useGradeEvents';

export function GradeUpdatesScreen(props: TabScreenProps<'GradeUpdates'>) {
  const t = useTranslate();
  const { criteria, changeCriteria } = useFeedCriteria(props);
  const { query, items: events, status, loadMore, getDayTotal } = useGradeEvents(criteria);
  const refresh = useManualRefresh();
  const collapse = useHeaderCollapse();
  const { selectedId, openRestaurant } = useSelection();
  const listRef = useRef<RowListHandle>(null);
  useScrollToTop(listRef);

  function selectKind(kind: EventKind) {
    if (kind === criteria.kind) listRef.current?.scrollToTop();
    else changeCriteria({ kind });
  }

  function renderEvent({ item: event, index }: ListRenderItemInfo<GradeEvent>) {
    const { date, restaurantId } = event;
    return (
      <>
        {date !== events[index - 1]?.date && (
          <ListHeading
            title={formatDate(t, date)}
            detail={formatRestaurantCount(t, getDayTotal(date))}
          />
        )}
        <GradeEventRow
          event={event}
          onOpen={openRestaurant}
          isSelected={restaurantId === selectedId}
        />
      </>
    );
  }

  function renderEmptyState() {
    if (status === 'error') return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (status === 'loading') return <Skeleton />;
    if (!hasFeedFilters(criteria))
      return (
        <EmptyState
          icon={ICONS.clipboard}
          title={t(`updates.empty.${criteria.kind}`, { days: FEED_DAYS })}
        />
      );
    const clearFilters = () => changeCriteria(NO_FEED_FILTERS);
    return (
      <EmptyState icon={ICONS.clipboard} title={t('updates.emptyWithFilters', { days: FEED_DAYS })}>
        <Button label={t('filters.clear')} variant="outlined" onPress={clearFilters} />
      </EmptyState>
    );
  }

  return (
    <SplitView>
      <CollapsingTabScreen
        title={t('updates.title')}
        refresh={refresh}
        collapse={collapse}
        field={
          <SegmentedTabs
            labels={t('updates.lists', { returnObjects: true })}
            selected={criteria.kind}
            onSelect={selectKind}
          />
        }
        filters={<FeedFilters criteria={criteria} onChange={changeCriteria} />}
      >
        <HeaderBanners collapse={collapse}>
          <DataBanners fetchedAt={query.dataUpdatedAt} />
          {query.data && <RefetchError query={query} />}
        </HeaderBanners>
        <RowList
          ref={listRef}
          data={events}
          keyExtractor={getEventKey}
          isOutdated={status === 'loading' && events.length > 0}
          renderItem={renderEvent}
          onEndReached={loadMore}
          onScroll={collapse.onScroll}
          headerOverlap={collapse.collapsibleHeight}
          scrollResetKey={JSON.stringify(criteria)}
          ListHeaderComponent={criteria.kind === 'poorScore' ? PoorScoresNote : null}
          ListEmptyComponent={renderEmptyState()}
          ListFooterComponent={<NextPageStatus query={query} />}
          {...refresh}
        />
      </CollapsingTabScreen>
    </SplitView>
  );
}

function PoorScoresNote() {
  const t = useTranslate();
  return (
    <AppText variant="caption" color="secondary" style={styles.note}>
      {t('updates.poorScoresNote', { points: BAND_FLOORS.C })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
