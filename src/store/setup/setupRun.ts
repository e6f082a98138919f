import {z} from 'zod';

import {ERROR_CODES} from '@api/errors';
import {type Light, type LightIdentity, lightSchema} from '@domain/light';
import {findFreeNameIndex, formatPatternName} from '@domain/namePattern';
import {normalizeLabel} from '@domain/savedLights';
import {SETTING_GROUPS} from '@domain/settings';
import {templateSchema} from '@domain/template';

const setupRowSchema = lightSchema
  .pick({id: true, model: true, serial: true})
  .extend({
    /** An `available` light has been seen but not chosen, and is never written to. */
    status: z.enum(['available', 'queued', 'verified', 'failed']),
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
    writtenGroups: [],
    errorCode: null,
    verifiedAt: null,
    lacksClock: false,
  };
}

export function countRows(run: SetupRun, status: SetupRow['status']): number {
  return run.rows.filter(row => row.status === status).length;
}

export function listNicknamesAtSite(
  savedLights: Record<string, Light>,
  site: string,
): string[] {
  const siteKey = normalizeLabel(site);
  return Object.values(savedLights)
    .filter(light => normalizeLabel(light.site) === siteKey)
    .map(({nickname}) => nickname);
}

/** Returns the name for the next light chosen, if all queued lights succeed. */
export function predictNextName(
  run: SetupRun,
  savedLights: Record<string, Light>,
): string {
  const takenNames = listNicknamesAtSite(savedLights, run.site);
  let index = findFreeNameIndex(run.namePattern, run.nextNameIndex, takenNames);
  for (const {id, status} of run.rows) {
    if (status === 'queued' && !savedLights[id]?.nickname) {
      index = findFreeNameIndex(run.namePattern, index + 1, takenNames);
    }
  }
  return formatPatternName(run.namePattern, index);
}
