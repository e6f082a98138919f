interface LinkTiming {
  intervalMs: number;
  /** Packets that each direction carries in one connection event. */
  packetsPerEvent: number;
}

export interface LinkProfile {
  mtu: number;
  packetBytes: number;
  /** Timing by connection priority. */
  balanced: LinkTiming;
  high: LinkTiming;
}

export const LINK_PROFILES = {
  'ios-legacy': {
    mtu: 185,
    packetBytes: 27,
    balanced: {intervalMs: 30, packetsPerEvent: 7},
    high: {intervalMs: 30, packetsPerEvent: 7},
  },
  ios: {
    mtu: 185,
    packetBytes: 251,
    balanced: {intervalMs: 30, packetsPerEvent: 4},
    high: {intervalMs: 30, packetsPerEvent: 4},
  },
  android: {
    mtu: 247,
    packetBytes: 251,
    balanced: {intervalMs: 45, packetsPerEvent: 6},
    high: {intervalMs: 15, packetsPerEvent: 5},
  },
} satisfies Record<string, LinkProfile>;

export const ATT_HEADER_BYTES = 3;
const L2CAP_HEADER_BYTES = 4;
const PREPARE_WRITE_HEADER_BYTES = 5;
const READ_RESPONSE_HEADER_BYTES = 1;

/** A request leaves at one connection event and its response at the next. */
export const INTERVALS_PER_ROUND_TRIP = 2;

export function countPackets(profile: LinkProfile, valueBytes: number): number {
  const frameBytes = valueBytes + ATT_HEADER_BYTES + L2CAP_HEADER_BYTES;
  return Math.ceil(frameBytes / profile.packetBytes);
}

/** A long write is one prepare request for each part, and an execute request. */
export function countWriteRoundTrips(mtu: number, valueBytes: number): number {
  return valueBytes <= mtu - ATT_HEADER_BYTES
    ? 1
    : Math.ceil(valueBytes / (mtu - PREPARE_WRITE_HEADER_BYTES)) + 1;
}

export function countReadRoundTrips(mtu: number, valueBytes: number): number {
  return Math.max(
    1,
    Math.ceil(valueBytes / (mtu - READ_RESPONSE_HEADER_BYTES)),
  );
}
