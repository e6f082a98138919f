import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {type LogFile, MAX_NOTE_LENGTH, noteSchema} from '@domain/logFile';
import {AppDialog} from '@lib/components/AppDialog';
import {TextField} from '@lib/components/TextField';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useUnmountAction} from '@lib/hooks/useUnmountAction';

const formSchema = z.object({note: noteSchema});

interface NoteDialogProps {
  log: LogFile;
  onClose: () => void;
}

export function NoteDialog({log, onClose}: NoteDialogProps): ReactElement {
  const {t} = useTranslation();
  const setLogNote = useAppStore(state => state.setLogNote);
  const {control, handleSubmit, formState, getValues} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {note: log.note},
    mode: 'onChange',
  });
  // Saved on unmount, because a lost link can close the screen at any time.
  const skipSave = useUnmountAction(() => {
    const note = noteSchema.safeParse(getValues('note')).data;
    setLogNote(log.id, note ?? log.note);
  });

  return (
    <AppDialog
      title={t('logs.noteTitle')}
      confirmLabel={t('common.save')}
      hasUnsavedInput={formState.isDirty}
      onConfirm={handleSubmit(onClose)}
      onCancel={() => {
        skipSave();
        onClose();
      }}>
      <TextField
        control={control}
        name="note"
        label={t('logs.note')}
        placeholder={t('logs.notePlaceholder')}
        lengthLimit={MAX_NOTE_LENGTH}
        multiline
        autoFocus
      />
    </AppDialog>
  );
}
