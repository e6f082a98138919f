import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import type {LogFile} from '@domain/logFile';
import type {IconName} from '@lib/components/AppIcon';
import {AppText} from '@lib/components/AppText';
import {Row} from '@lib/components/Row';
import {StatusChip} from '@lib/components/StatusChip';
import {formatRecentDate} from '@lib/format/dates';
import {joinDetails} from '@lib/format/text';
import {formatFileSize} from '@lib/format/units';
import {SPACING, type Tone} from '@lib/theme';

import {useStackNavigation} from '../../../useStackNavigation';

const STATE_CHIPS: Record<LogFile['sendState'], {tone: Tone; icon?: IconName}> =
  {
    unsent: {tone: 'neutral'},
    sending: {tone: 'info', icon: 'progress-upload'},
    sent: {tone: 'success', icon: 'check'},
    failed: {tone: 'error', icon: 'alert-circle'},
  };

export function LogSummary({log}: {log: LogFile}): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  return (
    <TouchableRipple
      role="button"
      onPress={() => navigation.navigate('LogReport', {log})}
      style={styles.summary}>
      <Row gap="xs" canWrap>
        <View style={styles.text}>
          <AppText variant="titleMedium">{log.lightName}</AppText>
          <AppText color="onSurfaceVariant">
            {joinDetails(
              formatRecentDate(t, log.createdAt),
              formatFileSize(t, log.sizeBytes),
            )}
          </AppText>
          <AppText variant="titleSmall" color="primary">
            {t('report.open')}
          </AppText>
        </View>
        <StatusChip
          {...STATE_CHIPS[log.sendState]}
          label={t(`logs.state.${log.sendState}`)}
        />
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  summary: {flex: 1, paddingLeft: 14, paddingVertical: SPACING.md},
  text: {flexGrow: 1, flexShrink: 1, flexBasis: 140},
});
