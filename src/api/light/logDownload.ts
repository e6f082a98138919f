import {rejectOnAbort, waitForEvent} from '../async/abort';
import {AppError, ignoreError} from '../errors';
import {computeCrc} from '../protocol/crc';
import {
  CLOSE_LOG,
  MAX_LOG_BYTES,
  OPEN_LOG,
  buildReadLogCommand,
  parseLogNotification,
} from '../protocol/logCommands';
import type {TransferOptions} from '../types';
import type {LightClient} from './lightClient';
import {runLinkTransfer} from './linkTransfer';
import {type LogAssembler, createLogAssembler} from './logAssembler';

const SILENCE_TIMEOUT_MS = 3000;

/** The end marker directly follows the last chunk, unless it is lost. */
const END_MARKER_TIMEOUT_MS = 250;

const MAX_EMPTY_PASS_COUNT = 3;

/** Requests the missing chunks once. Returns the end marker's CRC, if it came. */
function runPass(
  client: LightClient,
  assembler: LogAssembler,
  {signal, onProgress}: TransferOptions,
): Promise<string | null> {
  const ranges = assembler.listMissingRanges();
  const lastIndex = ranges.at(-1)?.[1];

  return waitForEvent((resolve, reject) => {
    let highestIndex = -1;
    let timer = setTimeout(() => resolve(null), SILENCE_TIMEOUT_MS);

    function handleChunk(index: number, payload: Uint8Array): void {
      // An out-of-order chunk is dropped here and requested in the next pass.
      if (index <= highestIndex || !assembler.storeChunk(index, payload)) {
        return;
      }
      highestIndex = index;
      clearTimeout(timer);
      timer = setTimeout(
        () => resolve(null),
        index === lastIndex ? END_MARKER_TIMEOUT_MS : SILENCE_TIMEOUT_MS,
      );
      onProgress({
        completedBytes: assembler.getReceivedBytes(),
        totalBytes: assembler.content.length,
      });
    }

    // Chunks can arrive before the reply to readLog has been read.
    const stopWatching = client.watchChannel('log', value => {
      const notification = parseLogNotification(value);
      if (notification?.kind === 'chunk') {
        handleChunk(notification.index, notification.payload);
      } else if (notification) {
        resolve(notification.crc);
      }
    });
    client.sendCommand(buildReadLogCommand(ranges)).catch(reject);

    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, signal);
}

async function receiveLog(
  client: LightClient,
  options: TransferOptions,
): Promise<Uint8Array> {
  const {sizeBytes, crc} = await rejectOnAbort(
    client.sendCommand(OPEN_LOG),
    options.signal,
  );
  if (sizeBytes > MAX_LOG_BYTES) {
    throw new AppError(
      'logTooLarge',
      `Log too large: sizeBytes=${sizeBytes}, limit=${MAX_LOG_BYTES}`,
    );
  }
  options.onProgress({completedBytes: 0, totalBytes: sizeBytes});

  const assembler = createLogAssembler(sizeBytes);
  let expectedCrc = crc;
  let emptyPassCount = 0;
  while (assembler.getReceivedBytes() < sizeBytes) {
    const receivedBytes = assembler.getReceivedBytes();
    expectedCrc = (await runPass(client, assembler, options)) ?? expectedCrc;
    const hasAdvanced = assembler.getReceivedBytes() > receivedBytes;
    emptyPassCount = hasAdvanced ? 0 : emptyPassCount + 1;
    if (emptyPassCount === MAX_EMPTY_PASS_COUNT) {
      throw new AppError(
        'transferStalled',
        `Log stalled: receivedBytes=${receivedBytes}, sizeBytes=${sizeBytes}`,
      );
    }
  }

  const actualCrc = computeCrc(assembler.content);
  if (actualCrc !== expectedCrc) {
    throw new AppError(
      'logCrcMismatch',
      `Log CRC mismatch: expectedCrc=${expectedCrc}, actualCrc=${actualCrc}`,
    );
  }
  return assembler.content;
}

/** Resolves with the log's exact bytes, or rejects. */
export function downloadLog(
  client: LightClient,
  options: TransferOptions,
): Promise<Uint8Array> {
  return runLinkTransfer(client, options.signal, async signal => {
    try {
      return await receiveLog(client, {...options, signal});
    } finally {
      client.sendCommand(CLOSE_LOG).catch(ignoreError);
    }
  });
}
