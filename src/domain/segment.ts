import {z} from 'zod';

import {createIntegerSchema} from './range';

export const SEGMENT_COUNT_RANGE = {min: 1, max: 8};
export const OFFSET_MINUTES_RANGE = {min: -720, max: 720};
export const DURATION_MINUTES_RANGE = {min: 1, max: 900};
export const PERCENT_RANGE = {min: 0, max: 100};
export const MAX_TOTAL_DURATION_MIN = 900;

export const ANCHORS = ['dusk', 'clock', 'dawn'] as const;

export type Anchor = (typeof ANCHORS)[number];

const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** Checks the shape only, so that an invalid draft can be stored. */
export const draftSegmentSchema = z.object({
  index: z.number(),
  anchor: z.enum(ANCHORS),
  offsetMin: z.number(),
  clockTime: clockTimeSchema.nullable(),
  durationMin: z.number(),
  brightnessPct: z.number(),
});

export const segmentSchema = draftSegmentSchema.extend({
  offsetMin: createIntegerSchema(OFFSET_MINUTES_RANGE),
  durationMin: createIntegerSchema(DURATION_MINUTES_RANGE),
  brightnessPct: createIntegerSchema(PERCENT_RANGE),
});

export type Segment = z.infer<typeof segmentSchema>;

export function sumDurations(segments: readonly Segment[]): number {
  return segments.reduce((total, {durationMin}) => total + durationMin, 0);
}

/** Sets each segment's `index` to its index in the array. */
export function reindexSegments(
  segments: readonly Omit<Segment, 'index'>[],
): Segment[] {
  return segments.map((segment, index) => ({...segment, index}));
}
