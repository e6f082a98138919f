import AsyncStorage from '@react-native-async-storage/async-storage';

import type {AppServices} from '../types';
import {appLifecycle} from './appLifecycle';
import {cryptoProvider} from './cryptoProvider';
import {fileStorage} from './fileStorage';
import {haptics} from './haptics';
import {keepAwake} from './keepAwake';
import {shareSheet} from './shareSheet';
import {systemSettings} from './systemSettings';

/** The services that hold no state and need no configuration. */
export const phoneServices = {
  keyValueStorage: AsyncStorage,
  fileStorage,
  cryptoProvider,
  shareSheet,
  systemSettings,
  appLifecycle,
  keepAwake,
  haptics,
} satisfies Partial<AppServices>;
