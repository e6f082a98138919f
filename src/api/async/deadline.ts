import {AppError, type ErrorCode} from '../errors';
import {assertNotAborted, rejectOnAbort, watchAbort} from './abort';

interface DeadlineOptions {
  /** Names the operation in the error message. */
  operation: string;
  timeoutMs: number;
  timeoutCode: ErrorCode;
  signal?: AbortSignal;
}

/**
 * Rejects with `timeoutCode` after `timeoutMs`, or with `cancelled` when
 * `signal` aborts, even if `task` never settles. Both abort the task's signal.
 */
export async function runWithDeadline<T>(
  {operation, timeoutMs, timeoutCode, signal}: DeadlineOptions,
  task: (taskSignal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  let hasTimedOut = false;
  const timer = setTimeout(() => {
    hasTimedOut = true;
    controller.abort();
  }, timeoutMs);
  const stopWatching = signal && watchAbort(signal, () => controller.abort());
  try {
    assertNotAborted(controller.signal);
    return await rejectOnAbort(task(controller.signal), controller.signal);
  } catch (error) {
    if (hasTimedOut) {
      throw new AppError(
        timeoutCode,
        `Timeout: operation=${operation}, timeoutMs=${timeoutMs}`,
      );
    }
    throw error;
  } finally {
    clearTimeout(timer);
    stopWatching?.();
  }
}
