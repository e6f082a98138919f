import {z} from 'zod';

import {lightDraftsSchema} from '@domain/drafts';
import {lightSchema} from '@domain/light';
import {logFileSchema} from '@domain/logFile';

/** Each record of these collections is stored under a key of its own. */
export const RECORD_SCHEMAS = {
  savedLights: lightSchema,
  drafts: lightDraftsSchema,
  logs: logFileSchema,
  preferences: z.string(),
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;

export type PersistedState = {
  [Name in CollectionName]: Record<
    string,
    z.output<(typeof RECORD_SCHEMAS)[Name]>
  >;
};

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

export function createEmptyPersistedState(): PersistedState {
  return {savedLights: {}, drafts: {}, logs: {}, preferences: {}};
}
