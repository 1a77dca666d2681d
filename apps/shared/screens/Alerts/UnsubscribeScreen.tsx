import {
  Button,
  EmptyState,
  InlineError,
  LinkErrorScreen,
  ScrollContainer,
  SuccessScreen,
} from '../../components';
import { ICONS } from '../../constants';
import { useServices, useTranslate } from '../../contexts';
import { useExclusiveMutation } from '../../hooks';
import { hasErrorCode } from '../../services';
import type { StackScreenProps } from '../../types';
import { NotFoundScreen } from '../NotFound/NotFoundScreen';

/** Requires a press, because mail scanners open links. */
export function UnsubscribeScreen({ navigation, route }: StackScreenProps<'Unsubscribe'>) {
  const t = useTranslate();
  const { memberApi, queryClient, queries } = useServices();
  const token = route.params?.token;
  const request = useExclusiveMutation({
    mutationFn: memberApi.unsubscribe,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queries.user.queryKey }),
  });
  const openProfile = () => navigation.popTo('Tabs', { screen: 'Profile' });

  if (!token) return <NotFoundScreen />;
  if (request.isSuccess) {
    return (
      <SuccessScreen
        title={t('account.unsubscribe.successTitle')}
        message={t('account.unsubscribe.successMessage')}
        action={{ label: t('account.done'), onPress: openProfile }}
      />
    );
  }
  if (hasErrorCode(request.error, 'INVALID_TOKEN')) {
    return (
      <LinkErrorScreen error={request.error} message={t('account.unsubscribe.failureMessage')}>
        <Button label={t('account.confirmEmail.openProfile')} onPress={openProfile} />
      </LinkErrorScreen>
    );
  }
  return (
    <ScrollContainer>
      <EmptyState
        icon={ICONS.bell}
        title={t('account.unsubscribe.title')}
        message={t('account.unsubscribe.message')}
      >
        <InlineError error={request.error} isRounded />
        <Button
          label={t('account.unsubscribe.confirm')}
          isLoading={request.isPending}
          onPress={() => request.mutate(token)}
        />
      </EmptyState>
    </ScrollContainer>
  );
}
