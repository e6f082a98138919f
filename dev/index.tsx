import {registerRootComponent} from 'expo';
import Constants from 'expo-constants';
import type {ComponentType} from 'react';
import {Platform} from 'react-native';

import {downloadFile} from '@api/adapters/fileDownload';
import {openFilePart} from '@api/adapters/fileStorage';
import {phoneServices} from '@api/adapters/phoneServices';
import {App} from '@app';
import {startAppRuntime} from '@store';
import type {AppRuntime} from '@store/types';

import {Workbench, hasRoomForWorkbench} from './browser/Workbench';
import {createBrowserServices} from './browser/browserServices';
import {createNetworkServices} from './networkServices';
import {PhonePanel} from './panel/PhonePanel';
import {createSimulation} from './scenarios';
import type {Simulation} from './simulation';

declare global {
  interface Window {
    /** For the workbench, the browser tests and the console. */
    duskline?: {simulation: Simulation; runtime: AppRuntime};
  }
}

function createPhoneRoot(): ComponentType {
  const simulation = createSimulation(process.env.EXPO_PUBLIC_SCENARIO);
  const runtime = startAppRuntime({
    ...phoneServices,
    ...createNetworkServices(simulation, {
      hostname: new URL(`http://${Constants.expoConfig?.hostUri}`).hostname,
      openFilePart,
      downloadFile,
    }),
    lightTransport: simulation.radio,
  });
  return function PhoneRoot() {
    return (
      <>
        <App runtime={runtime} />
        <PhonePanel simulation={simulation} />
      </>
    );
  };
}

function createBrowserRoot(): ComponentType {
  if (hasRoomForWorkbench()) {
    return Workbench;
  }
  const query = new URLSearchParams(window.location.search);
  const simulation = createSimulation(query.get('scenario') || undefined);
  const runtime = startAppRuntime({
    ...phoneServices,
    ...createBrowserServices(simulation),
    lightTransport: simulation.radio,
  });
  window.duskline = {simulation, runtime};
  return function BrowserRoot() {
    return <App runtime={runtime} />;
  };
}

registerRootComponent(
  Platform.OS === 'web' ? createBrowserRoot() : createPhoneRoot(),
);
