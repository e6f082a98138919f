import {
  BleErrorCode,
  BleManager,
  type Device,
  ScanMode,
} from 'react-native-ble-plx';

import {ignoreError} from '../../errors';
import {SERVICE_UUID} from '../../protocol/gatt';
import type {LightTransport, ScanListener, Unsubscribe} from '../../types';
import {createAdapterStateMonitor} from './adapterStateMonitor';
import {createBleConnector} from './bleConnector';
import {hasBleErrorCode, wrapBleError} from './bleErrors';
import {decodeBase64} from './deviceConnection';

/** Core Bluetooth reports this value when the RSSI is not available. */
const UNAVAILABLE_RSSI = 127;

function startScan(manager: BleManager, listener: ScanListener): Unsubscribe {
  function reportError(error: unknown): void {
    const isLocationOff = hasBleErrorCode(
      error,
      BleErrorCode.LocationServicesDisabled,
    );
    listener.onError(
      wrapBleError(isLocationOff ? 'locationOff' : 'scanFailed', error),
    );
  }

  function reportDevice({id, manufacturerData, rssi}: Device): void {
    if (manufacturerData && rssi !== null && rssi !== UNAVAILABLE_RSSI) {
      listener.onAdvertisement({
        peripheralId: id,
        manufacturerData: decodeBase64(manufacturerData),
        rssi,
      });
    }
  }

  function stopScan(): void {
    manager.stopDeviceScan().catch(ignoreError);
  }

  // A second start would leak the first scan and its listener.
  stopScan();
  manager
    .startDeviceScan(
      [SERVICE_UUID],
      {allowDuplicates: true, scanMode: ScanMode.LowLatency},
      (error, device) => {
        if (error) {
          reportError(error);
        } else if (device) {
          reportDevice(device);
        }
      },
    )
    .catch(reportError);
  return stopScan;
}

export function createBleTransport(): LightTransport {
  // iOS shows its permission prompt when the manager is created, so it is
  // created on first use and then kept for the life of the process.
  let manager: BleManager | null = null;
  const getManager = (): BleManager => (manager ??= new BleManager());

  return {
    ...createAdapterStateMonitor(getManager),
    startScan: listener => startScan(getManager(), listener),
    connect: createBleConnector(getManager),
  };
}
