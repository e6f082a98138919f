import {AppError, ignoreError} from '@api/errors';

import type {SliceContext} from './types';

interface NewFile {
  /** Has the form `<directory>/<uuid>.<extension>`. */
  path: string;
  writeTo(temporaryPath: string): Promise<void>;
  addRecord(): void;
  /** Undoes `addRecord` if the record could not be stored. */
  revertRecord(): void;
}

/** Keeps a directory consistent with the stored records that refer to its files. */
interface FileDirectory {
  /** Writes, moves, then records the file. A failure leaves no file and no record. */
  addFile(file: NewFile): Promise<void>;
  /** Never rejects: a file that remains is deleted by a later call. */
  deleteUnreferencedFiles(): Promise<void>;
}

export function createFileDirectory(
  {get, services: {fileStorage}}: SliceContext,
  directory: string,
  listReferencedPaths: () => (string | undefined)[],
): FileDirectory {
  const pathsInProgress = new Set<string>();

  function isReferenced(path: string): boolean {
    const fileId = path.slice(directory.length + 1, path.indexOf('.'));
    return (
      pathsInProgress.has(path) ||
      listReferencedPaths().includes(path) ||
      // An unreadable record may still be recovered, so its file is kept.
      get().unreadableRecords.some(record => record.includes(fileId))
    );
  }

  async function deleteFiles(paths: string[]): Promise<void> {
    await Promise.allSettled(paths.map(path => fileStorage.deleteFile(path)));
  }

  async function deleteUnreferencedFiles(): Promise<void> {
    const paths = await fileStorage.listFiles(directory);
    const unreferencedPaths = paths.filter(path => !isReferenced(path));
    // Storage must be current first, or it could still refer to these files.
    if (await get().flushStorage()) {
      await deleteFiles(unreferencedPaths.filter(path => !isReferenced(path)));
    }
  }

  return {
    addFile: async ({path, writeTo, addRecord, revertRecord}) => {
      const temporaryPath = `${path}.partial`;
      pathsInProgress.add(path).add(temporaryPath);
      try {
        await writeTo(temporaryPath);
        await fileStorage.moveFile(temporaryPath, path);
        addRecord();
        if (!(await get().flushStorage())) {
          revertRecord();
          throw new AppError(
            'storageWriteFailed',
            `Record not stored: path=${path}`,
          );
        }
      } catch (error) {
        await deleteFiles([temporaryPath, path]);
        throw error;
      } finally {
        pathsInProgress.delete(path);
        pathsInProgress.delete(temporaryPath);
      }
    },
    deleteUnreferencedFiles: () => deleteUnreferencedFiles().catch(ignoreError),
  };
}
