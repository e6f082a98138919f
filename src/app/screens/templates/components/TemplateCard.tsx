import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {formatModelName} from '@domain/models';
import {splitSettings} from '@domain/settings';
import type {Template} from '@domain/template';
import {AppDialog} from '@lib/components/AppDialog';
import {AppText} from '@lib/components/AppText';
import {EditableRow} from '@lib/components/EditableRow';
import {GroupedRow} from '@lib/components/GroupedRow';
import {MiniNightGraph} from '@lib/components/MiniNightGraph';
import {RowBody} from '@lib/components/Row';
import {SettingsSummary} from '@lib/components/SettingsSummary';
import {useAppStore} from '@lib/hooks/useAppStore';

import {TemplateNameDialog} from './TemplateNameDialog';

interface TemplateCardProps {
  template: Template;
  onPress: () => void;
}

export function TemplateCard({
  template,
  onPress,
}: TemplateCardProps): ReactElement {
  const {t} = useTranslation();
  const renameTemplate = useAppStore(state => state.renameTemplate);
  const deleteTemplate = useAppStore(state => state.deleteTemplate);
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const {id, name, model, settings} = template;

  return (
    <GroupedRow isFirst isLast>
      <EditableRow
        name={name}
        details={<SettingsSummary settings={splitSettings(settings)} />}
        onPress={onPress}
        onRename={() => setDialog('rename')}
        onDelete={() => setDialog('delete')}>
        <MiniNightGraph profile={settings} />
        <RowBody>
          <AppText variant="titleMedium">{name}</AppText>
          <AppText color="onSurfaceVariant">{formatModelName(model)}</AppText>
        </RowBody>
      </EditableRow>
      {dialog === 'rename' && (
        <TemplateNameDialog
          title={t('templates.renameTitle')}
          template={template}
          onSave={newName => renameTemplate(id, newName)}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && (
        <AppDialog
          title={t('savedLights.deleteTitle', {name})}
          message={t('templates.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => deleteTemplate(id)}
          onCancel={() => setDialog(null)}
        />
      )}
    </GroupedRow>
  );
}
