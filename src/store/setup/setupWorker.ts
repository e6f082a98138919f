import {assertNotAborted} from '@api/async/abort';
import {createSerialQueue} from '@api/async/serialQueue';
import {ignoreError} from '@api/errors';
import type {LightSession} from '@api/light/lightSession';
import {IDENTIFY} from '@api/protocol/deviceCommands';

import type {SliceContext} from '../types';
import {setUpLight} from './setUpLight';
import {createSetupRow} from './setupRun';

export interface SetupWorker {
  /** Waits for the light in progress, and goes before the queued ones. */
  blinkLight(lightId: string): Promise<void>;
  stop(): void;
}

/** Scans, and sets up each queued light in range, one connection at a time. */
export function startSetupWorker(context: SliceContext): SetupWorker {
  const {set, get, subscribe, services} = context;
  const controller = new AbortController();
  const {signal} = controller;
  const enqueueSession = createSerialQueue();
  let isSettingUp = false;

  function runSession(
    lightId: string,
    task: (session: LightSession) => Promise<void>,
  ): Promise<void> {
    return enqueueSession(async () => {
      assertNotAborted(signal);
      // Each subscription costs a round trip, and a run needs no notifications.
      const session = get().createSession(lightId, []);
      // One reconnect attempt only, because the other lights are waiting.
      session.watchState(state => {
        if (state.status === 'reconnecting' && state.attempt > 1) {
          session.close();
        }
      });
      try {
        await task(session);
      } finally {
        session.close();
        set({setupActivity: null});
      }
    });
  }

  function appendNewLights(): void {
    const {setupRuns, nearbyLights} = get();
    const listedIds = new Set(setupRuns.current?.rows.map(({id}) => id));
    const newRows = nearbyLights
      .filter(({id}) => !listedIds.has(id))
      .map(light => createSetupRow(light, 'available'));
    if (newRows.length > 0 && !setupRuns.current?.isReturnVisit) {
      set(state => {
        state.setupRuns.current?.rows.push(...newRows);
      });
    }
  }

  async function setUpNextLight(): Promise<void> {
    const run = get().setupRuns.current;
    const idsInRange = new Set(
      get()
        .nearbyLights.filter(({isInRange}) => isInRange)
        .map(({id}) => id),
    );
    const row = run?.rows.find(
      ({id, status}) => status === 'queued' && idsInRange.has(id),
    );
    const canConnect = get().radioStatus === 'ready' && !signal.aborted;
    if (!run || !row || isSettingUp || !canConnect) {
      return;
    }
    isSettingUp = true;
    // Rejects only after a pause; setUpLight records every other failure.
    await runSession(row.id, async session => {
      // The choice can be taken back while a blink holds the connection.
      if (get().setupRuns.current?.rows.includes(row)) {
        await setUpLight(context, session, run, signal);
      }
    }).catch(ignoreError);
    isSettingUp = false;
    await setUpNextLight();
  }

  function advanceRun(): void {
    appendNewLights();
    void setUpNextLight();
  }

  get().disconnectLight();
  const releaseKeepAwake = services.keepAwake.acquireLock();
  const stopScanning = get().watchNearbyLights();
  const unsubscribe = subscribe((state, previousState) => {
    if (
      state.nearbyLights !== previousState.nearbyLights ||
      state.radioStatus !== previousState.radioStatus ||
      state.setupRuns !== previousState.setupRuns
    ) {
      advanceRun();
    }
  });
  advanceRun();

  return {
    blinkLight: lightId =>
      runSession(lightId, async session => {
        set({setupActivity: {lightId, step: 'blinking'}});
        const {client} = await session.open();
        await client.sendCommand(IDENTIFY);
      }),
    stop: () => {
      controller.abort();
      unsubscribe();
      stopScanning();
      releaseKeepAwake();
      get().disconnectLight();
    },
  };
}
