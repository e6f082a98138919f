import {registerRootComponent} from 'expo';
import {preventAutoHideAsync} from 'expo-splash-screen';
import {createElement} from 'react';

import {createBleTransport} from '@api/adapters/ble';
import {phoneServices} from '@api/adapters/phoneServices';
import {App} from '@app';
import {startAppRuntime} from '@store';

void preventAutoHideAsync();

const runtime = startAppRuntime({
  ...phoneServices,
  lightTransport: createBleTransport(),
});

registerRootComponent(() => createElement(App, {runtime}));
