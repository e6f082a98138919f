import type {ParseKeys} from 'i18next';

import type {ErrorCode} from '@api/errors';

import type {SliceContext} from '../types';

interface SnackbarMessage {
  textKey: ParseKeys;
  values?: Record<string, string | number>;
  action?: {labelKey: ParseKeys; onPress: () => void};
  /** Keeps the message until the user dismisses it. */
  isPersistent?: boolean;
}

export interface SnackbarSlice {
  snackbar: (SnackbarMessage & {id: number}) | null;
  /** Replaces the current message, and returns the id of the new one. */
  showSnackbar(message: SnackbarMessage): number;
  showSuccess(message: SnackbarMessage): void;
  showError(errorCode: ErrorCode): void;
  hideSnackbar(id: number): void;
}

export function createSnackbarSlice({
  set,
  get,
  services: {haptics},
}: SliceContext): SnackbarSlice {
  let messageCount = 0;
  return {
    snackbar: null,
    showSnackbar: message => {
      messageCount += 1;
      set({snackbar: {...message, id: messageCount}});
      return messageCount;
    },
    showSuccess: message => {
      haptics.playFeedback('success');
      get().showSnackbar(message);
    },
    showError: errorCode => {
      haptics.playFeedback('error');
      get().showSnackbar({
        textKey: `errors.${errorCode}`,
        isPersistent: true,
      });
    },
    hideSnackbar: id => {
      if (get().snackbar?.id === id) {
        set({snackbar: null});
      }
    },
  };
}
