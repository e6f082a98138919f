import {registerRootComponent} from 'expo';
import {preventAutoHideAsync} from 'expo-splash-screen';
import {createElement} from 'react';

import {createBleTransport} from '@api/adapters/ble';
import {openFilePart} from '@api/adapters/fileStorage';
import {createHttpLogMailer} from '@api/adapters/httpLogMailer';
import {phoneServices} from '@api/adapters/phoneServices';
import {App} from '@app';
import {startAppRuntime} from '@store';

void preventAutoHideAsync();

const allowedProtocols = ['https:'];
const relayUrl = process.env.EXPO_PUBLIC_LOG_RELAY_URL;

const runtime = startAppRuntime({
  ...phoneServices,
  lightTransport: createBleTransport(),
  logMailer: relayUrl
    ? createHttpLogMailer({relayUrl, allowedProtocols, openFilePart})
    : null,
});

registerRootComponent(() => createElement(App, {runtime}));
