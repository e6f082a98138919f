import {median} from 'd3-array';

import {type LogRow, ROW_INTERVAL_MS, ROW_MINUTES} from './logRow';
import type {NightSummary} from './nights';

interface NightEvidence {
  nightCount: number;
  /** The median time of the event, in minutes after noon. */
  usualMinute: number;
}

export type Finding =
  | {
      code: 'chargeDropped';
      evidence: NightEvidence & {
        sinceLocalMs: number;
        beforeWh: number;
        afterWh: number;
      };
    }
  | {code: 'batteryCapacityLoss'; evidence: NightEvidence & {usableWh: number}}
  | {code: 'highConsumption'; evidence: NightEvidence & {dailyChargeWh: number}}
  | {code: 'unexplainedDepletion'; evidence: NightEvidence}
  | {
      code: 'lowTemperatureLockout';
      evidence: {dayCount: number; minTempC: number; nightCount: number};
    }
  | {code: 'earlyShutoff'; evidence: NightEvidence & {unlitHours: number}}
  | {code: 'strayLight'; evidence: NightEvidence & {maxLux: number}}
  | {code: 'litInDaylight'; evidence: {dayCount: number}}
  | {code: 'frequentRestarts'; evidence: {restartCount: number}}
  | {code: 'logTooShort'; evidence: {nightCount: number; minNightCount: number}}
  | {code: 'unknownFormat'; evidence: Record<string, never>};

/** `getRow` returns the row of each night at which the event happened. */
export function buildNightEvidence(
  nights: NightSummary[],
  getRow: (night: NightSummary) => LogRow | undefined,
): NightEvidence {
  const usualMs = median(nights, night => {
    const row = getRow(night);
    return row && row.localMs - night.startLocalMs;
  });
  // Rounded to the log's resolution.
  const usualMinute =
    Math.round((usualMs ?? 0) / ROW_INTERVAL_MS) * ROW_MINUTES;
  return {nightCount: nights.length, usualMinute};
}
