import type {TFunction} from 'i18next';

import type {ScheduleIssue} from '@domain/scheduleValidation';
import {MAX_TOTAL_DURATION_MIN, SEGMENT_COUNT_RANGE} from '@domain/segment';

import {formatMinutes} from './units';

function formatIssue(t: TFunction, issue: ScheduleIssue): string {
  switch (issue.code) {
    case 'segmentCount':
      return t('schedule.issues.segmentCount', SEGMENT_COUNT_RANGE);
    case 'totalDuration':
      return t('schedule.issues.totalDuration', {
        maxTotal: formatMinutes(t, MAX_TOTAL_DURATION_MIN),
      });
    case 'overlap':
      return t('schedule.issues.overlap', {
        otherNumber: issue.otherIndex + 1,
        duration: formatMinutes(t, Math.ceil(issue.overlapMin)),
      });
    case 'clockTimeMissing':
    case 'outOfRange':
      return t(`schedule.issues.${issue.code}`);
  }
}

/** `segmentIndex` null selects the issues of the schedule as a whole. */
export function formatScheduleIssues(
  t: TFunction,
  issues: readonly ScheduleIssue[],
  segmentIndex: number | null,
): string[] {
  return issues
    .filter(issue => issue.segmentIndex === segmentIndex)
    .map(issue => formatIssue(t, issue));
}
