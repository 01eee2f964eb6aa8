import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

const always = (): boolean => true;

/**
 * A mutation whose `mutate` does nothing while an earlier call runs. `isPending` cannot do that: a second tap
 * can arrive before the button has rendered as busy.
 */
export function useSoleMutation<Data, Failure = Error, Variables = void>(
  options: UseMutationOptions<Data, Failure, Variables>,
  holdsOthersUp: (variables: Variables) => boolean = always,
): UseMutationResult<Data, Failure, Variables> {
  const mutation = useMutation(options);
  const { mutateAsync } = mutation;
  const isRunning = useRef(false);
  const mutate = useCallback(
    (...call: Parameters<typeof mutateAsync>) => {
      if (isRunning.current) return;
      const holdsUp = (isRunning.current = holdsOthersUp(call[0] as Variables));
      const finish = (): void => {
        if (holdsUp) isRunning.current = false;
      };
      // A failure shows as the mutation's `error`.
      mutateAsync(...call).then(finish, finish);
    },
    [mutateAsync, holdsOthersUp],
  );
  return { ...mutation, mutate };
}
