import {loadRecords} from '../persistence/loadRecords';
import {
  type RecordWriter,
  createRecordWriter,
} from '../persistence/recordWriter';
import type {SliceContext} from '../types';

export interface StorageSlice {
  /** Nothing is written before `ready`, so a failed load overwrites nothing. */
  storageStatus: 'loading' | 'ready' | 'loadFailed';
  /** True while changes exist only in memory because a write failed. */
  hasUnsavedChanges: boolean;
  /** The key and stored text of each record that did not parse. */
  unreadableRecords: string[];
  loadStorage(): Promise<void>;
  /**
   * Resolves with whether every change so far is stored. Changes are written
   * without this call; it is for awaiting the write, or retrying it.
   */
  flushStorage(): Promise<boolean>;
}

export function createStorageSlice({
  set,
  get,
  subscribe,
  storageLoaded,
  services: {keyValueStorage},
}: SliceContext): StorageSlice {
  let writer: RecordWriter | null = null;

  subscribe((state, previousState) => {
    if (writer?.queueChanges(state, previousState)) {
      void get().flushStorage();
    }
  });

  return {
    storageStatus: 'loading',
    hasUnsavedChanges: false,
    unreadableRecords: [],
    loadStorage: async () => {
      set({storageStatus: 'loading'});
      try {
        const {persistedState, unreadableValues} =
          await loadRecords(keyValueStorage);
        set({
          ...persistedState,
          unreadableRecords: [...unreadableValues].map(entry =>
            entry.join(' '),
          ),
        });
        writer = createRecordWriter(keyValueStorage, unreadableValues);
      } catch {
        set({storageStatus: 'loadFailed'});
        return;
      }
      storageLoaded.emit();
      set({storageStatus: 'ready'});
    },
    flushStorage: async () => {
      try {
        await writer?.flushChanges();
        set({hasUnsavedChanges: false});
        return true;
      } catch {
        set({hasUnsavedChanges: true});
        return false;
      }
    },
  };
}
