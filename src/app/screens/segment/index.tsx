import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  moveSegment,
  removeSegment,
  replaceSegment,
} from '@domain/scheduleEditing';
import {IconAction} from '@lib/components/IconAction';
import {Screen} from '@lib/components/Screen';
import {formatSegmentStart} from '@lib/format/settings';
import {useScheduleDraft} from '@lib/hooks/useScheduleDraft';

import {ScreenHeader} from '../../header';
import type {StackRouteProps} from '../../types';
import {SegmentForm} from './components/SegmentForm';
import {SegmentPreview} from './components/SegmentPreview';

/** Edits one segment. Each change goes straight into the schedule draft. */
export function SegmentScreen({
  navigation,
  route,
}: StackRouteProps<'Segment'>): ReactElement | null {
  const {t} = useTranslation();
  const {lightId, segmentIndex} = route.params;
  const {segments, issues, saveSegments} = useScheduleDraft(lightId);
  const segment = segments[segmentIndex];

  function moveSegmentToIndex(targetIndex: number): void {
    saveSegments(moveSegment(segments, segmentIndex, targetIndex));
    navigation.setParams({segmentIndex: targetIndex});
  }

  function deleteSegment(): void {
    navigation.goBack();
    saveSegments(removeSegment(segments, segmentIndex));
  }

  if (!segment) {
    return null;
  }
  return (
    <Screen>
      <ScreenHeader
        title={t('schedule.segmentName', {number: segmentIndex + 1})}
        subtitle={formatSegmentStart(t, segment)}>
        <IconAction
          icon="arrow-up"
          label={t('schedule.moveUp')}
          isDisabled={segmentIndex === 0}
          onPress={() => moveSegmentToIndex(segmentIndex - 1)}
        />
        <IconAction
          icon="arrow-down"
          label={t('schedule.moveDown')}
          isDisabled={segmentIndex === segments.length - 1}
          onPress={() => moveSegmentToIndex(segmentIndex + 1)}
        />
      </ScreenHeader>
      <SegmentForm
        segment={segment}
        onChange={changes =>
          saveSegments(replaceSegment(segments, {...segment, ...changes}))
        }
        onDelete={deleteSegment}
        onDone={navigation.goBack}>
        <SegmentPreview segment={segment} segments={segments} issues={issues} />
      </SegmentForm>
    </Screen>
  );
}
