import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type Light, formatLightName} from '@domain/light';
import {mergeSettingGroups} from '@domain/settings';
import {ActionButton} from '@lib/components/ActionButton';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useSettingGroups} from '@lib/hooks/useLight';

import {TemplateNameDialog} from './TemplateNameDialog';

export function SaveTemplateButton({light}: {light: Light}): ReactElement {
  const {t} = useTranslation();
  const addTemplate = useAppStore(state => state.addTemplate);
  const showSuccess = useAppStore(state => state.showSuccess);
  const settings = mergeSettingGroups(useSettingGroups(light.id));
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <ActionButton
        variant="tonal"
        icon="plus"
        label={settings ? t('templates.saveTitle') : t('siteReport.notRead')}
        isDisabled={!settings}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && settings && (
        <TemplateNameDialog
          title={t('templates.saveTitle')}
          message={t('templates.saveMessage', {name: formatLightName(light)})}
          onClose={() => setIsDialogOpen(false)}
          onSave={name => {
            addTemplate({name, model: light.model, settings});
            showSuccess({textKey: 'templates.saved'});
          }}
        />
      )}
    </>
  );
}
