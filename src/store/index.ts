import {QueryClient} from '@tanstack/react-query';
import {immer} from 'zustand/middleware/immer';
import {createStore} from 'zustand/vanilla';

import {createEmitter} from '@api/async/emitter';
import {createScanController} from '@api/light/scanController';
import {createSessionManager} from '@api/light/sessionManager';
import {createSightingRegistry} from '@api/light/sightingRegistry';
import type {AppServices} from '@api/types';

import {createEmptyPersistedState} from './persistence/persistedState';
import {createConnectionSlice} from './slices/connectionSlice';
import {createDraftsSlice} from './slices/draftsSlice';
import {createFirmwareSlice} from './slices/firmwareSlice';
import {createLayoutSlice} from './slices/layoutSlice';
import {createLogDownloadSlice} from './slices/logDownloadSlice';
import {createLogSendingSlice} from './slices/logSendingSlice';
import {createLogsSlice} from './slices/logsSlice';
import {createSavedLightsSlice} from './slices/savedLightsSlice';
import {createScanSlice} from './slices/scanSlice';
import {createSettingsSlice} from './slices/settingsSlice';
import {createSetupSlice} from './slices/setupSlice';
import {createSnackbarSlice} from './slices/snackbarSlice';
import {createStorageSlice} from './slices/storageSlice';
import {createTemplatesSlice} from './slices/templatesSlice';
import {createTransferSlice} from './slices/transferSlice';
import {createUpdateSlice} from './slices/updateSlice';
import type {
  AppRuntime,
  AppState,
  SliceContext,
  StoreDependencies,
} from './types';

function createDependencies(services: AppServices): StoreDependencies {
  const {lightTransport, appLifecycle} = services;
  const scanController = createScanController(lightTransport, appLifecycle);
  const sightings = createSightingRegistry(scanController);
  return {
    services,
    scanController,
    sightings,
    sessions: createSessionManager(lightTransport, sightings),
    // By default react-query pauses work while it believes the phone is offline.
    queryClient: new QueryClient({
      defaultOptions: {
        queries: {networkMode: 'always', retry: false, gcTime: Infinity},
        mutations: {networkMode: 'always', gcTime: 0},
      },
    }),
  };
}

/** Creates the store, then starts the radio and the load of stored records. */
export function startAppRuntime(services: AppServices): AppRuntime {
  const dependencies = createDependencies(services);
  const store = createStore<AppState>()(
    immer((set, get, {subscribe}) => {
      const context: SliceContext = {
        ...dependencies,
        set,
        get,
        subscribe,
        storageLoaded: createEmitter(),
      };
      return {
        ...createEmptyPersistedState(),
        ...createConnectionSlice(context),
        ...createDraftsSlice(context),
        ...createLogDownloadSlice(context),
        ...createLogSendingSlice(context),
        ...createLogsSlice(context),
        ...createTransferSlice(context),
        ...createFirmwareSlice(context),
        ...createUpdateSlice(context),
        ...createSetupSlice(context),
        ...createTemplatesSlice(context),
        ...createLayoutSlice(context),
        ...createSavedLightsSlice(context),
        ...createScanSlice(context),
        ...createSettingsSlice(context),
        ...createSnackbarSlice(context),
        ...createStorageSlice(context),
      };
    }),
  );
  dependencies.scanController.activate();
  void store.getState().loadStorage();
  return {...dependencies, store};
}
