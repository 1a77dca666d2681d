import { type Filters, SORT_ORDERS, type SortOrder } from '@placard/domain';
import { memo } from 'react';
import {
  BoroughChips,
  Chip,
  ChipRow,
  CuisineSelect,
  GradeSelect,
  NeighborhoodSelect,
  RecordSelect,
  SelectChip,
} from '../../components';
import { ICONS } from '../../constants';
import { useTranslate } from '../../contexts';
import type { SearchCriteria } from '../../services';

interface SearchFiltersProps {
  criteria: SearchCriteria;
  isNearMeOn: boolean;
  onChangeFilters: (changes: Filters) => void;
  onChangeSort: (order: SortOrder | undefined) => void;
  onToggleNearMe: () => void;
}

/** Memoized, so that the chips do not re-render on each keystroke. */
export const SearchFilters = memo(function SearchFilters(props: SearchFiltersProps) {
  const t = useTranslate();
  const { criteria, isNearMeOn, onChangeFilters, onChangeSort, onToggleNearMe } = props;
  const sortOptions = SORT_ORDERS.map(value => ({
    value,
    label: t(`search.orders.${value}.label`),
    description: t(`search.orders.${value}.description`),
  }));

  return (
    <>
      <BoroughChips
        selected={criteria.borough}
        onSelect={borough => onChangeFilters({ borough })}
      />
      <ChipRow>
        <Chip
          role="checkbox"
          label={t('search.nearMe.label')}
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
          name={t('search.sort')}
          options={sortOptions}
          selected={criteria.sort}
          defaultValue={isNearMeOn ? 'nearest' : 'best'}
          onSelect={onChangeSort}
        />
      </ChipRow>
    </>
  );
});
