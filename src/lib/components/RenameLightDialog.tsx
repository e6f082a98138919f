import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  type Light,
  MAX_NICKNAME_LENGTH,
  MAX_SITE_LENGTH,
  lightLabelsSchema,
} from '@domain/light';

import {useAppStore} from '../hooks/useAppStore';
import {useUnmountAction} from '../hooks/useUnmountAction';
import {AppDialog} from './AppDialog';
import {TextField} from './TextField';

interface RenameLightDialogProps {
  light: Light;
  onClose: () => void;
}

export function RenameLightDialog({
  light,
  onClose,
}: RenameLightDialogProps): ReactElement {
  const {t} = useTranslation();
  const renameLight = useAppStore(state => state.renameLight);
  const {control, getValues, handleSubmit, formState} = useForm({
    resolver: zodResolver(lightLabelsSchema),
    defaultValues: {nickname: light.nickname, site: light.site},
    mode: 'onChange',
  });
  // Saved on unmount, because a lost link can close the screen at any time.
  const skipSave = useUnmountAction(() => {
    const labels = lightLabelsSchema.safeParse(getValues()).data;
    if (labels) {
      renameLight(light.id, labels);
    }
  });
  const saveLabels = handleSubmit(onClose);

  return (
    <AppDialog
      title={t('savedLights.renameTitle')}
      confirmLabel={t('common.save')}
      hasUnsavedInput={formState.isDirty}
      onConfirm={saveLabels}
      onCancel={() => {
        skipSave();
        onClose();
      }}>
      <TextField
        control={control}
        name="nickname"
        label={t('savedLights.nickname')}
        lengthLimit={MAX_NICKNAME_LENGTH}
        autoFocus
      />
      <TextField
        control={control}
        name="site"
        label={t('savedLights.site')}
        lengthLimit={MAX_SITE_LENGTH}
        autoCapitalize="words"
        onSubmitEditing={saveLabels}
      />
    </AppDialog>
  );
}
