import { useQuery } from '@tanstack/react-query';
import { memo, useState } from 'react';
import { Card, InlineError, RestaurantRow, Section, TextButton } from '../../../components';
import { useServices, useTranslate } from '../../../contexts';
import { useStackNavigation } from '../../../hooks';
import { hasErrorCode, type Relation } from '../../../services';

const COLLAPSED_COUNT = 3;

interface RelatedSectionProps {
  relation: Relation;
  restaurantId: string;
}

/** Renders nothing while the list is loading, empty or out of reach. */
export const RelatedSection = memo(function RelatedSection({
  relation,
  restaurantId,
}: RelatedSectionProps) {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const query = useQuery(useServices().queries.getRelatedOptions(restaurantId, relation));
  const [isExpanded, setIsExpanded] = useState(false);
  const restaurants = query.data ?? [];
  const isRefused = query.isLoadingError && !hasErrorCode(query.error, 'NETWORK_ERROR');
  if (restaurants.length === 0 && !isRefused) return null;

  const visibleRestaurants = isExpanded ? restaurants : restaurants.slice(0, COLLAPSED_COUNT);
  const openRestaurant = (id: string) => navigation.push('RestaurantDetail', { id });
  return (
    <Section title={t(`detail.related.titles.${relation}`)}>
      <Card layout="flush">
        {isRefused && <InlineError error={query.error} onRetry={query.refetch} />}
        {visibleRestaurants.map(restaurant => (
          <RestaurantRow key={restaurant.id} restaurant={restaurant} onOpen={openRestaurant} />
        ))}
      </Card>
      {visibleRestaurants.length < restaurants.length && (
        <TextButton
          label={t('detail.related.showAll', { total: restaurants.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
});
