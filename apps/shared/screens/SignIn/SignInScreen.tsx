import type { Credentials } from '@placard/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  EmailField,
  FormContainer,
  InlineError,
  PasswordField,
  SegmentedTabs,
} from '../../components';
import { ICONS } from '../../constants';
import { useMeta } from '../../hooks';
import type { StackScreenProps } from '../../types';
import { useAppleSignIn } from './useAppleSignIn';
import { useSignIn } from './useSignIn';

const MODE_LABELS = { logIn: 'Log in', signUp: 'Sign up' };

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>) {
  const features = useMeta()?.features;
  const [mode, setMode] = useState<keyof typeof MODE_LABELS>('logIn');
  const { signIn, prompt } = useSignIn();
  const apple = useAppleSignIn(features?.apple ?? null, signIn.mutate);
  const { control, handleSubmit, setFocus, clearErrors } = useForm<Credentials>({
    defaultValues: { email: '', password: '' },
  });

  function submitForm() {
    if (signIn.isPending) return;
    void handleSubmit(credentials => signIn.mutate({ method: mode, credentials }))();
  }

  function selectMode(value: typeof mode) {
    setMode(value);
    clearErrors();
    if (signIn.isError) signIn.reset();
  }

  return (
    <FormContainer>
      <AppText color="secondary" style={styles.centered}>
        {prompt}
      </AppText>
      {apple.isAvailable && (
        <Button
          label="Sign in with Apple"
          variant="inverse"
          icon={ICONS.apple}
          onPress={apple.startSignIn}
        />
      )}
      {apple.hasFailed && (
        <Banner
          tone="error"
          icon={ICONS.warning}
          message="Sign in with Apple did not finish. Try again."
          isRounded
        />
      )}
      <SegmentedTabs labels={MODE_LABELS} selected={mode} onSelect={selectMode} />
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
        label="Password"
        isNewPassword={mode === 'signUp'}
        onSubmitEditing={submitForm}
      />
      <InlineError error={signIn.error} isRounded />
      <Button
        label={mode === 'logIn' ? 'Log in' : 'Create account'}
        isLoading={signIn.isPending}
        onPress={submitForm}
      />
      {features?.mail && (
        <Button
          label="Forgot your password?"
          variant="plain"
          onPress={() => navigation.navigate('ForgotPassword')}
        />
      )}
    </FormContainer>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
