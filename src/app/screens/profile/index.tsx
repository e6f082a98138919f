import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  type ProfileSettings,
  createPresetProfile,
  createTimedProfile,
} from '@domain/settings';
import {ApplyBar, DiscardButton} from '@lib/components/ApplyBar';
import {EditNotices} from '@lib/components/EditNotices';
import {PinnedContent, Screen, ScreenScrollView} from '@lib/components/Screen';
import {SegmentedChoice} from '@lib/components/SegmentedChoice';
import {WriteFailureNotice} from '@lib/components/WriteFailureNotice';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useApplySettings} from '@lib/hooks/useApplySettings';
import {useDraft} from '@lib/hooks/useDraft';
import {useLightName, useSettingGroup} from '@lib/hooks/useLight';
import {useScheduleDraft} from '@lib/hooks/useScheduleDraft';

import {ScreenHeader} from '../../header';
import type {StackRouteProps} from '../../types';
import {PresetList} from './components/PresetList';
import {ScheduleSummary} from './components/ScheduleSummary';

type ProfileView = 'preset' | 'schedule';

export function ProfileScreen({
  navigation,
  route,
}: StackRouteProps<'Profile'>): ReactElement {
  const {t} = useTranslation();
  const {lightId} = route.params;
  const lightName = useLightName(lightId);
  const activeProfile = useSettingGroup(lightId, 'profile');
  const activePresetId = activeProfile?.presetId ?? null;
  const saveDraft = useAppStore(state => state.saveDraft);
  const presetDraft = useDraft(lightId, 'preset', {presetId: activePresetId});
  const draftPresetId = presetDraft.values?.presetId;
  const schedule = useScheduleDraft(lightId);
  const write = useApplySettings(lightId);
  const [view, setView] = useState<ProfileView>(
    schedule.segments.length > 0 && !draftPresetId ? 'schedule' : 'preset',
  );
  const draft = view === 'preset' ? presetDraft : schedule.draft;

  function getProfileToApply(): ProfileSettings | null {
    if (view === 'preset') {
      return draftPresetId ? createPresetProfile(draftPresetId) : null;
    }
    return schedule.canApply ? createTimedProfile(schedule.segments) : null;
  }
  const profile = getProfileToApply();
  const applyProfile =
    profile && (() => write.start({target: {profile}, draftKind: view}));

  const openEditor = (): void => navigation.navigate('Schedule', {lightId});

  function selectView(nextView: ProfileView): void {
    setView(nextView);
    if (nextView === 'schedule' && schedule.segments.length === 0) {
      openEditor();
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('settings.groups.profile')} subtitle={lightName} />
      <WriteFailureNotice
        lightId={lightId}
        write={write}
        onRetry={applyProfile}
      />
      <PinnedContent>
        <SegmentedChoice
          value={view}
          onChange={selectView}
          options={[
            {value: 'preset', label: t('profile.preset')},
            {value: 'schedule', label: t('profile.timed')},
          ]}
        />
      </PinnedContent>
      <ScreenScrollView key={view}>
        <EditNotices lightId={lightId} group="profile" draft={draft} />
        {view === 'preset' ? (
          <PresetList
            activePresetId={activePresetId}
            selectedPresetId={draftPresetId ?? activePresetId}
            onSelect={presetId => saveDraft(lightId, 'preset', {presetId})}
          />
        ) : (
          <ScheduleSummary
            lightId={lightId}
            schedule={schedule}
            onEdit={openEditor}
          />
        )}
      </ScreenScrollView>
      <ApplyBar lightId={lightId} write={write} onApply={applyProfile}>
        <DiscardButton draft={draft} write={write} />
      </ApplyBar>
    </Screen>
  );
}
