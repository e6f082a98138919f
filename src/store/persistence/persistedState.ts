import {z} from 'zod';

import {updateJobSchema} from '@api/firmware/updateJob';
import {lightDraftsSchema} from '@domain/drafts';
import {cachedManifestSchema, firmwareImageSchema} from '@domain/firmware';
import {lightSchema} from '@domain/light';
import {logFileSchema} from '@domain/logFile';
import {settingsSnapshotSchema} from '@domain/settings';
import {templateSchema} from '@domain/template';

import {setupRunSchema} from '../setup/setupRun';

/** Each record of these collections is stored under a key of its own. */
export const RECORD_SCHEMAS = {
  savedLights: lightSchema,
  drafts: lightDraftsSchema,
  logs: logFileSchema,
  preferences: z.string(),
  manifests: cachedManifestSchema,
  firmwareImages: firmwareImageSchema,
  updateJobs: updateJobSchema,
  settingsHistories: z.array(settingsSnapshotSchema),
  templates: templateSchema,
  setupRuns: setupRunSchema,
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
  return {
    savedLights: {},
    drafts: {},
    logs: {},
    preferences: {},
    manifests: {},
    firmwareImages: {},
    updateJobs: {},
    settingsHistories: {},
    templates: {},
    setupRuns: {},
  };
}
