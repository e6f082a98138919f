import type {FirmwareRelease} from '@domain/firmware';

import {waitForEvent} from '../async/abort';
import {AppError} from '../errors';
import type {AppServices, TransferOptions, UpdateServer} from '../types';

const STALL_TIMEOUT_MS = 30_000;

/** Stops as soon as the file exceeds the release's size, or the download stalls. */
export function downloadImageFile(
  updateServer: UpdateServer,
  {url, sizeBytes}: FirmwareRelease,
  path: string,
  {signal, onProgress}: TransferOptions,
): Promise<void> {
  return waitForEvent((resolve, reject) => {
    const controller = new AbortController();
    const reportStall = (): void =>
      reject(
        new AppError('networkUnreachable', `Download stalled: url=${url}`),
      );
    let stallTimer = setTimeout(reportStall, STALL_TIMEOUT_MS);

    function handleProgress(completedBytes: number): void {
      clearTimeout(stallTimer);
      if (completedBytes > sizeBytes) {
        reject(
          new AppError(
            'imageCorrupt',
            `Image too large: expectedBytes=${sizeBytes}, actualBytes=${completedBytes}`,
          ),
        );
      } else if (!controller.signal.aborted) {
        stallTimer = setTimeout(reportStall, STALL_TIMEOUT_MS);
        onProgress({completedBytes, totalBytes: sizeBytes});
      }
    }

    updateServer
      .downloadFile({
        url,
        path,
        signal: controller.signal,
        onBytesWritten: handleProgress,
      })
      .then(resolve, reject);
    return () => {
      clearTimeout(stallTimer);
      controller.abort();
    };
  }, signal);
}

/** Returns the file's bytes if their size and SHA-256 match the release. */
export async function readVerifiedImage(
  {fileStorage, cryptoProvider}: AppServices,
  {sha256, sizeBytes}: FirmwareRelease,
  path: string,
): Promise<Uint8Array> {
  const content = await fileStorage.readFile(path);
  const actualSha256 = await cryptoProvider.computeSha256(content);
  if (content.length !== sizeBytes || actualSha256 !== sha256) {
    throw new AppError(
      'imageCorrupt',
      `Image mismatch: expectedBytes=${sizeBytes}, actualBytes=${content.length}, expectedSha256=${sha256}, actualSha256=${actualSha256}`,
    );
  }
  return content;
}
