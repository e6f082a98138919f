import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';

import type {DraftKind} from '@domain/drafts';
import type {SettingGroup, SettingGroups} from '@domain/settings';
import {selectDraft} from '@store/selectors';
import type {ApplyResult} from '@store/slices/settingsSlice';

import {useRuntime} from './useAppStore';

interface ApplyRequest {
  target: Partial<SettingGroups>;
  /** Limits the write to these groups of `target`. */
  groups?: SettingGroup[];
  /** The draft that `target` came from. It is discarded on success only. */
  draftKind?: DraftKind;
}

export interface SettingsWrite {
  isPending: boolean;
  /** The result of the last write; undefined before it and while one runs. */
  result: ApplyResult | undefined;
  start: (request: ApplyRequest) => void;
  clearResult: () => void;
}

/** Runs a verified write for a screen. `onApplied` is skipped if it was left. */
export function useApplySettings(
  lightId: string,
  onApplied?: () => void,
): SettingsWrite {
  const {store, services} = useRuntime();
  const navigation = useNavigation();

  async function applyRequest({
    target,
    groups,
    draftKind,
  }: ApplyRequest): Promise<ApplyResult> {
    const {applySettings, discardDraft, hideResultSnackbar} = store.getState();
    hideResultSnackbar();
    const getDraft = (): unknown =>
      draftKind && selectDraft(store.getState(), lightId, draftKind);
    const appliedDraft = getDraft();
    const result = await applySettings(lightId, target, groups);
    // An edit made during the write is a new draft, and is kept.
    if (!result.errorCode && draftKind && getDraft() === appliedDraft) {
      discardDraft(lightId, draftKind);
    }
    // An applied schedule supersedes a preset that was only selected.
    if (!result.errorCode && draftKind === 'schedule') {
      discardDraft(lightId, 'preset');
    }
    return result;
  }

  function reportResult({errorCode}: ApplyResult): void {
    const {showSuccess, showError} = store.getState();
    if (!errorCode) {
      showSuccess({textKey: 'settings.applied'});
      if (navigation.isFocused()) {
        onApplied?.();
      }
    } else if (navigation.isFocused()) {
      services.haptics.playFeedback('error');
    } else if (errorCode !== 'disconnected') {
      // The screen's own notice is gone. A lost link has its own message.
      showError(errorCode);
    }
  }

  const {mutate, reset, isPending, data} = useMutation({
    mutationFn: applyRequest,
    onSuccess: reportResult,
  });

  return {
    isPending,
    result: data,
    start: mutate,
    clearResult: reset,
  };
}
