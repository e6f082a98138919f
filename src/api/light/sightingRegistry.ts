import {
  OUT_OF_RANGE_TIMEOUT_MS,
  type Sighting,
  smoothRssi,
} from '@domain/nearbyLights';

import {waitForEvent} from '../async/abort';
import {AppError} from '../errors';
import {parseManufacturerData} from '../protocol/advertisement';
import {type ScanController, isRadioProblem} from './scanController';

interface SightingRecord extends Sighting {
  peripheralId: string;
  seenAt: number;
}

/** Remembers in memory where each supported light was last seen. */
export interface SightingRegistry {
  listSightingsInRange(): Sighting[];
  /** Scans for the light if its peripheral id is unknown. */
  findPeripheralId(lightId: string, signal: AbortSignal): Promise<string>;
  /** Makes the next `findPeripheralId` wait for a new advertisement. */
  removeSighting(lightId: string): void;
}

export function createSightingRegistry(
  scanController: ScanController,
): SightingRegistry {
  const records = new Map<string, SightingRecord>();

  function isRecent({seenAt}: SightingRecord): boolean {
    return Date.now() - seenAt < OUT_OF_RANGE_TIMEOUT_MS;
  }

  scanController.watchAdvertisements(advertisement => {
    const identity = parseManufacturerData(advertisement.manufacturerData);
    if (!identity) {
      return;
    }
    const previous = records.get(identity.id);
    const previousRssi =
      previous && isRecent(previous) ? previous.rssi : undefined;
    records.set(identity.id, {
      ...identity,
      rssi: smoothRssi(previousRssi, advertisement.rssi),
      peripheralId: advertisement.peripheralId,
      seenAt: Date.now(),
    });
  });

  async function scanForLight(
    lightId: string,
    signal: AbortSignal,
  ): Promise<string> {
    const releaseScan = scanController.requestScan();
    try {
      return await waitForEvent<string>(
        resolve =>
          scanController.watchAdvertisements(() => {
            const record = records.get(lightId);
            if (record) {
              resolve(record.peripheralId);
            }
          }),
        signal,
      );
    } finally {
      releaseScan();
    }
  }

  return {
    listSightingsInRange: () =>
      [...records.values()]
        .filter(isRecent)
        .map(({id, model, serial, rssi}) => ({
          id,
          model,
          serial,
          rssi: Math.round(rssi),
        })),
    findPeripheralId: async (lightId, signal) => {
      const status = scanController.getStatus();
      if (isRadioProblem(status)) {
        throw new AppError(status, `Radio unavailable: status=${status}`);
      }
      return (
        records.get(lightId)?.peripheralId ?? scanForLight(lightId, signal)
      );
    },
    removeSighting: lightId => records.delete(lightId),
  };
}
