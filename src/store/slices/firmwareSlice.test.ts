import {startApp} from '../../../test/helpers/TestApp';
import {advanceTime, runToCompletion} from '../../../test/helpers/virtualTime';
import {selectNewestRelease} from '../firmwareSelectors';

function refreshManifest(app) {
  return runToCompletion(
    app.state.refreshManifest(new AbortController().signal),
  );
}

async function startAppWithImage() {
  const app = await startApp();
  const {updateServer} = app.phone.services;
  const image = await runToCompletion(
    app.state.downloadImage(updateServer.publishRelease()),
  );
  const successor = updateServer.publishRelease({
    version: '2.5.0',
    sizeBytes: 30_000,
  });
  return {app, updateServer, image, successor};
}

describe('refreshManifest', () => {
  it.each([
    [{manifestText: '<html>Sign in</html>'}, 'manifestInvalid'],
    [{manifestText: '{"error":"maintenance"}'}, 'manifestInvalid'],
    [{manifestText: '[{"error":"maintenance"}]'}, 'manifestInvalid'],
    [{fault: 'error'}, 'updateServerRefused'],
    [{fault: 'offline'}, 'networkUnreachable'],
  ])('keeps the cache for %j', async (serverChanges, code) => {
    const app = await startApp();
    await refreshManifest(app);
    const {manifests} = app.state;
    Object.assign(app.phone.services.updateServer, serverChanges);

    await expect(refreshManifest(app)).rejects.toMatchObject({code});

    expect(app.state.manifests).toBe(manifests);
  });

  it('times out after 30 s', async () => {
    const app = await startApp();
    app.phone.services.updateServer.fault = 'hang';
    const startedAt = Date.now();

    await expect(refreshManifest(app)).rejects.toMatchObject({
      code: 'networkUnreachable',
    });

    expect(Date.now() - startedAt).toBe(30_000);
  });

  it('keeps offering a downloaded image after an empty manifest', async () => {
    const {app, updateServer, image} = await startAppWithImage();
    updateServer.manifestText = '[]';

    await refreshManifest(app);
    await app.restart();

    expect(selectNewestRelease(app.state, 'M3')).toEqual(image);
    expect(app.phone.files.has(image.localPath)).toBe(true);
  });
});

describe('downloadImage', () => {
  it('replaces the older image once the successor is verified', async () => {
    const {app, successor} = await startAppWithImage();

    const {localPath} = await runToCompletion(
      app.state.downloadImage(successor),
    );

    expect([...app.phone.files.keys()]).toEqual([localPath]);
  });

  it.each([
    ['partial', 29_999],
    ['mismatching', 30_000],
    ['oversized', 90_000],
  ])('deletes a %s file and keeps the older image', async (_kind, length) => {
    const {app, updateServer, image, successor} = await startAppWithImage();
    updateServer.images.set(successor.url, new Uint8Array(length));

    await expect(
      runToCompletion(app.state.downloadImage(successor)),
    ).rejects.toMatchObject({code: 'imageCorrupt'});

    expect([...app.phone.files.keys()]).toEqual([image.localPath]);
    expect(app.state.firmwareImages).toEqual({M3: image});
  });

  it('deletes the partial file after a cancel', async () => {
    const {app, image, successor} = await startAppWithImage();
    const download = app.state.downloadImage(successor);
    await advanceTime(150);

    app.state.cancelImageDownload('M3');

    await expect(download).rejects.toMatchObject({code: 'cancelled'});
    expect([...app.phone.files.keys()]).toEqual([image.localPath]);
  });

  it('fails a download that stalls', async () => {
    const {app, updateServer, successor} = await startAppWithImage();
    updateServer.fault = 'hang';

    app.state.downloadImage(successor).catch(() => {});
    await advanceTime(30_000);

    expect(app.state.imageDownloads.M3).toEqual({
      status: 'failed',
      errorCode: 'networkUnreachable',
    });
  });
});
