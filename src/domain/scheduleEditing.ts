import {
  MINUTES_PER_DAY,
  REFERENCE_NIGHT,
  containsMinute,
  formatClockTime,
  resolveSegment,
} from './nightAxis';
import {isInRange} from './range';
import {
  MAX_TOTAL_DURATION_MIN,
  OFFSET_MINUTES_RANGE,
  type Segment,
  reindexSegments,
  sumDurations,
} from './segment';

const NEW_SEGMENT_DURATION_MIN = 120;
const NEW_SEGMENT_BRIGHTNESS_PCT = 50;

const FIRST_SEGMENT: Segment = {
  index: 0,
  anchor: 'dusk',
  offsetMin: 0,
  clockTime: null,
  durationMin: 240,
  brightnessPct: 100,
};

/**
 * Creates the segment to append. It starts at the first free minute at or after
 * the end of the last segment, and is shortened to fit the remaining room.
 */
export function createNextSegment(segments: readonly Segment[]): Segment {
  const previous = segments.at(-1);
  const previousInterval =
    previous && resolveSegment(previous, REFERENCE_NIGHT);
  if (!previousInterval) {
    return {...FIRST_SEGMENT, index: segments.length};
  }

  const intervals = segments.flatMap(
    segment => resolveSegment(segment, REFERENCE_NIGHT) ?? [],
  );
  const isMinuteFree = (minute: number): boolean =>
    !intervals.some(interval => containsMinute(interval, minute));

  const searchEndMin = previousInterval.endMin + MINUTES_PER_DAY;
  let startMin = previousInterval.endMin;
  while (startMin < searchEndMin && !isMinuteFree(startMin)) {
    startMin += 1;
  }

  const maxDurationMin = Math.min(
    NEW_SEGMENT_DURATION_MIN,
    MAX_TOTAL_DURATION_MIN - sumDurations(segments),
  );
  let durationMin = 1;
  while (durationMin < maxDurationMin && isMinuteFree(startMin + durationMin)) {
    durationMin += 1;
  }

  // Sharing the previous anchor keeps both segments adjacent in every season.
  const offsetMin = previous.offsetMin + startMin - previousInterval.startMin;
  const canShareAnchor =
    previous.anchor !== 'clock' && isInRange(offsetMin, OFFSET_MINUTES_RANGE);
  return {
    index: segments.length,
    ...(canShareAnchor
      ? {anchor: previous.anchor, offsetMin, clockTime: null}
      : {anchor: 'clock', offsetMin: 0, clockTime: formatClockTime(startMin)}),
    durationMin,
    brightnessPct: NEW_SEGMENT_BRIGHTNESS_PCT,
  };
}

export function moveSegment(
  segments: readonly Segment[],
  fromIndex: number,
  toIndex: number,
): Segment[] {
  const reordered = [...segments];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reindexSegments(reordered);
}

export function removeSegment(
  segments: readonly Segment[],
  removedIndex: number,
): Segment[] {
  return reindexSegments(segments.filter(({index}) => index !== removedIndex));
}

export function replaceSegment(
  segments: readonly Segment[],
  replacement: Segment,
): Segment[] {
  return segments.map(segment =>
    segment.index === replacement.index ? replacement : segment,
  );
}
