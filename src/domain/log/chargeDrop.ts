import {least, mean, median} from 'd3-array';

import type {NightSummary} from './nights';

/** A fall to this fraction within a week is too fast for the seasons. */
export const SHARP_DROP_RATIO = 0.6;
const COMPARISON_DAY_COUNT = 7;
const MIN_BASELINE_DAY_COUNT = 2;

export interface ChargeDrop {
  sinceLocalMs: number;
  nightsBefore: NightSummary[];
  /** The deficit nights that follow the drop. */
  depletedNights: NightSummary[];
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

  // The drop explains the cut-offs only if it lasted until they happened.
  const depletedNights = nights
    .slice(drop.index)
    .filter(night => deficitNights.has(night));
  const hasLasted =
    (median(depletedNights, getMetric) ?? NaN) <=
    drop.baseline * SHARP_DROP_RATIO;
  return hasLasted
    ? {
        sinceLocalMs: drop.night.startLocalMs,
        nightsBefore: drop.nightsBefore,
        depletedNights,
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
