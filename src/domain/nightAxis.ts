import type {Segment} from './segment';

// An "axis minute" counts from noon, so that 02:00 (840) follows 23:00 (660).

export const MINUTES_PER_DAY = 1440;
const NOON_MIN = 720;

export interface Night {
  duskMin: number;
  dawnMin: number;
}

/** A half-open interval of axis minutes. */
export interface Interval {
  startMin: number;
  endMin: number;
}

export const SEASONS = ['summer', 'equinox', 'winter'] as const;

export type Season = (typeof SEASONS)[number];

export const NIGHTS: Record<Season, Night> = {
  summer: {duskMin: parseClockTime('21:00'), dawnMin: parseClockTime('05:00')},
  equinox: {duskMin: parseClockTime('18:00'), dawnMin: parseClockTime('06:00')},
  winter: {duskMin: parseClockTime('16:30'), dawnMin: parseClockTime('07:30')},
};

/** The app has no location, so schedules are validated against this night. */
export const REFERENCE_NIGHT = NIGHTS.equinox;

function wrapMinute(minute: number): number {
  return ((minute % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Converts `HH:mm` to an axis minute. */
export function parseClockTime(clockTime: string): number {
  const [hours = 0, minutes = 0] = clockTime.split(':').map(Number);
  return wrapMinute(hours * 60 + minutes - NOON_MIN);
}

/** Converts an axis minute to `HH:mm`. */
export function formatClockTime(axisMinute: number): string {
  const minuteOfDay = wrapMinute(Math.round(axisMinute) + NOON_MIN);
  return buildClockTime(Math.floor(minuteOfDay / 60), minuteOfDay % 60);
}

function buildClockTime(hours: number, minutes: number): string {
  return [hours, minutes].map(part => String(part).padStart(2, '0')).join(':');
}

/** Converts a typed 24-hour time such as "7", "0730" or "7.30" to `HH:mm`. */
export function normalizeClockTime(text: string): string | null {
  const match = /^(\d{1,2})(?:[:.,h ]?([0-5]\d))?$/.exec(text.trim());
  if (!match) {
    return null;
  }
  const minuteOfDay = Number(match[1]) * 60 + Number(match[2] ?? 0);
  return minuteOfDay <= MINUTES_PER_DAY
    ? formatClockTime(minuteOfDay - NOON_MIN)
    : null;
}

function resolveAnchor(segment: Segment, night: Night): number | null {
  switch (segment.anchor) {
    case 'dusk':
      return night.duskMin;
    case 'dawn':
      return night.dawnMin;
    case 'clock':
      return segment.clockTime ? parseClockTime(segment.clockTime) : null;
  }
}

/**
 * Returns the segment's interval on `night`, or null for a clock anchor without
 * `clockTime`. `endMin` exceeds MINUTES_PER_DAY when the segment passes noon.
 */
export function resolveSegment(
  segment: Segment,
  night: Night,
): Interval | null {
  const anchorMin = resolveAnchor(segment, night);
  if (anchorMin === null) {
    return null;
  }
  const startMin = wrapMinute(anchorMin + segment.offsetMin);
  return {startMin, endMin: startMin + segment.durationMin};
}

export function containsMinute(interval: Interval, minute: number): boolean {
  return wrapMinute(minute - interval.startMin) < getIntervalLength(interval);
}

export function getIntervalLength({startMin, endMin}: Interval): number {
  return endMin - startMin;
}

/** Returns the parts of `first` that `second` covers, modulo one day. */
export function intersectIntervals(
  first: Interval,
  second: Interval,
): Interval[] {
  return [-MINUTES_PER_DAY, 0, MINUTES_PER_DAY]
    .map(shiftMin => ({
      startMin: Math.max(first.startMin, second.startMin + shiftMin),
      endMin: Math.min(first.endMin, second.endMin + shiftMin),
    }))
    .filter(interval => getIntervalLength(interval) > 0);
}
