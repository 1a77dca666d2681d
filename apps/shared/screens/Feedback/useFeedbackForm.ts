import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { useServices } from '../../contexts';
import { useStackNavigation } from '../../hooks';
import { hasErrorCode } from '../../services';

/** Binds the form to the feedback service's draft and request. */
export function useFeedbackForm(restaurantId: string | undefined) {
  const { draftStore, sendStore, updateDraft, openForm, sendDraft } = useServices().feedback;
  const navigation = useStackNavigation();
  const draft = useStore(draftStore);
  const request = useStore(sendStore);
  const { control, handleSubmit, getValues, reset } = useForm({
    defaultValues: { message: draft.message, replyEmail: draft.replyEmail },
  });

  // The draft can change outside this form, for example when another member signs in.
  useEffect(
    () =>
      draftStore.subscribe(({ message, replyEmail }) => {
        const values = getValues();
        const isCurrent = values.message === message && values.replyEmail === replyEmail;
        if (!isCurrent) reset({ message, replyEmail });
      }),
    [draftStore, getValues, reset],
  );

  useEffect(() => openForm(restaurantId ?? null), [openForm, restaurantId]);

  async function sendFeedback() {
    await sendDraft();
    const isSessionExpired = hasErrorCode(sendStore.getState().error, 'UNAUTHORIZED');
    if (isSessionExpired && navigation.isFocused()) navigation.navigate('SignIn');
  }
  const submitForm = () => void handleSubmit(sendFeedback)();

  return { control, draft, updateDraft, request, submitForm };
}
