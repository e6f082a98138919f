import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import {createNextSegment, moveSegment} from '@domain/scheduleEditing';
import {SEGMENT_COUNT_RANGE} from '@domain/segment';
import {createTimedProfile} from '@domain/settings';
import {ActionButton} from '@lib/components/ActionButton';
import {ApplyBar, DiscardButton} from '@lib/components/ApplyBar';
import {EditNotices} from '@lib/components/EditNotices';
import {CardStack, Screen, useScreenContentStyle} from '@lib/components/Screen';
import {WriteFailureNotice} from '@lib/components/WriteFailureNotice';
import {formatScheduleIssues} from '@lib/format/scheduleIssues';
import {joinDetails} from '@lib/format/text';
import {useApplySettings} from '@lib/hooks/useApplySettings';
import {useLightName} from '@lib/hooks/useLight';
import {useScheduleDraft} from '@lib/hooks/useScheduleDraft';
import {SPACING} from '@lib/theme';

import {ScreenHeader} from '../../header';
import type {StackRouteProps} from '../../types';
import {SchedulePreview} from './components/SchedulePreview';
import {ScheduleTotals} from './components/ScheduleTotals';
import {SegmentCard} from './components/SegmentCard';

/** Only vertical movement starts a drag, which leaves the back gesture alone. */
const DRAG_ACTIVATION_DISTANCE = 4;

export function ScheduleScreen({
  navigation,
  route,
}: StackRouteProps<'Schedule'>): ReactElement {
  const {t} = useTranslation();
  const {lightId} = route.params;
  const lightName = useLightName(lightId);
  const contentStyle = useScreenContentStyle();
  const {draft, segments, issues, canApply, saveSegments} =
    useScheduleDraft(lightId);
  const write = useApplySettings(lightId, navigation.goBack);
  const [dragGesture] = useState(() =>
    Gesture.Pan().activeOffsetY([
      -DRAG_ACTIVATION_DISTANCE,
      DRAG_ACTIVATION_DISTANCE,
    ]),
  );

  function applySchedule(): void {
    const profile = createTimedProfile(segments);
    write.start({target: {profile}, draftKind: 'schedule'});
  }
  const onApply = canApply ? applySchedule : null;

  function openSegment(segmentIndex: number): void {
    navigation.navigate('Segment', {lightId, segmentIndex});
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('schedule.title')}
        subtitle={joinDetails(
          lightName,
          draft.values !== undefined && t('schedule.draftSaved'),
        )}
      />
      <WriteFailureNotice lightId={lightId} write={write} onRetry={onApply} />
      <ReorderableList
        data={segments}
        keyExtractor={segment => JSON.stringify(segment)}
        renderItem={({item: segment}) => (
          <SegmentCard
            segment={segment}
            errors={formatScheduleIssues(t, issues, segment.index)}
            onPress={() => openSegment(segment.index)}
          />
        )}
        onReorder={({from, to}) =>
          saveSegments(moveSegment(segments, from, to))
        }
        panGesture={dragGesture}
        ListHeaderComponent={
          <CardStack>
            <EditNotices lightId={lightId} group="profile" draft={draft} />
            <SchedulePreview segments={segments} />
            <ScheduleTotals segments={segments} issues={issues} />
          </CardStack>
        }
        ListHeaderComponentStyle={styles.listHeader}
        ListFooterComponent={
          <ActionButton
            variant="tonal"
            icon="plus"
            label={t('schedule.addSegment')}
            isDisabled={segments.length >= SEGMENT_COUNT_RANGE.max}
            onPress={() =>
              saveSegments([...segments, createNextSegment(segments)])
            }
          />
        }
        contentContainerStyle={contentStyle}
      />
      <ApplyBar lightId={lightId} write={write} onApply={onApply}>
        <DiscardButton draft={draft} write={write} />
      </ApplyBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: {marginBottom: SPACING.sm},
});
