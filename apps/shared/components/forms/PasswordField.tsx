import { validatePassword } from '@placard/domain';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ICONS } from '../../constants';
import { useTranslate } from '../../contexts';
import { IconButton } from '../controls/IconButton';
import { FormField, type FormFieldProps } from './FormField';

interface PasswordFieldProps<Values extends FieldValues> extends Omit<
  FormFieldProps<Values>,
  'validate'
> {
  isNewPassword: boolean;
}

export function PasswordField<Values extends FieldValues>(props: PasswordFieldProps<Values>) {
  const t = useTranslate();
  const { isNewPassword, ...fieldProps } = props;
  const [isVisible, setIsVisible] = useState(false);

  function getPasswordError(password: string) {
    if (!isNewPassword) return password ? undefined : t('common.form.passwordRequired');
    const reason = validatePassword(password);
    return reason && t(`errors.${reason}`);
  }

  return (
    <FormField
      validate={getPasswordError}
      placeholder={isNewPassword ? t('common.form.passwordPlaceholder') : undefined}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      enterKeyHint="done"
      accessory={
        <IconButton
          icon={isVisible ? ICONS.eyeSlash : ICONS.eye}
          label={isVisible ? t('common.form.hidePassword') : t('common.form.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
