import type {LogFile} from '@domain/logFile';

// Every asynchronous service method rejects with an AppError.

export type Unsubscribe = () => void;

/** `pending` means that the system has not reported a usable state yet. */
export type AdapterState =
  | 'pending'
  | 'ready'
  | 'bluetoothOff'
  | 'bluetoothUnsupported'
  | 'permissionDenied';

export interface Advertisement {
  /** Assigned by the platform and liable to change, so it is never stored. */
  peripheralId: string;
  /** Includes the two company identifier bytes. */
  manufacturerData: Uint8Array;
  rssi: number;
}

export interface ScanListener {
  onAdvertisement(advertisement: Advertisement): void;
  /** The scan has ended. The code is `locationOff` or `scanFailed`. */
  onError(error: Error): void;
}

export interface ConnectOptions {
  /** Aborting rejects a pending connect with `cancelled`, or closes the link. */
  signal: AbortSignal;
  /** Discards Android's cached GATT table, as needed after a firmware update. */
  refreshGatt: boolean;
}

/** The Bluetooth radio at the level of bytes. The caller owns all deadlines. */
export interface LightTransport {
  /** Reports the current state asynchronously, then each change. */
  watchAdapterState(listener: (state: AdapterState) => void): Unsubscribe;
  /** Shows the system prompt if needed. The result arrives as adapter state. */
  requestPermission(): Promise<void>;
  /** Like `requestPermission`, without a prompt. Neither method rejects. */
  checkPermission(): Promise<void>;
  /** Scans for the light service. At most one scan runs at a time. */
  startScan(listener: ScanListener): Unsubscribe;
  /** Resolves after service discovery and MTU negotiation. */
  connect(
    peripheralId: string,
    options: ConnectOptions,
  ): Promise<LightConnection>;
}

/** Reads and writes reject with `disconnected` or `commandFailed`. */
export interface LightConnection {
  readonly mtu: number;
  read(characteristicUuid: string): Promise<Uint8Array>;
  write(characteristicUuid: string, value: Uint8Array): Promise<void>;
  /** Resolves when the phone has queued the value. */
  writeWithoutResponse(
    characteristicUuid: string,
    value: Uint8Array,
  ): Promise<void>;
  /** Subscribes to notifications until the link ends. */
  monitor(
    characteristicUuid: string,
    listener: (value: Uint8Array) => void,
  ): void;
  /** Best effort: has an effect on Android only, and never rejects. */
  setPriority(priority: 'high' | 'balanced'): Promise<void>;
  /** Calls `listener` once when the link ends, or at once if it has ended. */
  onDisconnect(listener: () => void): void;
  /** Idempotent, and never rejects. */
  disconnect(): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. It rejects with plain errors. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(
    keys: readonly string[],
  ): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/**
 * Paths are relative to the app's document directory, which iOS moves when the
 * app updates. Methods reject with `storageReadFailed` or `storageWriteFailed`.
 */
export interface FileStorage {
  readFile(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Creates missing parent directories and replaces an existing file. */
  writeFile(path: string, content: Uint8Array): Promise<void>;
  /** Renames within one directory. `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns the paths of the files in `directory`; none if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
}

export interface CryptoProvider {
  createUuid(): string;
  /** Returns the digest as lower-case hex. */
  computeSha256(content: Uint8Array<ArrayBuffer>): Promise<string>;
}

export interface SharedFile {
  /** The name that the recipient sees. */
  fileName: string;
  mimeType: string;
  content: Uint8Array<ArrayBuffer>;
}

/** The system share sheet. Methods reject with `shareFailed`. */
export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
  /** Renders `html` to A4 pages and shares the result. */
  sharePdf(document: {fileName: string; html: string}): Promise<void>;
}

export type SettingsPage = 'app' | 'bluetooth' | 'location';

export interface SystemSettings {
  /** Rejects with `settingsPageUnavailable`. */
  openPage(page: SettingsPage): Promise<void>;
}

export interface AppLifecycle {
  /** Reports each change. The app is in the foreground at start-up. */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface KeepAwake {
  /** Keeps the screen on until every acquired lock is released. */
  acquireLock(): Unsubscribe;
}

export interface Haptics {
  playFeedback(kind: 'success' | 'error'): void;
}

export interface Progress {
  completedBytes: number;
  totalBytes: number;
}

export type ProgressListener = (progress: Progress) => void;

export interface TransferOptions {
  signal: AbortSignal;
  onProgress: ProgressListener;
}

export interface LogMailer {
  /** Resolves only when the relay confirms that the mail was accepted. */
  sendLog(log: LogFile, replyTo: string): Promise<void>;
}

export interface DownloadRequest {
  url: string;
  /** A FileStorage path. */
  path: string;
  signal: AbortSignal;
  /** Reports the total so far. */
  onBytesWritten: (byteCount: number) => void;
}

export interface UpdateServer {
  fetchManifest(signal: AbortSignal): Promise<Uint8Array>;
  downloadFile(request: DownloadRequest): Promise<void>;
}

export interface AppServices {
  lightTransport: LightTransport;
  /** Null if the build has no relay address. */
  logMailer: LogMailer | null;
  /** Null if the build has no manifest address. */
  updateServer: UpdateServer | null;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  cryptoProvider: CryptoProvider;
  shareSheet: ShareSheet;
  systemSettings: SystemSettings;
  appLifecycle: AppLifecycle;
  keepAwake: KeepAwake;
  haptics: Haptics;
}
