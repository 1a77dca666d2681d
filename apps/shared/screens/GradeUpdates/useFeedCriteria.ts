import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts';
import type { TabScreenProps } from '../../types';
import { type FeedCriteria, parseFeedCriteria } from './feed.criteria';

/** Reads the criteria from the route's params. The remembered neighborhood applies where they name none. */
export function useFeedCriteria({ navigation, route }: TabScreenProps<'GradeUpdates'>) {
  const { feedFilterStore } = useServices();
  const storedNeighborhood = useStore(feedFilterStore, state => state.neighborhood);
  const routeNeighborhood = route.params?.neighborhood;
  const criteria = parseFeedCriteria({
    ...route.params,
    neighborhood: routeNeighborhood ?? storedNeighborhood ?? undefined,
  });

  // Keeps the web address equal to what is shown.
  const { neighborhood } = criteria;
  useEffect(() => {
    if (neighborhood !== routeNeighborhood) navigation.setParams({ neighborhood });
  }, [navigation, neighborhood, routeNeighborhood]);

  function changeCriteria(changes: Partial<FeedCriteria>) {
    const nextCriteria = parseFeedCriteria({ ...criteria, ...changes });
    feedFilterStore.setState({ neighborhood: nextCriteria.neighborhood ?? null });
    navigation.setParams(nextCriteria);
  }

  return { criteria, changeCriteria };
}
