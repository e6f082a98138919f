import {AppError} from '@api/errors';
import type {FileStorage} from '@api/types';

type Content = Uint8Array<ArrayBuffer>;
type Awaitable<T> = T | Promise<T>;

/** Satisfied by a Map, and by IndexedDB through idb-keyval. */
interface ContentStore {
  get(path: string): Awaitable<Content | undefined>;
  set(path: string, content: Content): unknown;
  delete(path: string): unknown;
  keys(): Awaitable<Iterable<string>>;
}

export function createKeyedFileStorage(store: ContentStore): FileStorage {
  async function readFile(path: string): Promise<Content> {
    const content = await store.get(path);
    if (!content) {
      throw new AppError('storageReadFailed', `No such file: path=${path}`);
    }
    return content;
  }

  return {
    readFile,
    writeFile: async (path, content) => {
      await store.set(path, new Uint8Array(content));
    },
    moveFile: async (sourcePath, destinationPath) => {
      if (await store.get(destinationPath)) {
        throw new AppError(
          'storageWriteFailed',
          `Destination exists: path=${destinationPath}`,
        );
      }
      await store.set(destinationPath, await readFile(sourcePath));
      await store.delete(sourcePath);
    },
    deleteFile: async path => {
      await store.delete(path);
    },
    listFiles: async directory =>
      [...(await store.keys())].filter(path =>
        path.startsWith(`${directory}/`),
      ),
  };
}
