import {randomLcg} from 'd3-random';
import fc from 'fast-check';

import {areBytesEqual} from '../../../test/helpers/linkedLight';
import {prepareUpdate} from '../../../test/helpers/updateFixture';
import {
  advanceTime,
  runToCompletion,
  waitUntil,
} from '../../../test/helpers/virtualTime';

describe('a failed update', () => {
  it.each([
    ['the battery read', 'invalidReply', {replyOverrides: {info: '{'}}],
    [
      'the start',
      'commandRefused',
      {replyOverrides: {startUpdate: '{"ok":false,"err":"state"}'}},
    ],
    ['the flash erase', 'commandTimeout', {eraseDelayMs: 60_000}],
    ['the transfer', 'transferStalled', {chunkLossRate: 1}],
    ['the link', 'disconnected', {transferDropFraction: 0.5}],
    ['the commit', 'imageCrcMismatch', {chunkCorruptionRate: 0.2}],
    ['the boot', 'updateNotApplied', {bootsOldImage: true}],
  ])('reports a failure of %s as %s', async (_step, error, faults) => {
    const {app, runInstall} = await prepareUpdate(faults);

    expect(await runInstall()).toMatchObject({state: 'failed', error});

    expect(app.light.state.version).toBe('2.3.0');
  });

  it('releases keep-awake when Bluetooth is switched off at 20%', async () => {
    const {app, getJob, startInstall} = await prepareUpdate();
    const install = startInstall();
    await waitUntil(() => app.state.updateProgress?.completedBytes >= 4000);
    expect(app.phone.keepAwakeLockCount).toBe(1);

    app.radio.setAdapterState('bluetoothOff');
    await runToCompletion(install);

    expect(getJob().state).toBe('failed');
    expect(app.phone.keepAwakeLockCount).toBe(0);
  });

  it('sends abortUpdate after a cancel', async () => {
    const {app, startInstall} = await prepareUpdate();
    startInstall();
    await waitUntil(() => app.light.state.receivedChunkCount > 10);

    app.state.cancelTransfer();
    await advanceTime(1000);

    expect(app.light.state.receivedCommands.at(-1)).toBe('abortUpdate');
  });

  it('can be restarted on the same link after a refused commit', async () => {
    const {app, runInstall} = await prepareUpdate({chunkCorruptionRate: 0.2});
    await runInstall();
    app.light.state.faults = {};

    expect((await runInstall()).state).toBe('done');
  });

  it('is corrected by the next connection after a reboot above 60 s', async () => {
    const {app, getJob, runInstall} = await prepareUpdate({
      rebootDurationMs: 65_000,
    });
    expect((await runInstall()).error).toBe('updateNotConfirmed');

    await advanceTime(30_000);
    await app.connect();

    expect(getJob()).toMatchObject({state: 'done', error: null});
  });

  it.each([
    ['transferring', 'updateInterrupted'],
    ['rebooting', 'updateNotConfirmed'],
  ])('marks a job killed in %s as %s at start-up', async (state, error) => {
    const {app, getJob, startInstall} = await prepareUpdate();
    startInstall();
    await waitUntil(() => getJob().state === state);

    await app.restart();

    expect(getJob()).toMatchObject({state: 'failed', error});
  });

  it('leaves the old or the exact new image, and the job says which', async () => {
    const rateArbitrary = fc.constantFrom(0, 0.01, 0.2);
    const runArbitrary = fc.record({
      seed: fc.nat(),
      sizeBytes: fc.integer({min: 1, max: 20_000}),
      faults: fc.record({
        chunkLossRate: rateArbitrary,
        statusLossRate: rateArbitrary,
        swallowsCommitReply: fc.boolean(),
      }),
      dropDelayMs: fc.oneof(fc.nat(1500), fc.nat(8000)),
    });
    const outcomes = new Set();

    await fc.assert(
      fc.asyncProperty(
        runArbitrary,
        async ({seed, sizeBytes, faults, dropDelayMs}) => {
          const {app, image, runInstall} = await prepareUpdate(faults, {
            sizeBytes,
          });
          app.light.state.getRandom = randomLcg(seed);
          setTimeout(() => app.light.dropLink(), dropDelayMs);

          const {state} = await runInstall();

          const installedImage = app.light.state.image;
          outcomes.add(state);
          expect(state).toBe(installedImage ? 'done' : 'failed');
          expect(areBytesEqual(installedImage ?? image, image)).toBe(true);
          expect(app.phone.keepAwakeLockCount).toBe(0);
        },
      ),
      {numRuns: 300},
    );

    expect(outcomes).toEqual(new Set(['done', 'failed']));
  });
});
