import type { Borough, Grade } from '@placard/domain';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import { Chip } from '../controls/Chip';
import { ChipRow } from '../controls/ChipRow';
import { BOROUGH_OPTIONS, GRADE_OPTIONS } from './filter.options';
import type { Option, SelectionProps } from './option.types';

interface RadioChipsProps<Value> extends SelectionProps<Value> {
  label: string;
  options: Option<Value>[];
}

function RadioChips<Value>({ label, options, selected, onSelect }: RadioChipsProps<Value>) {
  return (
    <ChipRow>
      <View role="radiogroup" aria-label={label} style={styles.group}>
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

export function BoroughChips(props: SelectionProps<Borough>) {
  return <RadioChips label="Borough" options={BOROUGH_OPTIONS} {...props} />;
}

export function GradeChips(props: SelectionProps<Grade>) {
  return <RadioChips label="Grade" options={GRADE_OPTIONS} {...props} />;
}

const styles = StyleSheet.create({ group: { flexDirection: 'row', columnGap: SPACING.sm } });
