import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {formatLightName} from '@domain/light';
import {
  MAX_LOG_COUNT,
  needsSending,
  sortLogsNewestFirst,
} from '@domain/logFile';
import {ActionButton} from '@lib/components/ActionButton';
import {BarButton, BottomBar} from '@lib/components/BottomBar';
import {EmptyState} from '@lib/components/EmptyState';
import {NoticeBanner} from '@lib/components/NoticeBanner';
import {Screen, ScreenScrollView} from '@lib/components/Screen';
import {SectionHeader} from '@lib/components/SectionHeader';
import {SendLogsDialog} from '@lib/components/SendLogsDialog';
import {useAppStore} from '@lib/hooks/useAppStore';
import {selectConnectedLight} from '@store/selectors';

import {ScreenHeader} from '../../header';
import {useStackNavigation} from '../../useStackNavigation';
import {DownloadPanel} from './components/DownloadPanel';
import {LogCard} from './components/LogCard';

export function LogsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const light = useAppStore(selectConnectedLight);
  const logs = sortLogsNewestFirst(useAppStore(state => state.logs));
  const [logIdsToSend, setLogIdsToSend] = useState<string[] | null>(null);
  const unsentLogIds = logs.filter(needsSending).map(({id}) => id);
  const openScan = (): void => navigation.popTo('Main', {screen: 'Scan'});

  return (
    <Screen>
      <ScreenHeader
        title={t('logs.title')}
        subtitle={
          light
            ? t('scan.connectedTo', {name: formatLightName(light)})
            : t('logs.notConnected')
        }
      />
      <ScreenScrollView>
        {light && <DownloadPanel lightId={light.id} />}
        {!light && logs.length > 0 && (
          <NoticeBanner
            tone="info"
            icon="bluetooth"
            title={t('logs.notConnectedMessage')}
            action={{label: t('logs.connect'), onPress: openScan}}
          />
        )}
        {logs.length > 0 ? (
          <SectionHeader
            title={t('logs.listTitle')}
            detail={t('logs.listCount', {
              logCount: logs.length,
              maxCount: MAX_LOG_COUNT,
            })}
          />
        ) : (
          <EmptyState
            badge="chart-box-outline"
            title={t('logs.emptyTitle')}
            message={t('logs.emptyMessage')}>
            {!light && (
              <ActionButton
                variant="tonal"
                label={t('savedLights.findLights')}
                onPress={openScan}
              />
            )}
          </EmptyState>
        )}
        {logs.map(log => (
          <LogCard
            key={log.id}
            log={log}
            onSend={() => setLogIdsToSend([log.id])}
          />
        ))}
      </ScreenScrollView>
      {unsentLogIds.length > 1 && (
        <BottomBar>
          <BarButton
            icon="send-outline"
            label={t('logs.sendAll', {logCount: unsentLogIds.length})}
            onPress={() => setLogIdsToSend(unsentLogIds)}
          />
        </BottomBar>
      )}
      {logIdsToSend && (
        <SendLogsDialog
          logIds={logIdsToSend}
          onClose={() => setLogIdsToSend(null)}
        />
      )}
    </Screen>
  );
}
