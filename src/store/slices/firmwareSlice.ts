import {throttleProgress} from '@api/async/progress';
import {type ErrorCode, getErrorCode, hasErrorCode} from '@api/errors';
import {downloadImageFile, readVerifiedImage} from '@api/firmware/imageFile';
import {fetchReleases, requireUpdateServer} from '@api/firmware/manifest';
import type {Progress, ProgressListener} from '@api/types';
import type {FirmwareImage, FirmwareRelease} from '@domain/firmware';
import type {ModelCode} from '@domain/models';

import {createFileDirectory} from '../fileDirectory';
import type {SliceContext} from '../types';

const IMAGE_DIRECTORY = 'firmware';

export type ImageDownload =
  | {status: 'downloading' | 'verifying'; progress: Progress}
  | {status: 'failed'; errorCode: ErrorCode};

export interface FirmwareSlice {
  imageDownloads: Partial<Record<ModelCode, ImageDownload>>;
  /** Replaces the cached manifest. A failure leaves it unchanged. */
  refreshManifest(signal: AbortSignal): Promise<FirmwareRelease[]>;
  /** Joins a running download for the same model. */
  downloadImage(release: FirmwareRelease): Promise<FirmwareImage>;
  cancelImageDownload(model: ModelCode): void;
  /** Verifies the file again, and deletes an image that is damaged or missing. */
  readImage(image: FirmwareImage): Promise<Uint8Array>;
}

export function createFirmwareSlice(context: SliceContext): FirmwareSlice {
  const {set, get, storageLoaded, services} = context;
  const runningDownloads = new Map<
    ModelCode,
    {controller: AbortController; result: Promise<FirmwareImage>}
  >();
  const directory = createFileDirectory(context, IMAGE_DIRECTORY, () =>
    Object.values(get().firmwareImages).map(({localPath}) => localPath),
  );

  storageLoaded.subscribe(directory.deleteUnreferencedFiles);

  function setImage(model: ModelCode, image: FirmwareImage | undefined): void {
    set(state => {
      if (image) {
        state.firmwareImages[model] = image;
      } else {
        delete state.firmwareImages[model];
      }
    });
  }

  function setDownload(
    model: ModelCode,
    download: ImageDownload | undefined,
  ): void {
    set(state => {
      state.imageDownloads[model] = download;
    });
  }

  async function downloadAndVerify(
    release: FirmwareRelease,
    path: string,
    signal: AbortSignal,
  ): Promise<void> {
    const {model, sizeBytes: totalBytes} = release;
    const showProgress: ProgressListener = progress =>
      setDownload(model, {status: 'downloading', progress});
    showProgress({completedBytes: 0, totalBytes});
    await downloadImageFile(
      requireUpdateServer(services.updateServer),
      release,
      path,
      {
        signal,
        onProgress: throttleProgress(showProgress),
      },
    );
    setDownload(model, {
      status: 'verifying',
      progress: {completedBytes: totalBytes, totalBytes},
    });
    await readVerifiedImage(services, release, path);
  }

  async function storeImage(
    release: FirmwareRelease,
    signal: AbortSignal,
  ): Promise<FirmwareImage> {
    const {model} = release;
    const previousImage = get().firmwareImages[model];
    const image = {
      ...release,
      localPath: `${IMAGE_DIRECTORY}/${services.cryptoProvider.createUuid()}.bin`,
    };
    try {
      await directory.addFile({
        path: image.localPath,
        writeTo: path => downloadAndVerify(release, path, signal),
        addRecord: () => setImage(model, image),
        revertRecord: () => setImage(model, previousImage),
      });
      setDownload(model, undefined);
      void directory.deleteUnreferencedFiles();
      return image;
    } catch (error) {
      const errorCode = getErrorCode(error);
      setDownload(
        model,
        errorCode === 'cancelled' ? undefined : {status: 'failed', errorCode},
      );
      throw error;
    } finally {
      runningDownloads.delete(model);
    }
  }

  return {
    imageDownloads: {},
    refreshManifest: async signal => {
      const releases = await fetchReleases(
        requireUpdateServer(services.updateServer),
        signal,
      );
      set({
        manifests: {latest: {releases, fetchedAt: new Date().toISOString()}},
      });
      return releases;
    },
    downloadImage: release => {
      let download = runningDownloads.get(release.model);
      if (!download) {
        const controller = new AbortController();
        download = {controller, result: storeImage(release, controller.signal)};
        runningDownloads.set(release.model, download);
      }
      return download.result;
    },
    cancelImageDownload: model =>
      runningDownloads.get(model)?.controller.abort(),
    readImage: async image => {
      try {
        return await readVerifiedImage(services, image, image.localPath);
      } catch (error) {
        const paths = await services.fileStorage.listFiles(IMAGE_DIRECTORY);
        const isUnusable =
          hasErrorCode(error, 'imageCorrupt') ||
          !paths.includes(image.localPath);
        // A newer download may have replaced the image in the meantime.
        if (isUnusable && get().firmwareImages[image.model] === image) {
          setImage(image.model, undefined);
          await directory.deleteUnreferencedFiles();
        }
        throw error;
      }
    },
  };
}
