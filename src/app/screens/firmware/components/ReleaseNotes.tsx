import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {FirmwareRelease} from '@domain/firmware';
import {AppText} from '@lib/components/AppText';
import {SurfaceCard} from '@lib/components/SurfaceCard';

export function ReleaseNotes({
  release: {version, notes},
}: {
  release: FirmwareRelease;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <SurfaceCard>
      <AppText role="heading" variant="titleMedium">
        {t('firmware.notesTitle', {version})}
      </AppText>
      <AppText color="onSurfaceVariant">
        {notes || t('firmware.noNotes')}
      </AppText>
    </SurfaceCard>
  );
}
