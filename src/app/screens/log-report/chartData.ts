import type {TFunction} from 'i18next';

import {
  DAY_MS,
  type LogRow,
  type NightSummary,
  downsampleExtremes,
  splitIntoBuckets,
} from '@domain/log';
import {formatLightDate} from '@lib/format/dates';

const MAX_LINE_POINT_COUNT = 440;
const MAX_MARKER_COUNT = 60;

interface BatteryPoint {
  /** Nights from the chart's start. A clock jump cannot distort this axis. */
  position: number;
  row: LogRow;
}

function createPoint(
  night: NightSummary,
  nightIndex: number,
  row: LogRow,
): BatteryPoint {
  return {
    position: nightIndex + (row.localMs - night.startLocalMs) / DAY_MS,
    row,
  };
}

export function buildBatteryPoints(nights: NightSummary[]): BatteryPoint[] {
  // Reducing each night first avoids creating a point for every row.
  const pointsPerNight = Math.max(2, MAX_LINE_POINT_COUNT / nights.length);
  const points = nights.flatMap((night, nightIndex) =>
    downsampleExtremes(night.rows, pointsPerNight, ({battV}) => battV).map(
      row => createPoint(night, nightIndex, row),
    ),
  );
  return points.length > MAX_LINE_POINT_COUNT
    ? downsampleExtremes(points, MAX_LINE_POINT_COUNT, ({row}) => row.battV)
    : points;
}

export function buildCutoffPoints(nights: NightSummary[]): BatteryPoint[] {
  const points = nights.map(
    (night, nightIndex) =>
      night.cutoff && createPoint(night, nightIndex, night.cutoff),
  );
  return splitIntoBuckets(points, MAX_MARKER_COUNT).flatMap(
    bucket => bucket.find(Boolean) ?? [],
  );
}

/** Returns text such as "25 Dec to 8 Jan", or one date for a single night. */
export function formatPeriod(t: TFunction, nights: NightSummary[]): string {
  const [first] = nights;
  const last = nights.at(-1);
  if (!first || !last) {
    return '';
  }
  const from = formatLightDate(first.startLocalMs);
  return first === last
    ? from
    : t('report.period', {
        from,
        to: formatLightDate(last.startLocalMs + DAY_MS),
      });
}
