import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppDialog} from '../components/AppDialog';
import {useAppStore} from './useAppStore';

interface TransferGuard {
  /** Runs an action that disconnects the light, and asks first during a transfer. */
  runGuarded: (action: () => void) => void;
  /** The caller renders this. */
  guardDialog: ReactElement | null;
}

export function useTransferGuard(): TransferGuard {
  const {t} = useTranslation();
  const activeTransfer = useAppStore(state => state.activeTransfer);
  const [pending, setPending] = useState<{action: () => void} | null>(null);
  const runGuarded = useCallback(
    (action: () => void) => (activeTransfer ? setPending({action}) : action()),
    [activeTransfer],
  );

  const guardDialog = pending && (
    <AppDialog
      title={t('connection.stopTransferTitle')}
      message={t('connection.stopTransferMessage')}
      confirmLabel={t('overview.disconnect')}
      cancelLabel={t('connection.keepGoing')}
      isDestructive
      onCancel={() => setPending(null)}
      onConfirm={() => {
        setPending(null);
        pending.action();
      }}
    />
  );
  return {runGuarded, guardDialog};
}
