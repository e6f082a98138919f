import {createHash, randomUUID} from 'node:crypto';

import {createEmitter} from '@api/async/emitter';
import {AppError} from '@api/errors';
import type {
  AppServices,
  FileStorage,
  KeyValueStorage,
  SettingsPage,
  SharedFile,
} from '@api/types';

import {FakeLogMailer} from './FakeLogMailer';
import {FakeUpdateServer} from './FakeUpdateServer';
import {createKeyedFileStorage} from './keyedFileStorage';

/** In-memory phone services for tests and benchmarks. It runs in Node only. */
export class FakePhone {
  readonly storedValues = new Map<string, string>();
  readonly files = new Map<string, Uint8Array<ArrayBuffer>>();
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedDocuments: {fileName: string; html: string}[] = [];
  readonly openedSettingsPages: SettingsPage[] = [];
  readonly hapticFeedback: string[] = [];
  readonly faults = {valueRead: false, valueWrite: false, fileWrite: false};
  valueWriteCount = 0;
  keepAwakeLockCount = 0;
  private readonly foregroundEmitter = createEmitter<boolean>();

  readonly services = {
    logMailer: new FakeLogMailer(),
    updateServer: new FakeUpdateServer(this.createFileStorage()),
    keyValueStorage: this.createKeyValueStorage(),
    fileStorage: this.createFileStorage(),
    cryptoProvider: {
      createUuid: () => randomUUID(),
      computeSha256: async content =>
        createHash('sha256').update(content).digest('hex'),
    },
    shareSheet: {
      shareFile: async file => {
        this.sharedFiles.push(file);
      },
      sharePdf: async document => {
        this.sharedDocuments.push(document);
      },
    },
    systemSettings: {
      openPage: async page => {
        this.openedSettingsPages.push(page);
      },
    },
    appLifecycle: {watchForeground: this.foregroundEmitter.subscribe},
    keepAwake: {
      acquireLock: () => {
        this.keepAwakeLockCount += 1;
        return () => {
          this.keepAwakeLockCount -= 1;
        };
      },
    },
    haptics: {playFeedback: kind => this.hapticFeedback.push(kind)},
  } satisfies Partial<AppServices>;

  setForeground(isForeground: boolean): void {
    this.foregroundEmitter.emit(isForeground);
  }

  private createKeyValueStorage(): KeyValueStorage {
    const beginWrite = (): void => {
      if (this.faults.valueWrite) {
        throw new Error('SQLITE_FULL: database or disk is full');
      }
      this.valueWriteCount += 1;
    };
    return {
      getAllKeys: async () => {
        if (this.faults.valueRead) {
          throw new Error('SQLITE_IOERR: disk I/O error');
        }
        return [...this.storedValues.keys()];
      },
      multiGet: async keys =>
        keys.map(key => [key, this.storedValues.get(key) ?? null]),
      multiSet: async entries => {
        beginWrite();
        entries.forEach(([key, value]) => this.storedValues.set(key, value));
      },
      multiRemove: async keys => {
        beginWrite();
        keys.forEach(key => this.storedValues.delete(key));
      },
    };
  }

  private createFileStorage(): FileStorage {
    const fileStorage = createKeyedFileStorage(this.files);
    return {
      ...fileStorage,
      writeFile: async (path, content) => {
        if (this.faults.fileWrite) {
          // A full disk leaves a partial file behind.
          await fileStorage.writeFile(path, content.subarray(0, 1));
          throw new AppError('storageWriteFailed', `ENOSPC: path=${path}`);
        }
        await fileStorage.writeFile(path, content);
      },
    };
  }
}
