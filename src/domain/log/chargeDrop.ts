import {least, mean, median} from 'd3-array';

import type {NightSummary} from './nights';

/** A fall to this fraction within a week is too fast for the seasons. */
export const SHARP_DROP_RATIO = 0.6;
const COMPARISON_DAY_COUNT = 7;
const MIN_BASELINE_DAY_COUNT = 2;
const ONGOING_DROP_DAY_COUNT = 2;

export interface ChargeDrop {
  sinceLocalMs: number;
  nightsBefore: NightSummary[];
  /** The deficit nights that follow the drop. */
  nightsInDeficit: NightSummary[];
}

function findDropOfMetric(
  nights: NightSummary[],
  deficitNights: Set<NightSummary>,
  getMetric: (night: NightSummary) => number,
): ChargeDrop | null {
  const lastDeficitIndex = nights.findLastIndex(night =>
    deficitNights.has(night),
  );
  const candidates = nights.map((night, index) => {
    const nightsBefore = nights.slice(
      Math.max(0, index - COMPARISON_DAY_COUNT),
      index,
    );
    const nightsAfter = nights.slice(
      index,
      Math.min(index + COMPARISON_DAY_COUNT, lastDeficitIndex + 1),
    );
    const baseline = mean(nightsBefore, getMetric) ?? NaN;
    const ratio = (mean(nightsAfter, getMetric) ?? NaN) / baseline;
    return {night, index, nightsBefore, baseline, ratio};
  });
  const drop = least(
    candidates.slice(MIN_BASELINE_DAY_COUNT),
    ({ratio}) => ratio,
  );
  if (!drop || drop.ratio > SHARP_DROP_RATIO) {
    return null;
  }

  // The drop explains the deficit only if it lasted until then.
  const nightsInDeficit = nights
    .slice(drop.index)
    .filter(night => deficitNights.has(night));
  const hasLasted =
    (median(nightsInDeficit, getMetric) ?? NaN) <=
    drop.baseline * SHARP_DROP_RATIO;
  return hasLasted
    ? {
        sinceLocalMs: drop.night.startLocalMs,
        nightsBefore: drop.nightsBefore,
        nightsInDeficit,
      }
    : null;
}

/**
 * A full battery caps the daily charge and hides part of a drop, so the panel's
 * yield is checked first. Daily charge covers snow that also dims the sensor.
 */
export function findChargeDrop(
  nights: NightSummary[],
  deficitNights: NightSummary[],
): ChargeDrop | null {
  const deficitSet = new Set(deficitNights);
  const comparableNights = nights.filter(
    night =>
      !night.isFrostLocked && (night.isComplete || deficitSet.has(night)),
  );
  return (
    findDropOfMetric(comparableNights, deficitSet, night => night.panelYield) ??
    findDropOfMetric(comparableNights, deficitSet, night =>
      night.isComplete ? night.chargedWh : NaN,
    )
  );
}

/** Finds a drop in yield that lasts to the log's end, before any cut-off. */
export function findOngoingChargeDrop(
  nights: NightSummary[],
): ChargeDrop | null {
  const comparableNights = nights.filter(
    night => night.isComplete && !night.isFrostLocked,
  );
  const lastNights = comparableNights.slice(-ONGOING_DROP_DAY_COUNT);
  const isDraining = lastNights.every(
    night =>
      night.chargedWh < night.consumedWh &&
      !night.wasFullInAfternoon &&
      !night.wasFullInMorning,
  );
  return isDraining
    ? findDropOfMetric(
        comparableNights,
        new Set(lastNights),
        night => night.panelYield,
      )
    : null;
}
