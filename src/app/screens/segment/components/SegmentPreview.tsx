import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ScheduleIssue} from '@domain/scheduleValidation';
import type {Segment} from '@domain/segment';
import {createTimedProfile} from '@domain/settings';
import {AppText, ReadoutText} from '@lib/components/AppText';
import {NightGraph} from '@lib/components/NightGraph';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {formatScheduleIssues} from '@lib/format/scheduleIssues';
import {formatSegmentPeriod} from '@lib/format/settings';

interface SegmentPreviewProps {
  segment: Segment;
  segments: Segment[];
  issues: ScheduleIssue[];
}

export function SegmentPreview({
  segment,
  segments,
  issues,
}: SegmentPreviewProps): ReactElement {
  const {t} = useTranslation();
  const overlaps = issues.filter(issue => issue.code === 'overlap');
  const [error] = [
    ...formatScheduleIssues(t, overlaps, segment.index),
    ...formatScheduleIssues(t, issues, null),
  ];

  // Both lines keep their height, so that no slider moves while it is dragged.
  return (
    <SurfaceCard variant="panel">
      <AppText color={error ? 'panelFault' : 'panelCaption'} numberOfLines={1}>
        {error ?? t('schedule.referenceNight')}
      </AppText>
      <ReadoutText variant="titleLarge" color="onPanel" numberOfLines={1}>
        {formatSegmentPeriod(t, segment)}
      </ReadoutText>
      <NightGraph
        profile={createTimedProfile(segments)}
        overlaps={overlaps.flatMap(({intervals}) => intervals)}
      />
    </SurfaceCard>
  );
}
