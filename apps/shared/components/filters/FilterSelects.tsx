import type { Borough, FilterValue, Grade } from '@placard/domain';
import { formatNeighborhoodsTitle, formatStanding } from '@placard/messages';
import { useMemo } from 'react';
import { useTranslate } from '../../contexts';
import {
  listCuisineOptions,
  listGradeOptions,
  listNeighborhoodOptions,
  listRecordOptions,
} from './filter.options';
import type { SelectionProps } from './option.types';
import { SelectChip } from './SelectChip';

interface GradeSelectProps extends SelectionProps<Grade> {
  /** Narrows the options. */
  grades?: Grade[];
}

export function GradeSelect({ grades, ...props }: GradeSelectProps) {
  const t = useTranslate();
  const options = listGradeOptions(t).filter(
    ({ value }) => !value || !grades || grades.includes(value),
  );
  const selectedLabel = props.selected && formatStanding(t, props.selected);
  return (
    <SelectChip
      name={t('filters.grade')}
      options={options}
      selectedLabel={selectedLabel}
      {...props}
    />
  );
}

export function CuisineSelect(props: SelectionProps<string>) {
  const t = useTranslate();
  const options = useMemo(() => listCuisineOptions(t), [t]);
  return (
    <SelectChip
      name={t('filters.cuisine')}
      searchLabel={t('filters.searchCuisines')}
      options={options}
      {...props}
    />
  );
}

interface NeighborhoodSelectProps extends SelectionProps<string> {
  /** Narrows the options. */
  borough: Borough | undefined;
}

export function NeighborhoodSelect({ borough, ...props }: NeighborhoodSelectProps) {
  const t = useTranslate();
  const options = useMemo(() => listNeighborhoodOptions(t, borough), [t, borough]);
  return (
    <SelectChip
      name={t('results.neighborhood')}
      title={formatNeighborhoodsTitle(t, borough)}
      searchLabel={t('filters.searchNeighborhoods')}
      options={options}
      {...props}
    />
  );
}

export function RecordSelect(props: SelectionProps<FilterValue<'record'>>) {
  const t = useTranslate();
  return <SelectChip name={t('filters.record')} options={listRecordOptions(t)} {...props} />;
}
