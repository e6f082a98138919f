import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ScheduleIssue} from '@domain/scheduleValidation';
import {
  MAX_TOTAL_DURATION_MIN,
  SEGMENT_COUNT_RANGE,
  type Segment,
  sumDurations,
} from '@domain/segment';
import {AppText} from '@lib/components/AppText';
import {FieldError} from '@lib/components/FieldError';
import {SectionHeader} from '@lib/components/SectionHeader';
import {formatScheduleIssues} from '@lib/format/scheduleIssues';
import {formatMinutes} from '@lib/format/units';
import {SPACING} from '@lib/theme';

interface ScheduleTotalsProps {
  segments: Segment[];
  issues: ScheduleIssue[];
}

export function ScheduleTotals({
  segments,
  issues,
}: ScheduleTotalsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View>
      <SectionHeader
        title={t('schedule.segmentCount', {
          segmentCount: segments.length,
          maxCount: SEGMENT_COUNT_RANGE.max,
        })}
        detail={t('schedule.totalDuration', {
          total: formatMinutes(t, sumDurations(segments)),
          maxTotal: formatMinutes(t, MAX_TOTAL_DURATION_MIN),
        })}
      />
      {segments.length === 0 ? (
        <AppText
          variant="bodyLarge"
          color="onSurfaceVariant"
          style={styles.hint}>
          {t('schedule.emptyMessage')}
        </AppText>
      ) : (
        formatScheduleIssues(t, issues, null).map(message => (
          <FieldError key={message} message={message} />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {textAlign: 'center', paddingVertical: SPACING.xl},
});
