import {rejectOnAbort} from '../async/abort';
import {AppError, hasErrorCode, ignoreError} from '../errors';
import type {LightClient} from './lightClient';

/**
 * Runs `task` at high connection priority. The task's signal aborts when
 * `cancelSignal` does (code `cancelled`) or the link ends (code `disconnected`).
 */
export async function runLinkTransfer<T>(
  client: LightClient,
  cancelSignal: AbortSignal,
  task: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const signal = AbortSignal.any([cancelSignal, client.closedSignal]);
  try {
    await rejectOnAbort(client.setPriority('high'), signal);
    return await task(signal);
  } catch (error) {
    if (hasErrorCode(error, 'cancelled') && !cancelSignal.aborted) {
      throw new AppError('disconnected', 'Link ended during a transfer');
    }
    throw error;
  } finally {
    client.setPriority('balanced').catch(ignoreError);
  }
}
