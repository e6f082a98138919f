import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type Light, formatLightName} from '@domain/light';
import {listLogsOfLight} from '@domain/logFile';
import {AppDialog} from '@lib/components/AppDialog';
import {SelectionCard} from '@lib/components/SelectionCard';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useConnectedLightId} from '@lib/hooks/useLight';

interface DeleteLightDialogProps {
  light: Light;
  onClose: () => void;
}

export function DeleteLightDialog({
  light,
  onClose,
}: DeleteLightDialogProps): ReactElement {
  const {t} = useTranslation();
  const deleteLight = useAppStore(state => state.deleteLight);
  const isConnected = useConnectedLightId() === light.id;
  const deleteLogsOfLight = useAppStore(state => state.deleteLogsOfLight);
  const logCount = useAppStore(
    state => listLogsOfLight(state.logs, light.id).length,
  );
  const [shouldDeleteLogs, setShouldDeleteLogs] = useState(false);

  return (
    <AppDialog
      title={t('savedLights.deleteTitle', {name: formatLightName(light)})}
      message={
        isConnected
          ? t('savedLights.deleteConnectedMessage')
          : t('savedLights.deleteMessage')
      }
      confirmLabel={t('common.delete')}
      isDestructive
      onCancel={onClose}
      onConfirm={() => {
        deleteLight(light.id);
        if (shouldDeleteLogs) {
          deleteLogsOfLight(light.id);
        }
        onClose();
      }}>
      {logCount > 0 && (
        <SelectionCard
          label={t('savedLights.deleteLogs', {count: logCount})}
          isChecked={shouldDeleteLogs}
          role="checkbox"
          onPress={() => setShouldDeleteLogs(!shouldDeleteLogs)}
        />
      )}
    </AppDialog>
  );
}
