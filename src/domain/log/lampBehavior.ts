import {ON_LUX_RANGE} from '../settings';
import type {LogRow} from './logRow';

/** Below this reading the lamp should be on, whatever its On level. */
const MIN_ON_LUX = ON_LUX_RANGE.min;
const DARK_LUX = 10;
const EMPTY_BATT_V = 11.5;

/** Artificial light raises the reading at least this much within half an hour. */
const STRAY_LIGHT_JUMP_FACTOR = 3;
const JUMP_ROW_COUNT = 2;

/** Dawn raises the reading at least this much more within the next hour. */
const DAWN_GROWTH_FACTOR = 2;
const DAWN_ROW_COUNT = 4;

/** If the event's row is damaged, an unlit lamp on an empty battery stands in. */
export function findCutoff(rows: LogRow[]): LogRow | undefined {
  return rows.find(
    ({event, brightnessPct, lux, battV}) =>
      event === 'low_battery' ||
      (brightnessPct === 0 && lux < MIN_ON_LUX && battV < EMPTY_BATT_V),
  );
}

/** Returns the rows before any cut-off in which a healthy light was off in the dark. */
export function findUnlitDarkRows(rows: LogRow[]): LogRow[] {
  const unlitRows: LogRow[] = [];
  // Until the lamp has come on, twilight may still be above its On level.
  const hasLitRow = rows.some(({brightnessPct}) => brightnessPct > 0);
  let darkLux = hasLitRow ? MIN_ON_LUX : DARK_LUX;
  for (const row of rows) {
    if (row.event === 'low_battery') {
      break;
    }
    if (row.brightnessPct > 0) {
      darkLux = DARK_LUX;
    } else if (row.lux < darkLux && row.battV >= EMPTY_BATT_V) {
      unlitRows.push(row);
    }
  }
  return unlitRows;
}

/** Finds a switch-off at a jump in lux that, unlike dawn, does not keep rising. */
export function findStrayLightSwitchOff(rows: LogRow[]): LogRow | undefined {
  return rows.find(({brightnessPct, lux}, index) => {
    if (
      index < JUMP_ROW_COUNT ||
      brightnessPct > 0 ||
      !rows[index - 1]?.brightnessPct
    ) {
      return false;
    }
    const earlierLux = Math.max(
      MIN_ON_LUX,
      rows[index - JUMP_ROW_COUNT]?.lux ?? 0,
    );
    const isJump =
      lux >= DARK_LUX && lux >= earlierLux * STRAY_LIGHT_JUMP_FACTOR;
    const laterLux = rows[index + DAWN_ROW_COUNT]?.lux ?? Infinity;
    const isDarkAgain = rows.slice(index).some(row => row.lux < MIN_ON_LUX);
    return isJump && (isDarkAgain || laterLux < lux * DAWN_GROWTH_FACTOR);
  });
}
