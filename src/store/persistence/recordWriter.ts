import {createSerialQueue} from '@api/async/serialQueue';
import type {KeyValueStorage} from '@api/types';

import {COLLECTION_NAMES, type PersistedState} from './persistedState';
import {buildKeyPrefix, serializeRecord} from './recordFormat';

export interface RecordWriter {
  /** Queues the records that differ, and returns whether there were any. */
  queueChanges(state: PersistedState, previousState: PersistedState): boolean;
  /** Writes the queued records. After a failure they stay queued. */
  flushChanges(): Promise<void>;
}

export function createRecordWriter(
  storage: KeyValueStorage,
  unreadableValues: Map<string, string>,
): RecordWriter {
  const enqueueWrite = createSerialQueue();
  /** Records by storage key; undefined marks a deletion. */
  const queuedRecords = new Map<string, unknown>();

  async function backUpUnreadableValue(key: string): Promise<void> {
    const value = unreadableValues.get(key);
    if (value !== undefined) {
      await storage.multiSet([[`backup/${Date.now()}/${key}`, value]]);
      unreadableValues.delete(key);
    }
  }

  async function writeQueuedRecords(): Promise<void> {
    const batch = [...queuedRecords];
    const changedEntries: [string, string][] = [];
    const deletedKeys: string[] = [];
    for (const [key, record] of batch) {
      await backUpUnreadableValue(key);
      if (record === undefined) {
        deletedKeys.push(key);
      } else {
        changedEntries.push([key, serializeRecord(record)]);
      }
    }
    // Additions go first, so an interruption cannot lose a replaced record.
    // AsyncStorage throws on an empty array.
    if (changedEntries.length > 0) {
      await storage.multiSet(changedEntries);
    }
    if (deletedKeys.length > 0) {
      await storage.multiRemove(deletedKeys);
    }
    for (const [key, record] of batch) {
      if (queuedRecords.get(key) === record) {
        queuedRecords.delete(key);
      }
    }
  }

  return {
    queueChanges: (state, previousState) => {
      // immer keeps the identity of unchanged collections and records.
      const changedNames = COLLECTION_NAMES.filter(
        name => state[name] !== previousState[name],
      );
      for (const name of changedNames) {
        for (const id of Object.keys({
          ...previousState[name],
          ...state[name],
        })) {
          if (state[name][id] !== previousState[name][id]) {
            queuedRecords.set(buildKeyPrefix(name) + id, state[name][id]);
          }
        }
      }
      return changedNames.length > 0;
    },
    flushChanges: () => enqueueWrite(writeQueuedRecords),
  };
}
