import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {createTimedProfile} from '@domain/settings';
import {ActionButton} from '@lib/components/ActionButton';
import {AppText, ReadoutText} from '@lib/components/AppText';
import {EmptyState} from '@lib/components/EmptyState';
import {FieldError} from '@lib/components/FieldError';
import {MissingClockNotice} from '@lib/components/MissingClockNotice';
import {NightGraph} from '@lib/components/NightGraph';
import {Row} from '@lib/components/Row';
import {StatusChip} from '@lib/components/StatusChip';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {formatProfileName, formatSettingGroup} from '@lib/format/settings';
import type {ScheduleDraft} from '@lib/hooks/useScheduleDraft';

interface ScheduleSummaryProps {
  lightId: string;
  schedule: ScheduleDraft;
  onEdit: () => void;
}

export function ScheduleSummary({
  lightId,
  schedule: {segments, draft, issues},
  onEdit,
}: ScheduleSummaryProps): ReactElement {
  const {t} = useTranslation();
  const profile = createTimedProfile(segments);

  if (segments.length === 0) {
    return (
      <EmptyState
        badge="clock-outline"
        title={t('profile.noScheduleTitle')}
        message={t('profile.noScheduleMessage')}>
        <ActionButton
          variant="tonal"
          icon="plus"
          label={t('profile.createSchedule')}
          onPress={onEdit}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <MissingClockNotice lightId={lightId} profile={profile} />
      <SurfaceCard variant="panel">
        <Row isSpread>
          <AppText variant="titleLarge" color="onPanel">
            {formatProfileName(t, profile)}
          </AppText>
          {draft.values ? (
            <StatusChip tone="panelNeutral" label={t('profile.draft')} />
          ) : (
            <StatusChip tone="panelSuccess" label={t('profile.active')} />
          )}
        </Row>
        <NightGraph profile={profile} />
      </SurfaceCard>
      <SurfaceCard highlight={issues.length > 0 ? 'error' : null}>
        <ReadoutText variant="bodyLarge">
          {formatSettingGroup(t, 'profile', profile)}
        </ReadoutText>
        {issues.length > 0 && (
          <FieldError message={t('profile.invalidSchedule')} />
        )}
      </SurfaceCard>
      <ActionButton
        variant="tonal"
        icon="pencil-outline"
        label={t('profile.editSchedule')}
        onPress={onEdit}
      />
    </>
  );
}
