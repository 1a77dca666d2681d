import type { Credentials } from '@placard/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  Banner,
  Button,
  EmailField,
  FormContainer,
  InlineError,
  PasswordField,
  SegmentedTabs,
} from '../../components';
import { ICONS } from '../../constants';
import { useServices, useTranslate } from '../../contexts';
import { useMeta } from '../../hooks';
import type { StackScreenProps } from '../../types';
import { AppleSignInButton } from './AppleSignInButton';
import { PasswordRemovedNotice } from './PasswordRemovedNotice';
import { SignInHeader } from './SignInHeader';
import { useAppleSignIn } from './useAppleSignIn';
import { useSignIn } from './useSignIn';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>) {
  const t = useTranslate();
  const { session } = useServices();
  const features = useMeta()?.features;
  const [mode, setMode] = useState<'logIn' | 'signUp'>('logIn');
  const { signIn, prompt } = useSignIn();
  const apple = useAppleSignIn(features?.apple ?? null, signIn.mutate);
  const { control, handleSubmit, setFocus, clearErrors, getValues } = useForm<Credentials>({
    defaultValues: { email: '', password: '' },
  });

  function submitForm() {
    void handleSubmit(credentials => signIn.mutate({ method: mode, credentials }))();
  }

  function selectMode(value: typeof mode) {
    setMode(value);
    clearErrors();
    if (signIn.isError) signIn.reset();
  }

  function openForgotPassword() {
    session.store.setState({ typedEmail: getValues('email') });
    navigation.navigate('ForgotPassword');
  }

  if (signIn.data?.passwordRemoved) return <PasswordRemovedNotice />;
  return (
    <FormContainer>
      <SignInHeader prompt={prompt} />
      {apple.isAvailable && <AppleSignInButton onPress={apple.startSignIn} />}
      {apple.hasFailed && (
        <Banner
          tone="error"
          icon={ICONS.warning}
          message={t('account.signIn.appleFailed')}
          isRounded
        />
      )}
      <SegmentedTabs
        labels={{ logIn: t('account.signIn.logIn'), signUp: t('account.signIn.signUp') }}
        selected={mode}
        onSelect={selectMode}
      />
      <EmailField
        control={control}
        name="email"
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('account.signIn.password')}
        isNewPassword={mode === 'signUp'}
        onSubmitEditing={submitForm}
      />
      <InlineError error={signIn.error} isRounded />
      <Button
        label={mode === 'logIn' ? t('account.signIn.logIn') : t('account.signIn.createAccount')}
        isLoading={signIn.isPending}
        onPress={submitForm}
      />
      {features?.mail && (
        <Button
          label={t('account.signIn.forgotPassword')}
          variant="plain"
          onPress={openForgotPassword}
        />
      )}
    </FormContainer>
  );
}
