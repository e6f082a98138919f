import {AppError, wrapErrors} from '@api/errors';
import type {FileStorage, UpdateServer} from '@api/types';

/** Stands in for expo-file-system's download, which a browser lacks. */
export function createFetchDownload(
  fileStorage: FileStorage,
): UpdateServer['downloadFile'] {
  return ({url, path, signal, onBytesWritten}) =>
    wrapErrors('networkUnreachable', `GET ${url}`, async () => {
      const {ok, status, body} = await fetch(url, {signal});
      if (!ok || !body) {
        throw new AppError(
          'updateServerRefused',
          `Download refused: status=${status}`,
        );
      }
      let byteCount = 0;
      const counter = new TransformStream<Uint8Array>({
        transform: (part, controller) => {
          byteCount += part.length;
          onBytesWritten(byteCount);
          controller.enqueue(part);
        },
      });
      const content = await new Response(
        body.pipeThrough(counter),
      ).arrayBuffer();
      await fileStorage.writeFile(path, new Uint8Array(content));
    });
}
