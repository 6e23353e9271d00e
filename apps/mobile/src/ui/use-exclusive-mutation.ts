import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useId } from 'react';

/**
 * Like `useMutation`, but `mutate` does nothing while an earlier call is pending. `isPending` renders only after a
 * timer, so on a busy phone the second tap of a double tap still finds its button enabled.
 */
export function useExclusiveMutation<Data, Variables = void>(
  options: UseMutationOptions<Data, Error, Variables>,
): UseMutationResult<Data, Error, Variables> {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({ ...options, mutationKey });
  return {
    ...mutation,
    mutate: (...parameters) => {
      if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(...parameters);
    },
  };
}
