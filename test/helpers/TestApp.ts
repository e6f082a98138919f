import {startAppRuntime} from '@store';
import type {AppRuntime} from '@store/types';

import {FakePhone} from '../../dev/fakes/FakePhone';
import {createSimulation} from '../../dev/scenarios';
import {buildLight, encodeText} from './builders';
import {createKillableServices} from './killableServices';
import {advanceTime, runToCompletion, waitUntil} from './virtualTime';

/** The first light of the default scenario. */
export const LIGHT_ID = 'M3-24100417';

/** The real stores and light client, on the simulator and a fake phone. */
export class TestApp {
  phone = new FakePhone();
  /** Replaces services from the next start on. */
  serviceOverrides = {};
  simulation;
  process;
  runtime: AppRuntime;

  constructor(scenario?: string) {
    jest.clearAllTimers();
    this.simulation = createSimulation(scenario);
  }

  get radio() {
    return this.simulation.radio;
  }

  get light() {
    return this.radio.lights[0];
  }

  get state() {
    return this.runtime.store.getState();
  }

  async start() {
    const {keyValueStorage, fileStorage, logMailer} = this.phone.services;
    this.process = createKillableServices({
      keyValueStorage,
      fileStorage,
      logMailer,
    });
    this.runtime = startAppRuntime({
      ...this.phone.services,
      ...this.process.services,
      lightTransport: this.radio,
      ...this.serviceOverrides,
    });
    await advanceTime(0);
    return this;
  }

  /** Ends the process without letting it finish any work, and starts a new one. */
  async restart() {
    this.process.kill();
    this.state.pauseSetupRun();
    this.state.disconnectLight();
    await advanceTime(0);
    this.phone.keepAwakeLockCount = 0;
    return this.start();
  }

  /** Saves logs one second apart, and returns all logs, oldest first. */
  async saveLogs(logCount: number, text = 'log') {
    for (let index = 0; index < logCount; index += 1) {
      await this.state.saveLog(buildLight(), encodeText(text));
      await advanceTime(1000);
    }
    return Object.values(this.state.logs);
  }

  /** Connects, and waits for the first read of the settings. */
  async connect(lightId = LIGHT_ID) {
    await runToCompletion(this.state.connectLight(lightId));
    await waitUntil(() => this.runtime.queryClient.isFetching() === 0);
  }
}

export function startApp(scenario?: string) {
  return new TestApp(scenario).start();
}

export async function startConnectedApp(scenario?: string) {
  const app = await startApp(scenario);
  await app.connect();
  return app;
}
