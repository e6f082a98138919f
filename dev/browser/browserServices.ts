import {del, get, keys, set} from 'idb-keyval';

import type {AppServices, ShareSheet, SystemSettings} from '@api/types';

import {createKeyedFileStorage} from '../fakes/keyedFileStorage';
import {createNetworkServices} from '../networkServices';
import type {Simulation} from '../simulation';
import {createFetchDownload} from './fetchDownload';

const shareSheet: ShareSheet = {
  shareFile: async ({fileName, mimeType, content}) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
    link.download = fileName;
    link.click();
  },
  // The browser's Print command turns the opened page into the PDF.
  sharePdf: async ({html}) => {
    window.open(URL.createObjectURL(new Blob([html], {type: 'text/html'})));
  },
};

/** Acts as a user who fixes the problem on the settings page and returns. */
function createSystemSettings({radio}: Simulation): SystemSettings {
  return {
    openPage: async () => {
      radio.isLocationOn = true;
      radio.setAdapterState('pending');
      radio.setAdapterState('ready');
    },
  };
}

/** Stand-ins for the phone services that a browser lacks. */
export function createBrowserServices(
  simulation: Simulation,
): ReturnType<typeof createNetworkServices> &
  Pick<AppServices, 'fileStorage' | 'shareSheet' | 'systemSettings'> {
  const fileStorage = createKeyedFileStorage({get, set, keys, delete: del});
  return {
    ...createNetworkServices(simulation, {
      hostname: window.location.hostname,
      downloadFile: createFetchDownload(fileStorage),
      openFilePart: async path => new Blob([await fileStorage.readFile(path)]),
    }),
    fileStorage,
    shareSheet,
    systemSettings: createSystemSettings(simulation),
  };
}
