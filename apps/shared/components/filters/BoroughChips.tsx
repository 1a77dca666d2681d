import type { Borough } from '@placard/domain';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import { Chip } from '../controls/Chip';
import { ChipRow } from '../controls/ChipRow';
import { isInBorough } from './filter.conflicts';
import { BOROUGH_OPTIONS } from './filter.options';
import type { SelectionProps } from './option.types';

interface BoroughChipsProps extends SelectionProps<Borough> {
  /** Hides the boroughs that do not contain it. */
  neighborhood?: string;
}

export function BoroughChips({ neighborhood, selected, onSelect }: BoroughChipsProps) {
  const options = BOROUGH_OPTIONS.filter(
    ({ value }) => !value || !neighborhood || isInBorough(neighborhood, value),
  );
  return (
    <ChipRow>
      <View role="radiogroup" aria-label="Borough" style={styles.group}>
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
