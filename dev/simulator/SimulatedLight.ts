import type {Advertisement, LightConnection} from '@api/types';

import type {ReceivedImage} from './firmwareReceiver';
import {
  type LightOptions,
  type LightState,
  createLightState,
} from './lightState';
import type {LinkProfile} from './linkProfiles';
import {createSimulatedConnection} from './simulatedConnection';
import {buildManufacturerData} from './wire';
import {createFactorySettings} from './wireSettings';

/** Leaves the phone time to read the reply to `commitUpdate`. */
const RESET_DELAY_MS = 300;
const REBOOT_DURATION_MS = 3000;

export class SimulatedLight {
  readonly id: string;
  readonly state: LightState;
  private connection: LightConnection | null = null;
  private bootedAt = 0;

  constructor(options: LightOptions) {
    this.id = `${options.model}-${options.serial}`;
    this.state = createLightState(options);
  }

  get isConnected(): boolean {
    return this.connection !== null;
  }

  get isAdvertising(): boolean {
    return (
      this.state.isInRange && !this.isConnected && Date.now() >= this.bootedAt
    );
  }

  createAdvertisement(): Advertisement {
    const {model, serial, peripheralId, rssi} = this.state;
    const manufacturerData = buildManufacturerData(
      Number(model.slice(1)),
      Number(serial),
    );
    return {peripheralId, manufacturerData, rssi};
  }

  acceptConnection(profile: LinkProfile): LightConnection {
    const connection = createSimulatedConnection(this.state, profile, image =>
      this.bootImage(image),
    );
    this.connection = connection;
    connection.onDisconnect(() => {
      this.connection = null;
    });
    return connection;
  }

  dropLink(): void {
    void this.connection?.disconnect();
  }

  setInRange(isInRange: boolean): void {
    this.state.isInRange = isInRange;
    if (!isInRange) {
      this.dropLink();
    }
  }

  private bootImage({version, content}: ReceivedImage): void {
    const {state} = this;
    const {faults} = state;
    if (!faults.bootsOldImage) {
      state.version = version;
      state.image = content;
    }
    if (faults.resetsSettingsOnUpdate) {
      state.settings = createFactorySettings(state.model);
    }
    this.bootedAt =
      Date.now() + (faults.rebootDurationMs ?? REBOOT_DURATION_MS);
    setTimeout(
      () => this.dropLink(),
      faults.swallowsCommitReply ? 0 : RESET_DELAY_MS,
    );
  }
}
