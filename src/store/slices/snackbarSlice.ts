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
  /** Replaces the current message, but waits behind one that offers an action. */
  showSnackbar(message: SnackbarMessage): void;
  showSuccess(message: SnackbarMessage): void;
  showError(errorCode: ErrorCode): void;
  hideSnackbar(id: number): void;
  /** Hides the result of earlier work. A message with an action stays. */
  hideResultSnackbar(): void;
}

export function createSnackbarSlice({
  set,
  get,
  services: {haptics},
}: SliceContext): SnackbarSlice {
  let messageCount = 0;
  let waitingMessage: SnackbarMessage | null = null;
  return {
    snackbar: null,
    showSnackbar: message => {
      if (get().snackbar?.action && !message.action) {
        waitingMessage = message;
        return;
      }
      messageCount += 1;
      set({snackbar: {...message, id: messageCount}});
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
      if (get().snackbar?.id !== id) {
        return;
      }
      set({snackbar: null});
      if (waitingMessage) {
        get().showSnackbar(waitingMessage);
        waitingMessage = null;
      }
    },
    hideResultSnackbar: () => {
      waitingMessage = null;
      if (!get().snackbar?.action) {
        set({snackbar: null});
      }
    },
  };
}
