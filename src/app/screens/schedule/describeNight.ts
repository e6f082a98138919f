import type {TFunction} from 'i18next';

import {
  type Interval,
  NIGHTS,
  type Season,
  resolveSegment,
} from '@domain/nightAxis';
import {buildNightCurve} from '@domain/nightCurve';
import {findOverlaps} from '@domain/scheduleValidation';
import type {Segment} from '@domain/segment';
import {createTimedProfile} from '@domain/settings';
import {formatInterval} from '@lib/format/settings';

function formatPeriods(intervals: Interval[]): string {
  return intervals.map(formatInterval).join(', ');
}

/** Says in words what the graph shows: gaps, overrides and daylight. */
export function describeNight(
  t: TFunction,
  segments: Segment[],
  season: Season,
): string[] {
  const night = NIGHTS[season];
  const inSeason = t(`schedule.inSeason.${season}`);
  const gaps = buildNightCurve(createTimedProfile(segments), night).filter(
    ({brightnessPct}) => brightnessPct === 0,
  );
  const notes: string[] = [
    gaps.length > 0
      ? t('schedule.gapNote', {periods: formatPeriods(gaps), inSeason})
      : t('schedule.litAllNightNote', {inSeason}),
  ];

  for (const overlap of findOverlaps(segments, night)) {
    notes.push(
      t('schedule.overlapNote', {
        number: overlap.segmentIndex + 1,
        otherNumber: overlap.otherIndex + 1,
        periods: formatPeriods(overlap.intervals),
        inSeason,
      }),
    );
  }

  const reachesDaylight = segments
    .flatMap(segment => resolveSegment(segment, night) ?? [])
    .some(
      ({startMin, endMin}) =>
        startMin < night.duskMin || endMin > night.dawnMin,
    );
  if (reachesDaylight) {
    notes.push(t('schedule.daylightNote'));
  }
  return notes;
}
