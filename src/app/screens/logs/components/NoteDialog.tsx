import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {type LogFile, MAX_NOTE_LENGTH, noteSchema} from '@domain/logFile';
import {AppDialog} from '@lib/components/AppDialog';
import {TextField} from '@lib/components/TextField';
import {useAppStore} from '@lib/hooks/useAppStore';

const formSchema = z.object({note: noteSchema});

interface NoteDialogProps {
  log: LogFile;
  onClose: () => void;
}

export function NoteDialog({log, onClose}: NoteDialogProps): ReactElement {
  const {t} = useTranslation();
  const setLogNote = useAppStore(state => state.setLogNote);
  const [originalNote] = useState(log.note);
  const {control, handleSubmit, formState, subscribe} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {note: originalNote},
    mode: 'onChange',
  });

  // Saved while typing, because a lost link can close the screen at any time.
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values}) => {
          const result = noteSchema.safeParse(values.note);
          if (result.success) {
            setLogNote(log.id, result.data);
          }
        },
      }),
    [subscribe, setLogNote, log.id],
  );

  return (
    <AppDialog
      title={t('logs.noteTitle')}
      confirmLabel={t('common.save')}
      hasUnsavedInput={formState.isDirty}
      onConfirm={handleSubmit(onClose)}
      onCancel={() => {
        setLogNote(log.id, originalNote);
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
