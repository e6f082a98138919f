import {z} from 'zod';

import {draftSegmentSchema} from './segment';
import {presetIdSchema} from './settings';

// A draft holds a form's values as typed, invalid ones included, so these
// schemas check the shape only.
const draftValuesSchema = z.object({
  preset: z.object({presetId: presetIdSchema.nullable()}),
  schedule: z.object({segments: z.array(draftSegmentSchema)}),
  motion: z.object({
    motionEnabled: z.boolean(),
    motionHoldSec: z.number(),
    motionIdlePct: z.string(),
  }),
  ambient: z.object({ambientOnLux: z.string(), ambientOffLux: z.string()}),
});

export const lightDraftsSchema = draftValuesSchema.partial().extend({
  lightId: z.string(),
  updatedAt: z.iso.datetime(),
});

export type DraftValues = z.infer<typeof draftValuesSchema>;
export type DraftKind = keyof DraftValues;

export const DRAFT_KINDS: readonly DraftKind[] =
  draftValuesSchema.keyof().options;
