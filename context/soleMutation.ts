import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

const always = (): boolean => true;

/**
 * A mutation whose `mutate` does nothing while an earlier call runs. `isPending` cannot do that: a second tap
 * can arrive before the button has rendered as busy. A call for which `blocksOthers` is false lets later ones through.
 */
export function useSoleMutation<Data, Failure = Error, Variables = void>(
  options: UseMutationOptions<Data, Failure, Variables>,
  blocksOthers: (variables: Variables) => boolean = always,
): UseMutationResult<Data, Failure, Variables> {
  const mutation = useMutation(options);
  const { mutateAsync } = mutation;
  const isRunning = useRef(false);
  const mutate = useCallback(
    (...call: Parameters<typeof mutateAsync>) => {
      if (isRunning.current) return;
      const blocks = blocksOthers(call[0] as Variables);
      isRunning.current = blocks;
      const finish = (): void => {
        if (blocks) isRunning.current = false;
      };
      // A failure shows as the mutation's `error`.
      mutateAsync(...call).then(finish, finish);
    },
    [mutateAsync, blocksOthers],
  );
  return { ...mutation, mutate };
}
