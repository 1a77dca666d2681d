import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ICONS } from '../../constants';
import { useTranslate } from '../../contexts';
import { Chip } from '../controls/Chip';
import type { Option, SelectionProps } from './option.types';
import { OptionSheet } from './OptionSheet';

interface SelectChipProps<Value> extends SelectionProps<Value> {
  /** The chip's label while nothing is selected. */
  name: string;
  options: Option<Value>[];
  /** The sheet's title. Defaults to `name`. */
  title?: string;
  /** Defaults to the label of the selected option. */
  selectedLabel?: string;
  /** The value that applies while nothing is selected. */
  defaultValue?: Value;
  /** Makes the sheet searchable. */
  searchLabel?: string;
}

/** A chip that shows its selection, and opens a sheet to change it. */
export function SelectChip<Value extends string>(props: SelectChipProps<Value>) {
  const t = useTranslate();
  const { name, title = name, options, selected, defaultValue, onSelect, searchLabel } = props;
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === selected);
  const selectedLabel = selected && (props.selectedLabel ?? selectedOption?.label ?? selected);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectValue(value: Value | undefined) {
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <Chip
        role="button"
        label={selectedLabel ?? name}
        aria-label={selectedLabel ? t('filters.selection', { name, value: selectedLabel }) : name}
        aria-expanded={isOpen}
        trailingIcon={ICONS.chevronDown}
        isSelected={selected !== undefined}
        onPress={openSheet}
      />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        searchLabel={searchLabel}
        options={options}
        selected={selected ?? defaultValue}
        onSelect={selectValue}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
