import {z} from 'zod';

import type {Telemetry} from '@domain/light';

import {decodeJson} from '../json';

const MAX_BATT_V = 100;

export const battVSchema = z.number().min(0).max(MAX_BATT_V);

const telemetrySchema = z.object({lux: z.number().min(0), battV: battVSchema});

/** Returns null for an invalid value. At MTU 23 every value is truncated. */
export function parseTelemetry(value: Uint8Array): Telemetry | null {
  return telemetrySchema.safeParse(decodeJson(value)).data ?? null;
}
