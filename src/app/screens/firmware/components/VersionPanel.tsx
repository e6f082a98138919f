import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {type FirmwareRelease, isNewerVersion} from '@domain/firmware';
import type {Light} from '@domain/light';
import {AppText} from '@lib/components/AppText';
import {LargeReadout} from '@lib/components/LargeReadout';
import {Row} from '@lib/components/Row';
import {StatusChip} from '@lib/components/StatusChip';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {formatFileSize} from '@lib/format/units';
import {useAppStore} from '@lib/hooks/useAppStore';
import {PANEL_COLORS, SPACING} from '@lib/theme';
import {selectImageOfRelease} from '@store/firmwareSelectors';

interface VersionPanelProps {
  light: Light;
  /** The newest known release for the light's model. */
  release: FirmwareRelease | undefined;
  isManifestCurrent: boolean;
}

export function VersionPanel({
  light,
  release,
  isManifestCurrent,
}: VersionPanelProps): ReactElement {
  const {t} = useTranslation();
  const image = useAppStore(
    state => release && selectImageOfRelease(state, release),
  );
  const hasUpdate =
    release && isNewerVersion(release.version, light.firmwareVersion);
  const missingReleaseText = isManifestCurrent
    ? t('firmware.noRelease')
    : t('firmware.unknown');

  return (
    <SurfaceCard variant="panel" accessible>
      <Row isSpread canWrap>
        <AppText color="panelCaption">{t('firmware.current')}</AppText>
        {isManifestCurrent && release && !hasUpdate && (
          <StatusChip
            tone="panelSuccess"
            icon="check"
            label={t('firmware.upToDate')}
          />
        )}
      </Row>
      <LargeReadout value={light.firmwareVersion} />
      <Row isSpread canWrap style={styles.available}>
        <AppText color="panelCaption">{t('firmware.available')}</AppText>
        <Row gap="sm" canWrap>
          {hasUpdate && image && (
            <StatusChip
              tone="panelSuccess"
              icon="check"
              label={t('firmware.onPhone')}
            />
          )}
          {hasUpdate && !image && (
            <StatusChip
              tone="panelNeutral"
              label={formatFileSize(t, release.sizeBytes)}
            />
          )}
          {release ? (
            <AppText
              variant="readoutMedium"
              color={hasUpdate ? 'panelAccent' : 'onPanel'}>
              {release.version}
            </AppText>
          ) : (
            <AppText variant="titleMedium" color="onPanel">
              {missingReleaseText}
            </AppText>
          )}
        </Row>
      </Row>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  available: {
    marginTop: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: PANEL_COLORS.panelTrack,
  },
});
