import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {replyToSchema} from '@domain/logFile';

import {useAppStore, useRuntime} from '../hooks/useAppStore';
import {AppDialog} from './AppDialog';
import {TextField} from './TextField';

const formSchema = z.object({replyTo: replyToSchema});

interface SendLogsDialogProps {
  logIds: string[];
  onClose: () => void;
}

export function SendLogsDialog({
  logIds,
  onClose,
}: SendLogsDialogProps): ReactElement {
  const {t} = useTranslation();
  const hasRelay = useRuntime().services.logMailer !== null;
  const sendLogs = useAppStore(state => state.sendLogs);
  const rememberedReplyTo = useAppStore(state => state.preferences.replyTo);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {replyTo: rememberedReplyTo ?? ''},
  });
  const startSending = handleSubmit(({replyTo}) => {
    void sendLogs(logIds, replyTo);
    onClose();
  });

  return (
    <AppDialog
      title={t('logs.send')}
      message={
        hasRelay
          ? t('logs.sendMessage', {count: logIds.length})
          : t('errors.relayNotConfigured')
      }
      confirmLabel={t('logs.confirmSend')}
      isConfirmDisabled={!hasRelay}
      hasUnsavedInput={formState.isDirty}
      onConfirm={startSending}
      onCancel={onClose}>
      {hasRelay && (
        <TextField
          control={control}
          name="replyTo"
          label={t('logs.replyTo')}
          errorMessage={t('logs.invalidReplyTo')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={!rememberedReplyTo}
          onSubmitEditing={startSending}
        />
      )}
    </AppDialog>
  );
}
