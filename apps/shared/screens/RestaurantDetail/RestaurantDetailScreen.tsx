import type { StackScreenProps } from '../../types';
import { useScrolledTitle } from './header/useScrolledTitle';
import { RestaurantDetail } from './RestaurantDetail';

export function RestaurantDetailScreen({ route }: StackScreenProps<'RestaurantDetail'>) {
  const { id } = route.params;
  return <RestaurantDetail key={id} id={id} onScroll={useScrolledTitle(id)} />;
}
