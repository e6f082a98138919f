import {range} from 'd3-array';
import {z} from 'zod';

import {type LightState, isFaultDrawn} from './lightState';
import type {Message} from './linkModel';
import {
  UUIDS,
  type WireReply,
  createRefusal,
  formatCrc,
  invertLastByte,
  serializeJson,
} from './wire';

const CHUNK_PAYLOAD_BYTES = 180;
const MIN_MTU = 185;

const rangesSchema = z
  .array(z.tuple([z.int().min(0), z.int()]))
  .min(1)
  .max(32)
  .refine(ranges =>
    ranges.every(
      ([first, last], index) =>
        first <= last && first > (ranges[index - 1]?.[1] ?? -1),
    ),
  );

interface LogStreamer {
  openLog(): WireReply;
  readLog(ranges: unknown): WireReply;
  closeLog(): WireReply;
  takeMessage(): Message | undefined;
}

function buildChunk(content: Uint8Array, index: number): Uint8Array {
  const offset = index * CHUNK_PAYLOAD_BYTES;
  const payload = content.subarray(offset, offset + CHUNK_PAYLOAD_BYTES);
  const chunk = new Uint8Array(2 + payload.length);
  new DataView(chunk.buffer).setUint16(0, index);
  chunk.set(payload, 2);
  return chunk;
}

function applyOrderFaults(state: LightState, indexes: number[]): number[] {
  const ordered: number[] = [];
  for (const index of indexes) {
    if (isFaultDrawn(state, state.faults.logSwapRate)) {
      ordered.splice(-1, 0, index);
    } else {
      ordered.push(index);
    }
    if (isFaultDrawn(state, state.faults.logDuplicateRate)) {
      ordered.push(index);
    }
  }
  return ordered;
}

function isChunkLost(state: LightState, index: number): boolean {
  const {faults} = state;
  if (faults.lostLogChunkIndexes?.includes(index)) {
    faults.lostLogChunkIndexes = faults.lostLogChunkIndexes.filter(
      lostIndex => lostIndex !== index,
    );
    return true;
  }
  return isFaultDrawn(state, faults.logLossRate);
}

interface LogSnapshot {
  content: Uint8Array;
  crc: string;
}

function* streamChunks(
  state: LightState,
  {content, crc}: LogSnapshot,
  indexes: number[],
): Generator<Message, undefined> {
  const {faults} = state;
  for (const [position, index] of applyOrderFaults(state, indexes).entries()) {
    if (position / indexes.length >= (faults.logStallFraction ?? Infinity)) {
      delete faults.logStallFraction;
      return;
    }
    const chunk = buildChunk(content, index);
    const isCorrupt = isFaultDrawn(state, faults.logCorruptionRate);
    yield {
      characteristicUuid: UUIDS.log,
      value: isCorrupt ? invertLastByte(chunk) : chunk,
      isLost: isChunkLost(state, index),
    };
  }
  yield {
    characteristicUuid: UUIDS.log,
    value: serializeJson({end: true, crc}),
    isLost: isFaultDrawn(state, faults.logLossRate),
  };
}

/** `onMessageReady` is called when a delayed chunk can be taken. */
export function createLogStreamer(
  state: LightState,
  mtu: number,
  onMessageReady: () => void,
): LogStreamer {
  let snapshot: LogSnapshot | null = null;
  let stream: Generator<Message, undefined> | null = null;
  let isDelayed = false;

  return {
    openLog: () => {
      if (mtu < MIN_MTU) {
        return createRefusal('mtu');
      }
      const content = state.createLog();
      const crc = state.faults.hasBadLogCrc ? '0badc0de' : formatCrc(content);
      snapshot = {content, crc};
      stream = null;
      const sizeBytes = state.faults.announcedLogBytes ?? content.length;
      return {ok: true, sizeBytes, crc};
    },
    readLog: value => {
      if (!snapshot) {
        return createRefusal('state');
      }
      const chunkCount = Math.ceil(
        snapshot.content.length / CHUNK_PAYLOAD_BYTES,
      );
      const ranges = rangesSchema.safeParse(value).data;
      if (!ranges || ranges.some(([, last]) => last >= chunkCount)) {
        return createRefusal('range');
      }
      const indexes = ranges.flatMap(([first, last]) => range(first, last + 1));
      stream = streamChunks(state, snapshot, indexes);
      return {ok: true};
    },
    closeLog: () => {
      snapshot = null;
      stream = null;
      return {ok: true};
    },
    takeMessage: () => {
      const message = isDelayed ? undefined : stream?.next().value;
      if (message && state.faults.logChunkDelayMs) {
        isDelayed = true;
        setTimeout(() => {
          isDelayed = false;
          onMessageReady();
        }, state.faults.logChunkDelayMs);
      }
      return message;
    },
  };
}
