import isEqual from 'fast-deep-equal';

import {getPhoneClock, isClockSynchronized} from '@domain/lightClock';
import type {SettingGroup, SettingGroups} from '@domain/settings';

import {hasErrorCode} from '../errors';
import {type Command, RefusalError} from '../protocol/command';
import {buildSetClockCommand} from '../protocol/deviceCommands';
import {
  buildGetSettingCommand,
  buildSetSettingCommand,
} from '../protocol/settingCommands';
import type {LightSession} from './lightSession';
import {readClockDriftSec, readValue} from './readValue';

interface WriteResult<Value> {
  isAccepted: boolean;
  /** The value that the light reported in the read-back. */
  actualValue: Value;
}

interface WriteSteps<Value> {
  buildCommand(): Command;
  readBack(): Promise<Value>;
  isExpected(actualValue: Value): boolean;
}

async function writeAndVerify<Value>(
  session: LightSession,
  {buildCommand, readBack, isExpected}: WriteSteps<Value>,
): Promise<WriteResult<Value>> {
  const client = await session.waitForClient();
  let isRefused = false;
  try {
    await client.sendCommand(buildCommand());
  } catch (error) {
    isRefused = error instanceof RefusalError;
    // The light may have stored the value although its reply was lost or
    // garbled, so the read-back decides. A timeout is reported for a retry.
    if (hasErrorCode(error, 'commandTimeout')) {
      throw error;
    }
  }
  const actualValue = await readBack();
  return {isAccepted: !isRefused && isExpected(actualValue), actualValue};
}

export function writeSetting<G extends SettingGroup>(
  session: LightSession,
  group: G,
  value: SettingGroups[G],
): Promise<WriteResult<SettingGroups[G]>> {
  return writeAndVerify(session, {
    buildCommand: () => buildSetSettingCommand(group, value),
    readBack: () => readValue(session, buildGetSettingCommand(group)),
    isExpected: actualValue => isEqual(actualValue, value),
  });
}

/** Sets the light's clock from the phone. `actualValue` is the drift in seconds. */
export function writeClock(
  session: LightSession,
): Promise<WriteResult<number>> {
  return writeAndVerify(session, {
    buildCommand: () => buildSetClockCommand(getPhoneClock()),
    readBack: () => readClockDriftSec(session),
    isExpected: isClockSynchronized,
  });
}
