import { useRef } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { type ColorName, ICONS, INPUT_FONT_SIZE, LAYOUT, RADIUS, SPACING } from '../../constants';
import { useTheme, useTranslate } from '../../contexts';
import { Icon } from '../base/Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'maxLength' | 'onFocus' | 'onSubmitEditing'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  fill?: ColorName;
}

export function SearchField({ label, fill = 'surface', ...inputProps }: SearchFieldProps) {
  const t = useTranslate();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);

  function clearText() {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.container}>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholderTextColor={colors.secondary}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={[styles.input, { color: colors.text, backgroundColor: colors[fill] }]}
        {...inputProps}
      />
      <View style={styles.searchIcon}>
        <Icon icon={ICONS.search} />
      </View>
      {inputProps.value !== '' && (
        <View style={styles.clearButton}>
          <IconButton icon={ICONS.clear} label={t('search.clear')} onPress={clearText} />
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
