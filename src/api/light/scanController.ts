import {createEmitter} from '../async/emitter';
import {hasErrorCode} from '../errors';
import type {
  AdapterState,
  Advertisement,
  AppLifecycle,
  LightTransport,
  Unsubscribe,
} from '../types';
import {SCAN_START_WINDOW_MS, createScanStartBudget} from './scanStartBudget';

/** Android downgrades a long scan; the earliest versions do so after 5 minutes. */
const SCAN_RENEWAL_INTERVAL_MS = 4 * 60_000;

type ScanFailure = 'locationOff' | 'scanFailed';

export type RadioStatus = AdapterState | ScanFailure;

/** A status in which no scan can run until the user acts. */
export type RadioProblem = Exclude<RadioStatus, 'pending' | 'ready'>;

export function isRadioProblem(status: RadioStatus): status is RadioProblem {
  return status !== 'pending' && status !== 'ready';
}

/** Runs one shared scan while it is requested, allowed and in the foreground. */
export interface ScanController {
  /** Requests the permission and starts following the adapter state. */
  activate(): void;
  requestScan(): Unsubscribe;
  /** Checks the permission again and retries a failed scan. */
  retryScan(): void;
  getStatus(): RadioStatus;
  /** Returns 0 while no scan is running. */
  getScanDurationMs(): number;
  watchStatus(listener: (status: RadioStatus) => void): Unsubscribe;
  watchAdvertisements(listener: (value: Advertisement) => void): Unsubscribe;
}

export function createScanController(
  transport: LightTransport,
  appLifecycle: AppLifecycle,
): ScanController {
  const budget = createScanStartBudget();
  const statusEmitter = createEmitter<RadioStatus>();
  const advertisementEmitter = createEmitter<Advertisement>();
  const requests = new Set<symbol>();
  let adapterState: AdapterState = 'pending';
  let scanFailure: ScanFailure | null = null;
  let isForeground = true;
  let runningScan: {stop: Unsubscribe; startedAt: number} | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getStatus(): RadioStatus {
    return adapterState === 'ready' ? (scanFailure ?? 'ready') : adapterState;
  }

  function updateStatus(
    state: AdapterState,
    failure: ScanFailure | null,
  ): void {
    adapterState = state;
    scanFailure = failure;
    reconcileScan();
    statusEmitter.emit(getStatus());
  }

  function startScan(): void {
    budget.recordStart();
    const stop = transport.startScan({
      onAdvertisement: advertisementEmitter.emit,
      onError: error =>
        updateStatus(
          adapterState,
          hasErrorCode(error, 'locationOff') ? 'locationOff' : 'scanFailed',
        ),
    });
    runningScan = {stop, startedAt: Date.now()};
  }

  function stopScan(): void {
    runningScan?.stop();
    runningScan = null;
  }

  function renewScan(): void {
    stopScan();
    reconcileScan();
  }

  function retryScan(): void {
    void transport.checkPermission();
    updateStatus(adapterState, null);
  }

  function reconcileScan(): void {
    clearTimeout(timer);
    const isRequested = requests.size > 0;
    const isRunning = runningScan !== null;
    const startDelayMs = budget.getStartDelayMs();

    if (getStatus() !== 'ready' || !isForeground) {
      stopScan();
      if (scanFailure && isRequested && isForeground) {
        timer = setTimeout(retryScan, SCAN_START_WINDOW_MS);
      }
    } else if (isRequested !== isRunning && startDelayMs > 0) {
      // A stop is deferred like a start: the scan could not be started again.
      timer = setTimeout(reconcileScan, startDelayMs);
    } else if (isRequested) {
      if (!isRunning) {
        startScan();
      }
      timer = setTimeout(renewScan, SCAN_RENEWAL_INTERVAL_MS);
    } else {
      stopScan();
    }
  }

  return {
    activate: () => {
      transport.watchAdapterState(state => {
        if (state !== adapterState) {
          updateStatus(state, null);
        }
      });
      appLifecycle.watchForeground(value => {
        isForeground = value;
        retryScan();
      });
      void transport.requestPermission();
    },
    requestScan: () => {
      const request = Symbol('scanRequest');
      requests.add(request);
      reconcileScan();
      return () => {
        requests.delete(request);
        reconcileScan();
      };
    },
    retryScan,
    getStatus,
    getScanDurationMs: () =>
      runningScan ? Date.now() - runningScan.startedAt : 0,
    watchStatus: statusEmitter.subscribe,
    watchAdvertisements: advertisementEmitter.subscribe,
  };
}
