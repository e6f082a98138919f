import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatDateTime} from '../format/dates';
import type {ManifestCheck} from '../hooks/useManifest';
import {IconAction} from './IconAction';
import {NoticeBanner} from './NoticeBanner';

interface ManifestProps {
  manifest: ManifestCheck;
}

export function CheckForUpdatesButton({manifest}: ManifestProps): ReactElement {
  const {t} = useTranslation();
  return (
    <IconAction
      icon="refresh"
      label={t('firmware.check')}
      isDisabled={manifest.status === 'checking'}
      onPress={manifest.restart}
    />
  );
}

export function ManifestNotice({
  manifest: {status, errorCode, fetchedAt, restart, cancel},
}: ManifestProps): ReactElement | null {
  const {t} = useTranslation();
  if (status === 'current') {
    return null;
  }
  if (status === 'checking') {
    return (
      <NoticeBanner
        tone="info"
        icon="cloud-sync-outline"
        title={t('firmware.checking')}
        action={{label: t('common.cancel'), onPress: cancel}}
      />
    );
  }
  if (errorCode === 'updateServerNotConfigured') {
    return (
      <NoticeBanner
        tone="neutral"
        icon="cloud-off-outline"
        title={t(`errors.${errorCode}`)}
      />
    );
  }
  return (
    <NoticeBanner
      tone="warning"
      icon="cloud-off-outline"
      title={
        fetchedAt
          ? t('firmware.lastFetched', {time: formatDateTime(fetchedAt)})
          : t('firmware.noManifest')
      }
      message={t(`errors.${errorCode}`)}
      action={{label: t('common.retry'), onPress: restart}}
    />
  );
}
