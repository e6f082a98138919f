import {type ScheduleIssue, validateSchedule} from '@domain/scheduleValidation';
import type {Segment} from '@domain/segment';

import {useAppStore} from './useAppStore';
import {type DraftState, useDraft} from './useDraft';
import {useSettingGroup} from './useLight';

export interface ScheduleDraft {
  draft: DraftState;
  /** The draft's segments, else the light's, else none. */
  segments: Segment[];
  issues: ScheduleIssue[];
  canApply: boolean;
  saveSegments: (segments: Segment[]) => void;
}

export function useScheduleDraft(lightId: string): ScheduleDraft {
  const saveDraft = useAppStore(state => state.saveDraft);
  const lightSegments = useSettingGroup(lightId, 'profile')?.schedule ?? [];
  const draft = useDraft(lightId, 'schedule', {segments: lightSegments});
  const segments = draft.values?.segments ?? lightSegments;
  const issues = validateSchedule(segments);
  return {
    draft,
    segments,
    issues,
    canApply: draft.values !== undefined && issues.length === 0,
    saveSegments: nextSegments =>
      saveDraft(lightId, 'schedule', {segments: nextSegments}),
  };
}
