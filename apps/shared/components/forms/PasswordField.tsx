import { passwordProblem } from '@placard/domain';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ICONS } from '../../constants';
import { IconButton } from '../controls/IconButton';
import { FormField, type FormFieldProps } from './FormField';

interface PasswordFieldProps<Values extends FieldValues> extends Omit<
  FormFieldProps<Values>,
  'validate'
> {
  isNewPassword: boolean;
}

const validateCurrentPassword = (value: string) => (value ? undefined : 'Enter your password.');

export function PasswordField<Values extends FieldValues>(props: PasswordFieldProps<Values>) {
  const { isNewPassword, ...fieldProps } = props;
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      validate={isNewPassword ? passwordProblem : validateCurrentPassword}
      placeholder={isNewPassword ? 'At least 8 characters' : undefined}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      enterKeyHint="done"
      accessory={
        <IconButton
          icon={isVisible ? ICONS.eyeSlash : ICONS.eye}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
