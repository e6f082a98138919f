import {z} from 'zod';

import {decodeJson} from '../json';
import {type Command, emptyReplySchema} from './command';
import {crcSchema} from './crc';
import {CHUNK_HEADER_BYTES} from './gatt';

export const LOG_CHUNK_BYTES = 180;
export const MAX_LOG_BYTES = 4 * 1024 * 1024;
export const MAX_RANGE_COUNT = 32;

/** `{`. MAX_LOG_BYTES keeps the first byte of a chunk index below it. */
const END_MARKER_FIRST_BYTE = 0x7b;

/** Inclusive chunk indexes. */
export type ChunkRange = [firstIndex: number, lastIndex: number];

export const OPEN_LOG: Command<{sizeBytes: number; crc: string}> = {
  request: {cmd: 'openLog'},
  replySchema: z.object({sizeBytes: z.int().min(0), crc: crcSchema}),
};

export const CLOSE_LOG: Command = {
  request: {cmd: 'closeLog'},
  replySchema: emptyReplySchema,
};

export function buildReadLogCommand(ranges: ChunkRange[]): Command {
  return {request: {cmd: 'readLog', ranges}, replySchema: emptyReplySchema};
}

type LogNotification =
  | {kind: 'chunk'; index: number; payload: Uint8Array}
  | {kind: 'end'; crc: string};

const endMarkerSchema = z.object({end: z.literal(true), crc: crcSchema});

/** Returns null for a value that is neither a chunk nor the end marker. */
export function parseLogNotification(
  value: Uint8Array,
): LogNotification | null {
  if (value[0] === END_MARKER_FIRST_BYTE) {
    const marker = endMarkerSchema.safeParse(decodeJson(value)).data;
    return marker ? {kind: 'end', crc: marker.crc} : null;
  }
  if (value.length <= CHUNK_HEADER_BYTES) {
    return null;
  }
  return {
    kind: 'chunk',
    index: new DataView(value.buffer, value.byteOffset).getUint16(0),
    payload: value.subarray(CHUNK_HEADER_BYTES),
  };
}
