/** Below one frame, so that touches are handled while a large log is read. */
const TIME_SLICE_MS = 12;

/**
 * Returns a function to await between units of work. It yields to the event
 * loop once a time slice is used up, and throws if `signal` has aborted.
 */
export function createTimeSlicer(signal?: AbortSignal): () => Promise<void> {
  let sliceStartedAt = Date.now();
  return async () => {
    if (Date.now() - sliceStartedAt >= TIME_SLICE_MS) {
      await new Promise(resolve => setTimeout(resolve, 0));
      sliceStartedAt = Date.now();
    }
    if (signal?.aborted) {
      throw new Error('Log analysis aborted by its signal');
    }
  };
}
