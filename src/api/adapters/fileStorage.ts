import {Directory, File, Paths} from 'expo-file-system';

import {AppError, wrapErrors} from '../errors';
import type {FileStorage} from '../types';

export function getStoredFile(path: string): File {
  return new File(Paths.document, path);
}

export async function openFilePart(path: string): Promise<Blob> {
  const file = getStoredFile(path);
  if (!file.exists) {
    throw new AppError('storageReadFailed', `No such file: path=${path}`);
  }
  return file;
}

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({intermediates: true, idempotent: true});
}

export const fileStorage: FileStorage = {
  readFile: path =>
    wrapErrors('storageReadFailed', `readFile: path=${path}`, () =>
      getStoredFile(path).bytes(),
    ),
  writeFile: (path, content) =>
    wrapErrors('storageWriteFailed', `writeFile: path=${path}`, () => {
      const file = getStoredFile(path);
      createParentDirectory(file);
      file.write(content);
    }),
  moveFile: (sourcePath, destinationPath) =>
    wrapErrors('storageWriteFailed', `moveFile: path=${sourcePath}`, () =>
      getStoredFile(sourcePath).move(getStoredFile(destinationPath)),
    ),
  deleteFile: path =>
    wrapErrors('storageWriteFailed', `deleteFile: path=${path}`, () => {
      const file = getStoredFile(path);
      if (file.exists) {
        file.delete();
      }
    }),
  listFiles: path =>
    wrapErrors('storageReadFailed', `listFiles: path=${path}`, () => {
      const directory = new Directory(Paths.document, path);
      return directory.exists
        ? directory.list().map(({name}) => `${path}/${name}`)
        : [];
    }),
};
