import {z} from 'zod';

const segmentSchema = z.strictObject({
  start: z.string().regex(/^(dusk|dawn|([01]\d|2[0-3]):[0-5]\d)$/),
  offset: z.int().min(-720).max(720),
  dur: z.int().min(1).max(900),
  pct: z.int().min(0).max(100),
});

/** The light's own validation of each `set` key. */
export const wireSettingsSchema = z.strictObject({
  profile: z.union([
    z.strictObject({
      kind: z.literal('preset'),
      presetId: z.int().min(1).max(11),
    }),
    z.strictObject({
      kind: z.literal('timed'),
      segments: z
        .array(segmentSchema)
        .min(1)
        .max(8)
        .refine(
          segments => segments.reduce((total, {dur}) => total + dur, 0) <= 900,
        ),
    }),
  ]),
  motion: z.strictObject({
    on: z.boolean(),
    holdSec: z.int().min(10).max(600),
    idlePct: z.int().min(0).max(100),
  }),
  ambient: z
    .strictObject({
      onLux: z.int().min(1).max(200),
      offLux: z.int().min(2).max(400),
    })
    .refine(({onLux, offLux}) => offLux >= onLux + 5),
});

export const wireClockSchema = z.strictObject({
  epochSec: z.int().min(0),
  utcOffsetMin: z.int().min(-720).max(840),
});

export type WireSettings = z.infer<typeof wireSettingsSchema>;

const FACTORY_THRESHOLDS = {
  M1: {onLux: 5, offLux: 20},
  M2: {onLux: 8, offLux: 25},
  M3: {onLux: 10, offLux: 30},
  M4: {onLux: 12, offLux: 35},
  M5: {onLux: 15, offLux: 40},
  M6: {onLux: 20, offLux: 50},
};

export type SimulatedModel = keyof typeof FACTORY_THRESHOLDS;

export function createFactorySettings(model: SimulatedModel): WireSettings {
  return {
    profile: {kind: 'preset', presetId: 1},
    motion: {on: true, holdSec: 60, idlePct: 20},
    ambient: {...FACTORY_THRESHOLDS[model]},
  };
}
