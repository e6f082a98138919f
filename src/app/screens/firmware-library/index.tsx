import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useShallow} from 'zustand/react/shallow';

import {MODEL_CODES} from '@domain/models';
import {AppText} from '@lib/components/AppText';
import {BarButton, BottomBar} from '@lib/components/BottomBar';
import {LargeReadout} from '@lib/components/LargeReadout';
import {
  CheckForUpdatesButton,
  ManifestNotice,
} from '@lib/components/ManifestNotice';
import {Screen, ScreenScrollView} from '@lib/components/Screen';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useManifest} from '@lib/hooks/useManifest';
import {
  selectImageOfRelease,
  selectNewestRelease,
} from '@store/firmwareSelectors';

import {ScreenHeader} from '../../header';
import {ReleaseCard} from './components/ReleaseCard';

export function FirmwareLibraryScreen(): ReactElement {
  const {t} = useTranslation();
  const manifest = useManifest();
  const downloadImage = useAppStore(state => state.downloadImage);
  const releases = useAppStore(
    useShallow(state =>
      MODEL_CODES.flatMap(model => selectNewestRelease(state, model) ?? []),
    ),
  );
  const missingReleases = useAppStore(
    useShallow(state =>
      releases.filter(release => !selectImageOfRelease(state, release)),
    ),
  );
  const releaseCount = releases.length;

  return (
    <Screen>
      <ScreenHeader
        title={t('firmware.title')}
        subtitle={t('firmware.librarySubtitle')}>
        <CheckForUpdatesButton manifest={manifest} />
      </ScreenHeader>
      <ScreenScrollView>
        <SurfaceCard variant="panel" accessible>
          <AppText color="panelCaption">{t('firmware.libraryCaption')}</AppText>
          <LargeReadout
            value={releaseCount - missingReleases.length}
            unit={
              releaseCount > 0
                ? t('firmware.libraryReady', {releaseCount})
                : t('firmware.libraryEmpty')
            }
          />
        </SurfaceCard>
        <ManifestNotice manifest={manifest} />
        {MODEL_CODES.map(model => (
          <ReleaseCard
            key={model}
            model={model}
            hasManifest={manifest.fetchedAt !== undefined}
          />
        ))}
      </ScreenScrollView>
      <BottomBar>
        <BarButton
          icon="tray-arrow-down"
          label={t('firmware.downloadAll')}
          isDisabled={missingReleases.length === 0}
          onPress={() => Promise.allSettled(missingReleases.map(downloadImage))}
        />
      </BottomBar>
    </Screen>
  );
}
