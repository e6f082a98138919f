import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {RunningJob} from '@api/firmware/updateJob';
import type {Light} from '@domain/light';
import {AppText} from '@lib/components/AppText';
import {BarButton, BottomBar} from '@lib/components/BottomBar';
import {NoticeBanner} from '@lib/components/NoticeBanner';
import {ProgressPanel} from '@lib/components/ProgressPanel';
import {ScreenScrollView} from '@lib/components/Screen';
import {formatSeconds, formatSizeProgress} from '@lib/format/units';
import {useAnnouncement} from '@lib/hooks/useAnnouncement';
import {useAppStore} from '@lib/hooks/useAppStore';
import {
  selectNewestRelease,
  selectRunningDownload,
} from '@store/firmwareSelectors';

import {LeaveGuard} from './LeaveGuard';
import {ReleaseNotes} from './ReleaseNotes';
import {UpdateSteps} from './UpdateSteps';

interface RunningUpdateProps {
  light: Light;
  job: RunningJob;
}

export function RunningUpdate({light, job}: RunningUpdateProps): ReactElement {
  const {t} = useTranslation();
  const cancelTransfer = useAppStore(state => state.cancelTransfer);
  const transferProgress = useAppStore(state => state.updateProgress);
  const download = useAppStore(state =>
    selectRunningDownload(state, light.model),
  );
  const release = useAppStore(state => selectNewestRelease(state, light.model));
  // The saved light gets its new version shortly before the job ends.
  const [versionBefore] = useState(light.firmwareVersion);
  const progress = transferProgress ?? download?.progress;
  const isRebooting = job.state === 'rebooting';
  const title = t(`firmware.phase.${job.state}`);
  useAnnouncement(title);

  const details = [
    progress ? formatSizeProgress(t, progress) : t('common.noValue'),
  ];
  if (isRebooting) {
    details.push(t('firmware.rebootDuration'));
  } else if (transferProgress?.remainingSec) {
    details.push(
      t('firmware.timeLeft', {
        time: formatSeconds(t, transferProgress.remainingSec),
      }),
    );
  }

  return (
    <>
      <ScreenScrollView>
        <ProgressPanel
          title={title}
          progress={progress ?? {completedBytes: 0, totalBytes: 0}}
          details={details}>
          <AppText variant="readoutMedium" color="onPanel">
            {t('firmware.versionChange', {
              from: versionBefore,
              to: job.version,
            })}
          </AppText>
        </ProgressPanel>
        <NoticeBanner
          tone="warning"
          icon="map-marker-radius-outline"
          title={t('firmware.stayTitle')}
          message={t('firmware.stayMessage')}
        />
        <UpdateSteps job={job} />
        {release?.version === job.version && <ReleaseNotes release={release} />}
      </ScreenScrollView>
      <BottomBar>
        <BarButton
          variant="outlined"
          label={t('firmware.cancelUpdate')}
          isDisabled={isRebooting}
          onPress={cancelTransfer}
        />
      </BottomBar>
      <LeaveGuard />
    </>
  );
}
