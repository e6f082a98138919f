import type {KeyValueStorage} from '@api/types';

import {
  COLLECTION_NAMES,
  type PersistedState,
  createEmptyPersistedState,
} from './persistedState';
import {buildKeyPrefix, parseRecord} from './recordFormat';

/** AsyncStorage's multiGet takes quadratic time in the number of keys. */
const READ_BATCH_SIZE = 250;

interface LoadedRecords {
  persistedState: PersistedState;
  /** The stored values that did not parse, by key. They stay in storage. */
  unreadableValues: Map<string, string>;
}

async function readAllEntries(
  storage: KeyValueStorage,
): ReturnType<KeyValueStorage['multiGet']> {
  const keys = await storage.getAllKeys();
  const entries = [];
  for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
    const batchKeys = keys.slice(index, index + READ_BATCH_SIZE);
    entries.push(...(await storage.multiGet(batchKeys)));
  }
  return entries;
}

export async function loadRecords(
  storage: KeyValueStorage,
): Promise<LoadedRecords> {
  const persistedState = createEmptyPersistedState();
  const unreadableValues = new Map<string, string>();
  const entries = await readAllEntries(storage);

  for (const collectionName of COLLECTION_NAMES) {
    const keyPrefix = buildKeyPrefix(collectionName);
    const collection: Record<string, unknown> = persistedState[collectionName];
    for (const [key, value] of entries) {
      if (value === null || !key.startsWith(keyPrefix)) {
        continue;
      }
      const record = parseRecord(collectionName, value);
      if (record === undefined) {
        unreadableValues.set(key, value);
      } else {
        collection[key.slice(keyPrefix.length)] = record;
      }
    }
  }
  return {persistedState, unreadableValues};
}
