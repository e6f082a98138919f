import {type UseMutationResult, useMutation} from '@tanstack/react-query';
import type {ParseKeys} from 'i18next';

import {getErrorCode, hasErrorCode} from '@api/errors';

import {useAppStore} from './useAppStore';

/** Runs `action` on demand and reports its outcome in a snackbar. */
export function useReportedAction<Input = void>(
  action: (input: Input) => Promise<void>,
  successKey?: ParseKeys,
): UseMutationResult<void, Error, Input> {
  const showSuccess = useAppStore(state => state.showSuccess);
  const showError = useAppStore(state => state.showError);
  return useMutation({
    mutationFn: (input: Input) => action(input),
    onSuccess: () => successKey && showSuccess({textKey: successKey}),
    onError: error => {
      if (!hasErrorCode(error, 'cancelled')) {
        showError(getErrorCode(error));
      }
    },
  });
}
