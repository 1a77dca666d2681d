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
import { useExclusiveMutation, useUser } from '../../hooks';
import type { StackScreenProps } from '../../types';

export function ForgotPasswordScreen({ navigation }: StackScreenProps<'ForgotPassword'>) {
  const { memberApi, session } = useServices();
  const { user, isSignedIn } = useUser();
  const request = useExclusiveMutation({ mutationFn: memberApi.requestReset });
  const { control, handleSubmit } = useForm({
    defaultValues: { email: session.store.getState().typedEmail || (user?.email ?? '') },
  });
  const submitForm = () => void handleSubmit(({ email }) => request.mutate(email))();

  if (request.isSuccess) {
    return (
      <SuccessScreen
        title="Check your email."
        message="If that address has an account, a reset link is on its way. It works for 30 minutes."
        action={
          isSignedIn
            ? { label: 'Done', onPress: () => navigation.goBack() }
            : { label: 'Back to Sign In', onPress: () => navigation.popTo('SignIn') }
        }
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
