import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {findLogToReplace} from '@domain/logFile';
import {ActionButton} from '@lib/components/ActionButton';
import {AppText} from '@lib/components/AppText';
import {ErrorBanner} from '@lib/components/ErrorBanner';
import {ProgressPanel} from '@lib/components/ProgressPanel';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {formatCount} from '@lib/format/units';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useIsLinkUp} from '@lib/hooks/useLight';
import {SPACING} from '@lib/theme';

import {LogCapDialog} from './LogCapDialog';

export function DownloadPanel({lightId}: {lightId: string}): ReactElement {
  const {t} = useTranslation();
  const download = useAppStore(({logDownload}) =>
    logDownload?.lightId === lightId ? logDownload : null,
  );
  const logToReplace = useAppStore(state => findLogToReplace(state.logs));
  const activeTransfer = useAppStore(state => state.activeTransfer);
  const downloadLightLog = useAppStore(state => state.downloadLightLog);
  const cancelTransfer = useAppStore(state => state.cancelTransfer);
  const canDownload = useIsLinkUp(lightId) && !activeTransfer;
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function startDownload(): void {
    setIsDialogOpen(false);
    void downloadLightLog(lightId);
  }
  const requestDownload = logToReplace
    ? () => setIsDialogOpen(true)
    : startDownload;

  if (download?.status === 'downloading') {
    const {completedBytes, totalBytes} = download.progress;
    const byteProgress = t('logs.byteProgress', {
      completed: formatCount(completedBytes),
      total: formatCount(totalBytes),
    });
    return (
      <ProgressPanel
        title={t('logs.downloading')}
        progress={download.progress}
        details={[totalBytes > 0 ? byteProgress : t('logs.preparing')]}>
        <ActionButton
          variant="panelText"
          label={t('common.cancel')}
          onPress={cancelTransfer}
        />
      </ProgressPanel>
    );
  }
  return (
    <>
      {download && (
        <ErrorBanner
          title={t('logs.downloadFailed')}
          errorCode={download.errorCode}
          onRetry={canDownload ? requestDownload : null}
        />
      )}
      <SurfaceCard variant="panel">
        <AppText variant="titleLarge" color="onPanel">
          {t('logs.caption')}
        </AppText>
        <AppText color="panelCaption">
          {activeTransfer ? t('logs.transferBusy') : t('logs.intro')}
        </AppText>
        <ActionButton
          variant="panel"
          icon="tray-arrow-down"
          label={t('logs.download')}
          isDisabled={!canDownload}
          onPress={requestDownload}
          style={styles.button}
        />
      </SurfaceCard>
      {isDialogOpen && logToReplace && (
        <LogCapDialog
          oldestLog={logToReplace}
          onConfirm={startDownload}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {marginTop: SPACING.md},
});
