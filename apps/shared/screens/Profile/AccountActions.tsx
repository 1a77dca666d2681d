import { useState } from 'react';
import { ActionSheet, Button, Section } from '../../components';
import { ICONS } from '../../constants';
import { useServices } from '../../contexts';
import { useMemberAction, useRunningActions } from '../../hooks';

export function AccountActions() {
  const { member } = useServices();
  const runAction = useMemberAction();
  const isDeleting = useRunningActions().some(action => action.type === 'deleteAccount');
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAccount = () => runAction({ type: 'deleteAccount' });

  return (
    <Section title="Account">
      <Button
        label="Sign out"
        variant="outlined"
        icon={ICONS.signOut}
        onPress={() => void member.signOut()}
      />
      <Button
        label="Delete account"
        variant="destructive"
        isLoading={isDeleting}
        onPress={() => setIsConfirming(true)}
      />
      <ActionSheet
        isVisible={isConfirming}
        title="Delete your account?"
        message="Your account and favorites are removed for good, and your feedback is no longer linked to you."
        actions={[{ label: 'Delete for good', variant: 'destructive', onPress: deleteAccount }]}
        onClose={() => setIsConfirming(false)}
      />
    </Section>
  );
}
