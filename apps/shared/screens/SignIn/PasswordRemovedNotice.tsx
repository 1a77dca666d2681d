import { Button, EmptyState, ScrollContainer } from '../../components';
import { ICONS } from '../../constants';
import { useMeta, useStackNavigation } from '../../hooks';

export function PasswordRemovedNotice() {
  const navigation = useStackNavigation();
  const canSendMail = useMeta()?.features.mail;
  const message = canSendMail
    ? 'You are signed in with Apple. This address had never been confirmed, so we removed its password to protect your account. To set one again, ask for a reset link.'
    : 'This address had never been confirmed, so we removed its password to protect your account. Sign in with Apple from now on.';

  return (
    <ScrollContainer>
      <EmptyState icon={ICONS.lock} title="Your password was removed." message={message}>
        <Button label="Done" onPress={() => navigation.goBack()} />
        {canSendMail && (
          <Button
            label="Set a new password"
            variant="plain"
            onPress={() => navigation.replace('ForgotPassword')}
          />
        )}
      </EmptyState>
    </ScrollContainer>
  );
}
