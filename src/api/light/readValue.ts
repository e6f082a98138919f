import {getClockDriftSec, getPhoneClock} from '@domain/lightClock';

import {hasErrorCode} from '../errors';
import type {Command} from '../protocol/command';
import {GET_CLOCK} from '../protocol/deviceCommands';
import type {LightSession} from './lightSession';

/** Sends a `get` command, and repeats it once after a reconnect if the link drops. */
export async function readValue<Value>(
  session: LightSession,
  command: Command<Value>,
): Promise<Value> {
  const client = await session.waitForClient();
  try {
    return await client.sendCommand(command);
  } catch (error) {
    if (!hasErrorCode(error, 'disconnected')) {
      throw error;
    }
    const reconnectedClient = await session.waitForClient();
    return reconnectedClient.sendCommand(command);
  }
}

export async function readClockDriftSec(
  session: LightSession,
): Promise<number> {
  const lightClock = await readValue(session, GET_CLOCK);
  return getClockDriftSec(lightClock, getPhoneClock());
}
