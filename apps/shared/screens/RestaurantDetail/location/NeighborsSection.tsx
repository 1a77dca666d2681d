import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import {
  Card,
  InlineError,
  RestaurantRow,
  Section,
  Skeleton,
  TextButton,
} from '../../../components';
import { useServices } from '../../../contexts';
import { useStackNavigation } from '../../../hooks';

const COLLAPSED_COUNT = 3;

export function NeighborsSection({ restaurantId }: { restaurantId: string }) {
  const navigation = useStackNavigation();
  const query = useQuery(useServices().queries.getNeighborOptions(restaurantId));
  const [isExpanded, setIsExpanded] = useState(false);
  const neighbors = query.data ?? [];
  const visibleNeighbors = isExpanded ? neighbors : neighbors.slice(0, COLLAPSED_COUNT);

  const openNeighbor = (id: string) => navigation.push('RestaurantDetail', { id });

  return (
    <Section title="Also at this address">
      <Card layout="flush">
        {query.isPending && <Skeleton rowCount={1} />}
        {query.isLoadingError && <InlineError error={query.error} onRetry={query.refetch} />}
        {visibleNeighbors.map(neighbor => (
          <RestaurantRow key={neighbor.id} restaurant={neighbor} onOpen={openNeighbor} />
        ))}
      </Card>
      {visibleNeighbors.length < neighbors.length && (
        <TextButton label={`Show all ${neighbors.length}`} onPress={() => setIsExpanded(true)} />
      )}
    </Section>
  );
}
