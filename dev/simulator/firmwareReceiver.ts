import isGreaterVersion from 'semver/functions/gt';
import {z} from 'zod';

import {type LightState, isFaultDrawn} from './lightState';
import {
  type WireReply,
  type WireRequest,
  createRefusal,
  formatCrc,
  invertLastByte,
} from './wire';

const MAX_IMAGE_BYTES = 8 * 1024 * 1024;
const MAX_CHUNK_BYTES = 242;
const WINDOW_CHUNKS = 24;
const ACK_INTERVAL_CHUNKS = 4;
const MIN_BATT_V = 11.8;

const startRequestSchema = z.object({
  model: z.string(),
  version: z.string(),
  sizeBytes: z.int().min(1).max(MAX_IMAGE_BYTES),
  chunkBytes: z.int().min(1).max(MAX_CHUNK_BYTES),
});

export interface ReceivedImage {
  version: string;
  content: Uint8Array;
}

interface PartialImage extends ReceivedImage {
  chunkBytes: number;
  chunkCount: number;
  storedCount: number;
  /** Index of the last chunk received beyond a gap; null without a gap. */
  lastGapIndex: number | null;
}

interface FirmwareEvents {
  notifyStatus(status: {ack: number} | {nack: number}): void;
  dropLink(): void;
  bootImage(image: ReceivedImage): void;
}

interface FirmwareReceiver {
  startUpdate(request: WireRequest): WireReply;
  receiveChunk(value: Uint8Array): void;
  commitUpdate(crc: unknown): WireReply;
  abortUpdate(): WireReply;
}

/** Returns the index nearest to `expectedIndex` with the low 16 bits `wireIndex`. */
function unwrapIndex(wireIndex: number, expectedIndex: number): number {
  const wrapCount = Math.round((expectedIndex - wireIndex) / 65_536);
  return wireIndex + wrapCount * 65_536;
}

export function createFirmwareReceiver(
  state: LightState,
  events: FirmwareEvents,
): FirmwareReceiver {
  let partialImage: PartialImage | null = null;

  function storePayload(image: PartialImage, payload: Uint8Array): void {
    const isCorrupt = isFaultDrawn(state, state.faults.chunkCorruptionRate);
    image.content.set(
      isCorrupt ? invertLastByte(payload) : payload,
      image.storedCount * image.chunkBytes,
    );
    image.storedCount += 1;
    image.lastGapIndex = null;

    const {storedCount, chunkCount} = image;
    if (
      storedCount / chunkCount >=
      (state.faults.transferDropFraction ?? Infinity)
    ) {
      delete state.faults.transferDropFraction;
      events.dropLink();
    } else if (
      storedCount % ACK_INTERVAL_CHUNKS === 0 ||
      storedCount === chunkCount
    ) {
      events.notifyStatus({ack: storedCount});
    }
  }

  return {
    startUpdate: request => {
      partialImage = null;
      const start = startRequestSchema.safeParse(request).data;
      if (!start) {
        return createRefusal('range');
      }
      if (start.model !== state.model) {
        return createRefusal('model');
      }
      if (!isGreaterVersion(start.version, state.version)) {
        return createRefusal('version');
      }
      if (state.battV < MIN_BATT_V) {
        return createRefusal('battery');
      }
      const {maxChunkBytes = MAX_CHUNK_BYTES, windowChunks = WINDOW_CHUNKS} =
        state.faults;
      const chunkBytes = Math.min(start.chunkBytes, maxChunkBytes);
      partialImage = {
        version: start.version,
        content: new Uint8Array(start.sizeBytes),
        chunkBytes,
        chunkCount: Math.ceil(start.sizeBytes / chunkBytes),
        storedCount: 0,
        lastGapIndex: null,
      };
      return {ok: true, chunkBytes, windowChunks};
    },
    receiveChunk: value => {
      state.receivedChunkCount += 1;
      if (!partialImage || isFaultDrawn(state, state.faults.chunkLossRate)) {
        return;
      }
      const {storedCount, lastGapIndex} = partialImage;
      const wireIndex = new DataView(value.buffer, value.byteOffset).getUint16(
        0,
      );
      const index = unwrapIndex(wireIndex, storedCount);
      if (index === storedCount) {
        storePayload(partialImage, value.subarray(2));
      } else if (index < storedCount) {
        events.notifyStatus({ack: storedCount});
      } else {
        // The gap has just opened, or the sender rewound without closing it.
        if (lastGapIndex === null || index <= lastGapIndex) {
          events.notifyStatus({nack: storedCount});
        }
        partialImage.lastGapIndex = index;
      }
    },
    commitUpdate: crc => {
      const image = partialImage;
      partialImage = null;
      if (!image || image.storedCount < image.chunkCount) {
        return createRefusal('state');
      }
      if (crc !== formatCrc(image.content)) {
        return createRefusal('crc');
      }
      events.bootImage(image);
      return {ok: true};
    },
    abortUpdate: () => {
      partialImage = null;
      return {ok: true};
    },
  };
}
