import type {Telemetry} from '@domain/light';

import {runWithDeadline} from '../async/deadline';
import {type Emitter, createEmitter} from '../async/emitter';
import {createSerialQueue} from '../async/serialQueue';
import {AppError, hasErrorCode} from '../errors';
import {encodeJson} from '../json';
import {type Command, parseReply} from '../protocol/command';
import {CHARACTERISTIC_UUIDS, type NotifyChannel} from '../protocol/gatt';
import {parseTelemetry} from '../protocol/telemetry';
import type {LightConnection, Unsubscribe} from '../types';

/** Covers a 512-byte long write at MTU 23 with a 100 ms connection interval. */
const OPERATION_TIMEOUT_MS = 8000;

/** The light protocol on one link. A reconnect creates a new client. */
export interface LightClient {
  readonly mtu: number;
  /** Aborts when the link ends. */
  readonly closedSignal: AbortSignal;
  /** Queues the command, so that one exchange is in flight at a time. */
  sendCommand<Reply>(
    command: Command<Reply>,
    timeoutMs?: number,
  ): Promise<Reply>;
  writeFirmwareChunk(chunk: Uint8Array): Promise<void>;
  setPriority(priority: 'high' | 'balanced'): Promise<void>;
  watchChannel(
    channel: NotifyChannel,
    listener: (value: Uint8Array) => void,
  ): Unsubscribe;
  /** Reports the latest reading, if there is one, then each new reading. */
  watchTelemetry(listener: (telemetry: Telemetry) => void): void;
  close(): void;
}

export function createDisconnectedError(lightId: string): AppError {
  return new AppError('disconnected', `No link: lightId=${lightId}`);
}

export function createLightClient(
  lightId: string,
  connection: LightConnection,
  monitoredChannels: readonly NotifyChannel[],
): LightClient {
  const closedController = new AbortController();
  const closedSignal = closedController.signal;
  const enqueueCommand = createSerialQueue();
  const channels: Record<NotifyChannel, Emitter<Uint8Array>> = {
    telemetry: createEmitter(),
    log: createEmitter(),
    firmwareStatus: createEmitter(),
  };
  let latestTelemetry: Telemetry | null = null;

  channels.telemetry.subscribe(value => {
    latestTelemetry = parseTelemetry(value);
  });
  // Nothing signals that a subscription is active. GATT requests run in order,
  // so subscribing before the first command guarantees it.
  for (const channel of monitoredChannels) {
    connection.monitor(CHARACTERISTIC_UUIDS[channel], channels[channel].emit);
  }
  connection.onDisconnect(() => closedController.abort());

  function close(): void {
    void connection.disconnect();
    closedController.abort();
  }

  async function runOperation<T>(
    operation: string,
    task: () => Promise<T>,
    timeoutMs = OPERATION_TIMEOUT_MS,
  ): Promise<T> {
    try {
      return await runWithDeadline(
        {
          operation,
          timeoutMs,
          timeoutCode: 'commandTimeout',
          signal: closedSignal,
        },
        task,
      );
    } catch (error) {
      // ATT allows no further request on a link after a timeout.
      if (hasErrorCode(error, 'commandTimeout', 'disconnected')) {
        close();
      }
      throw hasErrorCode(error, 'cancelled')
        ? createDisconnectedError(lightId)
        : error;
    }
  }

  async function exchangeCommand<Reply>(
    command: Command<Reply>,
  ): Promise<Reply> {
    const uuid = CHARACTERISTIC_UUIDS.command;
    await connection.write(uuid, encodeJson(command.request));
    return parseReply(command, await connection.read(uuid));
  }

  return {
    mtu: connection.mtu,
    closedSignal,
    sendCommand: (command, timeoutMs) =>
      enqueueCommand(() =>
        runOperation(
          command.request.cmd,
          () => exchangeCommand(command),
          timeoutMs,
        ),
      ),
    writeFirmwareChunk: chunk =>
      runOperation('writeFirmwareChunk', () =>
        connection.writeWithoutResponse(
          CHARACTERISTIC_UUIDS.firmwareData,
          chunk,
        ),
      ),
    setPriority: priority =>
      runOperation('setPriority', () => connection.setPriority(priority)),
    watchChannel: (channel, listener) => channels[channel].subscribe(listener),
    watchTelemetry: listener => {
      const reportLatest = (): void => {
        if (latestTelemetry) {
          listener(latestTelemetry);
        }
      };
      reportLatest();
      channels.telemetry.subscribe(reportLatest);
    },
    close,
  };
}
