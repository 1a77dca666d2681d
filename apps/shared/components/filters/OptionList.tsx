import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ICONS, LAYOUT, SPACING } from '../../constants';
import { useTheme, useTranslate } from '../../contexts';
import { AnnouncedText } from '../base/AnnouncedText';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { SearchField } from '../controls/SearchField';
import { searchOptions } from './option.search';
import type { Option, SelectionProps } from './option.types';

interface OptionRowProps {
  option: Option<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({ option, isSelected, onPress }: OptionRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <View style={styles.lines}>
        <AppText variant={isSelected ? 'bodyStrong' : 'body'}>{option.label}</AppText>
        {option.description !== undefined && (
          <AppText variant="caption" color="secondary">
            {option.description}
          </AppText>
        )}
      </View>
      {isSelected && <Icon icon={ICONS.check} color="accent" />}
    </Touchable>
  );
}

export interface OptionListProps<Value> extends SelectionProps<Value> {
  title: string;
  options: Option<Value>[];
  /** Adds a search field with this label. */
  searchLabel?: string;
}

export function OptionList<Value>(props: OptionListProps<Value>) {
  const t = useTranslate();
  const { title, options, searchLabel, selected, onSelect } = props;
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const matches = searchOptions(options, query);

  function selectOnlyMatch() {
    if (matches.length === 1) onSelect(matches[0]?.value);
  }

  return (
    <>
      {searchLabel !== undefined && (
        <SearchField
          label={searchLabel}
          placeholder={searchLabel}
          fill="cardSurface"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={selectOnlyMatch}
        />
      )}
      {matches.length === 0 && (
        <AnnouncedText color="secondary" style={styles.noMatches}>
          {t('filters.noOptions')}
        </AnnouncedText>
      )}
      {/* FlashList cannot take its height from its rows, which a short sheet needs. */}
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={matches}
        keyExtractor={option => option.label}
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            isSelected={item.value === selected}
            onPress={() => onSelect(item.value)}
          />
        )}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.md }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: LAYOUT.buttonHeight,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  lines: { flex: 1 },
  noMatches: { padding: SPACING.xl, textAlign: 'center' },
});
