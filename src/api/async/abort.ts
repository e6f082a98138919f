import {AppError} from '../errors';
import type {Unsubscribe} from '../types';

// React Native's AbortSignal has no throwIfAborted() and drops the abort
// reason, so every abort surfaces as the code `cancelled`.

function createCancelledError(): AppError {
  return new AppError('cancelled', 'Operation aborted by its signal');
}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw createCancelledError();
  }
}

/** Calls `listener` on abort, or at once if `signal` is already aborted. */
export function watchAbort(
  signal: AbortSignal,
  listener: () => void,
): Unsubscribe {
  if (signal.aborted) {
    listener();
  } else {
    signal.addEventListener('abort', listener);
  }
  return () => signal.removeEventListener('abort', listener);
}

/** Settles like `promise`, or rejects with `cancelled` as soon as `signal` aborts. */
export function rejectOnAbort<T>(
  promise: Promise<T>,
  signal: AbortSignal,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const stopWatching = watchAbort(signal, () =>
      reject(createCancelledError()),
    );
    promise.finally(stopWatching).then(resolve, reject);
  });
}

/**
 * Waits until the listener that `subscribe` registers settles the promise, or
 * until `signal` aborts. The listener is removed in every case.
 */
export async function waitForEvent<T = void>(
  subscribe: (
    resolve: (value: T) => void,
    reject: (error: Error) => void,
  ) => Unsubscribe,
  signal: AbortSignal,
): Promise<T> {
  let unsubscribe: Unsubscribe | undefined;
  try {
    const event = new Promise<T>((resolve, reject) => {
      unsubscribe = subscribe(resolve, reject);
    });
    return await rejectOnAbort(event, signal);
  } finally {
    unsubscribe?.();
  }
}

export function waitForDelay(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return waitForEvent(resolve => {
    const timer = setTimeout(resolve, delayMs);
    return () => clearTimeout(timer);
  }, signal);
}
