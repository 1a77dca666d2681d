import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { useIsSplitView, useStackNavigation } from '../../hooks';
import type { TabParams, TabScreenProps } from '../../types';

/** `openRestaurant` selects a row in the split view, and pushes Detail on a narrow screen. */
export function useSelection() {
  const isSplitView = useIsSplitView();
  const stackNavigation = useStackNavigation();
  // Favorites has exactly the params that all list tabs share.
  const tabNavigation = useNavigation<TabScreenProps<'Favorites'>['navigation']>();
  const { params } = useRoute<RouteProp<TabParams, 'Favorites'>>();

  const openRestaurant = useCallback(
    (id: string) => {
      Keyboard.dismiss();
      if (isSplitView) tabNavigation.setParams({ selected: id });
      else stackNavigation.navigate('RestaurantDetail', { id });
    },
    [isSplitView, stackNavigation, tabNavigation],
  );

  return { selectedId: isSplitView ? params?.selected : undefined, openRestaurant };
}
