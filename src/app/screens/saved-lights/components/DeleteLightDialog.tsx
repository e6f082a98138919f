import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type Light, formatLightName} from '@domain/light';
import {AppDialog} from '@lib/components/AppDialog';
import {useAppStore} from '@lib/hooks/useAppStore';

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
  const isConnected = useAppStore(
    state => state.connection?.lightId === light.id,
  );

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
        onClose();
      }}
    />
  );
}
