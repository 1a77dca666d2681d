import { type Favorite, needsAttention } from '@placard/domain';
import { formatSectionCount } from '@placard/messages';
import { useScrollToTop } from '@react-navigation/native';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useRef } from 'react';
import {
  Button,
  DataBanners,
  EmptyState,
  ErrorState,
  ListHeading,
  RefetchError,
  RowList,
  type RowListHandle,
  Skeleton,
  TabScreen,
} from '../../components';
import { ICONS } from '../../constants';
import { useServices } from '../../contexts';
import {
  useFavorites,
  useIsSignedIn,
  useManualRefresh,
  useRefetchOnFocus,
  useStackNavigation,
} from '../../hooks';
import type { TabScreenProps } from '../../types';
import { SplitView } from '../SplitView/SplitView';
import { useSelection } from '../SplitView/useSelection';
import { FavoriteRow } from './FavoriteRow';

function SignInPrompt() {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon={ICONS.heart}
      title="Sign in to save favorites."
      message="See when one is inspected, regraded or closed, on any of your devices."
    >
      <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </EmptyState>
  );
}

export function FavoritesScreen({ navigation }: TabScreenProps<'Favorites'>) {
  const isSignedIn = useIsSignedIn();
  const { favorites, query } = useFavorites();
  const manualRefresh = useManualRefresh();
  const refresh = isSignedIn ? manualRefresh : undefined;
  const { selectedId, openRestaurant } = useSelection();
  useRefetchOnFocus(useServices().queries.favorites.queryKey);
  const listRef = useRef<RowListHandle>(null);
  useScrollToTop(listRef);
  // `favorites` is ranked, so these are its first rows.
  const attentionCount = favorites.filter(needsAttention).length;

  function renderHeading(index: number) {
    if (attentionCount === 0) return null;
    if (index === 0)
      return <ListHeading title="Needs attention" detail={formatSectionCount(attentionCount)} />;
    if (index !== attentionCount) return null;
    const otherCount = favorites.length - attentionCount;
    return <ListHeading title="Other favorites" detail={formatSectionCount(otherCount)} />;
  }

  function renderFavorite({ item, index }: ListRenderItemInfo<Favorite>) {
    return (
      <>
        {renderHeading(index)}
        <FavoriteRow
          favorite={item}
          onOpen={openRestaurant}
          isSelected={item.restaurantId === selectedId}
        />
      </>
    );
  }

  function renderEmptyState() {
    if (!isSignedIn) return <SignInPrompt />;
    if (query.isLoadingError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (!query.data) return <Skeleton rowCount={3} />;
    return (
      <EmptyState icon={ICONS.heartOutline} title="Tap the heart on a restaurant to save it.">
        <Button
          label="Find a restaurant"
          variant="outlined"
          onPress={() => navigation.navigate('Search')}
        />
      </EmptyState>
    );
  }

  return (
    <SplitView>
      <TabScreen title="Favorites" refresh={refresh}>
        <DataBanners fetchedAt={query.dataUpdatedAt} />
        {query.data && <RefetchError query={query} />}
        <RowList
          ref={listRef}
          data={favorites}
          keyExtractor={favorite => favorite.restaurantId}
          renderItem={renderFavorite}
          ListEmptyComponent={renderEmptyState()}
          {...refresh}
        />
      </TabScreen>
    </SplitView>
  );
}
