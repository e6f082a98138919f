import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {RECONNECT_ATTEMPT_COUNT} from '@api/light/lightSession';
import {NoticeBanner} from '@lib/components/NoticeBanner';
import {PinnedContent} from '@lib/components/Screen';
import {useAnnouncement} from '@lib/hooks/useAnnouncement';
import {useAppStore} from '@lib/hooks/useAppStore';

/** The notices that every screen shows below its header. */
export function GlobalNotices(): ReactElement | null {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const connection = useAppStore(state => state.connection);
  const hasUnsavedChanges = useAppStore(state => state.hasUnsavedChanges);
  const flushStorage = useAppStore(state => state.flushStorage);
  const isReconnecting = connection?.status === 'reconnecting';
  const reconnectingTitle = t('connection.reconnectingTitle');
  useAnnouncement(isFocused && isReconnecting ? reconnectingTitle : null);

  if (!isFocused) {
    return null;
  }
  return (
    <>
      {isReconnecting && (
        <PinnedContent>
          <NoticeBanner
            tone="warning"
            icon="bluetooth-connect"
            title={reconnectingTitle}
            message={t('connection.reconnectingMessage', {
              attempt: connection.reconnectAttempt,
              attemptCount: RECONNECT_ATTEMPT_COUNT,
            })}
          />
        </PinnedContent>
      )}
      {hasUnsavedChanges && (
        <PinnedContent>
          <NoticeBanner
            tone="error"
            icon="content-save-alert-outline"
            title={t('app.unsavedTitle')}
            message={t('app.unsavedMessage')}
            action={{label: t('common.retry'), onPress: flushStorage}}
          />
        </PinnedContent>
      )}
    </>
  );
}
