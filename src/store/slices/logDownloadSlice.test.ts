import {randomLcg} from 'd3-random';
import fc from 'fast-check';

import {createRandomBytes} from '../../../dev/randomBytes';
import {LIGHT_ID, startConnectedApp} from '../../../test/helpers/TestApp';
import {areBytesEqual} from '../../../test/helpers/linkedLight';
import {runToCompletion} from '../../../test/helpers/virtualTime';

const rateArbitrary = fc.constantFrom(0, 0.02, 0.3);

const runArbitrary = fc.record({
  seed: fc.nat(),
  sizeBytes: fc.oneof(fc.constantFrom(0, 1, 180, 181), fc.nat(30_000)),
  faults: fc.record({
    logLossRate: rateArbitrary,
    logDuplicateRate: rateArbitrary,
    logSwapRate: rateArbitrary,
    logCorruptionRate: fc.constantFrom(0, 0, 0.01),
  }),
  interruption: fc.constantFrom('none', 'none', 'cancel', 'drop'),
  interruptionMs: fc.nat(2000),
});

const LARGEST_RUN = {
  seed: 1,
  sizeBytes: 4 * 1024 * 1024,
  faults: {logLossRate: 0.02, logDuplicateRate: 0.02, logSwapRate: 0.02},
  interruption: 'none',
  interruptionMs: 0,
};

describe('downloadLightLog', () => {
  it('ends with the exact bytes, or with an error and no file', async () => {
    const outcomes = new Set();
    await fc.assert(
      fc.asyncProperty(runArbitrary, async run => {
        const app = await startConnectedApp();
        const content = createRandomBytes(run.sizeBytes);
        Object.assign(app.light.state, {
          createLog: () => content,
          faults: {...run.faults},
          getRandom: randomLcg(run.seed),
        });
        const interruptions = {
          none: () => {},
          cancel: app.state.cancelTransfer,
          drop: () => app.light.dropLink(),
        };
        setTimeout(interruptions[run.interruption], run.interruptionMs);

        await runToCompletion(app.state.downloadLightLog(LIGHT_ID));

        const [log] = Object.values(app.state.logs);
        const outcome =
          app.state.logDownload?.errorCode ??
          (log ? 'saved' : run.interruption);
        outcomes.add(outcome);
        expect(
          [...app.phone.files.values()].map(file =>
            areBytesEqual(file, content),
          ),
        ).toEqual(outcome === 'saved' ? [true] : []);
        expect(app.phone.keepAwakeLockCount).toBe(0);
      }),
      {numRuns: 200, examples: [[LARGEST_RUN]]},
    );

    outcomes.delete('transferStalled');
    expect(outcomes).toEqual(
      new Set(['saved', 'cancel', 'disconnected', 'logCrcMismatch']),
    );
  });
});
