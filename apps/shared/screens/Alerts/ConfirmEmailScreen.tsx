import { ALERT_SCOPE } from '@placard/messages';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { Banner, Button, EmptyState, ScrollContainer, SuccessScreen } from '../../components';
import { ICONS } from '../../constants';
import { useServices } from '../../contexts';
import { useIsSignedIn, useMemberAction, useRunningActions } from '../../hooks';
import { getErrorMessage } from '../../services';
import type { StackScreenProps } from '../../types';
import { NotFoundScreen } from '../NotFound/NotFoundScreen';

export function ConfirmEmailScreen({ navigation, route }: StackScreenProps<'ConfirmEmail'>) {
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
        title="Your address is confirmed."
        message={`Alerts are on, and they go to ${outcome.user.email}.`}
        action={{ label: 'Done', onPress: openProfile }}
      />
    ) : (
      <ScrollContainer>
        <EmptyState
          icon={ICONS.warning}
          title={getErrorMessage(outcome.error)}
          message="Nothing was changed. Profile shows whether your alerts are on, and can send a new link."
        >
          <Button label="Open Profile" onPress={openProfile} />
          <Button label="Use another account" variant="plain" onPress={switchAccount} />
        </EmptyState>
      </ScrollContainer>
    );
  }
  return (
    <ScrollContainer>
      <EmptyState icon={ICONS.envelope} title="Get alerts at this address?" message={ALERT_SCOPE}>
        <Button
          label={isSignedIn ? 'Confirm my address' : 'Sign in to confirm'}
          isLoading={isConfirming}
          onPress={confirmEmail}
        />
        {!isSignedIn && (
          <Banner
            icon={ICONS.info}
            message="Use the account that this link was sent to. If you sign in with Apple, you need no link: turn on Email alerts in the app’s Profile."
            isRounded
          />
        )}
      </EmptyState>
    </ScrollContainer>
  );
}
