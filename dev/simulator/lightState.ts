import {randomLcg} from 'd3-random';

import type {LightFaults} from './faults';
import {type LogOptions, generateLog} from './logGenerator';
import {
  type SimulatedModel,
  type WireSettings,
  createFactorySettings,
} from './wireSettings';

/** Everything that outlives a connection. Tests and the panel change it freely. */
export interface LightState {
  model: SimulatedModel;
  serial: string;
  peripheralId: string;
  version: string;
  /** The installed image; null for the one from the factory. */
  image: Uint8Array | null;
  battV: number;
  lux: number;
  rssi: number;
  isInRange: boolean;
  settings: WireSettings;
  /** The light's epoch time minus the phone's. */
  clockOffsetSec: number;
  utcOffsetMin: number;
  createLog: () => Uint8Array;
  faults: LightFaults;
  /** Seeded, so that a run with faults can be repeated. */
  getRandom: () => number;
  /** The `cmd` of each request received, in order. */
  receivedCommands: string[];
  receivedChunkCount: number;
}

export type LightOptions = Pick<LightState, 'model' | 'serial'> &
  Partial<LightState>;

export function createLogSource(options: LogOptions): () => Uint8Array {
  return () => new TextEncoder().encode(generateLog(options));
}

export function createLightState(options: LightOptions): LightState {
  return {
    peripheralId: `peripheral-${options.serial}`,
    version: '2.3.0',
    image: null,
    battV: 12.6,
    lux: 14,
    rssi: -60,
    isInRange: true,
    settings: createFactorySettings(options.model),
    clockOffsetSec: 0,
    utcOffsetMin: 0 - new Date().getTimezoneOffset(),
    createLog: createLogSource({seed: Number(options.serial)}),
    faults: {},
    getRandom: randomLcg(Number(options.serial)),
    receivedCommands: [],
    receivedChunkCount: 0,
    ...options,
  };
}

export function isFaultDrawn(state: LightState, rate = 0): boolean {
  return rate > 0 && state.getRandom() < rate;
}
