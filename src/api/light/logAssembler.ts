import {
  type ChunkRange,
  LOG_CHUNK_BYTES,
  MAX_RANGE_COUNT,
} from '../protocol/logCommands';

export interface LogAssembler {
  readonly content: Uint8Array;
  getReceivedBytes(): number;
  /** Returns false for a chunk that is stored already or has the wrong length. */
  storeChunk(index: number, payload: Uint8Array): boolean;
  /** Returns as many of the missing ranges as one request can hold. */
  listMissingRanges(): ChunkRange[];
}

export function createLogAssembler(sizeBytes: number): LogAssembler {
  const content = new Uint8Array(sizeBytes);
  const chunkCount = Math.ceil(sizeBytes / LOG_CHUNK_BYTES);
  // A Set iterates in insertion order, so the indexes stay ascending.
  const missingChunkIndexes = new Set(Array(chunkCount).keys());
  let receivedBytes = 0;

  return {
    content,
    getReceivedBytes: () => receivedBytes,
    storeChunk: (index, payload) => {
      const offset = index * LOG_CHUNK_BYTES;
      const expectedLength = Math.min(LOG_CHUNK_BYTES, sizeBytes - offset);
      if (
        payload.length !== expectedLength ||
        !missingChunkIndexes.has(index)
      ) {
        return false;
      }
      missingChunkIndexes.delete(index);
      content.set(payload, offset);
      receivedBytes += payload.length;
      return true;
    },
    listMissingRanges: () => {
      const ranges: ChunkRange[] = [];
      for (const index of missingChunkIndexes) {
        const lastRange = ranges.at(-1);
        if (lastRange?.[1] === index - 1) {
          lastRange[1] = index;
        } else {
          ranges.push([index, index]);
        }
      }
      return ranges.slice(0, MAX_RANGE_COUNT);
    },
  };
}
