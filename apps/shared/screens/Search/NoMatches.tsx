import { type Filters, hasFilters, NO_FILTERS } from '@placard/domain';
import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState } from '../../components';
import { ICONS } from '../../constants';
import type { TabScreenProps } from '../../types';

export function NoMatches({ filters }: { filters: Filters }) {
  const navigation = useNavigation<TabScreenProps<'Search'>['navigation']>();
  const clearFilters = () => navigation.setParams(NO_FILTERS);
  return (
    <EmptyState
      icon={ICONS.search}
      title="No restaurants match."
      message="Try the address or the phone number. Food carts and groceries are not in this data."
    >
      {hasFilters(filters) && (
        <Button label="Clear filters" variant="outlined" onPress={clearFilters} />
      )}
    </EmptyState>
  );
}
