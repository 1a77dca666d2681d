import { type Favorite, needsAttention } from '@placard/domain';
import { formatRestaurantCount } from '@placard/messages';
import { useScrollToTop } from '@react-navigation/native';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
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
import { useServices, useTranslate } from '../../contexts';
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
import { useSwipeComponents } from './useSwipeComponents';

function SignInPrompt() {
  const t = useTranslate();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon={ICONS.heart}
      title={t('favorites.signedOut.title')}
      message={t('favorites.signedOut.message')}
    >
      <Button label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </EmptyState>
  );
}

export function FavoritesScreen({ navigation }: TabScreenProps<'Favorites'>) {
  const t = useTranslate();
  const isSignedIn = useIsSignedIn();
  const { favorites, query } = useFavorites();
  const swipe = useSwipeComponents();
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
      return (
        <ListHeading
          title={t('favorites.needsAttention')}
          detail={formatRestaurantCount(t, attentionCount)}
        />
      );
    if (index !== attentionCount) return null;
    const otherCount = favorites.length - attentionCount;
    return (
      <ListHeading title={t('favorites.others')} detail={formatRestaurantCount(t, otherCount)} />
    );
  }

  function renderFavorite({ item, index }: ListRenderItemInfo<Favorite>) {
    return (
      swipe && (
        <>
          {renderHeading(index)}
          <FavoriteRow
            favorite={item}
            swipe={swipe}
            onOpen={openRestaurant}
            isSelected={item.restaurantId === selectedId}
          />
        </>
      )
    );
  }

  function renderEmptyState() {
    if (!isSignedIn) return <SignInPrompt />;
    if (query.isLoadingError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (!query.data) return <Skeleton rowCount={3} />;
    return (
      <EmptyState icon={ICONS.heartOutline} title={t('favorites.empty.title')}>
        <Button
          label={t('favorites.empty.action')}
          variant="outlined"
          onPress={() => navigation.navigate('Search')}
        />
      </EmptyState>
    );
  }

  return (
    <SplitView isEmpty={!isSignedIn || (query.isSuccess && favorites.length === 0)}>
      <TabScreen title={t('common.tabs.favorites')} refresh={refresh}>
        <DataBanners fetchedAt={query.dataUpdatedAt} />
        {query.data && <RefetchError query={query} />}
        {swipe && (
          <swipe.Root style={styles.list}>
            <RowList
              ref={listRef}
              data={favorites}
              keyExtractor={favorite => favorite.restaurantId}
              renderItem={renderFavorite}
              ListEmptyComponent={renderEmptyState()}
              {...refresh}
            />
          </swipe.Root>
        )}
      </TabScreen>
    </SplitView>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
