import {AppError, wrapErrors} from '../errors';
import type {UpdateServer} from '../types';
import {assertAllowedUrl} from './allowedUrl';

const MAX_MANIFEST_BYTES = 1024 * 1024;

interface HttpUpdateServerOptions {
  manifestUrl: string;
  allowedProtocols: readonly string[];
  downloadFile: UpdateServer['downloadFile'];
}

/** Streams the body, because Content-Length can be missing or wrong. */
async function readManifestBody(response: Response): Promise<Uint8Array> {
  const reader = response.body?.getReader();
  if (!response.ok || !reader) {
    await reader?.cancel();
    throw new AppError(
      'updateServerRefused',
      `Manifest request failed: status=${response.status}`,
    );
  }
  const content = new Uint8Array(MAX_MANIFEST_BYTES);
  let length = 0;
  while (true) {
    const {done, value} = await reader.read();
    if (done) {
      return content.slice(0, length);
    }
    if (length + value.length > MAX_MANIFEST_BYTES) {
      await reader.cancel();
      throw new AppError(
        'manifestInvalid',
        `Manifest too large: limitBytes=${MAX_MANIFEST_BYTES}`,
      );
    }
    content.set(value, length);
    length += value.length;
  }
}

export function createHttpUpdateServer({
  manifestUrl,
  allowedProtocols,
  downloadFile,
}: HttpUpdateServerOptions): UpdateServer {
  return {
    fetchManifest: signal =>
      wrapErrors('networkUnreachable', `GET ${manifestUrl}`, async () => {
        assertAllowedUrl(manifestUrl, allowedProtocols);
        return readManifestBody(await fetch(manifestUrl, {signal}));
      }),
    downloadFile: async request => {
      assertAllowedUrl(request.url, allowedProtocols);
      await downloadFile(request);
    },
  };
}
