import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '@api/errors';
import {analyzeLog, decodeLog, parseLog} from '@domain/log';
import {EmptyState} from '@lib/components/EmptyState';
import {IconAction} from '@lib/components/IconAction';
import {Screen, ScreenScrollView} from '@lib/components/Screen';
import {joinDetails} from '@lib/format/text';
import {useAppStore, useRuntime} from '@lib/hooks/useAppStore';
import {useShareLog} from '@lib/hooks/useShareLog';

import {ScreenHeader} from '../../header';
import type {StackRouteProps} from '../../types';
import {formatPeriod} from './chartData';
import {Findings} from './components/Findings';
import {ReportCharts} from './components/ReportCharts';
import {SendBar} from './components/SendBar';

export function LogReportScreen({
  route,
}: StackRouteProps<'LogReport'>): ReactElement {
  const {t} = useTranslation();
  const {log: openedLog} = route.params;
  // A running download can replace this log while its report is open.
  const storedLog = useAppStore(state => state.logs[openedLog.id]);
  const log = storedLog ?? openedLog;
  const {fileStorage} = useRuntime().services;
  const shareLog = useShareLog();
  const {
    data: analysis,
    error,
    isPending,
  } = useQuery({
    queryKey: ['logReport', log.path],
    queryFn: async ({signal}) => {
      const text = await decodeLog(
        await fileStorage.readFile(log.path),
        signal,
      );
      return analyzeLog(await parseLog(text, signal), signal);
    },
    staleTime: Infinity,
    // The rows of a large log take megabytes, so they go with the screen.
    gcTime: 0,
  });
  const isUnreadable = !isPending && !analysis?.isFormatKnown;

  return (
    <Screen>
      <ScreenHeader
        title={t('report.title')}
        subtitle={joinDetails(
          log.lightName,
          analysis && formatPeriod(t, analysis.nights),
        )}>
        <IconAction
          icon="share-variant-outline"
          label={t('logs.share')}
          onPress={() => shareLog(log)}
        />
      </ScreenHeader>
      <ScreenScrollView>
        {isPending && (
          <EmptyState
            badge="chart-box-outline"
            isBusy
            title={t('report.loadingTitle')}
            message={t('report.loadingMessage')}
          />
        )}
        {isUnreadable && (
          <EmptyState
            badge="file-question-outline"
            isLit={false}
            title={t('report.unreadableTitle')}
            message={
              error
                ? t(`errors.${getErrorCode(error)}`)
                : t('report.unknownFormat')
            }
          />
        )}
        {analysis?.isFormatKnown && (
          <Findings lightId={log.lightId} analysis={analysis} />
        )}
        {analysis && analysis.nights.length > 0 && (
          <ReportCharts allNights={analysis.nights} />
        )}
      </ScreenScrollView>
      {storedLog && <SendBar log={storedLog} />}
    </Screen>
  );
}
