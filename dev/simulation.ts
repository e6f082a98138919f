import type {SimulatedRadio} from './simulator/SimulatedRadio';

export type UpdateServerFault = 'error' | 'hang' | 'corrupt';

/** The world around the app, which scenarios and the panel change. */
export interface Simulation {
  radio: SimulatedRadio;
  isOnline: boolean;
  updateServerFault: UpdateServerFault | null;
}
