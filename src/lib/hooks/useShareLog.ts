import {format} from 'date-fns/format';

import type {LogFile} from '@domain/logFile';

import {useRuntime} from './useAppStore';
import {useReportedAction} from './useReportedAction';

/** Opens the system share sheet with the log's unchanged bytes. */
export function useShareLog(): (log: LogFile) => void {
  const {fileStorage, shareSheet} = useRuntime().services;
  return useReportedAction(async (log: LogFile) =>
    shareSheet.shareFile({
      fileName: `${log.lightId}_${format(log.createdAt, 'yyyy-MM-dd_HHmm')}.csv`,
      mimeType: 'text/csv',
      content: await fileStorage.readFile(log.path),
    }),
  ).mutate;
}
