import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ignoreError} from '@api/errors';
import {type UpdateJob, isJobRefused} from '@api/firmware/updateJob';
import type {Light} from '@domain/light';
import {BarButton, BottomBar} from '@lib/components/BottomBar';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useIsLinkUp} from '@lib/hooks/useLight';
import {
  selectAvailableUpdate,
  selectInstallableImage,
  selectRunningDownload,
} from '@store/firmwareSelectors';

import {useStackNavigation} from '../../../useStackNavigation';

interface UpdateActionsProps {
  light: Light;
  job: UpdateJob | undefined;
}

export function UpdateActions({light, job}: UpdateActionsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const update = useAppStore(state => selectAvailableUpdate(state, light));
  const storedImage = useAppStore(state =>
    selectInstallableImage(state, light),
  );
  const download = useAppStore(state =>
    selectRunningDownload(state, light.model),
  );
  const activeTransfer = useAppStore(state => state.activeTransfer);
  const downloadImage = useAppStore(state => state.downloadImage);
  const installFirmware = useAppStore(state => state.installFirmware);
  const dismissUpdateJob = useAppStore(state => state.dismissUpdateJob);
  const isLinkUp = useIsLinkUp(light.id);

  if (job?.state === 'done' && !update) {
    return (
      <BottomBar>
        <BarButton
          label={t('common.done')}
          onPress={() => {
            navigation.goBack();
            dismissUpdateJob(light.id);
          }}
        />
      </BottomBar>
    );
  }

  const isDownloaded = update !== undefined && update === storedImage;
  const isRestart = job?.state === 'failed' && !isJobRefused(job);
  const release =
    isRestart && storedImage?.version === job.version ? storedImage : update;
  return (
    <BottomBar>
      <BarButton
        variant="tonal"
        label={isDownloaded ? t('firmware.downloaded') : t('firmware.download')}
        isDisabled={!update || isDownloaded || download !== undefined}
        // The store records a failure, and UpdateOffer shows it.
        onPress={() => update && downloadImage(update).catch(ignoreError)}
      />
      <BarButton
        label={isRestart ? t('firmware.restart') : t('firmware.install')}
        isDisabled={!release || !isLinkUp || activeTransfer !== null}
        onPress={() => release && installFirmware(light.id, release)}
      />
    </BottomBar>
  );
}
