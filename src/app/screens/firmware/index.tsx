import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {isJobRunning} from '@api/firmware/updateJob';
import {formatLightName} from '@domain/light';
import {CheckForUpdatesButton} from '@lib/components/ManifestNotice';
import {Screen} from '@lib/components/Screen';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useManifest} from '@lib/hooks/useManifest';

import {ScreenHeader} from '../../header';
import type {StackRouteProps} from '../../types';
import {RunningUpdate} from './components/RunningUpdate';
import {UpdateOffer} from './components/UpdateOffer';

export function FirmwareScreen({
  route,
}: StackRouteProps<'Firmware'>): ReactElement | null {
  const {t} = useTranslation();
  const {lightId} = route.params;
  const manifest = useManifest();
  const light = useAppStore(state => state.savedLights[lightId]);
  const job = useAppStore(state => state.updateJobs[lightId]);
  const runningJob = job && isJobRunning(job) ? job : null;

  if (!light) {
    return null;
  }
  return (
    <Screen>
      <ScreenHeader
        title={t('firmware.title')}
        subtitle={formatLightName(light)}>
        {!runningJob && <CheckForUpdatesButton manifest={manifest} />}
      </ScreenHeader>
      {runningJob ? (
        <RunningUpdate light={light} job={runningJob} />
      ) : (
        <UpdateOffer light={light} manifest={manifest} />
      )}
    </Screen>
  );
}
