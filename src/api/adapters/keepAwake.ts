import {randomUUID} from 'expo-crypto';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

import {ignoreError} from '../errors';
import type {KeepAwake} from '../types';

export const keepAwake: KeepAwake = {
  acquireLock: () => {
    const tag = randomUUID();
    // Android rejects both calls while the app has no current activity.
    const activation = activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
    };
  },
};
