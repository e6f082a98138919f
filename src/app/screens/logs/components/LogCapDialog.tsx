import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type LogFile, MAX_LOG_COUNT} from '@domain/logFile';
import {AppDialog} from '@lib/components/AppDialog';
import {NoticeBanner} from '@lib/components/NoticeBanner';
import {formatDateTime} from '@lib/format/dates';

interface LogCapDialogProps {
  oldestLog: LogFile;
  onConfirm: () => void;
  onCancel: () => void;
}

export function LogCapDialog({
  oldestLog,
  onConfirm,
  onCancel,
}: LogCapDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <AppDialog
      title={t('logs.capTitle')}
      message={t('logs.capMessage', {
        maxCount: MAX_LOG_COUNT,
        lightName: oldestLog.lightName,
        date: formatDateTime(oldestLog.createdAt),
      })}
      confirmLabel={t('logs.capConfirm')}
      isDestructive
      onConfirm={onConfirm}
      onCancel={onCancel}>
      {oldestLog.sentAt === null && (
        <NoticeBanner
          tone="warning"
          icon="email-alert-outline"
          title={t('logs.capUnsentWarning')}
        />
      )}
    </AppDialog>
  );
}
