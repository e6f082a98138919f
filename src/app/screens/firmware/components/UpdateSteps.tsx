import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {RunningJob} from '@api/firmware/updateJob';
import {AppIcon} from '@lib/components/AppIcon';
import {AppText, ReadoutText} from '@lib/components/AppText';
import {GroupedRow} from '@lib/components/GroupedRow';
import {Row, RowBody} from '@lib/components/Row';
import {formatVoltage} from '@lib/format/units';
import {SPACING} from '@lib/theme';

const STEPS = ['battery', 'image', 'transfer', 'reboot'] as const;

const ACTIVE_STEPS: Record<RunningJob['state'], (typeof STEPS)[number]> = {
  idle: 'battery',
  downloading: 'image',
  verifying: 'image',
  transferring: 'transfer',
  rebooting: 'reboot',
};

const STATUS_ICONS = {
  done: {name: 'check-circle', color: 'success'},
  active: {name: 'progress-upload', color: 'primary'},
  pending: {name: 'circle-outline', color: 'outline'},
} as const;

function getStepStatus(
  stepIndex: number,
  job: RunningJob,
): keyof typeof STATUS_ICONS {
  const activeIndex = STEPS.indexOf(ACTIVE_STEPS[job.state]);
  if (stepIndex === activeIndex) {
    return 'active';
  }
  return stepIndex < activeIndex ? 'done' : 'pending';
}

export function UpdateSteps({job}: {job: RunningJob}): ReactElement {
  const {t} = useTranslation();
  return (
    <View>
      {STEPS.map((step, index) => {
        const status = getStepStatus(index, job);
        const label = t(`firmware.steps.${step}`);
        return (
          <GroupedRow
            key={step}
            isFirst={index === 0}
            isLast={index === STEPS.length - 1}>
            <Row
              accessible
              aria-label={`${label}, ${t(`firmware.stepStatus.${status}`)}`}
              style={styles.step}>
              <AppIcon {...STATUS_ICONS[status]} />
              <RowBody>
                {status === 'pending' ? (
                  <AppText variant="bodyLarge" color="onSurfaceVariant">
                    {label}
                  </AppText>
                ) : (
                  <AppText variant="titleMedium">{label}</AppText>
                )}
              </RowBody>
              {step === 'battery' && job.battV !== null && (
                <ReadoutText color="onSurfaceVariant">
                  {formatVoltage(t, job.battV)}
                </ReadoutText>
              )}
            </Row>
          </GroupedRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
