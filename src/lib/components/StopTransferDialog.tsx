import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppStore} from '../hooks/useAppStore';
import {AppDialog} from './AppDialog';

interface StopTransferDialogProps {
  /** Called after the transfer is cancelled and the light is disconnected. */
  onConfirm?: () => void;
  onClose: () => void;
}

/** Asks before an action that disconnects a light during a transfer. */
export function StopTransferDialog({
  onConfirm,
  onClose,
}: StopTransferDialogProps): ReactElement {
  const {t} = useTranslation();
  const disconnectLight = useAppStore(state => state.disconnectLight);
  return (
    <AppDialog
      title={t('connection.stopTransferTitle')}
      message={t('connection.stopTransferMessage')}
      confirmLabel={t('overview.disconnect')}
      cancelLabel={t('connection.keepGoing')}
      isDestructive
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        disconnectLight();
        onConfirm?.();
      }}
    />
  );
}
