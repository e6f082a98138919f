import {areBytesEqual} from '../../../test/helpers/linkedLight';
import {prepareUpdate} from '../../../test/helpers/updateFixture';
import {
  advanceTime,
  runToCompletion,
  waitUntil,
} from '../../../test/helpers/virtualTime';

describe('a successful update', () => {
  it.each([
    ['no fault', {}],
    ['a small chunk size and window', {maxChunkBytes: 18, windowChunks: 4}],
    ['a 10 s flash erase', {eraseDelayMs: 10_000}],
    ['lost chunks', {chunkLossRate: 0.05}],
    ['lost statuses', {statusLossRate: 0.3}],
    ['a swallowed commit reply', {swallowsCommitReply: true}],
  ])('installs the exact image with %s', async (_description, faults) => {
    const {app, image, runInstall} = await prepareUpdate(faults);

    expect(await runInstall()).toMatchObject({
      state: 'done',
      bytesSent: image.length,
    });

    expect(areBytesEqual(app.light.state.image, image)).toBe(true);
  });

  it('wraps the chunk index at 65,536', async () => {
    const {runInstall} = await prepareUpdate(
      {maxChunkBytes: 1},
      {sizeBytes: 65_600},
    );

    expect((await runInstall()).state).toBe('done');
  });

  it('sends no more than the window without an acknowledgement', async () => {
    const {app, startInstall} = await prepareUpdate({
      windowChunks: 4,
      statusLossRate: 1,
    });
    startInstall();

    await waitUntil(() => app.light.state.receivedChunkCount > 0);
    await advanceTime(1500);

    expect(app.light.state.receivedChunkCount).toBe(4);
  });

  it('stays in rebooting during a 45 s reboot', async () => {
    const {app, getJob, startInstall} = await prepareUpdate({
      rebootDurationMs: 45_000,
    });
    const install = startInstall();

    await advanceTime(44_000);
    expect([getJob().state, app.state.connection.status]).toEqual([
      'rebooting',
      'rebooting',
    ]);

    await runToCompletion(install);
    expect(getJob().state).toBe('done');
  });

  it('finds the light under a new peripheral id and refreshes its GATT table', async () => {
    const {app, runInstall} = await prepareUpdate();
    const connect = jest.spyOn(app.radio, 'connect');
    app.light.state.peripheralId = 'rotated-address';

    await runInstall();

    expect(connect.mock.calls).toMatchObject([
      ['rotated-address', {refreshGatt: true}],
    ]);
  });

  it('installs a downloaded image offline after a restart', async () => {
    const {app, release, runInstall} = await prepareUpdate();
    await runToCompletion(app.state.downloadImage(release));
    app.phone.services.updateServer.fault = 'offline';
    await app.restart();
    await app.connect();

    expect((await runInstall()).state).toBe('done');
  });

  it('accepts exactly 11.8 V', async () => {
    const {app, runInstall} = await prepareUpdate();
    app.light.state.battV = 11.8;

    expect((await runInstall()).state).toBe('done');
  });
});

describe('a refused update', () => {
  it.each([
    ['imageWrongModel', {model: 'M4'}, 12.6],
    ['imageNotNewer', {version: '2.3.0'}, 12.6],
    ['imageNotNewer', {version: '2.2.9'}, 12.6],
    ['batteryTooLow', {}, 11.79],
  ])(
    'does not start with %s for %j at %d V',
    async (error, releaseOverrides, battV) => {
      const {app, runInstall} = await prepareUpdate({}, releaseOverrides);
      app.light.state.battV = battV;

      expect(await runInstall()).toMatchObject({state: 'failed', error});

      expect(app.light.state.receivedCommands).not.toContain('startUpdate');
    },
  );

  it('deletes an image that was altered on disk, and does not start', async () => {
    const {app, release, runInstall} = await prepareUpdate();
    const {localPath} = await runToCompletion(app.state.downloadImage(release));
    app.phone.files.get(localPath)[100] ^= 1;

    expect((await runInstall()).error).toBe('imageCorrupt');

    expect(app.light.state.receivedCommands).not.toContain('startUpdate');
    expect(app.phone.files.size).toBe(0);
  });

  it('fails when the image cannot be downloaded', async () => {
    const {app, runInstall} = await prepareUpdate();
    app.phone.services.updateServer.fault = 'offline';

    expect((await runInstall()).error).toBe('networkUnreachable');
  });
});
