import {z} from 'zod';

import type {FirmwareRelease} from '@domain/firmware';

import {decodeJson} from '../json';
import {type Command, emptyReplySchema} from './command';
import {computeCrc} from './crc';
import {CHUNK_HEADER_BYTES, MAX_MTU} from './gatt';

const ATT_HEADER_BYTES = 3;

/** The light acknowledges every fourth chunk, so a smaller window would stall. */
const MIN_WINDOW_CHUNKS = 4;

export interface TransferParameters {
  chunkBytes: number;
  windowChunks: number;
}

export function buildStartUpdateCommand(
  {model, version, sizeBytes}: FirmwareRelease,
  mtu: number,
): Command<TransferParameters> {
  const chunkBytes =
    Math.min(mtu, MAX_MTU) - ATT_HEADER_BYTES - CHUNK_HEADER_BYTES;
  return {
    request: {cmd: 'startUpdate', model, version, sizeBytes, chunkBytes},
    replySchema: z.object({
      chunkBytes: z.int().min(1).max(chunkBytes),
      windowChunks: z.int().min(MIN_WINDOW_CHUNKS),
    }),
  };
}

export function buildCommitUpdateCommand(image: Uint8Array): Command {
  return {
    request: {cmd: 'commitUpdate', crc: computeCrc(image)},
    replySchema: emptyReplySchema,
  };
}

export const ABORT_UPDATE: Command = {
  request: {cmd: 'abortUpdate'},
  replySchema: emptyReplySchema,
};

export function encodeFirmwareChunk(
  image: Uint8Array,
  index: number,
  chunkBytes: number,
): Uint8Array {
  const payload = image.subarray(index * chunkBytes, (index + 1) * chunkBytes);
  const chunk = new Uint8Array(CHUNK_HEADER_BYTES + payload.length);
  // setUint16 stores the index modulo 65,536, as the protocol requires.
  new DataView(chunk.buffer).setUint16(0, index);
  chunk.set(payload, CHUNK_HEADER_BYTES);
  return chunk;
}

export interface FirmwareStatus {
  storedChunkCount: number;
  /** True for `nack`: the light discarded the chunks after the stored ones. */
  hasGap: boolean;
}

const statusSchema = z.union([
  z
    .object({ack: z.int().min(0)})
    .transform(({ack}) => ({storedChunkCount: ack, hasGap: false})),
  z
    .object({nack: z.int().min(0)})
    .transform(({nack}) => ({storedChunkCount: nack, hasGap: true})),
]);

export function parseFirmwareStatus(value: Uint8Array): FirmwareStatus | null {
  return statusSchema.safeParse(decodeJson(value)).data ?? null;
}
