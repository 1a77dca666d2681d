import { useMutation, type UseMutationOptions, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';

/** A mutation that ignores calls while it is pending. A double tap can precede the next render. */
export function useExclusiveMutation<Data, Variables>(
  options: UseMutationOptions<Data, Error, Variables>,
) {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({ ...options, mutationKey });

  function mutate(variables: Variables) {
    if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(variables);
  }

  return { ...mutation, mutate };
}
