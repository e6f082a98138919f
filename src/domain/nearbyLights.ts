import type {LightIdentity} from './light';

/** A light that was not seen for this long counts as out of range. */
export const OUT_OF_RANGE_TIMEOUT_MS = 10_000;

/** Weight of the newest sample in the exponential moving average. */
const RSSI_SMOOTHING_FACTOR = 0.25;

export interface Sighting extends LightIdentity {
  /** Smoothed signal strength in dBm. */
  rssi: number;
}

export interface NearbyLight extends Sighting {
  isInRange: boolean;
}

export function smoothRssi(
  previousRssi: number | undefined,
  sampleRssi: number,
): number {
  return previousRssi === undefined
    ? sampleRssi
    : previousRssi + (sampleRssi - previousRssi) * RSSI_SMOOTHING_FACTOR;
}

function sortBySignal<T extends Sighting>(lights: readonly T[]): T[] {
  return [...lights].sort((first, second) => second.rssi - first.rssi);
}

/**
 * Merges the lights now in range into `rows` without moving an existing row.
 * An unchanged row keeps its object identity, so that it is not rendered again.
 */
export function mergeNearbyLights(
  rows: readonly NearbyLight[],
  sightings: readonly Sighting[],
): NearbyLight[] {
  if (sightings.length === 0) {
    return [];
  }
  const sightingsById = new Map(sightings.map(light => [light.id, light]));
  const updatedRows = rows.map(row => {
    const sighting = sightingsById.get(row.id);
    const isInRange = sighting !== undefined;
    const rssi = sighting?.rssi ?? row.rssi;
    return row.isInRange === isInRange && row.rssi === rssi
      ? row
      : {...row, isInRange, rssi};
  });
  const listedIds = new Set(rows.map(({id}) => id));
  const appendedRows = sortBySignal(sightings)
    .filter(({id}) => !listedIds.has(id))
    .map(sighting => ({...sighting, isInRange: true}));
  return [...updatedRows, ...appendedRows];
}

/** Drops the rows that are out of range and sorts the rest, strongest first. */
export function rankNearbyLights(rows: readonly NearbyLight[]): NearbyLight[] {
  return sortBySignal(rows.filter(({isInRange}) => isInRange));
}

/** Returns null unless at least two lights are in range. */
export function findNearestLightId(
  rows: readonly NearbyLight[],
): string | null {
  const [nearest, secondNearest] = rankNearbyLights(rows);
  return nearest && secondNearest ? nearest.id : null;
}
