import type {SimulatedRadio} from './simulator/SimulatedRadio';

/** The world around the app, which scenarios and the panel change. */
export interface Simulation {
  radio: SimulatedRadio;
  isOnline: boolean;
}
