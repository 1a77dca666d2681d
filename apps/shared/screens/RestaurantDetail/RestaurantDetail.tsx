import { type Restaurant, needsAlternatives } from '@placard/domain';
import { useDeferredValue } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import {
  DataBanners,
  ErrorState,
  NotFoundState,
  RefetchError,
  ScrollContainer,
  Skeleton,
} from '../../components';
import { useTranslate } from '../../contexts';
import { type RestaurantQuery, useManualRefresh, useRestaurant } from '../../hooks';
import { isNotFoundError } from '../../services';
import { ActionBar } from './actions/ActionBar';
import { AlertOffer } from './actions/AlertOffer';
import { useMarkSeen } from './actions/useMarkSeen';
import { DetailFooter } from './footer/DetailFooter';
import { HeaderCard } from './header/HeaderCard';
import { StatusBanner } from './header/StatusBanner';
import { HistorySections } from './history/HistorySections';
import { MapSection } from './location/MapSection';
import { RelatedSection } from './related/RelatedSection';

const SCROLL_EVENT_INTERVAL_MS = 32;

interface DetailContentProps extends Pick<ScrollViewProps, 'onScroll'> {
  restaurant: Restaurant;
  query: RestaurantQuery;
}

function DetailContent({ restaurant, query, onScroll }: DetailContentProps) {
  const refresh = useManualRefresh();
  const detail = query.data;
  // False on the first render, so the header is painted before the other sections.
  const isHeaderPainted = useDeferredValue(true, false);
  useMarkSeen(restaurant);

  return (
    <ScrollContainer
      refreshControl={<RefreshControl {...refresh} />}
      onScroll={onScroll}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
    >
      <StatusBanner restaurant={restaurant} />
      <HeaderCard restaurant={restaurant} detail={detail} />
      {isHeaderPainted && (
        <>
          <ActionBar restaurant={restaurant} />
          <HistorySections query={query}>
            {restaurant.listed && needsAlternatives(restaurant) && (
              <RelatedSection relation="alternatives" restaurantId={restaurant.id} />
            )}
          </HistorySections>
          <MapSection restaurant={restaurant} />
          {detail && <RelatedSection relation="branches" restaurantId={restaurant.id} />}
          {!!detail?.neighborCount && (
            <RelatedSection relation="neighbors" restaurantId={restaurant.id} />
          )}
          <DetailFooter restaurant={restaurant} />
        </>
      )}
    </ScrollContainer>
  );
}

function DetailError({ query }: { query: RestaurantQuery }) {
  const t = useTranslate();
  const { error, refetch } = query;
  if (isNotFoundError(error)) return <NotFoundState title={t('detail.notFound')} />;
  return <ErrorState error={error} onRetry={refetch} />;
}

interface RestaurantDetailProps extends Pick<ScrollViewProps, 'onScroll'> {
  id: string;
}

/** The content of the Detail screen and of the split view's detail pane. */
export function RestaurantDetail({ id, onScroll }: RestaurantDetailProps) {
  const { query, restaurant } = useRestaurant(id);
  return (
    <>
      <DataBanners fetchedAt={query.dataUpdatedAt} />
      {query.data && <RefetchError query={query} />}
      {restaurant ? (
        <DetailContent restaurant={restaurant} query={query} onScroll={onScroll} />
      ) : (
        <ScrollContainer>
          {query.error ? <DetailError query={query} /> : <Skeleton rowCount={3} />}
        </ScrollContainer>
      )}
      <AlertOffer restaurantId={id} />
    </>
  );
}
