import { type Borough, BOROUGHS, type Filters, type Grade } from '@placard/domain';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import { useIsSplitView } from '../../hooks';
import { Chip } from './Chip';

interface Option<Value> {
  label: string;
  value?: Value;
}

const BOROUGH_OPTIONS: Option<Borough>[] = [
  { label: 'All' },
  ...BOROUGHS.map(borough => ({ label: borough, value: borough })),
];

const GRADE_OPTIONS: Option<Grade>[] = [
  { label: 'Any grade' },
  { label: 'A', value: 'A' },
  { label: 'B', value: 'B' },
  { label: 'C', value: 'C' },
  { label: 'Pending', value: 'Pending' },
  { label: 'Not Yet Graded', value: 'NotYetGraded' },
];

interface ChipRowProps<Value> {
  label: string;
  options: Option<Value>[];
  selected: Value | undefined;
  onSelect: (value: Value | undefined) => void;
  leadingChip?: ReactNode;
}

function ChipRow<Value>({ label, options, selected, onSelect, leadingChip }: ChipRowProps<Value>) {
  // A wide screen often has a mouse, which needs a scroll bar to scroll horizontally.
  const isWide = useIsSplitView();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={isWide}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {leadingChip}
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
    </ScrollView>
  );
}

interface FilterChipsProps {
  filters: Filters;
  onChange: (changes: Filters) => void;
  leadingChip?: ReactNode;
  /** Rendered before the grade chips. */
  recordChips?: ReactNode;
}

export function FilterChips({ filters, onChange, leadingChip, recordChips }: FilterChipsProps) {
  return (
    <View>
      <ChipRow
        label="Borough"
        options={BOROUGH_OPTIONS}
        selected={filters.borough}
        onSelect={borough => onChange({ borough })}
        leadingChip={leadingChip}
      />
      <ChipRow
        label="Grade"
        options={GRADE_OPTIONS}
        selected={filters.grade}
        onSelect={grade => onChange({ grade })}
        leadingChip={recordChips}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  group: { flexDirection: 'row', columnGap: SPACING.sm },
});
