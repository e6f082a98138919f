import {createTimeSlicer} from './timeSlicer';

const SLICE_BYTES = 16 * 1024;

/** Decodes in slices, because React Native's TextDecoder is written in JavaScript. */
export async function decodeLog(
  content: Uint8Array,
  signal?: AbortSignal,
): Promise<string> {
  const yieldIfDue = createTimeSlicer(signal);
  const decoder = new TextDecoder();
  const parts: string[] = [];
  for (let offset = 0; offset < content.length; offset += SLICE_BYTES) {
    parts.push(
      decoder.decode(content.subarray(offset, offset + SLICE_BYTES), {
        stream: true,
      }),
    );
    await yieldIfDue();
  }
  return parts.join('');
}
