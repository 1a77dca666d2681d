import type { StackScreenProps } from '../../types';
import { useScrolledTitle } from './header/useScrolledTitle';
import { RestaurantDetail } from './RestaurantDetail';
import { useMoveToDetailPane } from './useMoveToDetailPane';

export function RestaurantDetailScreen({ route }: StackScreenProps<'RestaurantDetail'>) {
  const { id } = route.params;
  useMoveToDetailPane(id);
  return <RestaurantDetail key={id} id={id} onScroll={useScrolledTitle(id)} />;
}
