import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import {
  AppText,
  Button,
  EmailField,
  FormContainer,
  InlineError,
  SuccessScreen,
} from '../../components';
import { useServices } from '../../contexts';
import type { StackScreenProps } from '../../types';

export function ForgotPasswordScreen({ navigation }: StackScreenProps<'ForgotPassword'>) {
  const request = useMutation({ mutationFn: useServices().memberApi.requestReset });
  const { control, handleSubmit } = useForm({ defaultValues: { email: '' } });
  const submitForm = () => void handleSubmit(({ email }) => request.mutate(email))();

  if (request.isSuccess) {
    return (
      <SuccessScreen
        title="Check your email."
        message="If that address has an account, a reset link is on its way. It works for 30 minutes."
        action={{ label: 'Back to Sign In', onPress: () => navigation.goBack() }}
      />
    );
  }
  return (
    <FormContainer>
      <AppText color="secondary">We will email you a link to choose a new password.</AppText>
      <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submitForm} />
      <InlineError error={request.error} isRounded />
      <Button label="Send reset link" isLoading={request.isPending} onPress={submitForm} />
    </FormContainer>
  );
}
