import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {BarButton} from '@lib/components/BottomBar';
import {StopTransferDialog} from '@lib/components/StopTransferDialog';
import {useAppStore} from '@lib/hooks/useAppStore';

export function DisconnectButton(): ReactElement {
  const {t} = useTranslation();
  const disconnectLight = useAppStore(state => state.disconnectLight);
  const activeTransfer = useAppStore(state => state.activeTransfer);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <BarButton
        variant="outlined"
        icon="bluetooth-off"
        label={t('overview.disconnect')}
        onPress={activeTransfer ? () => setIsAsking(true) : disconnectLight}
      />
      {isAsking && <StopTransferDialog onClose={() => setIsAsking(false)} />}
    </>
  );
}
