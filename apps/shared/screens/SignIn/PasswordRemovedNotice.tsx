import { Button, EmptyState, ScrollContainer } from '../../components';
import { ICONS } from '../../constants';
import { useTranslate } from '../../contexts';
import { useMeta, useStackNavigation } from '../../hooks';

export function PasswordRemovedNotice() {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const canSendMail = useMeta()?.features.mail;
  const message = canSendMail
    ? t('account.passwordRemoved.messageWithReset')
    : t('account.passwordRemoved.message');

  return (
    <ScrollContainer>
      <EmptyState icon={ICONS.lock} title={t('account.passwordRemoved.title')} message={message}>
        <Button label={t('account.done')} onPress={() => navigation.goBack()} />
        {canSendMail && (
          <Button
            label={t('account.passwordRemoved.setPassword')}
            variant="plain"
            onPress={() => navigation.replace('ForgotPassword')}
          />
        )}
      </EmptyState>
    </ScrollContainer>
  );
}
