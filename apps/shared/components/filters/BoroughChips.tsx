import type { Borough } from '@placard/domain';
import { useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import { useTranslate } from '../../contexts';
import { Chip } from '../controls/Chip';
import { ChipRow } from '../controls/ChipRow';
import { isInBorough } from './filter.conflicts';
import { listBoroughOptions } from './filter.options';
import type { SelectionProps } from './option.types';

/** The selected chip is scrolled to at most this far from the row's left edge. */
const SELECTED_CHIP_MAX_X = 160;

interface BoroughChipsProps extends SelectionProps<Borough> {
  /** Hides the boroughs that do not contain it. */
  neighborhood?: string;
}

export function BoroughChips({ neighborhood, selected, onSelect }: BoroughChipsProps) {
  const t = useTranslate();
  const options = listBoroughOptions(t).filter(
    ({ value }) => !value || !neighborhood || isInBorough(neighborhood, value),
  );
  const rowRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<Borough, number>>>({});
  const selectedOffset = (selected && offsets[selected]) ?? 0;

  // A link can select a borough whose chip is off screen.
  useEffect(() => {
    rowRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_MAX_X) });
  }, [selectedOffset]);

  function storeOffset(borough: Borough | undefined, offset: number) {
    if (borough) setOffsets(previous => ({ ...previous, [borough]: offset }));
  }

  return (
    <ChipRow ref={rowRef}>
      <View role="radiogroup" aria-label={t('filters.borough')} style={styles.group}>
        {options.map(option => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === selected}
            onLayout={event => storeOffset(option.value, event.nativeEvent.layout.x)}
            onPress={() => onSelect(option.value === selected ? undefined : option.value)}
          />
        ))}
      </View>
    </ChipRow>
  );
}

const styles = StyleSheet.create({ group: { flexDirection: 'row', columnGap: SPACING.sm } });
