import { skipToken, useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import {
  Button,
  FormContainer,
  InlineError,
  LinkErrorScreen,
  PasswordField,
  SuccessScreen,
} from '../../components';
import { useServices, useTranslate } from '../../contexts';
import { useExclusiveMutation } from '../../hooks';
import { hasErrorCode } from '../../services';
import type { StackScreenProps } from '../../types';
import { NotFoundScreen } from '../NotFound/NotFoundScreen';

export function ResetPasswordScreen({ navigation, route }: StackScreenProps<'ResetPassword'>) {
  const t = useTranslate();
  const { memberApi, member } = useServices();
  const token = route.params?.token;
  // The form does not wait for this check, so a slow or failed one cannot block a valid link.
  const tokenCheck = useQuery({
    queryKey: ['resetToken', token],
    queryFn: token ? () => memberApi.checkResetToken(token).then(() => true) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
  const reset = useExclusiveMutation({
    mutationFn: memberApi.confirmReset,
    // The server has revoked the account's sessions, which may include this device's.
    onSuccess: member.revokeSession,
  });
  const { control, handleSubmit } = useForm({ defaultValues: { password: '' } });

  if (!token) return <NotFoundScreen />;
  if (reset.isSuccess) {
    return (
      <SuccessScreen
        title={t('account.resetPassword.successTitle')}
        message={t('account.resetPassword.successMessage')}
        action={{ label: t('account.signIn.logIn'), onPress: () => navigation.replace('SignIn') }}
      />
    );
  }

  const tokenError = [tokenCheck.error, reset.error].find(error =>
    hasErrorCode(error, 'INVALID_TOKEN'),
  );
  if (tokenError) {
    return (
      <LinkErrorScreen error={tokenError} message={t('account.resetPassword.linkLifetime')}>
        <Button
          label={t('account.resetPassword.sendNewLink')}
          onPress={() => navigation.replace('ForgotPassword')}
        />
      </LinkErrorScreen>
    );
  }

  const submitForm = () => void handleSubmit(({ password }) => reset.mutate({ token, password }))();
  return (
    <FormContainer>
      <PasswordField
        control={control}
        name="password"
        label={t('account.resetPassword.newPassword')}
        isNewPassword
        onSubmitEditing={submitForm}
      />
      <InlineError error={reset.error} isRounded />
      <Button
        label={t('account.resetPassword.submit')}
        isLoading={reset.isPending}
        onPress={submitForm}
      />
    </FormContainer>
  );
}
