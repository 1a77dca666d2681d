import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState, type Filters } from '../../components';
import { ICONS } from '../../constants';
import type { TabScreenProps } from '../../types';

export function NoMatches({ filters }: { filters: Filters }) {
  const navigation = useNavigation<TabScreenProps<'Search'>['navigation']>();
  const hasFilters = filters.borough !== undefined || filters.grade !== undefined;
  const clearFilters = () => navigation.setParams({ borough: undefined, grade: undefined });
  return (
    <EmptyState
      icon={ICONS.search}
      title="No restaurants match."
      message="Try the address or the phone number. Food carts and groceries are not covered."
    >
      {hasFilters && <Button label="Clear filters" variant="outlined" onPress={clearFilters} />}
    </EmptyState>
  );
}
