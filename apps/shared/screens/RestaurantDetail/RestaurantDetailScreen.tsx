import { displayName } from '@placard/domain';
import { useEffect } from 'react';
import { useRestaurant } from '../../hooks';
import type { StackScreenProps } from '../../types';
import { RestaurantDetail } from './RestaurantDetail';

export function RestaurantDetailScreen({
  navigation,
  route,
}: StackScreenProps<'RestaurantDetail'>) {
  const { id } = route.params;
  const detail = useRestaurant(id, { refetchOnMount: false }).query.data;
  const name = detail && displayName(detail);

  // `title` is the browser tab's title and the next screen's back label.
  useEffect(() => {
    if (name) navigation.setOptions({ title: name });
  }, [navigation, name]);

  return <RestaurantDetail key={id} id={id} />;
}
