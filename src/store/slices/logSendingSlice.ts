import {
  AppError,
  RelayRefusalError,
  getErrorCode,
  hasErrorCode,
} from '@api/errors';
import {type LogFile, sendErrorCodeSchema} from '@domain/logFile';

import type {SliceContext} from '../types';

const MAX_NETWORK_FAILURE_COUNT = 2;

export interface LogSendingSlice {
  /** Sends one log after another, remembers `replyTo`, and never rejects. */
  sendLogs(logIds: string[], replyTo: string): Promise<void>;
}

export function createLogSendingSlice({
  set,
  get,
  storageLoaded,
  services: {logMailer, haptics},
}: SliceContext): LogSendingSlice {
  function updateLog(logId: string, changes: Partial<LogFile>): void {
    set(state => {
      const log = state.logs[logId];
      if (log) {
        Object.assign(log, changes);
      }
    });
  }

  function markFailed(logId: string, error: unknown): void {
    updateLog(logId, {
      sendState: 'failed',
      errorCode: sendErrorCodeSchema.parse(getErrorCode(error)),
      error: error instanceof RelayRefusalError ? error.relayText : null,
    });
  }

  storageLoaded.subscribe(() => {
    for (const {id, sendState} of Object.values(get().logs)) {
      if (sendState === 'sending') {
        updateLog(id, {sendState: 'failed', errorCode: 'sendInterrupted'});
      }
    }
  });

  async function sendLog(logId: string, replyTo: string): Promise<void> {
    const log = get().logs[logId];
    if (!logMailer) {
      throw new AppError('relayNotConfigured', 'AppServices.logMailer is null');
    }
    if (log) {
      await logMailer.sendLog(log, replyTo);
      updateLog(logId, {sendState: 'sent', sentAt: new Date().toISOString()});
    }
  }

  function reportResult(logIds: string[]): void {
    const countLogs = (sendState: LogFile['sendState']): number =>
      logIds.filter(id => get().logs[id]?.sendState === sendState).length;
    if (countLogs('failed') > 0) {
      haptics.playFeedback('error');
      get().showSnackbar({
        textKey: 'logs.notSent',
        values: {count: countLogs('failed')},
      });
    } else if (countLogs('sent') > 0) {
      get().showSuccess({
        textKey: 'logs.sent',
        values: {count: countLogs('sent')},
      });
    }
  }

  return {
    sendLogs: async (requestedLogIds, replyTo) => {
      const logIds = requestedLogIds.filter(
        id => get().logs[id]?.sendState !== 'sending',
      );
      set(state => {
        state.preferences.replyTo = replyTo;
      });
      for (const logId of logIds) {
        updateLog(logId, {sendState: 'sending', errorCode: null, error: null});
      }

      // After two network failures in a row the rest fail at once, instead of
      // each after its own timeout. One alone can be due to a large log.
      let networkErrors: unknown[] = [];
      for (const logId of logIds) {
        if (networkErrors.length === MAX_NETWORK_FAILURE_COUNT) {
          markFailed(logId, networkErrors[0]);
          continue;
        }
        try {
          await sendLog(logId, replyTo);
          networkErrors = [];
        } catch (error) {
          markFailed(logId, error);
          if (hasErrorCode(error, 'networkUnreachable')) {
            networkErrors.push(error);
          }
        }
      }
      reportResult(logIds);
    },
  };
}
