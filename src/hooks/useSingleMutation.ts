import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * For work that must not be done twice. A busy button is disabled only at the
 * next render, so a quick second tap still arrives; here it is ignored.
 */
export function useSingleMutation<Input, Result>(
  work: (input: Input) => Promise<Result>,
  onDone?: (result: Result) => void,
) {
  const running = useRef(false);
  const mutation = useMutation({
    mutationFn: work,
    onSettled() {
      running.current = false;
    },
  });

  function mutate(input: Input) {
    if (!running.current) {
      running.current = true;
      mutation.mutate(input, { onSuccess: result => onDone?.(result) });
    }
  }
  return { ...mutation, mutate };
}
