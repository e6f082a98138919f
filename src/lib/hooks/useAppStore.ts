import {createContext, use} from 'react';
import {useStore} from 'zustand';

import type {AppRuntime, AppState} from '@store/types';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime was called outside RuntimeContext');
  }
  return runtime;
}

export function useAppStore<T>(selector: (state: AppState) => T): T {
  return useStore(useRuntime().store, selector);
}
