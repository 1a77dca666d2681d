import { ALERT_SCOPE } from '@placard/messages';
import { Button, EmptyState, ScrollContainer, SuccessScreen } from '../../components';
import { ICONS } from '../../constants';
import { useMemberAction, useRunningActions, useUser } from '../../hooks';
import type { StackScreenProps } from '../../types';
import { NotFoundScreen } from '../NotFound/NotFoundScreen';

export function ConfirmEmailScreen({ navigation, route }: StackScreenProps<'ConfirmEmail'>) {
  const token = route.params?.token;
  const { user, isSignedIn } = useUser();
  const runAction = useMemberAction();
  const isConfirming = useRunningActions().some(action => action.type === 'confirmEmail');

  if (!token) return <NotFoundScreen />;
  if (user?.emailConfirmed) {
    return (
      <SuccessScreen
        title="Your address is confirmed."
        message={`While alerts are on, they go to ${user.email}.`}
        action={{ label: 'Done', onPress: () => navigation.popTo('Tabs', { screen: 'Profile' }) }}
      />
    );
  }
  return (
    <ScrollContainer>
      <EmptyState icon={ICONS.envelope} title="Get alerts at this address?" message={ALERT_SCOPE}>
        <Button
          label={isSignedIn ? 'Confirm my address' : 'Sign in to confirm'}
          isLoading={isConfirming}
          onPress={() => runAction({ type: 'confirmEmail', token })}
        />
      </EmptyState>
    </ScrollContainer>
  );
}
