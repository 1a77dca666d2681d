import type { Borough, FilterValue, Grade } from '@placard/domain';
import { formatNeighborhoodsTitle, STANDING_LABELS } from '@placard/messages';
import { useMemo } from 'react';
import {
  CUISINE_OPTIONS,
  GRADE_OPTIONS,
  listNeighborhoodOptions,
  RECORD_OPTIONS,
} from './filter.options';
import type { SelectionProps } from './option.types';
import { SelectChip } from './SelectChip';

interface GradeSelectProps extends SelectionProps<Grade> {
  /** Narrows the options. */
  grades?: Grade[];
}

export function GradeSelect({ grades, ...props }: GradeSelectProps) {
  const options = GRADE_OPTIONS.filter(({ value }) => !value || !grades || grades.includes(value));
  const selectedLabel = props.selected && STANDING_LABELS[props.selected];
  return <SelectChip name="Grade" options={options} selectedLabel={selectedLabel} {...props} />;
}

export function CuisineSelect(props: SelectionProps<string>) {
  return (
    <SelectChip name="Cuisine" searchLabel="Search cuisines" options={CUISINE_OPTIONS} {...props} />
  );
}

interface NeighborhoodSelectProps extends SelectionProps<string> {
  /** Narrows the options. */
  borough: Borough | undefined;
}

export function NeighborhoodSelect({ borough, ...props }: NeighborhoodSelectProps) {
  const options = useMemo(() => listNeighborhoodOptions(borough), [borough]);
  return (
    <SelectChip
      name="Neighborhood"
      title={formatNeighborhoodsTitle(borough)}
      searchLabel="Search neighborhoods"
      options={options}
      {...props}
    />
  );
}

export function RecordSelect(props: SelectionProps<FilterValue<'record'>>) {
  return <SelectChip name="Record" options={RECORD_OPTIONS} {...props} />;
}
