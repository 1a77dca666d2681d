import { validateEmail } from '@placard/domain';
import type { FieldValues } from 'react-hook-form';
import { useTranslate } from '../../contexts';
import { FormField, type FormFieldProps } from './FormField';

type EmailFieldProps<Values extends FieldValues> = Partial<FormFieldProps<Values>> &
  Pick<FormFieldProps<Values>, 'control' | 'name'>;

export function EmailField<Values extends FieldValues>(props: EmailFieldProps<Values>) {
  const t = useTranslate();

  function getEmailError(email: string) {
    const reason = validateEmail(email);
    return reason && t(`errors.${reason}`);
  }

  return (
    <FormField
      label={t('common.form.email')}
      validate={getEmailError}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
