import type {LightIdentity} from '@domain/light';

import {
  type SetupRow,
  type SetupRun,
  createSetupRow,
  reserveNameIndex,
} from '../setup/setupRun';
import {type SetupWorker, startSetupWorker} from '../setup/setupWorker';
import type {SliceContext} from '../types';

interface SetupChoices extends Pick<
  SetupRun,
  'template' | 'site' | 'namePattern'
> {
  /** The lights of a return visit. Without them, lights are chosen one by one. */
  chosenLights?: LightIdentity[];
}

type SetupStep = 'connecting' | 'reading' | 'writing' | 'blinking';

export interface SetupSlice {
  /** Not stored, so a run comes back paused after a restart. */
  isSetupRunning: boolean;
  setupActivity: {lightId: string; step: SetupStep} | null;
  startSetupRun(choices: SetupChoices): void;
  /** Disconnects the connected light. */
  resumeSetupRun(): void;
  pauseSetupRun(): void;
  /** Ends the run and keeps it for its summary. */
  finishSetupRun(): void;
  closeSetupRun(): void;
  /** Chooses a light, or retries a failed one. */
  queueSetupLight(lightId: string): void;
  /** Takes back a choice, unless the light's setup has begun. */
  unqueueSetupLight(lightId: string): void;
  blinkSetupLight(lightId: string): Promise<void>;
}

export function createSetupSlice(context: SliceContext): SetupSlice {
  const {set, get} = context;
  let worker: SetupWorker | null = null;

  function updateRow(
    lightId: string,
    update: (row: SetupRow, run: SetupRun) => void,
  ): void {
    set(({setupRuns: {current: run}}) => {
      const row = run?.rows.find(({id}) => id === lightId);
      if (run && row) {
        update(row, run);
      }
    });
  }

  return {
    isSetupRunning: false,
    setupActivity: null,
    startSetupRun: ({chosenLights, ...choices}) => {
      get().pauseSetupRun();
      const run: SetupRun = {
        ...choices,
        nextNameIndex: 0,
        isReturnVisit: chosenLights !== undefined,
        isFinished: false,
        rows: chosenLights?.map(light => createSetupRow(light, 'queued')) ?? [],
      };
      set({setupRuns: {current: run}});
      get().resumeSetupRun();
    },
    resumeSetupRun: () => {
      const run = get().setupRuns.current;
      if (run && !run.isFinished && !worker) {
        worker = startSetupWorker(context);
        set({isSetupRunning: true});
      }
    },
    pauseSetupRun: () => {
      worker?.stop();
      worker = null;
      set({isSetupRunning: false});
    },
    finishSetupRun: () => {
      get().pauseSetupRun();
      set(({setupRuns}) => {
        if (setupRuns.current) {
          setupRuns.current.isFinished = true;
        }
      });
    },
    closeSetupRun: () => {
      get().pauseSetupRun();
      set({setupRuns: {}});
    },
    queueSetupLight: lightId =>
      updateRow(lightId, (row, run) => {
        row.status = 'queued';
        row.errorCode = null;
        reserveNameIndex(run, row, get().savedLights);
      }),
    unqueueSetupLight: lightId =>
      updateRow(lightId, (row, run) => {
        if (
          row.status !== 'queued' ||
          get().setupActivity?.lightId === lightId
        ) {
          return;
        }
        row.status = 'available';
        if (row.nameIndex === run.nextNameIndex - 1) {
          run.nextNameIndex -= 1;
          row.nameIndex = null;
        }
      }),
    blinkSetupLight: async lightId => worker?.blinkLight(lightId),
  };
}
