import {max, median, sum} from 'd3-array';

import {type Finding, buildNightEvidence} from './finding';
import {ROW_HOURS} from './logRow';
import type {NightSummary} from './nights';

/** A single night can be a service visit or a passing vehicle. */
const MIN_AFFECTED_NIGHT_COUNT = 2;
const MIN_UNLIT_HOURS = 1;
const MIN_DAYLIGHT_LIT_HOURS = 2;
const MIN_RESTART_COUNT = 3;
const RESTART_WINDOW_NIGHT_COUNT = 7;

function getUnlitHours({unlitDarkRows}: NightSummary): number {
  return unlitDarkRows.length * ROW_HOURS;
}

function detectEarlyShutoff(nights: NightSummary[]): Finding | null {
  const affectedNights = nights.filter(
    night => getUnlitHours(night) >= MIN_UNLIT_HOURS,
  );
  if (affectedNights.length < MIN_AFFECTED_NIGHT_COUNT) {
    return null;
  }
  return {
    code: 'earlyShutoff',
    evidence: {
      ...buildNightEvidence(affectedNights, night => night.unlitDarkRows[0]),
      unlitHours: median(affectedNights, getUnlitHours) ?? 0,
    },
  };
}

function detectStrayLight(nights: NightSummary[]): Finding | null {
  const affectedNights = nights.filter(night => night.strayLightSwitchOff);
  if (affectedNights.length < MIN_AFFECTED_NIGHT_COUNT) {
    return null;
  }
  return {
    code: 'strayLight',
    evidence: {
      ...buildNightEvidence(affectedNights, night => night.strayLightSwitchOff),
      maxLux: max(affectedNights, night => night.strayLightSwitchOff?.lux) ?? 0,
    },
  };
}

function detectLitInDaylight(nights: NightSummary[]): Finding | null {
  const dayCount = nights.filter(
    night => night.daylightLitHours >= MIN_DAYLIGHT_LIT_HOURS,
  ).length;
  return dayCount >= MIN_AFFECTED_NIGHT_COUNT
    ? {code: 'litInDaylight', evidence: {dayCount}}
    : null;
}

function detectFrequentRestarts(nights: NightSummary[]): Finding | null {
  const counts = nights.map(({restartCount}) => restartCount);
  const isFrequent = counts.some(
    (_, index) =>
      sum(counts.slice(index, index + RESTART_WINDOW_NIGHT_COUNT)) >=
      MIN_RESTART_COUNT,
  );
  return isFrequent
    ? {code: 'frequentRestarts', evidence: {restartCount: sum(counts)}}
    : null;
}

/** The rules for faults that occur with a healthy battery, most serious first. */
export function applyControlRules(nights: NightSummary[]): Finding[] {
  return [
    detectEarlyShutoff,
    detectStrayLight,
    detectLitInDaylight,
    detectFrequentRestarts,
  ].flatMap(detectFault => detectFault(nights) ?? []);
}
