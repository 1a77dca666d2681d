import {
  EVENT_KINDS,
  type EventKind,
  FEED_DAYS,
  hasFilters,
  NO_FILTERS,
  parseFilters,
} from '@placard/domain';
import {
  BoroughChips,
  Button,
  DataBanners,
  EmptyState,
  ErrorState,
  GradeChips,
  NextPageStatus,
  RefetchError,
  RowList,
  SegmentedTabs,
  Skeleton,
  TabScreen,
} from '../../components';
import { ICONS } from '../../constants';
import { useManualRefresh } from '../../hooks';
import type { TabScreenProps } from '../../types';
import { SplitView } from '../SplitView/SplitView';
import { useSelection } from '../SplitView/useSelection';
import { GradeEventRow } from './GradeEventRow';
import { getEventKey, useGradeEvents } from './useGradeEvents';

const KIND_LABELS: Record<EventKind, string> = {
  graded: 'Recently Graded',
  closed: 'Recently Closed',
  reopened: 'Recently Reopened',
  poorScore: 'Poor Scores',
};

export function GradeUpdatesScreen({ navigation, route }: TabScreenProps<'GradeUpdates'>) {
  const kind = EVENT_KINDS.find(value => value === route.params?.kind) ?? 'graded';
  // A link can carry other filters, which this screen could neither show nor clear.
  const { borough, grade } = parseFilters(route.params);
  const filters = { borough, grade };
  const { query, items: events, status, loadMore } = useGradeEvents({ kind, ...filters });
  const refresh = useManualRefresh();
  const { selectedId, openRestaurant } = useSelection();

  function renderEmptyState() {
    if (status === 'error') return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (status === 'loading') return <Skeleton />;
    const clearFilters = () => navigation.setParams(NO_FILTERS);
    return (
      <EmptyState icon={ICONS.clipboard} title={`None ${kind} in the last ${FEED_DAYS} days.`}>
        {hasFilters(filters) && (
          <Button label="Clear filters" variant="outlined" onPress={clearFilters} />
        )}
      </EmptyState>
    );
  }

  return (
    <SplitView>
      <TabScreen title="Grade Updates" refresh={refresh}>
        <SegmentedTabs
          labels={KIND_LABELS}
          selected={kind}
          onSelect={value => navigation.setParams({ kind: value })}
        />
        <BoroughChips
          selected={borough}
          onSelect={value => navigation.setParams({ borough: value })}
        />
        <GradeChips selected={grade} onSelect={value => navigation.setParams({ grade: value })} />
        <DataBanners fetchedAt={query.dataUpdatedAt} />
        {query.data && <RefetchError query={query} />}
        <RowList
          data={events}
          keyExtractor={getEventKey}
          isOutdated={status === 'loading' && events.length > 0}
          renderItem={({ item }) => (
            <GradeEventRow
              event={item}
              onOpen={openRestaurant}
              isSelected={item.restaurantId === selectedId}
            />
          )}
          onEndReached={loadMore}
          scrollResetKey={JSON.stringify([kind, filters])}
          ListEmptyComponent={renderEmptyState()}
          ListFooterComponent={<NextPageStatus query={query} />}
          {...refresh}
        />
      </TabScreen>
    </SplitView>
  );
}
