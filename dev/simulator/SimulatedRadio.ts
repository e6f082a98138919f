import {waitForDelay, watchAbort} from '@api/async/abort';
import {createEmitter} from '@api/async/emitter';
import {AppError} from '@api/errors';
import type {
  AdapterState,
  Advertisement,
  ConnectOptions,
  LightConnection,
  LightTransport,
  ScanListener,
  Unsubscribe,
} from '@api/types';

import type {SimulatedLight} from './SimulatedLight';
import {LINK_PROFILES, type LinkProfile} from './linkProfiles';

const ADVERTISING_INTERVAL_MS = 100;
const CONNECT_DELAY_MS = 600;
const MAX_SCAN_STARTS = 5;
const SCAN_START_WINDOW_MS = 30_000;

/** A phone's radio among simulated lights. It has Android's scan-start limit. */
export class SimulatedRadio implements LightTransport {
  readonly lights: SimulatedLight[];
  /** Devices that advertise the service UUID and are not supported lights. */
  foreignAdvertisements: Advertisement[] = [];
  linkProfile: LinkProfile = LINK_PROFILES.ios;
  adapterState: AdapterState = 'ready';
  isLocationOn = true;
  readonly scanStartTimes: number[] = [];
  private readonly stateEmitter = createEmitter<AdapterState>();
  private scanTimer: ReturnType<typeof setInterval> | undefined;

  constructor(lights: SimulatedLight[]) {
    this.lights = lights;
  }

  get isScanning(): boolean {
    return this.scanTimer !== undefined;
  }

  get connectionCount(): number {
    return this.lights.filter(light => light.isConnected).length;
  }

  setAdapterState(adapterState: AdapterState): void {
    this.adapterState = adapterState;
    this.stateEmitter.emit(adapterState);
    if (adapterState !== 'ready') {
      this.lights.forEach(light => light.dropLink());
    }
  }

  watchAdapterState(listener: (state: AdapterState) => void): Unsubscribe {
    void this.checkPermission();
    return this.stateEmitter.subscribe(listener);
  }

  requestPermission(): Promise<void> {
    return this.checkPermission();
  }

  checkPermission(): Promise<void> {
    return Promise.resolve().then(() =>
      this.stateEmitter.emit(this.adapterState),
    );
  }

  startScan(listener: ScanListener): Unsubscribe {
    this.stopScan();
    const error = this.findScanError();
    if (!error) {
      this.scanStartTimes.push(Date.now());
    }
    this.scanTimer = setInterval(() => {
      if (error) {
        this.stopScan();
        listener.onError(error);
      } else if (this.adapterState === 'ready') {
        this.listAdvertisements().forEach(advertisement =>
          listener.onAdvertisement(advertisement),
        );
      }
    }, ADVERTISING_INTERVAL_MS);
    return () => this.stopScan();
  }

  /** Like iOS, waits without a timeout for the light to become connectable. */
  async connect(
    peripheralId: string,
    {signal}: ConnectOptions,
  ): Promise<LightConnection> {
    const light = this.lights.find(
      ({state}) => state.peripheralId === peripheralId,
    );
    const delayMs = light?.state.faults.connectDelayMs ?? CONNECT_DELAY_MS;
    await waitForDelay(delayMs, signal);
    while (!light?.isAdvertising) {
      await waitForDelay(ADVERTISING_INTERVAL_MS, signal);
    }
    if (this.adapterState !== 'ready') {
      throw new AppError(
        'connectFailed',
        `Adapter not ready: adapterState=${this.adapterState}`,
      );
    }
    const connection = light.acceptConnection(this.linkProfile);
    watchAbort(signal, () => void connection.disconnect());
    return connection;
  }

  private stopScan(): void {
    clearInterval(this.scanTimer);
    this.scanTimer = undefined;
  }

  private listAdvertisements(): Advertisement[] {
    return this.lights
      .filter(light => light.isAdvertising)
      .map(light => light.createAdvertisement())
      .concat(this.foreignAdvertisements);
  }

  private findScanError(): AppError | null {
    if (!this.isLocationOn) {
      return new AppError('locationOff', 'Location services are disabled');
    }
    const startCount = this.scanStartTimes.filter(
      startTime => Date.now() - startTime < SCAN_START_WINDOW_MS,
    ).length;
    return startCount >= MAX_SCAN_STARTS
      ? new AppError('scanFailed', `Scan throttled: startCount=${startCount}`)
      : null;
  }
}
