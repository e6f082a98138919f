import {z} from 'zod';

import {
  type LightInfo,
  createLightIdentity,
  versionSchema,
} from '@domain/light';
import type {LightClock} from '@domain/lightClock';
import {modelCodeSchema} from '@domain/models';

import {
  type Command,
  buildGetCommand,
  buildSetCommand,
  emptyReplySchema,
} from './command';
import {battVSchema} from './telemetry';

export const GET_INFO: Command<LightInfo> = buildGetCommand(
  'info',
  z
    .object({
      model: modelCodeSchema,
      serial: z.string(),
      version: versionSchema,
      battV: battVSchema,
    })
    .transform(({model, serial, version, battV}) => ({
      ...createLightIdentity(model, serial),
      firmwareVersion: version,
      battV,
    })),
);

/** Optional: a light may answer `unsupported`. */
export const IDENTIFY: Command = {
  request: {cmd: 'identify'},
  replySchema: emptyReplySchema,
};

/** Optional: a light may answer `unsupported`. */
export const GET_CLOCK: Command<LightClock> = buildGetCommand(
  'clock',
  z.object({epochSec: z.int(), utcOffsetMin: z.int()}),
);

export function buildSetClockCommand(clock: LightClock): Command {
  return buildSetCommand('clock', clock);
}
