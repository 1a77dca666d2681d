import type { Borough } from '@placard/domain';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import { useTranslate } from '../../contexts';
import { Chip } from '../controls/Chip';
import { ChipRow } from '../controls/ChipRow';
import { isInBorough } from './filter.conflicts';
import { listBoroughOptions } from './filter.options';
import type { SelectionProps } from './option.types';

interface BoroughChipsProps extends SelectionProps<Borough> {
  /** Hides the boroughs that do not contain it. */
  neighborhood?: string;
}

export function BoroughChips({ neighborhood, selected, onSelect }: BoroughChipsProps) {
  const t = useTranslate();
  const options = listBoroughOptions(t).filter(
    ({ value }) => !value || !neighborhood || isInBorough(neighborhood, value),
  );
  return (
    <ChipRow>
      <View role="radiogroup" aria-label={t('filters.borough')} style={styles.group}>
        {options.map(option => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === selected}
            onPress={() => onSelect(option.value === selected ? undefined : option.value)}
          />
        ))}
      </View>
    </ChipRow>
  );
}

const styles = StyleSheet.create({ group: { flexDirection: 'row', columnGap: SPACING.sm } });
