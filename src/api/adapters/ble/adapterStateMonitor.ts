import {type BleManager, State} from 'react-native-ble-plx';

import {createEmitter} from '../../async/emitter';
import {createSerialQueue} from '../../async/serialQueue';
import {ignoreError} from '../../errors';
import type {AdapterState, LightTransport} from '../../types';
import {
  hasAndroidPermissions,
  requestAndroidPermissions,
} from './androidPermissions';

const ADAPTER_STATES: Record<State, AdapterState> = {
  [State.Unknown]: 'pending',
  [State.Resetting]: 'pending',
  [State.Unsupported]: 'bluetoothUnsupported',
  [State.Unauthorized]: 'permissionDenied',
  [State.PoweredOff]: 'bluetoothOff',
  [State.PoweredOn]: 'ready',
};

type AdapterStateMonitor = Pick<
  LightTransport,
  'watchAdapterState' | 'requestPermission' | 'checkPermission'
>;

/** Combines ble-plx's state with Android's permissions, which it never reports. */
export function createAdapterStateMonitor(
  getManager: () => BleManager,
): AdapterStateMonitor {
  const permissionEmitter = createEmitter<void>();
  // Android pauses the app while its prompt is open. The queue keeps the check
  // that this triggers from reporting a denial before the user has answered.
  const enqueuePermissionTask = createSerialQueue();
  let permission: 'pending' | 'granted' | 'permissionDenied' = 'pending';

  async function updatePermission(task: () => Promise<boolean>): Promise<void> {
    // The request rejects when no activity is attached to show the prompt.
    const isGranted = await enqueuePermissionTask(task).catch(() => false);
    permission = isGranted ? 'granted' : 'permissionDenied';
    permissionEmitter.emit();
  }

  function combineStates(nativeState: State): AdapterState {
    return permission === 'granted' || nativeState === State.Unsupported
      ? ADAPTER_STATES[nativeState]
      : permission;
  }

  return {
    watchAdapterState: listener => {
      let nativeState: State | null = null;
      let isWatching = true;
      const reportState = (): void => {
        if (isWatching) {
          listener(combineStates(nativeState ?? State.Unknown));
        }
      };
      const stopWatchingPermission = permissionEmitter.subscribe(reportState);
      // `emitCurrentState` can leave an unhandled rejection, hence state().
      const subscription = getManager().onStateChange(state => {
        nativeState = state;
        reportState();
      });
      getManager()
        .state()
        .then(initialState => {
          // A change event that arrived first is newer than this result.
          nativeState ??= initialState;
          reportState();
        }, ignoreError);
      return () => {
        isWatching = false;
        stopWatchingPermission();
        subscription.remove();
      };
    },
    requestPermission: () => updatePermission(requestAndroidPermissions),
    checkPermission: () => updatePermission(hasAndroidPermissions),
  };
}
