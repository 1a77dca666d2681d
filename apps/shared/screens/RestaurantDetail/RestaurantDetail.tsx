import type { Listing } from '@placard/domain';
import { useDeferredValue } from 'react';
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
  useIsSlow,
  useNewestListing,
  useRestaurant,
  useStackNavigation,
} from '../../hooks';
import { hasErrorCode } from '../../services';
import { ActionBar } from './actions/ActionBar';
import { useMarkSeen } from './actions/useMarkSeen';
import { HeaderCard } from './header/HeaderCard';
import { StatusBanner } from './header/StatusBanner';
import { HistorySections } from './history/HistorySections';
import { LocationSection } from './location/LocationSection';
import { NeighborsSection } from './location/NeighborsSection';
import { RatingsCard } from './ratings/RatingsCard';

interface DetailContentProps {
  listing: Listing;
  query: RestaurantQuery;
  isSlow: boolean;
}

function DetailContent({ listing, query, isSlow }: DetailContentProps) {
  const navigation = useStackNavigation();
  const restaurant = useNewestListing(listing);
  const detail = query.data;
  // False on the first render, so the name and grade are painted before the other sections.
  const isHeaderPainted = useDeferredValue(true, false);
  useMarkSeen(restaurant);

  return (
    <ScrollContainer>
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
          <HistorySections restaurant={restaurant} query={query} isSlow={isSlow} />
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
  if (hasErrorCode(error, 'NOT_FOUND') || hasErrorCode(error, 'INVALID_REQUEST')) {
    return <NotFoundState title="We could not find that restaurant." />;
  }
  return <ErrorState error={error} onRetry={refetch} />;
}

/** The content of the Detail screen and of the split view's detail pane. */
export function RestaurantDetail({ id }: { id: string }) {
  const { query, listing, fetchedAt, isAwaitingDirectory } = useRestaurant(id);
  const isSlow = useIsSlow(query.isFetching);
  return (
    <>
      <DataBanners fetchedAt={fetchedAt} isSlow={isSlow} />
      {query.data && <RefetchError query={query} />}
      {listing ? (
        <DetailContent listing={listing} query={query} isSlow={isSlow} />
      ) : (
        <ScrollContainer>
          {query.error && !isAwaitingDirectory ? (
            <DetailError query={query} />
          ) : (
            <Skeleton rowCount={3} />
          )}
        </ScrollContainer>
      )}
    </>
  );
}
