import { BAND_FLOORS } from '@placard/domain';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import {
  Banner,
  Button,
  EmptyState,
  LinkErrorScreen,
  ScrollContainer,
  SuccessScreen,
} from '../../components';
import { ICONS } from '../../constants';
import { useServices, useTranslate } from '../../contexts';
import { useIsSignedIn, useMemberAction, useRunningActions } from '../../hooks';
import type { StackScreenProps } from '../../types';
import { NotFoundScreen } from '../NotFound/NotFoundScreen';

export function ConfirmEmailScreen({ navigation, route }: StackScreenProps<'ConfirmEmail'>) {
  const t = useTranslate();
  const token = route.params?.token;
  const { emailConfirmation, member } = useServices();
  const { outcome } = useStore(emailConfirmation.store);
  const isSignedIn = useIsSignedIn();
  const runAction = useMemberAction();
  const isConfirming = useRunningActions().some(action => action.type === 'confirmEmail');
  useEffect(() => emailConfirmation.clearOutcome, [emailConfirmation]);

  if (!token) return <NotFoundScreen />;

  const confirmEmail = () => runAction({ type: 'confirmEmail', token });
  const switchAccount = () => void member.signOut().then(confirmEmail);
  const openProfile = () => navigation.popTo('Tabs', { screen: 'Profile' });

  if (outcome?.token === token) {
    return 'user' in outcome ? (
      <SuccessScreen
        title={t('account.confirmEmail.successTitle')}
        message={t('account.confirmEmail.successMessage', { email: outcome.user.email })}
        action={{ label: t('account.done'), onPress: openProfile }}
      />
    ) : (
      <LinkErrorScreen error={outcome.error} message={t('account.confirmEmail.failureMessage')}>
        <Button label={t('account.confirmEmail.openProfile')} onPress={openProfile} />
        <Button
          label={t('account.confirmEmail.switchAccount')}
          variant="plain"
          onPress={switchAccount}
        />
      </LinkErrorScreen>
    );
  }
  return (
    <ScrollContainer>
      <EmptyState
        icon={ICONS.envelope}
        title={t('account.confirmEmail.title')}
        message={t('account.alerts.scope', { points: BAND_FLOORS.B })}
      >
        <Button
          label={isSignedIn ? t('account.confirmEmail.confirm') : t('account.confirmEmail.signIn')}
          isLoading={isConfirming}
          onPress={confirmEmail}
        />
        {!isSignedIn && (
          <Banner icon={ICONS.info} message={t('account.confirmEmail.accountHint')} isRounded />
        )}
      </EmptyState>
    </ScrollContainer>
  );
}
