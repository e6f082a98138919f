import type {LightInfo} from '@domain/light';

import {watchAbort} from '../async/abort';
import {runWithDeadline} from '../async/deadline';
import {AppError, hasErrorCode} from '../errors';
import {GET_INFO} from '../protocol/deviceCommands';
import type {NotifyChannel} from '../protocol/gatt';
import type {ConnectOptions, LightTransport} from '../types';
import {type LightClient, createLightClient} from './lightClient';
import type {SightingRegistry} from './sightingRegistry';

export const CONNECT_TIMEOUT_MS = 10_000;

export interface Link {
  client: LightClient;
  /** Read when the link was opened. */
  info: LightInfo;
}

export type OpenLink = (
  lightId: string,
  options: {signal: AbortSignal; isAfterReboot?: boolean},
) => Promise<Link>;

/**
 * Returns a function that makes one connection attempt. One deadline covers the
 * scan, the connect, discovery, MTU negotiation and the identity check.
 */
export function createLinkOpener(
  transport: LightTransport,
  sightings: SightingRegistry,
  monitoredChannels: readonly NotifyChannel[],
): OpenLink {
  async function connectAndIdentify(
    lightId: string,
    options: ConnectOptions,
  ): Promise<Link> {
    const {signal} = options;
    const peripheralId = await sightings.findPeripheralId(lightId, signal);
    const connection = await transport.connect(peripheralId, options);
    const client = createLightClient(lightId, connection, monitoredChannels);
    watchAbort(signal, client.close);
    try {
      const info = await client.sendCommand(GET_INFO);
      if (info.id !== lightId) {
        throw new AppError(
          'wrongLight',
          `Light identity mismatch: expectedId=${lightId}, actualId=${info.id}`,
        );
      }
      return {client, info};
    } catch (error) {
      client.close();
      throw error;
    }
  }

  return async (lightId, {signal, isAfterReboot = false}) => {
    // New firmware can have a new address and a new GATT table.
    if (isAfterReboot) {
      sightings.removeSighting(lightId);
    }
    try {
      return await runWithDeadline(
        {
          operation: `connect ${lightId}`,
          timeoutMs: CONNECT_TIMEOUT_MS,
          timeoutCode: 'connectTimeout',
          signal,
        },
        attemptSignal =>
          connectAndIdentify(lightId, {
            signal: attemptSignal,
            refreshGatt: isAfterReboot,
          }),
      );
    } catch (error) {
      // The peripheral id may have changed, so the next attempt scans first.
      if (!hasErrorCode(error, 'cancelled')) {
        sightings.removeSighting(lightId);
      }
      throw error;
    }
  };
}
