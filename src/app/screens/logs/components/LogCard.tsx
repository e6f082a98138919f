import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import type {LogFile} from '@domain/logFile';
import {AppIcon} from '@lib/components/AppIcon';
import {AppText} from '@lib/components/AppText';
import {OverflowMenu} from '@lib/components/OverflowMenu';
import {Row} from '@lib/components/Row';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {SwipeableRow} from '@lib/components/SwipeableRow';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useShareLog} from '@lib/hooks/useShareLog';
import {MIN_TOUCH_SIZE, SPACING} from '@lib/theme';

import {LogSendActions} from './LogSendActions';
import {LogSummary} from './LogSummary';
import {NoteDialog} from './NoteDialog';

interface LogCardProps {
  log: LogFile;
  onSend: () => void;
}

export function LogCard({log, onSend}: LogCardProps): ReactElement {
  const {t} = useTranslation();
  const deleteLog = useAppStore(state => state.deleteLog);
  const shareLog = useShareLog();
  const [isEditingNote, setIsEditingNote] = useState(false);
  const editNote = (): void => setIsEditingNote(true);
  const isSending = log.sendState === 'sending';

  return (
    <SwipeableRow isDisabled={isSending} onDelete={() => deleteLog(log.id)}>
      <SurfaceCard contentStyle={styles.content}>
        <View style={styles.heading}>
          <LogSummary log={log} />
          <OverflowMenu
            label={t('common.moreActions', {name: log.lightName})}
            actions={[
              {
                label: t('logs.editNote'),
                icon: 'note-edit-outline',
                onPress: editNote,
              },
              {
                label: t('logs.send'),
                icon: 'send-outline',
                isDisabled: isSending,
                onPress: onSend,
              },
              {
                label: t('logs.share'),
                icon: 'share-variant-outline',
                onPress: () => shareLog(log),
              },
              {
                label: t('common.delete'),
                icon: 'delete-outline',
                isDisabled: isSending,
                onPress: () => deleteLog(log.id),
              },
            ]}
          />
        </View>
        {log.note !== '' && (
          <TouchableRipple
            role="button"
            accessibilityHint={t('logs.editNote')}
            onPress={editNote}
            style={styles.note}>
            <Row gap="sm">
              <AppIcon name="note-text-outline" size={20} />
              <AppText color="onSurfaceVariant" numberOfLines={3}>
                {log.note}
              </AppText>
            </Row>
          </TouchableRipple>
        )}
        <LogSendActions log={log} onSend={onSend} onAddNote={editNote} />
      </SurfaceCard>
      {isEditingNote && (
        <NoteDialog log={log} onClose={() => setIsEditingNote(false)} />
      )}
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: 0, paddingVertical: 0},
  heading: {flexDirection: 'row', alignItems: 'center'},
  note: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginTop: -SPACING.sm,
    paddingHorizontal: 14,
    paddingBottom: SPACING.sm,
  },
});
