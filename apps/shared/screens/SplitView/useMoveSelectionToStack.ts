import {
  type RouteProp,
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsSplitView, useStackNavigation } from '../../hooks';
import type { TabParams, TabScreenProps } from '../../types';

/** Pushes Detail for the active tab's selection when the window is too narrow for the pane. */
export function useMoveSelectionToStack() {
  const isSplitView = useIsSplitView();
  const isFocused = useIsFocused();
  const stackNavigation = useStackNavigation();
  const tabNavigation = useNavigation<TabScreenProps<'Favorites'>['navigation']>();
  const { key, params } = useRoute<RouteProp<TabParams, 'Favorites'>>();
  const isActiveTab = useNavigationState(state => state.routes[state.index]?.key === key);
  const id = params?.selected;

  useEffect(() => {
    const isCovered = isActiveTab && !isFocused;
    if (isSplitView || !id || isCovered) return;
    tabNavigation.setParams({ selected: undefined });
    if (isActiveTab) stackNavigation.navigate('RestaurantDetail', { id });
  }, [isSplitView, id, isActiveTab, isFocused, tabNavigation, stackNavigation]);
}
