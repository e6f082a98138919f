import {z} from 'zod';

import {ERROR_CODES} from '@api/errors';
import {type Light, type LightIdentity, lightSchema} from '@domain/light';
import {findFreeNameIndex} from '@domain/namePattern';
import {normalizeLabel} from '@domain/savedLights';
import {SETTING_GROUPS} from '@domain/settings';
import {templateSchema} from '@domain/template';

const setupRowSchema = lightSchema
  .pick({id: true, model: true, serial: true})
  .extend({
    /** An `available` light has been seen but not chosen, and is never written to. */
    status: z.enum(['available', 'queued', 'verified', 'failed']),
    /** Reserved when the light is chosen, so that numbers follow the walk. */
    nameIndex: z.int().nullable(),
    /** Accumulates over retries. */
    writtenGroups: z.array(z.enum(SETTING_GROUPS)),
    errorCode: z.enum(ERROR_CODES).catch('unknown').nullable(),
    verifiedAt: z.iso.datetime().nullable(),
    /** The template has clock segments, and the light has no clock command. */
    lacksClock: z.boolean(),
  });

export const setupRunSchema = z.object({
  /** A copy, so that the run is unaffected if the template is deleted. */
  template: templateSchema,
  site: z.string(),
  /** Empty if the run gives no names. */
  namePattern: z.string(),
  nextNameIndex: z.int(),
  /** A return visit lists only the lights that were chosen at its start. */
  isReturnVisit: z.boolean(),
  isFinished: z.boolean(),
  rows: z.array(setupRowSchema),
});

export type SetupRow = z.infer<typeof setupRowSchema>;
export type SetupRun = z.infer<typeof setupRunSchema>;

export function createSetupRow(
  {id, model, serial}: LightIdentity,
  status: SetupRow['status'],
): SetupRow {
  return {
    id,
    model,
    serial,
    status,
    nameIndex: null,
    writtenGroups: [],
    errorCode: null,
    verifiedAt: null,
    lacksClock: false,
  };
}

export function countRows(run: SetupRun, status: SetupRow['status']): number {
  return run.rows.filter(row => row.status === status).length;
}

/** Skips the names in use at the run's site and at the site of `lightId`. */
export function findNameIndex(
  run: SetupRun,
  savedLights: Record<string, Light>,
  {lightId = '', startIndex = run.nextNameIndex} = {},
): number {
  const siteKeys = [run.site, savedLights[lightId]?.site || run.site].map(
    normalizeLabel,
  );
  const takenNames = Object.values(savedLights)
    .filter(({site}) => siteKeys.includes(normalizeLabel(site)))
    .map(({nickname}) => nickname);
  return findFreeNameIndex(run.namePattern, startIndex, takenNames);
}

/** Mutates `run` and `row`. A reservation stays unless its name has been taken. */
export function reserveNameIndex(
  run: SetupRun,
  row: SetupRow,
  savedLights: Record<string, Light>,
): void {
  if (!run.namePattern || savedLights[row.id]?.nickname) {
    row.nameIndex = null;
    return;
  }
  const {id: lightId, nameIndex} = row;
  const isStillFree =
    nameIndex !== null &&
    findNameIndex(run, savedLights, {lightId, startIndex: nameIndex}) ===
      nameIndex;
  if (!isStillFree) {
    row.nameIndex = findNameIndex(run, savedLights, {lightId});
    run.nextNameIndex = row.nameIndex + 1;
  }
}

export function countUnfinishedRows(run: SetupRun): number {
  return countRows(run, 'failed') + countRows(run, 'queued');
}
