import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {normalizeLabel} from '@domain/savedLights';
import {
  MAX_TEMPLATE_NAME_LENGTH,
  type Template,
  templateSchema,
} from '@domain/template';
import {AppDialog} from '@lib/components/AppDialog';
import {TextField} from '@lib/components/TextField';
import {useAppStore} from '@lib/hooks/useAppStore';

interface TemplateNameDialogProps {
  title: string;
  message?: string;
  /** The template that is being renamed. */
  template?: Template;
  onSave: (name: string) => void;
  onClose: () => void;
}

export function TemplateNameDialog({
  title,
  message,
  template,
  onSave,
  onClose,
}: TemplateNameDialogProps): ReactElement {
  const {t} = useTranslation();
  const takenNames = Object.values(useAppStore(state => state.templates))
    .filter(({id}) => id !== template?.id)
    .map(({name}) => normalizeLabel(name));
  const nameSchema = templateSchema.shape.name.refine(
    name => !takenNames.includes(normalizeLabel(name)),
  );
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(z.object({name: nameSchema})),
    defaultValues: {name: template?.name ?? ''},
  });
  const saveName = handleSubmit(({name}) => {
    onSave(name);
    onClose();
  });

  return (
    <AppDialog
      title={title}
      message={message}
      confirmLabel={t('common.save')}
      hasUnsavedInput={formState.isDirty}
      onConfirm={saveName}
      onCancel={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('templates.name')}
        lengthLimit={MAX_TEMPLATE_NAME_LENGTH}
        errorMessage={t('templates.invalidName')}
        autoFocus
        onSubmitEditing={saveName}
      />
    </AppDialog>
  );
}
