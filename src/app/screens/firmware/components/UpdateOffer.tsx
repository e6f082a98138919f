import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Light} from '@domain/light';
import {ActionButton} from '@lib/components/ActionButton';
import {ErrorBanner} from '@lib/components/ErrorBanner';
import {ManifestNotice} from '@lib/components/ManifestNotice';
import {NoticeBanner} from '@lib/components/NoticeBanner';
import {ProgressPanel} from '@lib/components/ProgressPanel';
import {ScreenScrollView} from '@lib/components/Screen';
import {formatSizeProgress} from '@lib/format/units';
import {useAppStore} from '@lib/hooks/useAppStore';
import type {ManifestCheck} from '@lib/hooks/useManifest';
import {
  selectInstallableImage,
  selectNewestRelease,
  selectRelevantJob,
} from '@store/firmwareSelectors';

import {ReleaseNotes} from './ReleaseNotes';
import {UpdateActions} from './UpdateActions';
import {UpdateResult} from './UpdateResult';
import {VersionPanel} from './VersionPanel';

interface UpdateOfferProps {
  light: Light;
  manifest: ManifestCheck;
}

/** The Firmware screen while no update is running. */
export function UpdateOffer({light, manifest}: UpdateOfferProps): ReactElement {
  const {t} = useTranslation();
  const release = useAppStore(state => selectNewestRelease(state, light.model));
  const storedImage = useAppStore(state =>
    selectInstallableImage(state, light),
  );
  const job = useAppStore(state => selectRelevantJob(state, light));
  const download = useAppStore(state => state.imageDownloads[light.model]);
  const installFirmware = useAppStore(state => state.installFirmware);
  const cancelImageDownload = useAppStore(state => state.cancelImageDownload);

  return (
    <>
      <ScreenScrollView>
        {job && <UpdateResult light={light} job={job} />}
        {download?.status === 'failed' && download.errorCode !== job?.error && (
          <ErrorBanner
            title={t('firmware.downloadFailed')}
            errorCode={download.errorCode}
          />
        )}
        <VersionPanel
          light={light}
          release={release}
          isManifestCurrent={manifest.status === 'current'}
        />
        <ManifestNotice manifest={manifest} />
        {download && download.status !== 'failed' && (
          <ProgressPanel
            title={t(`firmware.phase.${download.status}`)}
            progress={download.progress}
            details={[formatSizeProgress(t, download.progress)]}>
            <ActionButton
              variant="panelText"
              label={t('common.cancel')}
              onPress={() => cancelImageDownload(light.model)}
            />
          </ProgressPanel>
        )}
        {storedImage && storedImage !== release && (
          <NoticeBanner
            tone="info"
            icon="cellphone-arrow-down"
            title={t('firmware.storedImageTitle', {
              version: storedImage.version,
            })}
            message={t('firmware.storedImageMessage')}
            action={{
              label: t('firmware.install'),
              onPress: () => installFirmware(light.id, storedImage),
            }}
          />
        )}
        {release ? (
          <ReleaseNotes release={release} />
        ) : (
          <NoticeBanner
            tone="neutral"
            icon="lightbulb-outline"
            title={t('firmware.offlineHint')}
          />
        )}
      </ScreenScrollView>
      <UpdateActions light={light} job={job} />
    </>
  );
}
