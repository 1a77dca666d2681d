import { useForm } from 'react-hook-form';
import {
  AppText,
  Button,
  EmailField,
  FormContainer,
  InlineError,
  SuccessScreen,
} from '../../components';
import { useLanguage, useServices, useTranslate } from '../../contexts';
import { useExclusiveMutation, useUser } from '../../hooks';
import type { StackScreenProps } from '../../types';

export function ForgotPasswordScreen({ navigation }: StackScreenProps<'ForgotPassword'>) {
  const t = useTranslate();
  const language = useLanguage();
  const { memberApi, session } = useServices();
  const { user, isSignedIn } = useUser();
  const request = useExclusiveMutation({ mutationFn: memberApi.requestReset });
  const { control, handleSubmit } = useForm({
    defaultValues: { email: session.store.getState().typedEmail || (user?.email ?? '') },
  });
  const submitForm = () => void handleSubmit(({ email }) => request.mutate({ email, language }))();

  if (request.isSuccess) {
    return (
      <SuccessScreen
        title={t('account.forgotPassword.successTitle')}
        message={t('account.forgotPassword.successMessage')}
        action={
          isSignedIn
            ? { label: t('account.done'), onPress: () => navigation.goBack() }
            : { label: t('account.forgotPassword.back'), onPress: () => navigation.popTo('SignIn') }
        }
      />
    );
  }
  return (
    <FormContainer>
      <AppText color="secondary">{t('account.forgotPassword.introduction')}</AppText>
      <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submitForm} />
      <InlineError error={request.error} isRounded />
      <Button
        label={t('account.forgotPassword.submit')}
        isLoading={request.isPending}
        onPress={submitForm}
      />
    </FormContainer>
  );
}
