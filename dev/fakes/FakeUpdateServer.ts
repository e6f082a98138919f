import {createHash} from 'node:crypto';

import {waitForDelay} from '@api/async/abort';
import {AppError} from '@api/errors';
import type {DownloadRequest, FileStorage, UpdateServer} from '@api/types';
import type {FirmwareRelease} from '@domain/firmware';

import {createRandomBytes} from '../randomBytes';
import {CATALOG_IMAGES, buildManifest} from './firmwareCatalog';

const BASE_URL = 'https://updates.duskline.example';
const LATENCY_MS = 100;
const HANG_DURATION_MS = 60 * 60_000;

/** The update server in memory, for tests in virtual time. */
export class FakeUpdateServer implements UpdateServer {
  fault: 'offline' | 'error' | 'hang' | null = null;
  manifestText = JSON.stringify(buildManifest(BASE_URL));
  /** Image content by URL. */
  readonly images = new Map(
    [...CATALOG_IMAGES].map(([fileName, content]) => [
      `${BASE_URL}/${fileName}`,
      content,
    ]),
  );
  private readonly fileStorage: FileStorage;

  constructor(fileStorage: FileStorage) {
    this.fileStorage = fileStorage;
  }

  /** Makes one release, with a small image by default, the whole manifest. */
  publishRelease({
    model = 'M3',
    version = '2.4.1',
    sizeBytes = 20_000,
  }: Partial<FirmwareRelease> = {}): FirmwareRelease {
    const content = createRandomBytes(sizeBytes);
    const sha256 = createHash('sha256').update(content).digest('hex');
    const release = {
      model,
      version,
      sizeBytes,
      sha256,
      url: `${BASE_URL}/${sha256}.bin`,
      notes: '',
    };
    this.images.set(release.url, content);
    this.manifestText = JSON.stringify([release]);
    return release;
  }

  async fetchManifest(signal: AbortSignal): Promise<Uint8Array> {
    await this.waitForResponse(signal);
    return new TextEncoder().encode(this.manifestText);
  }

  async downloadFile({
    url,
    path,
    signal,
    onBytesWritten,
  }: DownloadRequest): Promise<void> {
    const content = this.images.get(url) ?? new Uint8Array();
    // Like Android, writes a partial file before the download ends.
    for (const length of [Math.floor(content.length / 2), content.length]) {
      await this.waitForResponse(signal);
      await this.fileStorage.writeFile(path, content.subarray(0, length));
      onBytesWritten(length);
    }
  }

  private async waitForResponse(signal: AbortSignal): Promise<void> {
    await waitForDelay(
      this.fault === 'hang' ? HANG_DURATION_MS : LATENCY_MS,
      signal,
    );
    if (this.fault) {
      throw new AppError(
        this.fault === 'error' ? 'updateServerRefused' : 'networkUnreachable',
        `Request failed: fault=${this.fault}`,
      );
    }
  }
}
