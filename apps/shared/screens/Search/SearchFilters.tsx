import type { Filters, SortOrder } from '@placard/domain';
import { memo } from 'react';
import {
  BoroughChips,
  Chip,
  ChipRow,
  CuisineSelect,
  GradeSelect,
  NeighborhoodSelect,
  type Option,
  RecordSelect,
  SelectChip,
} from '../../components';
import { ICONS } from '../../constants';
import type { SearchCriteria } from '../../services';

const SORT_OPTIONS: Option<SortOrder>[] = [
  { label: 'Best match', value: 'best', description: 'Most like what you typed' },
  { label: 'Nearest', value: 'nearest', description: 'Uses your location' },
  { label: 'Cleanest', value: 'cleanest', description: 'Best inspection records first' },
];

interface SearchFiltersProps {
  criteria: SearchCriteria;
  isNearMeOn: boolean;
  onChangeFilters: (changes: Filters) => void;
  onChangeSort: (order: SortOrder | undefined) => void;
  onToggleNearMe: () => void;
}

/** Memoized, so that the chips do not re-render on each keystroke. */
export const SearchFilters = memo(function SearchFilters(props: SearchFiltersProps) {
  const { criteria, isNearMeOn, onChangeFilters, onChangeSort, onToggleNearMe } = props;

  return (
    <>
      <BoroughChips
        selected={criteria.borough}
        onSelect={borough => onChangeFilters({ borough })}
      />
      <ChipRow>
        <Chip
          role="checkbox"
          label="Near me"
          icon={ICONS.locationArrow}
          isSelected={isNearMeOn}
          onPress={onToggleNearMe}
        />
        <GradeSelect selected={criteria.grade} onSelect={grade => onChangeFilters({ grade })} />
        <CuisineSelect
          selected={criteria.cuisine}
          onSelect={cuisine => onChangeFilters({ cuisine })}
        />
        <NeighborhoodSelect
          borough={criteria.borough}
          selected={criteria.neighborhood}
          onSelect={neighborhood => onChangeFilters({ neighborhood })}
        />
        <RecordSelect selected={criteria.record} onSelect={record => onChangeFilters({ record })} />
        <SelectChip
          name="Sort"
          options={SORT_OPTIONS}
          selected={criteria.sort}
          defaultValue={isNearMeOn ? 'nearest' : 'best'}
          onSelect={onChangeSort}
        />
      </ChipRow>
    </>
  );
});
