import {
  findCutoff,
  findStrayLightSwitchOff,
  findUnlitDarkRows,
} from './lampBehavior';
import {type LogRow, ROW_HOURS} from './logRow';

export const DAY_MS = 24 * 3_600_000;
const NOON_MS = DAY_MS / 2;

/** 12 V batteries of the common chemistries pass this only when nearly full. */
const FULL_BATT_V = 13.8;

/** Above twilight; any working panel delivers some charge. */
const DAYLIGHT_LUX = 500;

const NO_CHARGE_W = 0.1;
const FREEZING_TEMP_C = 0;
const MIN_LOCKOUT_HOURS = 2;

/** A frosty morning alone is not a lockout day. */
const MIN_LOCKOUT_DAYLIGHT_FRACTION = 0.5;

const MIN_COMPLETE_NIGHT_HOURS = 19;

/** One period from noon to noon in the light's own time. */
export interface NightSummary {
  /** The starting noon, on the scale of `LogRow.localMs`. */
  startLocalMs: number;
  rows: LogRow[];
  isComplete: boolean;
  chargedWh: number;
  consumedWh: number;
  litHours: number;
  daylightLitHours: number;
  motionCount: number;
  minBattV: number;
  minTempC: number;
  restartCount: number;
  /** Watts per lux while the battery accepted charge; NaN if it never could. */
  panelYield: number;
  isFrostLocked: boolean;
  wasFullInAfternoon: boolean;
  wasFullInMorning: boolean;
  cutoff: LogRow | undefined;
  strayLightSwitchOff: LogRow | undefined;
  unlitDarkRows: LogRow[];
}

function getNightStartMs({localMs}: LogRow): number {
  return Math.floor((localMs - NOON_MS) / DAY_MS) * DAY_MS + NOON_MS;
}

/** Keeps file order, so that dates repeated after a clock jump stay separate. */
export function splitIntoNights(
  rows: readonly LogRow[],
): Pick<NightSummary, 'startLocalMs' | 'rows'>[] {
  const nights: {startLocalMs: number; rows: LogRow[]}[] = [];
  for (const row of rows) {
    const startLocalMs = getNightStartMs(row);
    const night = nights.at(-1);
    if (night?.startLocalMs === startLocalMs) {
      night.rows.push(row);
    } else {
      nights.push({startLocalMs, rows: [row]});
    }
  }
  return nights;
}

function sumRows(rows: LogRow[], getValue: (row: LogRow) => number): number {
  return rows.reduce((total, row) => total + getValue(row), 0);
}

function detectFrostLockout(daylightRows: LogRow[]): boolean {
  const lockedCount = daylightRows.filter(
    ({tempC, chargeW, battV}) =>
      tempC < FREEZING_TEMP_C && chargeW <= NO_CHARGE_W && battV < FULL_BATT_V,
  ).length;
  return (
    lockedCount * ROW_HOURS >= MIN_LOCKOUT_HOURS &&
    lockedCount >= daylightRows.length * MIN_LOCKOUT_DAYLIGHT_FRACTION
  );
}

function getPanelYield(daylightRows: LogRow[]): number {
  const rows = daylightRows.filter(
    ({battV, tempC}) => battV < FULL_BATT_V && tempC > FREEZING_TEMP_C,
  );
  return sumRows(rows, row => row.chargeW) / sumRows(rows, row => row.lux);
}

export function summarizeNight({
  startLocalMs,
  rows,
}: Pick<NightSummary, 'startLocalMs' | 'rows'>): NightSummary {
  const daylightRows = rows.filter(({lux}) => lux >= DAYLIGHT_LUX);
  const night: NightSummary = {
    startLocalMs,
    rows,
    isComplete: rows.length * ROW_HOURS >= MIN_COMPLETE_NIGHT_HOURS,
    chargedWh: 0,
    consumedWh: 0,
    litHours: 0,
    daylightLitHours: sumRows(daylightRows, row =>
      row.brightnessPct > 0 ? ROW_HOURS : 0,
    ),
    motionCount: 0,
    minBattV: Infinity,
    minTempC: Infinity,
    restartCount: 0,
    panelYield: getPanelYield(daylightRows),
    isFrostLocked: detectFrostLockout(daylightRows),
    wasFullInAfternoon: false,
    wasFullInMorning: false,
    cutoff: findCutoff(rows),
    strayLightSwitchOff: findStrayLightSwitchOff(rows),
    unlitDarkRows: findUnlitDarkRows(rows),
  };

  for (const row of rows) {
    night.chargedWh += row.chargeW * ROW_HOURS;
    night.consumedWh += row.loadW * ROW_HOURS;
    night.litHours += row.brightnessPct > 0 ? ROW_HOURS : 0;
    night.motionCount += row.motionCount;
    night.minBattV = Math.min(night.minBattV, row.battV);
    night.minTempC = Math.min(night.minTempC, row.tempC);
    if (row.battV >= FULL_BATT_V) {
      const isBeforeMidnight = row.localMs - startLocalMs < NOON_MS;
      night.wasFullInAfternoon ||= isBeforeMidnight;
      night.wasFullInMorning ||= !isBeforeMidnight;
    }
    if (row.event === 'restart') {
      night.restartCount += 1;
    }
  }
  return night;
}
