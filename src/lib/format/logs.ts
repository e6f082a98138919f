import type {TFunction} from 'i18next';

import type {LogFile} from '@domain/logFile';

export function formatSendError(t: TFunction, log: LogFile): string {
  return log.error ?? t(`errors.${log.errorCode ?? 'unknown'}`);
}
