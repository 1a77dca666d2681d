import { CommonActions, useNavigation } from '@react-navigation/native';
import { useServices } from '../contexts';
import { QUERY_KEYS } from '../services';
import type { TabScreenProps } from '../types';

/** Returns a function that removes all search text from the device. Call it in a tab screen. */
export function useClearSearches() {
  const { recentSearches, queryClient, queryPersistence } = useServices();
  const navigation = useNavigation<TabScreenProps<'Profile'>['navigation']>();

  return function clearSearches() {
    recentSearches.clearSearches();
    // The Search tab stays mounted, and its next refetch would store its query again.
    const source = navigation.getState().routes.find(route => route.name === 'Search')?.key;
    navigation.dispatch({ ...CommonActions.setParams({ q: undefined }), source });
    queryClient.removeQueries({ queryKey: QUERY_KEYS.search });
    void queryPersistence.removeResponses(QUERY_KEYS.search);
  };
}
