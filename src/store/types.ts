import type {QueryClient} from '@tanstack/react-query';
import type {Draft} from 'immer';
import type {StoreApi} from 'zustand';

import type {Emitter} from '@api/async/emitter';
import type {ScanController} from '@api/light/scanController';
import type {SessionManager} from '@api/light/sessionManager';
import type {SightingRegistry} from '@api/light/sightingRegistry';
import type {AppServices} from '@api/types';

import type {PersistedState} from './persistence/persistedState';
import type {ConnectionSlice} from './slices/connectionSlice';
import type {DraftsSlice} from './slices/draftsSlice';
import type {FirmwareSlice} from './slices/firmwareSlice';
import type {LayoutSlice} from './slices/layoutSlice';
import type {LogDownloadSlice} from './slices/logDownloadSlice';
import type {LogSendingSlice} from './slices/logSendingSlice';
import type {LogsSlice} from './slices/logsSlice';
import type {SavedLightsSlice} from './slices/savedLightsSlice';
import type {ScanSlice} from './slices/scanSlice';
import type {SettingsSlice} from './slices/settingsSlice';
import type {SetupSlice} from './slices/setupSlice';
import type {SnackbarSlice} from './slices/snackbarSlice';
import type {StorageSlice} from './slices/storageSlice';
import type {TemplatesSlice} from './slices/templatesSlice';
import type {TransferSlice} from './slices/transferSlice';
import type {UpdateSlice} from './slices/updateSlice';

export type AppState = PersistedState &
  ConnectionSlice &
  DraftsSlice &
  LogDownloadSlice &
  LogSendingSlice &
  LogsSlice &
  TransferSlice &
  FirmwareSlice &
  UpdateSlice &
  SetupSlice &
  TemplatesSlice &
  LayoutSlice &
  SavedLightsSlice &
  ScanSlice &
  SettingsSlice &
  SnackbarSlice &
  StorageSlice;

export interface StoreDependencies {
  services: AppServices;
  queryClient: QueryClient;
  scanController: ScanController;
  sightings: SightingRegistry;
  sessions: SessionManager;
}

export interface SliceContext extends StoreDependencies {
  set: (update: Partial<AppState> | ((state: Draft<AppState>) => void)) => void;
  get: () => AppState;
  subscribe: StoreApi<AppState>['subscribe'];
  /** Emits once, so that slices can repair what an ended process left behind. */
  storageLoaded: Emitter<void>;
}

export interface AppRuntime extends StoreDependencies {
  store: StoreApi<AppState>;
}
