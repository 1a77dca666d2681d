import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { useServices } from '../../contexts';

/** Every edit goes to the stored draft, which is cleared only after the server accepts it. */
export function useFeedbackForm(restaurantId: string | undefined) {
  const { memberApi, device, feedbackDraft } = useServices();
  const { store, updateDraft, clearDraft } = feedbackDraft;
  const draft = useStore(store);
  const { control, handleSubmit } = useForm({
    defaultValues: { message: draft.message, replyEmail: draft.replyEmail },
  });

  useEffect(() => {
    const stored = store.getState();
    // An unsent message keeps its restaurant unless the route names another.
    const subjectId = restaurantId ?? (stored.message ? stored.restaurantId : null);
    if (subjectId !== stored.restaurantId) updateDraft({ restaurantId: subjectId });
  }, [store, updateDraft, restaurantId]);

  const request = useMutation({
    mutationFn: () =>
      memberApi.sendFeedback({ ...store.getState(), appVersion: device.appVersion }),
    onSuccess: clearDraft,
  });
  const submitForm = () => void handleSubmit(() => request.mutate())();

  return { control, draft, updateDraft, request, submitForm };
}
