import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {LogFile} from '@domain/logFile';
import {ActionButton} from '@lib/components/ActionButton';
import {AppText} from '@lib/components/AppText';
import {Row} from '@lib/components/Row';
import {formatSendError} from '@lib/format/logs';
import {useAppStore} from '@lib/hooks/useAppStore';
import {SPACING} from '@lib/theme';

interface LogSendActionsProps {
  log: LogFile;
  /** Opens the send form. */
  onSend: () => void;
  onAddNote: () => void;
}

export function LogSendActions({
  log,
  onSend,
  onAddNote,
}: LogSendActionsProps): ReactElement | null {
  const {t} = useTranslation();
  const sendLogs = useAppStore(state => state.sendLogs);
  const replyTo = useAppStore(state => state.preferences.replyTo);

  switch (log.sendState) {
    case 'sent':
      return null;
    case 'failed':
      return (
        <Row canWrap style={styles.actions}>
          <AppText variant="titleSmall" color="error" style={styles.error}>
            {formatSendError(t, log)}
          </AppText>
          <ActionButton
            variant="tonal"
            icon="refresh"
            label={t('logs.resend')}
            onPress={replyTo ? () => sendLogs([log.id], replyTo) : onSend}
          />
        </Row>
      );
    case 'unsent':
    case 'sending':
      return (
        <Row gap="xs" canWrap style={styles.actions}>
          {log.note === '' && (
            <ActionButton
              variant="text"
              label={t('logs.addNote')}
              onPress={onAddNote}
              style={styles.noteButton}
            />
          )}
          <ActionButton
            variant="tonal"
            icon="send-outline"
            label={t('logs.send')}
            isBusy={log.sendState === 'sending'}
            onPress={onSend}
            style={styles.sendButton}
          />
        </Row>
      );
  }
}

const styles = StyleSheet.create({
  actions: {
    justifyContent: 'flex-end',
    paddingHorizontal: 14,
    paddingBottom: SPACING.md,
  },
  error: {flexGrow: 1, flexBasis: 100},
  noteButton: {marginLeft: -SPACING.md, marginRight: 'auto'},
  sendButton: {flexGrow: 1},
});
