import CRC32 from 'crc-32';
import {z} from 'zod';

export const crcSchema = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{8}$/);

/** Returns the CRC-32 (IEEE) of `payload` as 8 lower-case hex digits. */
export function computeCrc(payload: Uint8Array): string {
  return (CRC32.buf(payload) >>> 0).toString(16).padStart(8, '0');
}
