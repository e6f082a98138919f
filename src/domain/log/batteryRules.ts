import {max, median, min} from 'd3-array';

import {
  type ChargeDrop,
  SHARP_DROP_RATIO,
  findChargeDrop,
  findOngoingChargeDrop,
} from './chargeDrop';
import {type Finding, buildNightEvidence} from './finding';
import type {NightSummary} from './nights';

/** A cut-off this many nights after a lockout day is still due to the frost. */
const FROST_RECOVERY_NIGHT_COUNT = 3;
const MIN_LOCKOUT_DAY_COUNT = 2;
const MIN_CAPACITY_LOSS_NIGHT_COUNT = 2;

/** A battery that fills more often than this receives enough charge. */
const MAX_FULL_NIGHT_FRACTION = 0.25;

/** With less charge than this fraction of a night's use, no profile would help. */
const MIN_USEFUL_CHARGE_FRACTION = 0.15;

type BatteryFinding = Extract<Finding, {evidence: {nightCount: number}}>;

function getCutoff({cutoff}: NightSummary): NightSummary['cutoff'] {
  return cutoff;
}

function getMedianChargeWh(nights: NightSummary[]): number {
  return median(nights, ({chargedWh}) => chargedWh) ?? 0;
}

function detectChargeDropped(drop: ChargeDrop | null): BatteryFinding | null {
  return (
    drop && {
      code: 'chargeDropped',
      evidence: {
        ...buildNightEvidence(
          drop.nightsInDeficit.filter(getCutoff),
          getCutoff,
        ),
        sinceLocalMs: drop.sinceLocalMs,
        beforeWh: getMedianChargeWh(drop.nightsBefore),
        afterWh: getMedianChargeWh(drop.nightsInDeficit),
      },
    }
  );
}

function detectCapacityLoss(
  depletedFullNights: NightSummary[],
): BatteryFinding | null {
  const usableWh =
    median(depletedFullNights, ({consumedWh}) => consumedWh) ?? 0;
  return depletedFullNights.length < MIN_CAPACITY_LOSS_NIGHT_COUNT
    ? null
    : {
        code: 'batteryCapacityLoss',
        evidence: {
          ...buildNightEvidence(depletedFullNights, getCutoff),
          usableWh,
        },
      };
}

function detectLockout(
  nights: NightSummary[],
  depletedFrostNights: NightSummary[],
): BatteryFinding | null {
  const lockedDays = nights.filter(({isFrostLocked}) => isFrostLocked);
  if (
    lockedDays.length < MIN_LOCKOUT_DAY_COUNT &&
    depletedFrostNights.length === 0
  ) {
    return null;
  }
  return {
    code: 'lowTemperatureLockout',
    evidence: {
      dayCount: lockedDays.length,
      minTempC: min(lockedDays, ({minTempC}) => minTempC) ?? 0,
      nightCount: depletedFrostNights.length,
    },
  };
}

function detectHighConsumption(
  nights: NightSummary[],
  deficitNights: NightSummary[],
): BatteryFinding | null {
  const [firstNight] = deficitNights;
  if (!firstNight) {
    return null;
  }
  const period = nights.slice(
    nights.indexOf(firstNight),
    nights.findLastIndex(getCutoff) + 1,
  );
  const fullCount = period.filter(night => night.wasFullInAfternoon).length;
  const dailyChargeWh = getMedianChargeWh(deficitNights);
  const nightlyUseWh = max(nights, ({consumedWh}) => consumedWh) ?? 0;
  const isSteady = dailyChargeWh > getMedianChargeWh(period) * SHARP_DROP_RATIO;
  const isUseful = dailyChargeWh > nightlyUseWh * MIN_USEFUL_CHARGE_FRACTION;
  const isRarelyFull = fullCount <= period.length * MAX_FULL_NIGHT_FRACTION;
  return isSteady && isUseful && isRarelyFull
    ? {
        code: 'highConsumption',
        evidence: {
          ...buildNightEvidence(deficitNights, getCutoff),
          dailyChargeWh,
        },
      }
    : null;
}

/** Sorts the nights with a cut-off by the battery's situation that evening. */
function classifyDepletedNights(
  nights: NightSummary[],
): Record<'full' | 'frost' | 'deficit', NightSummary[]> {
  const groups: ReturnType<typeof classifyDepletedNights> = {
    full: [],
    frost: [],
    deficit: [],
  };
  nights.forEach((night, index) => {
    if (!night.cutoff) {
      return;
    }
    const recentNights = nights.slice(
      Math.max(0, index - FROST_RECOVERY_NIGHT_COUNT),
      index + 1,
    );
    if (night.wasFullInAfternoon || nights[index - 1]?.wasFullInMorning) {
      groups.full.push(night);
    } else if (recentNights.some(({isFrostLocked}) => isFrostLocked)) {
      groups.frost.push(night);
    } else {
      groups.deficit.push(night);
    }
  });
  return groups;
}

/** The finding that explains the most cut-offs comes first. */
export function applyBatteryRules(nights: NightSummary[]): Finding[] {
  const {full, frost, deficit} = classifyDepletedNights(nights);
  const depletedNights = nights.filter(getCutoff);
  const drop =
    depletedNights.length > 0
      ? findChargeDrop(nights, deficit)
      : findOngoingChargeDrop(nights);
  const steadyDeficit = deficit.slice(
    0,
    deficit.length - (drop?.nightsInDeficit.length ?? 0),
  );
  const findings = [
    detectChargeDropped(drop),
    detectCapacityLoss(full),
    detectHighConsumption(nights, steadyDeficit),
    detectLockout(nights, frost),
  ].filter(finding => finding !== null);

  if (
    depletedNights.length > 0 &&
    !findings.some(({evidence}) => evidence.nightCount > 0)
  ) {
    findings.push({
      code: 'unexplainedDepletion',
      evidence: buildNightEvidence(depletedNights, getCutoff),
    });
  }
  return findings.sort(
    (first, second) => second.evidence.nightCount - first.evidence.nightCount,
  );
}
