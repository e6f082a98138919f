import {decode, encode} from 'base64-arraybuffer';
import {
  type BleManager,
  ConnectionPriority,
  type Device,
  State,
  type Subscription,
} from 'react-native-ble-plx';

import {rejectOnAbort, watchAbort} from '../../async/abort';
import {AppError, ignoreError} from '../../errors';
import {SERVICE_UUID} from '../../protocol/gatt';
import type {LightConnection} from '../../types';
import {isLinkLossError, wrapBleError} from './bleErrors';

const PRIORITIES = {
  high: ConnectionPriority.High,
  balanced: ConnectionPriority.Balanced,
};

export function decodeBase64(base64: string): Uint8Array {
  return new Uint8Array(decode(base64));
}

function encodeBase64(value: Uint8Array): string {
  // slice() copies, because `value` may be a view into a larger buffer.
  return encode(value.slice().buffer);
}

/** Wraps a connected device. `releaseDevice` cancels the native connection. */
export function createDeviceConnection(
  manager: BleManager,
  device: Device,
  releaseDevice: () => Promise<void>,
): LightConnection {
  const closedController = new AbortController();
  const closedSignal = closedController.signal;
  let release: Promise<void> | null = null;

  // These events and the monitor errors arrive in any order, and PoweredOff can
  // arrive without a disconnect event.
  const subscriptions: Subscription[] = [
    device.onDisconnected(() => void closeConnection()),
    manager.onStateChange(state => {
      if (state !== State.PoweredOn) {
        void closeConnection();
      }
    }),
  ];

  function closeConnection(): Promise<void> {
    if (!release) {
      release = releaseDevice();
      subscriptions.forEach(subscription => subscription.remove());
      closedController.abort();
    }
    return release;
  }

  async function runOperation<T>(operation: () => Promise<T>): Promise<T> {
    // ble-plx addresses a device by id, which may belong to a newer link by now.
    if (closedSignal.aborted) {
      throw new AppError('disconnected', `Link closed: deviceId=${device.id}`);
    }
    try {
      return await rejectOnAbort(operation(), closedSignal);
    } catch (error) {
      const isLinkLost = closedSignal.aborted || isLinkLossError(error);
      throw wrapBleError(isLinkLost ? 'disconnected' : 'commandFailed', error);
    }
  }

  return {
    mtu: device.mtu,
    read: async uuid => {
      const {value} = await runOperation(() =>
        device.readCharacteristicForService(SERVICE_UUID, uuid),
      );
      return decodeBase64(value ?? '');
    },
    write: async (uuid, value) => {
      await runOperation(() =>
        device.writeCharacteristicWithResponseForService(
          SERVICE_UUID,
          uuid,
          encodeBase64(value),
        ),
      );
    },
    writeWithoutResponse: async (uuid, value) => {
      await runOperation(() =>
        device.writeCharacteristicWithoutResponseForService(
          SERVICE_UUID,
          uuid,
          encodeBase64(value),
        ),
      );
    },
    monitor: (uuid, listener) => {
      const subscription = device.monitorCharacteristicForService(
        SERVICE_UUID,
        uuid,
        (error, characteristic) => {
          // The listener can still fire after remove().
          if (closedSignal.aborted) {
            return;
          }
          if (isLinkLossError(error)) {
            void closeConnection();
          } else if (characteristic?.value) {
            listener(decodeBase64(characteristic.value));
          }
        },
      );
      subscriptions.push(subscription);
    },
    setPriority: async priority => {
      await runOperation(() =>
        device.requestConnectionPriority(PRIORITIES[priority]),
      ).catch(ignoreError);
    },
    onDisconnect: listener => watchAbort(closedSignal, listener),
    disconnect: closeConnection,
  };
}
