import {shallow} from 'zustand/vanilla/shallow';

import type {RadioStatus} from '@api/light/scanController';
import type {Unsubscribe} from '@api/types';
import {
  type NearbyLight,
  mergeNearbyLights,
  rankNearbyLights,
} from '@domain/nearbyLights';

import type {SliceContext} from '../types';

/** Advertisements reach the store in batches at this interval. */
const PUBLISH_INTERVAL_MS = 400;

/** Scan time after which an empty list means that no light is in range. */
const SEARCH_DURATION_MS = 3000;

export interface ScanSlice {
  radioStatus: RadioStatus;
  nearbyLights: NearbyLight[];
  isSearching: boolean;
  /** Scans and keeps `nearbyLights` current until unsubscribed. */
  watchNearbyLights(): Unsubscribe;
  /** Sorts the list by signal. A running scan is not restarted. */
  refreshNearbyLights(): void;
}

export function createScanSlice({
  set,
  get,
  scanController,
  sightings,
}: SliceContext): ScanSlice {
  let refreshedAt = 0;

  scanController.watchStatus(radioStatus => set({radioStatus}));

  function mergeSightings(): NearbyLight[] {
    return mergeNearbyLights(
      get().nearbyLights,
      sightings.listSightingsInRange(),
    );
  }

  function publishSightings(): void {
    const nearbyLights = mergeSightings();
    const searchDurationMs = Math.min(
      scanController.getScanDurationMs(),
      Date.now() - refreshedAt,
    );
    const isSearching = searchDurationMs < SEARCH_DURATION_MS;
    if (!shallow(nearbyLights, get().nearbyLights)) {
      set({nearbyLights});
    }
    if (isSearching !== get().isSearching) {
      set({isSearching});
    }
  }

  function restartSearch(): void {
    refreshedAt = Date.now();
    set({nearbyLights: rankNearbyLights(mergeSightings()), isSearching: true});
  }

  return {
    radioStatus: 'pending',
    nearbyLights: [],
    isSearching: true,
    watchNearbyLights: () => {
      restartSearch();
      const releaseScan = scanController.requestScan();
      const timer = setInterval(publishSightings, PUBLISH_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        releaseScan();
      };
    },
    refreshNearbyLights: () => {
      restartSearch();
      scanController.retryScan();
    },
  };
}
