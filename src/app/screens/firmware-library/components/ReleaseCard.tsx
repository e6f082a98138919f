import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ignoreError} from '@api/errors';
import {type ModelCode, formatModelName} from '@domain/models';
import {AppText, ReadoutText} from '@lib/components/AppText';
import {FieldError} from '@lib/components/FieldError';
import {IconAction} from '@lib/components/IconAction';
import {ModelGlyph} from '@lib/components/ModelGlyph';
import {ProgressBar, getPercent} from '@lib/components/ProgressBar';
import {Row, RowBody} from '@lib/components/Row';
import {StatusChip} from '@lib/components/StatusChip';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {joinDetails} from '@lib/format/text';
import {formatFileSize} from '@lib/format/units';
import {useAppStore} from '@lib/hooks/useAppStore';
import {SPACING} from '@lib/theme';
import {
  selectImageOfRelease,
  selectNewestRelease,
} from '@store/firmwareSelectors';

interface ReleaseCardProps {
  model: ModelCode;
  hasManifest: boolean;
}

export function ReleaseCard({
  model,
  hasManifest,
}: ReleaseCardProps): ReactElement {
  const {t} = useTranslation();
  const release = useAppStore(state => selectNewestRelease(state, model));
  const image = useAppStore(
    state => release && selectImageOfRelease(state, release),
  );
  const download = useAppStore(state => state.imageDownloads[model]);
  const downloadImage = useAppStore(state => state.downloadImage);
  const cancelImageDownload = useAppStore(state => state.cancelImageDownload);
  const isDownloading = download !== undefined && download.status !== 'failed';
  const modelName = formatModelName(model);
  const missingReleaseText = hasManifest
    ? t('firmware.noRelease')
    : t('firmware.unknown');

  return (
    <SurfaceCard contentStyle={styles.content}>
      <Row>
        <ModelGlyph model={model} />
        <RowBody>
          <Row gap="sm" isSpread canWrap>
            <AppText variant="titleMedium">{modelName}</AppText>
            {image && (
              <StatusChip
                tone="success"
                icon="check"
                label={t('firmware.onPhone')}
              />
            )}
          </Row>
          <ReadoutText color="onSurfaceVariant">
            {release
              ? joinDetails(
                  release.version,
                  formatFileSize(t, release.sizeBytes),
                )
              : missingReleaseText}
          </ReadoutText>
        </RowBody>
        {isDownloading && (
          <IconAction
            icon="close"
            label={t('firmware.cancelDownloadFor', {model: modelName})}
            isFilled
            onPress={() => cancelImageDownload(model)}
          />
        )}
        {release && !image && !isDownloading && (
          <IconAction
            icon="tray-arrow-down"
            label={t('firmware.downloadFor', {model: modelName})}
            color="primary"
            isFilled
            // The store records a failure, which is shown below.
            onPress={() => downloadImage(release).catch(ignoreError)}
          />
        )}
      </Row>
      {release?.notes ? <AppText>{release.notes}</AppText> : null}
      {isDownloading && (
        <ProgressBar
          label={t(`firmware.phase.${download.status}`)}
          percent={getPercent(download.progress)}
        />
      )}
      {download?.status === 'failed' && (
        <FieldError message={t(`errors.${download.errorCode}`)} />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.sm},
});
