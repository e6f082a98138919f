import {AppError} from '@api/errors';

import type {SliceContext} from '../types';

type TransferKind = 'log' | 'firmware';

export interface TransferSlice {
  activeTransfer: TransferKind | null;
  /** Runs one transfer at a time, and keeps the screen on until it ends. */
  runTransfer<T>(
    kind: TransferKind,
    task: (signal: AbortSignal) => Promise<T>,
  ): Promise<T>;
  cancelTransfer(): void;
}

export function createTransferSlice({
  set,
  get,
  services: {keepAwake},
}: SliceContext): TransferSlice {
  let controller: AbortController | null = null;
  return {
    activeTransfer: null,
    runTransfer: async (kind, task) => {
      const {activeTransfer} = get();
      if (activeTransfer) {
        throw new AppError(
          'transferBusy',
          `Transfer refused: kind=${kind}, activeTransfer=${activeTransfer}`,
        );
      }
      controller = new AbortController();
      const releaseKeepAwake = keepAwake.acquireLock();
      set({activeTransfer: kind});
      try {
        return await task(controller.signal);
      } finally {
        releaseKeepAwake();
        set({activeTransfer: null});
      }
    },
    cancelTransfer: () => controller?.abort(),
  };
}
