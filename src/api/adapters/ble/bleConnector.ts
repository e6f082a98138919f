import {BleErrorCode, type BleManager, type Device} from 'react-native-ble-plx';

import {
  assertNotAborted,
  rejectOnAbort,
  waitForDelay,
  watchAbort,
} from '../../async/abort';
import {runWithDeadline} from '../../async/deadline';
import {createSerialQueue} from '../../async/serialQueue';
import {ignoreError} from '../../errors';
import {CONNECT_TIMEOUT_MS} from '../../light/openLink';
import {MAX_MTU} from '../../protocol/gatt';
import type {
  ConnectOptions,
  LightConnection,
  LightTransport,
} from '../../types';
import {hasBleErrorCode, wrapBleError} from './bleErrors';
import {createDeviceConnection} from './deviceConnection';

const TRANSIENT_RETRY_DELAY_MS = 300;
const CANCEL_TIMEOUT_MS = 2000;

function isTransientConnectError(error: unknown): boolean {
  return hasBleErrorCode(
    error,
    // Android reports GATT status 133 as DeviceDisconnected.
    BleErrorCode.DeviceDisconnected,
    BleErrorCode.DeviceAlreadyConnected,
    BleErrorCode.DeviceConnectionFailed,
  );
}

export function createBleConnector(
  getManager: () => BleManager,
): LightTransport['connect'] {
  // Connects and cancels share one queue, so a connect starts only after the
  // previous link has been released.
  const enqueueTask = createSerialQueue();

  /** Never rejects: ble-plx rejects the cancel of a link that is already down. */
  async function cancelConnection(peripheralId: string): Promise<void> {
    await runWithDeadline(
      {
        operation: 'cancelDeviceConnection',
        timeoutMs: CANCEL_TIMEOUT_MS,
        timeoutCode: 'commandTimeout',
      },
      () => getManager().cancelDeviceConnection(peripheralId),
    ).catch(ignoreError);
  }

  async function connectDevice(
    peripheralId: string,
    {signal, refreshGatt}: ConnectOptions,
  ): Promise<Device> {
    assertNotAborted(signal);
    const stopWatching = watchAbort(
      signal,
      () => void cancelConnection(peripheralId),
    );
    // Awaited even after an abort: the cancel can overtake the native connect,
    // which then has to be cancelled again. `timeout` bounds that wait.
    const device = await getManager()
      .connectToDevice(peripheralId, {
        timeout: CONNECT_TIMEOUT_MS,
        ...(refreshGatt && {refreshGatt: 'OnConnected'}),
      })
      .finally(stopWatching);
    await rejectOnAbort(device.discoverAllServicesAndCharacteristics(), signal);
    // The connect option `requestMTU` would fail the connect on an MTU error.
    const negotiation = device.requestMTU(MAX_MTU).catch(() => device);
    return rejectOnAbort(negotiation, signal);
  }

  async function openConnection(
    peripheralId: string,
    options: ConnectOptions,
  ): Promise<LightConnection> {
    try {
      const device = await connectDevice(peripheralId, options);
      assertNotAborted(options.signal);
      const connection = createDeviceConnection(getManager(), device, () =>
        enqueueTask(() => cancelConnection(peripheralId)),
      );
      watchAbort(options.signal, () => void connection.disconnect());
      return connection;
    } catch (error) {
      await cancelConnection(peripheralId);
      if (!isTransientConnectError(error)) {
        throw wrapBleError('connectFailed', error);
      }
      await waitForDelay(TRANSIENT_RETRY_DELAY_MS, options.signal);
      return openConnection(peripheralId, options);
    }
  }

  return (peripheralId, options) =>
    rejectOnAbort(
      enqueueTask(() => openConnection(peripheralId, options)),
      options.signal,
    );
}
