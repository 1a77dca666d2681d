import type { Filters } from '@placard/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Chip, FilterChips } from '../../components';
import { ICONS } from '../../constants';
import type { TabScreenProps } from '../../types';

interface SearchFiltersProps {
  filters: Filters;
  isNearMeOn: boolean;
  onToggleNearMe: () => void;
  /** Called when any chip is pressed. */
  onChange: () => void;
}

/** Memoized, so that the chips do not re-render on each keystroke. */
export const SearchFilters = memo(function SearchFilters(props: SearchFiltersProps) {
  const { filters, isNearMeOn, onToggleNearMe, onChange } = props;
  const navigation = useNavigation<TabScreenProps<'Search'>['navigation']>();

  function changeFilters(changes: Filters) {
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
