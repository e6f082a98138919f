import {
  type Interval,
  type Night,
  REFERENCE_NIGHT,
  getIntervalLength,
  intersectIntervals,
  resolveSegment,
} from './nightAxis';
import {isInRange} from './range';
import {
  MAX_TOTAL_DURATION_MIN,
  SEGMENT_COUNT_RANGE,
  type Segment,
  segmentSchema,
  sumDurations,
} from './segment';

interface SegmentOverlap {
  /** Index of the segment that is later in the list. */
  segmentIndex: number;
  otherIndex: number;
  intervals: Interval[];
  overlapMin: number;
}

export type ScheduleIssue =
  | {code: 'segmentCount' | 'totalDuration'; segmentIndex: null}
  | {code: 'clockTimeMissing' | 'outOfRange'; segmentIndex: number}
  | ({code: 'overlap'} & SegmentOverlap);

export function findOverlaps(
  segments: readonly Segment[],
  night: Night,
): SegmentOverlap[] {
  const resolved = segments.map(segment => resolveSegment(segment, night));
  const overlaps: SegmentOverlap[] = [];
  resolved.forEach((interval, segmentIndex) => {
    resolved.slice(0, segmentIndex).forEach((otherInterval, otherIndex) => {
      if (!interval || !otherInterval) {
        return;
      }
      const intervals = intersectIntervals(interval, otherInterval);
      const overlapMin = intervals.reduce(
        (total, overlap) => total + getIntervalLength(overlap),
        0,
      );
      if (overlapMin > 0) {
        overlaps.push({segmentIndex, otherIndex, intervals, overlapMin});
      }
    });
  });
  return overlaps;
}

/** Returns every rule violation; an empty array means the schedule is valid. */
export function validateSchedule(
  segments: readonly Segment[],
): ScheduleIssue[] {
  const issues: ScheduleIssue[] = [];
  if (!isInRange(segments.length, SEGMENT_COUNT_RANGE)) {
    issues.push({code: 'segmentCount', segmentIndex: null});
  }
  if (sumDurations(segments) > MAX_TOTAL_DURATION_MIN) {
    issues.push({code: 'totalDuration', segmentIndex: null});
  }
  segments.forEach((segment, segmentIndex) => {
    if (segment.anchor === 'clock' && segment.clockTime === null) {
      issues.push({code: 'clockTimeMissing', segmentIndex});
    }
    if (!segmentSchema.safeParse(segment).success) {
      issues.push({code: 'outOfRange', segmentIndex});
    }
  });
  for (const overlap of findOverlaps(segments, REFERENCE_NIGHT)) {
    issues.push({code: 'overlap', ...overlap});
  }
  return issues;
}
