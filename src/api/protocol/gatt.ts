function buildUuid(shortId: string): string {
  return `2fde${shortId}-5806-4ac6-bf68-318740d4a704`;
}

export const SERVICE_UUID = buildUuid('0001');

export const CHARACTERISTIC_UUIDS = {
  command: buildUuid('0002'),
  telemetry: buildUuid('0003'),
  log: buildUuid('0004'),
  firmwareData: buildUuid('0005'),
  firmwareStatus: buildUuid('0006'),
};

export const NOTIFY_CHANNELS = ['telemetry', 'log', 'firmwareStatus'] as const;

export type NotifyChannel = (typeof NOTIFY_CHANNELS)[number];

/** The largest MTU that a light accepts. */
export const MAX_MTU = 247;

/** Log and firmware chunks start with their index as a big-endian uint16. */
export const CHUNK_HEADER_BYTES = 2;
