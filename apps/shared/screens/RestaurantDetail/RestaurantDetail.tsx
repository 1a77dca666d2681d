import type { Listing } from '@placard/domain';
import { useDeferredValue } from 'react';
import { RefreshControl } from 'react-native';
import {
  Button,
  DataBanners,
  ErrorState,
  NotFoundState,
  RefetchError,
  ScrollContainer,
  Skeleton,
} from '../../components';
import { ICONS } from '../../constants';
import {
  type RestaurantQuery,
  useManualRefresh,
  useRestaurant,
  useStackNavigation,
} from '../../hooks';
import { isNotFoundError } from '../../services';
import { ActionBar } from './actions/ActionBar';
import { useMarkSeen } from './actions/useMarkSeen';
import { HeaderCard } from './header/HeaderCard';
import { StatusBanner } from './header/StatusBanner';
import { HistorySections } from './history/HistorySections';
import { LocationSection } from './location/LocationSection';
import { NeighborsSection } from './location/NeighborsSection';
import { RatingsCard } from './ratings/RatingsCard';

interface DetailContentProps {
  restaurant: Listing;
  query: RestaurantQuery;
}

function DetailContent({ restaurant, query }: DetailContentProps) {
  const navigation = useStackNavigation();
  const refresh = useManualRefresh();
  const detail = query.data;
  // False on the first render, so the name and grade are painted before the other sections.
  const isHeaderPainted = useDeferredValue(true, false);
  useMarkSeen(restaurant);

  return (
    <ScrollContainer refreshControl={<RefreshControl {...refresh} />}>
      <StatusBanner restaurant={restaurant} />
      <HeaderCard
        restaurant={restaurant}
        inspections={detail?.inspections}
        isSummaryOnly={!isHeaderPainted}
      />
      {isHeaderPainted && (
        <>
          <ActionBar restaurant={restaurant} />
          <RatingsCard restaurant={restaurant} placeId={detail?.placeId ?? null} />
          <HistorySections query={query} />
          <LocationSection restaurant={restaurant} />
          {!!detail?.neighborCount && <NeighborsSection restaurantId={restaurant.id} />}
          <Button
            label="Report a problem"
            variant="plain"
            icon={ICONS.comment}
            onPress={() => navigation.navigate('Feedback', { restaurantId: restaurant.id })}
          />
        </>
      )}
    </ScrollContainer>
  );
}

function DetailError({ query }: { query: RestaurantQuery }) {
  const { error, refetch } = query;
  if (isNotFoundError(error)) {
    return <NotFoundState title="We could not find that restaurant." />;
  }
  return <ErrorState error={error} onRetry={refetch} />;
}

/** The content of the Detail screen and of the split view's detail pane. */
export function RestaurantDetail({ id }: { id: string }) {
  const { query, restaurant } = useRestaurant(id);
  return (
    <>
      <DataBanners fetchedAt={query.dataUpdatedAt} />
      {query.data && <RefetchError query={query} />}
      {restaurant ? (
        <DetailContent restaurant={restaurant} query={query} />
      ) : (
        <ScrollContainer>
          {query.error ? <DetailError query={query} /> : <Skeleton rowCount={3} />}
        </ScrollContainer>
      )}
    </>
  );
}
