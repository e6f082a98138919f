import cleanVersion from 'semver/functions/clean';
import {z} from 'zod';

import {type ModelCode, formatModelName, modelCodeSchema} from './models';
import {settingsSnapshotSchema} from './settings';

export const MAX_NICKNAME_LENGTH = 40;
export const MAX_SITE_LENGTH = 60;
const SERIAL_TAIL_LENGTH = 4;

/** Accepts a semver string and normalizes it (" v2.4.1" becomes "2.4.1"). */
export const versionSchema = z
  .string()
  .transform(version => cleanVersion(version))
  .pipe(z.string());

export const lightLabelsSchema = z.object({
  nickname: z.string().trim().max(MAX_NICKNAME_LENGTH),
  site: z.string().trim().max(MAX_SITE_LENGTH),
});

export const lightSchema = lightLabelsSchema.extend({
  id: z.string(),
  model: modelCodeSchema,
  serial: z.string(),
  firmwareVersion: versionSchema,
  lastConnectedAt: z.iso.datetime(),
  /** Null unless all groups have been read since the last write. */
  lastKnownSettings: settingsSnapshotSchema.nullable(),
});

export type LightLabels = z.infer<typeof lightLabelsSchema>;
export type Light = z.infer<typeof lightSchema>;
export type LightIdentity = Pick<Light, 'id' | 'model' | 'serial'>;

export interface LightInfo extends LightIdentity {
  firmwareVersion: string;
  battV: number;
}

export interface Telemetry {
  lux: number;
  battV: number;
}

export function createLightIdentity(
  model: ModelCode,
  serial: string,
): LightIdentity {
  return {id: `${model}-${serial}`, model, serial};
}

/**
 * Returns a label such as "…0417". The tail grows until no other light of the
 * same model in `listedLights` shares it.
 */
export function formatSerialTail(
  {id, model, serial}: LightIdentity,
  listedLights: readonly LightIdentity[] = [],
): string {
  for (let length = SERIAL_TAIL_LENGTH; length < serial.length; length += 1) {
    const tail = serial.slice(-length);
    const isAmbiguous = listedLights.some(
      other =>
        other.model === model && other.id !== id && other.serial.endsWith(tail),
    );
    if (!isAmbiguous) {
      return `…${tail}`;
    }
  }
  return serial;
}

/** Returns the nickname, or a label such as "M3 Street …0417" without one. */
export function formatLightName(
  light: LightIdentity & {nickname?: string},
  listedLights?: readonly LightIdentity[],
): string {
  return (
    light.nickname ||
    `${formatModelName(light.model)} ${formatSerialTail(light, listedLights)}`
  );
}
