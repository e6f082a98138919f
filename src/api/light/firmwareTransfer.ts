import type {FirmwareRelease} from '@domain/firmware';

import {assertNotAborted, rejectOnAbort, waitForEvent} from '../async/abort';
import {AppError, ignoreError} from '../errors';
import {
  ABORT_UPDATE,
  type TransferParameters,
  buildCommitUpdateCommand,
  buildStartUpdateCommand,
  encodeFirmwareChunk,
  parseFirmwareStatus,
} from '../protocol/firmwareCommands';
import type {TransferOptions} from '../types';
import type {LightClient} from './lightClient';
import type {LightSession} from './lightSession';
import {runLinkTransfer} from './linkTransfer';

/** The light may take 10 s to erase its flash before it replies. */
const START_TIMEOUT_MS = 15_000;
const STATUS_TIMEOUT_MS = 2000;
const STALL_TIMEOUT_MS = 10_000;

/** Resolves with whether a status arrived within STATUS_TIMEOUT_MS. */
function waitForStatus(
  client: LightClient,
  signal: AbortSignal,
): Promise<boolean> {
  return waitForEvent(resolve => {
    const timer = setTimeout(() => resolve(false), STATUS_TIMEOUT_MS);
    const stopWatching = client.watchChannel('firmwareStatus', () =>
      resolve(true),
    );
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, signal);
}

/** A go-back-N sender, paced by the light's acknowledgements. */
async function sendChunks(
  client: LightClient,
  image: Uint8Array,
  {chunkBytes, windowChunks}: TransferParameters,
  {signal, onProgress}: TransferOptions,
): Promise<void> {
  const chunkCount = Math.ceil(image.length / chunkBytes);
  let ackedCount = 0;
  let nextIndex = 0;
  let advancedAt = Date.now();

  const stopWatching = client.watchChannel('firmwareStatus', value => {
    const status = parseFirmwareStatus(value);
    if (!status || status.storedChunkCount > chunkCount) {
      return;
    }
    if (status.storedChunkCount > ackedCount) {
      ackedCount = status.storedChunkCount;
      advancedAt = Date.now();
      onProgress({
        completedBytes: Math.min(ackedCount * chunkBytes, image.length),
        totalBytes: image.length,
      });
    }
    nextIndex = status.hasGap ? ackedCount : Math.max(nextIndex, ackedCount);
  });

  try {
    while (ackedCount < chunkCount) {
      assertNotAborted(signal);
      if (Date.now() - advancedAt >= STALL_TIMEOUT_MS) {
        throw new AppError(
          'transferStalled',
          `Firmware stalled: ackedCount=${ackedCount}, chunkCount=${chunkCount}`,
        );
      }
      if (nextIndex < Math.min(chunkCount, ackedCount + windowChunks)) {
        const chunk = encodeFirmwareChunk(image, nextIndex, chunkBytes);
        // Incremented first, because a nack during the write rewinds nextIndex.
        nextIndex += 1;
        await client.writeFirmwareChunk(chunk);
      } else if (!(await waitForStatus(client, signal))) {
        nextIndex = ackedCount;
      }
    }
  } finally {
    stopWatching();
  }
}

interface FirmwareTransferOptions extends TransferOptions {
  /** Called before the commit. From then on `signal` has no effect. */
  onImageSent: () => void;
}

/** Sends and commits `image`. Resolves with the version that the light boots. */
export async function transferFirmware(
  session: LightSession,
  release: FirmwareRelease,
  image: Uint8Array,
  options: FirmwareTransferOptions,
): Promise<string> {
  const client = await rejectOnAbort(session.waitForClient(), options.signal);
  return runLinkTransfer(client, options.signal, async signal => {
    try {
      const startCommand = buildStartUpdateCommand(release, client.mtu);
      const parameters = await rejectOnAbort(
        client.sendCommand(startCommand, START_TIMEOUT_MS),
        options.signal,
      );
      await sendChunks(client, image, parameters, {...options, signal});
      assertNotAborted(signal);
    } catch (error) {
      client.sendCommand(ABORT_UPDATE).catch(ignoreError);
      throw error;
    }
    options.onImageSent();
    const {info} = await session.rebootLight(buildCommitUpdateCommand(image));
    return info.firmwareVersion;
  });
}
