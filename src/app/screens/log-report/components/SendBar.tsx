import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {LogFile} from '@domain/logFile';
import {AppText} from '@lib/components/AppText';
import {BarButton, BottomBar} from '@lib/components/BottomBar';
import {SendLogsDialog} from '@lib/components/SendLogsDialog';
import {formatSendError} from '@lib/format/logs';

export function SendBar({log}: {log: LogFile}): ReactElement {
  const {t} = useTranslation();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const isSent = log.sendState === 'sent';
  return (
    <BottomBar>
      {log.sendState === 'failed' && (
        <AppText variant="titleSmall" color="error" style={styles.error}>
          {formatSendError(t, log)}
        </AppText>
      )}
      <BarButton
        variant={isSent ? 'tonal' : 'primary'}
        icon={isSent ? 'check' : 'send-outline'}
        label={isSent ? t('report.sendAgain') : t('logs.send')}
        isBusy={log.sendState === 'sending'}
        onPress={() => setIsFormOpen(true)}
      />
      {isFormOpen && (
        <SendLogsDialog
          logIds={[log.id]}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  error: {width: '100%', textAlign: 'center'},
});
