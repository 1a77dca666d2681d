import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { Button, FormContainer, InlineError, PasswordField, SuccessScreen } from '../../components';
import { useServices } from '../../contexts';
import { hasErrorCode, signOut } from '../../services';
import type { StackScreenProps } from '../../types';
import { NotFoundScreen } from '../NotFound/NotFoundScreen';

export function ResetPasswordScreen({ navigation, route }: StackScreenProps<'ResetPassword'>) {
  const services = useServices();
  const token = route.params?.token;
  const reset = useMutation({
    mutationFn: services.memberApi.confirmReset,
    // The server has revoked the account's sessions, which may include this device's.
    onSuccess: () => services.session.getToken() && signOut(services),
  });
  const { control, handleSubmit } = useForm({ defaultValues: { password: '' } });

  if (!token) return <NotFoundScreen />;
  if (reset.isSuccess) {
    return (
      <SuccessScreen
        title="Your password is changed."
        message="You are signed out on every device. Log in with the new one."
        action={{ label: 'Log in', onPress: () => navigation.replace('SignIn') }}
      />
    );
  }

  const submitForm = () => void handleSubmit(({ password }) => reset.mutate({ token, password }))();
  return (
    <FormContainer>
      <PasswordField
        control={control}
        name="password"
        label="New password"
        isNewPassword
        onSubmitEditing={submitForm}
      />
      <InlineError error={reset.error} isRounded />
      <Button label="Change password" isLoading={reset.isPending} onPress={submitForm} />
      {hasErrorCode(reset.error, 'INVALID_TOKEN') && (
        <Button
          label="Send a new link"
          variant="plain"
          onPress={() => navigation.replace('ForgotPassword')}
        />
      )}
    </FormContainer>
  );
}
