import type {SliceContext} from '../types';

type TransferKind = 'log' | 'firmware';

export interface TransferSlice {
  activeTransfer: TransferKind | null;
  /** Keeps the screen on until `task` ends. `activeTransfer` must be null. */
  runTransfer<T>(
    kind: TransferKind,
    task: (signal: AbortSignal) => Promise<T>,
  ): Promise<T>;
  cancelTransfer(): void;
}

export function createTransferSlice({
  set,
  services: {keepAwake},
}: SliceContext): TransferSlice {
  let controller: AbortController | null = null;
  return {
    activeTransfer: null,
    runTransfer: async (kind, task) => {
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
