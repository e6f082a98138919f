import isEqual from 'fast-deep-equal';
import {z} from 'zod';

import {PRESETS} from './presets';
import {createIntegerSchema} from './range';
import {
  PERCENT_RANGE,
  SEGMENT_COUNT_RANGE,
  type Segment,
  segmentSchema,
} from './segment';

export const HOLD_SEC_RANGE = {min: 10, max: 600};
export const HOLD_SEC_STEP = 5;
export const ON_LUX_RANGE = {min: 1, max: 200};
export const OFF_LUX_RANGE = {min: 2, max: 400};

/** Minimum `ambientOffLux - ambientOnLux`; prevents flicker at dusk. */
export const MIN_THRESHOLD_GAP_LUX = 5;

export const presetIdSchema = z.literal(PRESETS.map(({id}) => id));

const presetProfileSchema = z.object({
  profileKind: z.literal('preset'),
  presetId: presetIdSchema,
  schedule: z.null(),
});

const timedProfileSchema = z.object({
  profileKind: z.literal('timed'),
  presetId: z.null(),
  schedule: z
    .array(segmentSchema)
    .min(SEGMENT_COUNT_RANGE.min)
    .max(SEGMENT_COUNT_RANGE.max),
});

export const profileSchema = z.discriminatedUnion('profileKind', [
  presetProfileSchema,
  timedProfileSchema,
]);

export const motionSchema = z.object({
  motionEnabled: z.boolean(),
  motionHoldSec: createIntegerSchema(HOLD_SEC_RANGE),
  motionIdlePct: createIntegerSchema(PERCENT_RANGE),
});

export const ambientSchema = z.object({
  ambientOnLux: createIntegerSchema(ON_LUX_RANGE),
  ambientOffLux: createIntegerSchema(OFF_LUX_RANGE),
});

const sensorFields = {...motionSchema.shape, ...ambientSchema.shape};
const snapshotFields = {...sensorFields, readAt: z.iso.datetime()};

export const lightSettingsSchema = z.discriminatedUnion('profileKind', [
  presetProfileSchema.extend(sensorFields),
  timedProfileSchema.extend(sensorFields),
]);

export const settingsSnapshotSchema = z.discriminatedUnion('profileKind', [
  presetProfileSchema.extend(snapshotFields),
  timedProfileSchema.extend(snapshotFields),
]);

export type ProfileSettings = z.infer<typeof profileSchema>;
type MotionSettings = z.infer<typeof motionSchema>;
export type AmbientSettings = z.infer<typeof ambientSchema>;
export type LightSettings = z.infer<typeof lightSettingsSchema>;
export type SettingsSnapshot = z.infer<typeof settingsSnapshotSchema>;

/** The units in which a light reads and writes its settings. */
export interface SettingGroups {
  profile: ProfileSettings;
  motion: MotionSettings;
  ambient: AmbientSettings;
}

export type SettingGroup = keyof SettingGroups;

export const SETTING_GROUPS: readonly SettingGroup[] = [
  'profile',
  'motion',
  'ambient',
];

export function createPresetProfile(presetId: number): ProfileSettings {
  return {profileKind: 'preset', presetId, schedule: null};
}

export function createTimedProfile(schedule: Segment[]): ProfileSettings {
  return {profileKind: 'timed', presetId: null, schedule};
}

export function hasClockSegment({schedule}: ProfileSettings): boolean {
  return schedule?.some(({anchor}) => anchor === 'clock') ?? false;
}

export function hasThresholdGap(ambient: AmbientSettings): boolean {
  return ambient.ambientOffLux - ambient.ambientOnLux >= MIN_THRESHOLD_GAP_LUX;
}

export function splitSettings(settings: LightSettings): SettingGroups {
  const {motionEnabled, motionHoldSec, motionIdlePct} = settings;
  const {ambientOnLux, ambientOffLux} = settings;
  return {
    profile:
      settings.profileKind === 'preset'
        ? createPresetProfile(settings.presetId)
        : createTimedProfile(settings.schedule),
    motion: {motionEnabled, motionHoldSec, motionIdlePct},
    ambient: {ambientOnLux, ambientOffLux},
  };
}

/** Returns null unless all three groups are present. */
export function mergeSettingGroups({
  profile,
  motion,
  ambient,
}: Partial<SettingGroups>): LightSettings | null {
  return profile && motion && ambient
    ? {...profile, ...motion, ...ambient}
    : null;
}

/** A group that is missing from `current` counts as changed. */
export function findChangedGroups(
  current: Partial<SettingGroups>,
  target: SettingGroups,
): SettingGroup[] {
  return SETTING_GROUPS.filter(
    group => !isEqual(current[group], target[group]),
  );
}

/** Compares the settings only; a snapshot's `readAt` is ignored. */
export function areSettingsEqual(
  first: LightSettings,
  second: LightSettings,
): boolean {
  return isEqual(splitSettings(first), splitSettings(second));
}
