import type { Listing } from '@placard/domain';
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
import { useSavePreview, useStackNavigation } from '../../../hooks';

const COLLAPSED_COUNT = 3;

export function NeighborsSection({ restaurantId }: { restaurantId: string }) {
  const navigation = useStackNavigation();
  const savePreview = useSavePreview();
  const query = useQuery(useServices().queries.getNeighborOptions(restaurantId));
  const [isExpanded, setIsExpanded] = useState(false);
  const neighbors = query.data ?? [];
  const visibleNeighbors = isExpanded ? neighbors : neighbors.slice(0, COLLAPSED_COUNT);

  function openNeighbor(listing: Listing) {
    savePreview(listing);
    navigation.push('RestaurantDetail', { id: listing.id });
  }

  return (
    <Section title="Also at this address">
      <Card layout="flush">
        {query.isPending && <Skeleton rowCount={1} />}
        {query.isLoadingError && <InlineError error={query.error} onRetry={query.refetch} />}
        {visibleNeighbors.map(neighbor => (
          <RestaurantRow key={neighbor.id} listing={neighbor} onOpen={openNeighbor} />
        ))}
      </Card>
      {visibleNeighbors.length < neighbors.length && (
        <TextButton label={`Show all ${neighbors.length}`} onPress={() => setIsExpanded(true)} />
      )}
    </Section>
  );
}
