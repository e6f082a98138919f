import {registerRootComponent} from 'expo';
import {preventAutoHideAsync} from 'expo-splash-screen';
import {createElement} from 'react';

import {createBleTransport} from '@api/adapters/ble';
import {downloadFile} from '@api/adapters/fileDownload';
import {openFilePart} from '@api/adapters/fileStorage';
import {createHttpLogMailer} from '@api/adapters/httpLogMailer';
import {createHttpUpdateServer} from '@api/adapters/httpUpdateServer';
import {phoneServices} from '@api/adapters/phoneServices';
import {App} from '@app';
import {startAppRuntime} from '@store';

void preventAutoHideAsync();

const allowedProtocols = ['https:'];
const manifestUrl = process.env.EXPO_PUBLIC_MANIFEST_URL;
const relayUrl = process.env.EXPO_PUBLIC_LOG_RELAY_URL;

const runtime = startAppRuntime({
  ...phoneServices,
  lightTransport: createBleTransport(),
  updateServer: manifestUrl
    ? createHttpUpdateServer({manifestUrl, allowedProtocols, downloadFile})
    : null,
  logMailer: relayUrl
    ? createHttpLogMailer({relayUrl, allowedProtocols, openFilePart})
    : null,
});

registerRootComponent(() => createElement(App, {runtime}));
