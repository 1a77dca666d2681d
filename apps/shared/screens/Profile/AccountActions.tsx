import { useState } from 'react';
import { ActionSheet, Button, Section } from '../../components';
import { ICONS } from '../../constants';
import { useServices, useTranslate } from '../../contexts';
import { useMemberAction, useRunningActions } from '../../hooks';

export function AccountActions() {
  const t = useTranslate();
  const { member } = useServices();
  const runAction = useMemberAction();
  const isDeleting = useRunningActions().some(action => action.type === 'deleteAccount');
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAccount = () => runAction({ type: 'deleteAccount' });

  return (
    <Section title={t('account.title')}>
      <Button
        label={t('account.signOut')}
        variant="outlined"
        icon={ICONS.signOut}
        onPress={() => void member.signOut()}
      />
      <Button
        label={t('account.deletion.button')}
        variant="destructive"
        isLoading={isDeleting}
        onPress={() => setIsConfirming(true)}
      />
      <ActionSheet
        isVisible={isConfirming}
        title={t('account.deletion.title')}
        message={t('account.deletion.message')}
        actions={[
          { label: t('account.deletion.confirm'), variant: 'destructive', onPress: deleteAccount },
        ]}
        onClose={() => setIsConfirming(false)}
      />
    </Section>
  );
}
