import type { ReactNode } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { INPUT_FONT_SIZE, LAYOUT, RADIUS, SPACING } from '../../constants';
import { useTheme } from '../../contexts';
import { AnnouncedText } from '../base/AnnouncedText';
import { AppText } from '../base/AppText';

export interface FormFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  /** Returns the user-facing error for `value`, or undefined if it is valid. */
  validate: (value: string) => string | undefined;
  /** Rendered inside the field, at its trailing edge. */
  accessory?: ReactNode;
}

export function FormField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  const { control, name, label, validate, accessory, onChangeText, ...inputProps } = props;
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: (text: string) => validate(text) } });

  function handleChangeText(text: string) {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <View style={styles.container}>
      <AppText variant="captionStrong" color="secondary">
        {label}
      </AppText>
      <View style={styles.field}>
        <TextInput
          ref={ref}
          aria-label={label}
          aria-invalid={error !== undefined}
          value={value}
          onChangeText={handleChangeText}
          onBlur={onBlur}
          placeholderTextColor={colors.secondary}
          {...inputProps}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            accessory !== undefined && styles.withAccessory,
            {
              color: colors.text,
              backgroundColor: colors.surface,
              borderColor: error ? colors.danger : colors.border,
            },
          ]}
        />
        <View style={styles.accessory}>{accessory}</View>
      </View>
      {error?.message !== undefined && (
        <AnnouncedText role="alert" variant="caption" color="danger">
          {error.message}
        </AnnouncedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  field: { justifyContent: 'center' },
  input: {
    minHeight: LAYOUT.buttonHeight,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    fontSize: INPUT_FONT_SIZE,
  },
  multiline: { height: 160, textAlignVertical: 'top' },
  withAccessory: { paddingRight: LAYOUT.touchTarget },
  accessory: { position: 'absolute', right: 0 },
});
