import { QUERY_LENGTH } from '@placard/domain';
import { useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon, IconButton } from '../../components';
import { ICONS, INPUT_FONT_SIZE, LAYOUT, RADIUS, SPACING } from '../../constants';
import { useTheme } from '../../contexts';
import type { SearchInput } from './useSearchInput';

export function SearchField({ input }: { input: SearchInput }) {
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);

  function clearText() {
    input.changeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.container}>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label="Search restaurants"
        placeholder="Name, address or phone"
        placeholderTextColor={colors.secondary}
        value={input.text}
        onChangeText={input.changeText}
        onFocus={input.openRecents}
        onSubmitEditing={() => input.submitQuery(input.text)}
        maxLength={QUERY_LENGTH.max}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={[styles.input, { color: colors.text, backgroundColor: colors.surface }]}
      />
      <View style={styles.searchIcon}>
        <Icon icon={ICONS.search} />
      </View>
      {input.text !== '' && (
        <View style={styles.clearButton}>
          <IconButton icon={ICONS.clear} label="Clear search" onPress={clearText} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
  input: {
    minHeight: LAYOUT.buttonHeight,
    paddingLeft: 40,
    paddingRight: LAYOUT.touchTarget,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    fontSize: INPUT_FONT_SIZE,
  },
  searchIcon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
