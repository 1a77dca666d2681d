import { EVENT_KINDS, type EventKind, FEED_DAYS } from '@placard/domain';
import {
  Button,
  DataBanners,
  EmptyState,
  ErrorState,
  FilterChips,
  NextPageStatus,
  parseFilters,
  RefetchError,
  RowList,
  SegmentedTabs,
  Skeleton,
  TabScreen,
} from '../../components';
import { ICONS } from '../../constants';
import type { TabScreenProps } from '../../types';
import { SplitView } from '../SplitView/SplitView';
import { useSelection } from '../SplitView/useSelection';
import { GradeEventRow } from './GradeEventRow';
import { useGradeEvents } from './useGradeEvents';

const KIND_LABELS: Record<EventKind, string> = {
  graded: 'Recently Graded',
  closed: 'Recently Closed',
  reopened: 'Recently Reopened',
};

export function GradeUpdatesScreen({ navigation, route }: TabScreenProps<'GradeUpdates'>) {
  const kind = EVENT_KINDS.find(value => value === route.params?.kind) ?? 'graded';
  const filters = parseFilters(route.params);
  const { query, events, refresh, loadMore } = useGradeEvents({ kind, ...filters });
  const { selectedId, openRestaurant } = useSelection();

  function renderEmptyState() {
    if (query.isLoadingError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (!query.data) return <Skeleton />;
    const clearFilters = () => navigation.setParams({ borough: undefined, grade: undefined });
    return (
      <EmptyState icon={ICONS.clipboard} title={`None ${kind} in the last ${FEED_DAYS} days.`}>
        {(filters.borough ?? filters.grade) && (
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
        <FilterChips filters={filters} onChange={changes => navigation.setParams(changes)} />
        <DataBanners fetchedAt={query.dataUpdatedAt} />
        {query.data && <RefetchError query={query} />}
        <RowList
          data={events}
          keyExtractor={event => event.restaurantId}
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
