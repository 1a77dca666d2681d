import { emailProblem } from '@placard/domain';
import type { FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from './FormField';

type EmailFieldProps<Values extends FieldValues> = Partial<FormFieldProps<Values>> &
  Pick<FormFieldProps<Values>, 'control' | 'name'>;

export function EmailField<Values extends FieldValues>(props: EmailFieldProps<Values>) {
  return (
    <FormField
      label="Email"
      validate={emailProblem}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
