import { useMutation } from '@tanstack/react-query';
import { showToast } from '../components/Toasts';
import { describeError } from '../services/describeError';
import { isRouterError } from '../services/router/errors';

/** For an action with no place of its own for an error: it shows as a toast. */
export const useAction = <Input = void>(
  action: (input: Input) => Promise<unknown>,
) =>
  useMutation({
    mutationFn: action,
    onError: error => {
      if (!isRouterError(error, 'cancelled')) {
        showToast(describeError(error), 'fault');
      }
    },
  });
