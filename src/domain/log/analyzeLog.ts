import {min, sum} from 'd3-array';

import {applyBatteryRules} from './batteryRules';
import {applyControlRules} from './controlRules';
import type {Finding} from './finding';
import {type NightSummary, splitIntoNights, summarizeNight} from './nights';
import type {ParsedLog} from './parseLog';
import {createTimeSlicer} from './timeSlicer';

const MIN_NIGHT_COUNT = 3;

export interface LogAnalysis extends Omit<ParsedLog, 'rows'> {
  /** Most serious first. Empty only for a healthy light. */
  findings: Finding[];
  nights: NightSummary[];
  rowCount: number;
  depletedNightCount: number;
  /** Null if the log has no readable row. */
  minBattV: number | null;
  chargedWh: number;
  consumedWh: number;
}

function checkLogCoverage(
  isFormatKnown: boolean,
  nights: NightSummary[],
): Finding[] {
  if (!isFormatKnown) {
    return [{code: 'unknownFormat', evidence: {}}];
  }
  const nightCount = nights.filter(({isComplete}) => isComplete).length;
  return nightCount < MIN_NIGHT_COUNT
    ? [
        {
          code: 'logTooShort',
          evidence: {nightCount, minNightCount: MIN_NIGHT_COUNT},
        },
      ]
    : [];
}

export async function analyzeLog(
  {rows, ...quality}: ParsedLog,
  signal?: AbortSignal,
): Promise<LogAnalysis> {
  const yieldIfDue = createTimeSlicer(signal);
  const nights: NightSummary[] = [];
  for (const night of splitIntoNights(rows)) {
    nights.push(summarizeNight(night));
    await yieldIfDue();
  }

  return {
    ...quality,
    findings: [
      ...applyBatteryRules(nights),
      ...applyControlRules(nights),
      ...checkLogCoverage(quality.isFormatKnown, nights),
    ],
    nights,
    rowCount: rows.length,
    depletedNightCount: nights.filter(({cutoff}) => cutoff).length,
    minBattV: min(nights, night => night.minBattV) ?? null,
    chargedWh: sum(nights, night => night.chargedWh),
    consumedWh: sum(nights, night => night.consumedWh),
  };
}
