import {AppState} from 'react-native';

import type {AppLifecycle} from '../types';

export const appLifecycle: AppLifecycle = {
  watchForeground: listener => {
    // iOS reports `inactive` under a system prompt, where the app still runs.
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
