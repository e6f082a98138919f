import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {isJobRefused, isJobRunning} from '@api/firmware/updateJob';
import type {Light} from '@domain/light';
import {NoticeBanner} from '@lib/components/NoticeBanner';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useManifest} from '@lib/hooks/useManifest';
import {
  selectAvailableUpdate,
  selectNewestRelease,
  selectRelevantJob,
} from '@store/firmwareSelectors';

import {useStackNavigation} from '../../../useStackNavigation';
import {OverviewTile} from './OverviewTile';

export function FirmwareBanner({
  light,
}: {
  light: Light;
}): ReactElement | undefined {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const update = useAppStore(state => selectAvailableUpdate(state, light));
  const job = useAppStore(state => selectRelevantJob(state, light));
  const action = {
    label: t('firmware.view'),
    onPress: () => navigation.navigate('Firmware', {lightId: light.id}),
  };

  if (job && isJobRunning(job)) {
    return (
      <NoticeBanner
        tone="info"
        icon="progress-upload"
        title={t('firmware.bannerRunning', {version: job.version})}
        message={t('firmware.stayTitle')}
        action={action}
      />
    );
  }
  if (
    job?.state === 'failed' &&
    !isJobRefused(job) &&
    job.error !== 'cancelled'
  ) {
    return (
      <NoticeBanner
        tone="error"
        icon="alert-circle"
        title={t('firmware.failedTitle', {version: job.version})}
        action={action}
      />
    );
  }
  return (
    update && (
      <NoticeBanner
        tone="warning"
        icon="update"
        title={t('firmware.bannerTitle', {version: update.version})}
        action={action}
      />
    )
  );
}

export function FirmwareTile({light}: {light: Light}): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const manifest = useManifest();
  const release = useAppStore(state => selectNewestRelease(state, light.model));
  const update = useAppStore(state => selectAvailableUpdate(state, light));
  const statusText =
    release && manifest.status === 'current'
      ? t('firmware.upToDate')
      : light.firmwareVersion;

  return (
    <OverviewTile
      icon="chip"
      title={t('firmware.title')}
      detail={
        update
          ? t('firmware.versionChange', {
              from: light.firmwareVersion,
              to: update.version,
            })
          : statusText
      }
      chip={update && {tone: 'warning', label: t('firmware.updateChip')}}
      onPress={() => navigation.navigate('Firmware', {lightId: light.id})}
    />
  );
}
