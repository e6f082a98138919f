import {rejectOnAbort, waitForDelay, watchAbort} from '@api/async/abort';
import {AppError} from '@api/errors';
import type {LightConnection} from '@api/types';

import type {ReceivedImage} from './firmwareReceiver';
import {createGattServer} from './gattServer';
import type {LightState} from './lightState';
import {createLinkModel} from './linkModel';
import {
  type LinkProfile,
  countReadRoundTrips,
  countWriteRoundTrips,
} from './linkProfiles';
import {MAX_ATTRIBUTE_BYTES, UUIDS} from './wire';

function assertPermitted(isPermitted: boolean, operation: string): void {
  if (!isPermitted) {
    throw new AppError('commandFailed', `ATT request refused: ${operation}`);
  }
}

/** Joins the phone to a light's GATT server through the link model. */
export function createSimulatedConnection(
  state: LightState,
  profile: LinkProfile,
  bootImage: (image: ReceivedImage) => void,
): LightConnection {
  const {mtu} = profile;
  const closedController = new AbortController();
  const closedSignal = closedController.signal;
  const listeners = new Map<string, (value: Uint8Array) => void>();
  const server = createGattServer(state, mtu, {
    onNotificationReady: () => link.scheduleEvent(),
    dropLink: closeConnection,
    bootImage,
  });
  const link = createLinkModel(profile, {
    takeNotification: server.takeNotification,
    deliverNotification: ({characteristicUuid, value}) =>
      listeners.get(characteristicUuid)?.(value),
    deliverWrite: ({value}) => server.writeFirmwareData(value),
  });

  function closeConnection(): void {
    listeners.clear();
    server.close();
    link.close();
    closedController.abort();
  }

  async function waitOnLink(operation: Promise<void>): Promise<void> {
    try {
      await rejectOnAbort(operation, closedSignal);
    } catch {
      throw new AppError('disconnected', `Link closed: serial=${state.serial}`);
    }
  }

  return {
    mtu,
    read: async uuid => {
      assertPermitted(uuid === UUIDS.command, `read uuid=${uuid}`);
      const value = server.readReply();
      await waitOnLink(
        link.sendRequest(countReadRoundTrips(mtu, value.length)),
      );
      return value;
    },
    write: async (uuid, value) => {
      assertPermitted(
        uuid === UUIDS.command && value.length <= MAX_ATTRIBUTE_BYTES,
        `write uuid=${uuid}, length=${value.length}`,
      );
      let ackDelayMs = 0;
      await waitOnLink(
        link.sendRequest(countWriteRoundTrips(mtu, value.length), () => {
          ackDelayMs = server.writeCommand(value);
        }),
      );
      if (ackDelayMs > 0) {
        await waitOnLink(waitForDelay(ackDelayMs, closedSignal));
      }
    },
    writeWithoutResponse: async (uuid, value) => {
      assertPermitted(uuid === UUIDS.firmwareData, `write uuid=${uuid}`);
      await waitOnLink(
        link.sendUnacknowledged({characteristicUuid: uuid, value}),
      );
    },
    monitor: (uuid, listener) => {
      void link.sendRequest(1, () => {
        listeners.set(uuid, listener);
        if (uuid === UUIDS.telemetry) {
          server.startTelemetry();
        }
      });
    },
    setPriority: async priority => link.setPriority(priority),
    onDisconnect: listener => watchAbort(closedSignal, listener),
    disconnect: async () => closeConnection(),
  };
}
