import {type Light, formatLightName} from '@domain/light';
import {
  type LogFile,
  MAX_LOG_COUNT,
  findLogToReplace,
  listLogsOfLight,
} from '@domain/logFile';

import {createFileDirectory} from '../fileDirectory';
import type {SliceContext} from '../types';

const LOG_DIRECTORY = 'logs';
const DELETED_TEXT_KEY = 'logs.deleted';

export interface LogsSlice {
  /** Ends an Undo that needs the slot which the next log will take. */
  reserveLogSlot(): void;
  /** At the cap, deletes the oldest log once the new one is stored. */
  saveLog(light: Light, content: Uint8Array): Promise<void>;
  setLogNote(logId: string, note: string): void;
  /** Offers Undo in a snackbar. A log that is being sent is not deleted. */
  deleteLog(logId: string): void;
  deleteLogsOfLight(lightId: string): void;
}

export function createLogsSlice(context: SliceContext): LogsSlice {
  const {set, get, subscribe, storageLoaded} = context;
  const {fileStorage, cryptoProvider} = context.services;
  /** The files of these logs stay while the snackbar offers Undo. */
  let undoableLogs: LogFile[] = [];
  const directory = createFileDirectory(context, LOG_DIRECTORY, () =>
    [...Object.values(get().logs), ...undoableLogs].map(({path}) => path),
  );

  storageLoaded.subscribe(directory.deleteUnreferencedFiles);

  subscribe(({snackbar}, previousState) => {
    if (
      previousState.snackbar?.textKey === DELETED_TEXT_KEY &&
      snackbar?.textKey !== DELETED_TEXT_KEY
    ) {
      undoableLogs = [];
      void directory.deleteUnreferencedFiles();
    }
  });

  function addRecord(log: LogFile): void {
    set(state => {
      state.logs[log.id] = log;
    });
  }

  function removeRecords(logs: LogFile[]): void {
    set(state => {
      for (const {id} of logs) {
        delete state.logs[id];
      }
    });
    void directory.deleteUnreferencedFiles();
  }

  function createRecord(light: Light, sizeBytes: number): LogFile {
    const id = cryptoProvider.createUuid();
    return {
      id,
      lightId: light.id,
      createdAt: new Date().toISOString(),
      sizeBytes,
      path: `${LOG_DIRECTORY}/${id}.csv`,
      note: '',
      sendState: 'unsent',
      sentAt: null,
      errorCode: null,
      error: null,
      lightName: formatLightName(light),
      firmwareVersion: light.firmwareVersion,
      settings: light.lastKnownSettings,
    };
  }

  return {
    reserveLogSlot: () => {
      const {logs, snackbar} = get();
      const slotCount = Object.keys(logs).length + undoableLogs.length;
      if (
        snackbar?.textKey === DELETED_TEXT_KEY &&
        slotCount >= MAX_LOG_COUNT
      ) {
        get().hideSnackbar(snackbar.id);
      }
    },
    saveLog: async (light, content) => {
      get().reserveLogSlot();
      const replacedLog = findLogToReplace(get().logs);
      const log = createRecord(light, content.length);
      await directory.addFile({
        path: log.path,
        writeTo: path => fileStorage.writeFile(path, content),
        addRecord: () => addRecord(log),
        revertRecord: () => removeRecords([log]),
      });
      if (replacedLog) {
        removeRecords([replacedLog]);
      }
    },
    setLogNote: (logId, note) =>
      set(state => {
        const log = state.logs[logId];
        if (log) {
          log.note = note;
        }
      }),
    deleteLog: logId => {
      const log = get().logs[logId];
      if (!log || log.sendState === 'sending') {
        return;
      }
      const deletedLogs = [...undoableLogs, log];
      undoableLogs = deletedLogs;
      get().showSnackbar({
        textKey: DELETED_TEXT_KEY,
        values: {count: deletedLogs.length},
        action: {
          labelKey: 'common.undo',
          onPress: () => deletedLogs.forEach(addRecord),
        },
      });
      removeRecords([log]);
    },
    deleteLogsOfLight: lightId =>
      removeRecords(listLogsOfLight(get().logs, lightId)),
  };
}
