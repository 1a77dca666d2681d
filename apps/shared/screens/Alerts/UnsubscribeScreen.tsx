import { Button, EmptyState, InlineError, ScrollContainer, SuccessScreen } from '../../components';
import { ICONS } from '../../constants';
import { useServices } from '../../contexts';
import { useExclusiveMutation } from '../../hooks';
import type { StackScreenProps } from '../../types';
import { NotFoundScreen } from '../NotFound/NotFoundScreen';

/** Requires a press, because mail scanners open links. */
export function UnsubscribeScreen({ navigation, route }: StackScreenProps<'Unsubscribe'>) {
  const { memberApi, queryClient, queries } = useServices();
  const token = route.params?.token;
  const request = useExclusiveMutation({
    mutationFn: memberApi.unsubscribe,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queries.user.queryKey }),
  });

  if (!token) return <NotFoundScreen />;
  if (request.isSuccess) {
    return (
      <SuccessScreen
        title="Alerts are off."
        message="You can turn them on again in Profile."
        action={{ label: 'Done', onPress: () => navigation.popTo('Tabs', { screen: 'Profile' }) }}
      />
    );
  }
  return (
    <ScrollContainer>
      <EmptyState icon={ICONS.bell} title="Stop email alerts?" message="Your favorites stay saved.">
        <InlineError error={request.error} isRounded />
        <Button
          label="Unsubscribe"
          isLoading={request.isPending}
          onPress={() => request.mutate(token)}
        />
      </EmptyState>
    </ScrollContainer>
  );
}
