import {z} from 'zod';

import type {Segment} from '@domain/segment';
import {
  type AmbientSettings,
  type SettingGroup,
  type SettingGroups,
  ambientSchema,
  createPresetProfile,
  createTimedProfile,
  motionSchema,
  profileSchema,
} from '@domain/settings';

import {type Command, buildGetCommand, buildSetCommand} from './command';

// The short keys keep eight segments within the 512-byte attribute limit.
const wireSegmentSchema = z.object({
  start: z.string(),
  offset: z.number(),
  dur: z.number(),
  pct: z.number(),
});

type WireSegment = z.infer<typeof wireSegmentSchema>;

function encodeSegment(segment: Segment): WireSegment {
  const {anchor, clockTime} = segment;
  return {
    start: anchor === 'clock' && clockTime ? clockTime : anchor,
    offset: segment.offsetMin,
    dur: segment.durationMin,
    pct: segment.brightnessPct,
  };
}

function decodeSegment(
  {start, offset, dur, pct}: WireSegment,
  index: number,
): Segment {
  const isSolarAnchor = start === 'dusk' || start === 'dawn';
  return {
    index,
    anchor: isSolarAnchor ? start : 'clock',
    offsetMin: offset,
    clockTime: isSolarAnchor ? null : start,
    durationMin: dur,
    brightnessPct: pct,
  };
}

interface SettingCodec<Value> {
  encode: (value: Value) => unknown;
  schema: z.ZodType<Value>;
}

const CODECS: {[G in SettingGroup]: SettingCodec<SettingGroups[G]>} = {
  profile: {
    encode: ({profileKind, presetId, schedule}) =>
      profileKind === 'preset'
        ? {kind: 'preset', presetId}
        : {kind: 'timed', segments: schedule.map(encodeSegment)},
    schema: z
      .discriminatedUnion('kind', [
        z.object({kind: z.literal('preset'), presetId: z.number()}),
        z.object({
          kind: z.literal('timed'),
          segments: z.array(wireSegmentSchema),
        }),
      ])
      .transform(profile =>
        profile.kind === 'preset'
          ? createPresetProfile(profile.presetId)
          : createTimedProfile(profile.segments.map(decodeSegment)),
      )
      .pipe(profileSchema),
  },
  motion: {
    encode: motion => ({
      on: motion.motionEnabled,
      holdSec: motion.motionHoldSec,
      idlePct: motion.motionIdlePct,
    }),
    schema: z
      .object({on: z.boolean(), holdSec: z.number(), idlePct: z.number()})
      .transform(({on, holdSec, idlePct}) => ({
        motionEnabled: on,
        motionHoldSec: holdSec,
        motionIdlePct: idlePct,
      }))
      .pipe(motionSchema),
  },
  ambient: {
    encode: ambient => ({
      onLux: ambient.ambientOnLux,
      offLux: ambient.ambientOffLux,
    }),
    schema: z
      .object({onLux: z.number(), offLux: z.number()})
      .transform(({onLux, offLux}) => ({
        ambientOnLux: onLux,
        ambientOffLux: offLux,
      }))
      .pipe(ambientSchema),
  },
};

export const GET_FACTORY_THRESHOLDS: Command<AmbientSettings> = buildGetCommand(
  'factory',
  CODECS.ambient.schema,
);

export function buildGetSettingCommand<G extends SettingGroup>(
  group: G,
): Command<SettingGroups[G]> {
  return buildGetCommand(group, CODECS[group].schema);
}

export function buildSetSettingCommand<G extends SettingGroup>(
  group: G,
  value: SettingGroups[G],
): Command {
  return buildSetCommand(group, CODECS[group].encode(value));
}
