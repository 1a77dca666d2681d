import { useRef } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import {
  type ColorName,
  ICONS,
  INPUT_FONT_SIZE,
  LAYOUT,
  PINNED_MAX_FONT_SCALE,
  RADIUS,
  SPACING,
} from '../../constants';
import { useTheme, useTranslate } from '../../contexts';
import { useTextLayout } from '../../hooks';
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

export function SearchField({
  label,
  placeholder,
  fill = 'surface',
  ...inputProps
}: SearchFieldProps) {
  const t = useTranslate();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const { fontScale, isNarrow } = useTextLayout();
  // A placeholder cannot wrap.
  const isPlaceholderShort = isNarrow && fontScale > 1;
  const hasText = inputProps.value !== '';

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
        placeholder={isPlaceholderShort ? t('common.tabs.search') : placeholder}
        maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
        placeholderTextColor={colors.secondary}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={[
          styles.input,
          hasText && styles.withClearButton,
          { color: colors.text, backgroundColor: colors[fill] },
        ]}
        {...inputProps}
      />
      <View style={styles.searchIcon}>
        <Icon icon={ICONS.search} />
      </View>
      {hasText && (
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
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    fontSize: INPUT_FONT_SIZE,
  },
  withClearButton: { paddingRight: LAYOUT.touchTarget },
  searchIcon: {
    position: 'absolute',
    left: 0,
    width: LAYOUT.touchTarget,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  clearButton: { position: 'absolute', right: 0 },
});
