import CRC32 from 'crc-32';

// The simulator is the other party to the protocol. It shares no constants,
// encoders or validators with the app, so that the two can disagree.

export const UUIDS = {
  service: '2fde0001-5806-4ac6-bf68-318740d4a704',
  command: '2fde0002-5806-4ac6-bf68-318740d4a704',
  telemetry: '2fde0003-5806-4ac6-bf68-318740d4a704',
  log: '2fde0004-5806-4ac6-bf68-318740d4a704',
  firmwareData: '2fde0005-5806-4ac6-bf68-318740d4a704',
  firmwareStatus: '2fde0006-5806-4ac6-bf68-318740d4a704',
};

export const MAX_ATTRIBUTE_BYTES = 512;

export type WireRequest = Record<string, unknown>;
export type WireReply = {ok: boolean} & Record<string, unknown>;

export function createRefusal(err: string): WireReply {
  return {ok: false, err};
}

export function serializeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

export function formatCrc(payload: Uint8Array): string {
  return (CRC32.buf(payload) >>> 0).toString(16).padStart(8, '0');
}

export function invertLastByte(value: Uint8Array): Uint8Array {
  return value.map((byte, index) =>
    index === value.length - 1 ? ~byte : byte,
  );
}

export function buildManufacturerData(
  modelNumber: number,
  serial: number,
  companyId = 0xffff,
): Uint8Array {
  const view = new DataView(new ArrayBuffer(7));
  view.setUint16(0, companyId, true);
  view.setUint8(2, modelNumber);
  view.setUint32(3, serial);
  return new Uint8Array(view.buffer);
}
