import type { Filters, SortOrder } from '@placard/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Chip, FilterChips } from '../../components';
import { ICONS } from '../../constants';
import type { TabScreenProps } from '../../types';

interface SearchFiltersProps {
  filters: Filters;
  sort: SortOrder | undefined;
  isNearMeOn: boolean;
  onToggleNearMe: () => void;
  /** Called when any chip is pressed. */
  onChange: () => void;
}

/** Memoized, so that the chips do not re-render on each keystroke. */
export const SearchFilters = memo(function SearchFilters(props: SearchFiltersProps) {
  const { filters, sort, isNearMeOn, onToggleNearMe, onChange } = props;
  const navigation = useNavigation<TabScreenProps<'Search'>['navigation']>();

  function changeFilters(changes: Filters & { sort?: SortOrder }) {
    onChange();
    navigation.setParams(changes);
  }

  function toggleNearMe() {
    onChange();
    onToggleNearMe();
  }

  return (
    <FilterChips
      filters={filters}
      onChange={changeFilters}
      recordChips={
        <>
          <Chip
            role="checkbox"
            label="Clean record"
            isSelected={filters.record === 'clean'}
            onPress={() =>
              changeFilters({ record: filters.record === 'clean' ? undefined : 'clean' })
            }
          />
          <Chip
            role="checkbox"
            label="No pests"
            isSelected={filters.record === 'noPests'}
            onPress={() =>
              changeFilters({ record: filters.record === 'noPests' ? undefined : 'noPests' })
            }
          />
          <Chip
            role="checkbox"
            label="Cleanest first"
            isSelected={sort === 'cleanest'}
            onPress={() => changeFilters({ sort: sort === 'cleanest' ? undefined : 'cleanest' })}
          />
        </>
      }
      leadingChip={
        <Chip
          role="checkbox"
          label="Near me"
          icon={ICONS.locationArrow}
          isSelected={isNearMeOn}
          onPress={toggleNearMe}
        />
      }
    />
  );
});
