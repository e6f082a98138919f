import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {listLogsOfLight, needsSending} from '@domain/logFile';
import {useAppStore} from '@lib/hooks/useAppStore';

import {useStackNavigation} from '../../../useStackNavigation';
import {OverviewTile} from './OverviewTile';

export function LogsTile({lightId}: {lightId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const allLogs = useAppStore(state => state.logs);
  const logs = listLogsOfLight(allLogs, lightId);
  const hasFailed = useAppStore(
    ({logDownload}) =>
      logDownload?.lightId === lightId && logDownload.status === 'failed',
  );
  const counts = {
    logCount: logs.length,
    unsentCount: logs.filter(needsSending).length,
  };
  const summary =
    counts.unsentCount > 0
      ? t('logs.tileUnsent', counts)
      : t('logs.tileSaved', counts);

  return (
    <OverviewTile
      icon="chart-box-outline"
      title={t('logs.title')}
      detail={logs.length > 0 ? summary : t('logs.tileEmpty')}
      chip={hasFailed ? {tone: 'error', label: t('logs.notSavedChip')} : null}
      onPress={() => navigation.navigate('LightLogs')}
    />
  );
}
