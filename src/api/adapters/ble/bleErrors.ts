import {BleError, BleErrorCode} from 'react-native-ble-plx';

import {AppError, type ErrorCode} from '../../errors';

export function hasBleErrorCode(
  error: unknown,
  ...errorCodes: BleErrorCode[]
): boolean {
  return error instanceof BleError && errorCodes.includes(error.errorCode);
}

export function isLinkLossError(error: unknown): boolean {
  return hasBleErrorCode(
    error,
    BleErrorCode.DeviceDisconnected,
    BleErrorCode.DeviceNotConnected,
    BleErrorCode.BluetoothPoweredOff,
    BleErrorCode.BluetoothResetting,
    // Pending operations are cancelled when their link is torn down.
    BleErrorCode.OperationCancelled,
  );
}

export function wrapBleError(code: ErrorCode, cause: unknown): AppError {
  const details =
    cause instanceof BleError
      ? `errorCode=${cause.errorCode}, reason=${cause.reason}`
      : String(cause);
  return new AppError(code, `Bluetooth operation failed: ${details}`, {cause});
}
