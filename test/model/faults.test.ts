import fc from 'fast-check';

import {AppModel} from './AppModel';
import {runStep, stepArbitrary} from './actions';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 150);
const TIMEOUT_MS_PER_SEQUENCE = 1000;

// Node ends the test process on an unhandled rejection, which fails this test.
it(
  'keeps its invariants under random actions and faults',
  async () => {
    const outcomes = new Set();

    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, {maxLength: 40, size: 'max'}),
        async steps => {
          const model = new AppModel();
          await model.start();
          for (const step of steps) {
            await runStep(model, step);
            model.checkInvariants();
          }
          await model.checkNothingIsStuck();
          model.checkInvariants();
          await model.checkDisconnectReleasesEverything();
          model.outcomes.forEach(outcome => outcomes.add(outcome));
        },
      ),
      {numRuns: SEQUENCE_COUNT, includeErrorInReport: true},
    );

    expect([...outcomes]).toEqual(
      expect.arrayContaining([
        'settingsApplied',
        'log:sent',
        'log:failed',
        'updateDone',
        'lightSetUp',
      ]),
    );
  },
  SEQUENCE_COUNT * TIMEOUT_MS_PER_SEQUENCE,
);
