import {useFocusEffect} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';

import {formatSerialTail} from '@domain/light';
import {findNearestLightId} from '@domain/nearbyLights';
import {EmptyState} from '@lib/components/EmptyState';
import {GroupedRow} from '@lib/components/GroupedRow';
import {Screen, useScreenContentStyle} from '@lib/components/Screen';
import {useAppStore} from '@lib/hooks/useAppStore';
import {SPACING} from '@lib/theme';
import type {SetupRow, SetupRun} from '@store/setup/setupRun';

import {ScreenHeader} from '../../header';
import {RunActions} from './components/RunActions';
import {RunStatus} from './components/RunStatus';
import {SetupLightRow} from './components/SetupLightRow';

/** The summary omits lights that were not chosen, and lists problems first. */
function listSummaryRows({rows}: SetupRun): SetupRow[] {
  return ['failed', 'queued', 'verified'].flatMap(status =>
    rows.filter(row => row.status === status),
  );
}

export function SetupRunScreen(): ReactElement | null {
  const {t} = useTranslation();
  const contentStyle = useScreenContentStyle();
  const run = useAppStore(state => state.setupRuns.current);
  const isRunning = useAppStore(state => state.isSetupRunning);
  const pauseSetupRun = useAppStore(state => state.pauseSetupRun);
  const nearestLightId = useAppStore(state =>
    findNearestLightId(state.nearbyLights),
  );

  // No light is written to while this screen is not shown.
  useFocusEffect(useCallback(() => pauseSetupRun, [pauseSetupRun]));

  if (!run) {
    return null;
  }
  const rows = run.isFinished ? listSummaryRows(run) : run.rows;
  return (
    <Screen>
      <ScreenHeader title={t('setup.title')} subtitle={run.site} />
      <FlatList
        // The summary starts at the top.
        key={String(run.isFinished)}
        data={rows}
        renderItem={({item: row, index}) => (
          <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
            <SetupLightRow
              row={row}
              serialTail={formatSerialTail(row, rows)}
              isNearest={row.id === nearestLightId}
              isSummary={run.isFinished}
              isRunning={isRunning}
            />
          </GroupedRow>
        )}
        ListHeaderComponent={<RunStatus run={run} isRunning={isRunning} />}
        ListHeaderComponentStyle={styles.listHeader}
        ListEmptyComponent={
          isRunning ? (
            <EmptyState
              badge="bluetooth"
              isBusy
              title={t('scan.searchingTitle')}
              message={t('scan.searchingMessage')}
            />
          ) : null
        }
        contentContainerStyle={contentStyle}
      />
      <RunActions run={run} isRunning={isRunning} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: {marginBottom: SPACING.md},
});
