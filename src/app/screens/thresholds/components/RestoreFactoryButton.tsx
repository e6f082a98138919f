import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '@api/errors';
import type {AmbientSettings} from '@domain/settings';
import {AppDialog} from '@lib/components/AppDialog';
import {BarButton} from '@lib/components/BottomBar';
import {ErrorBanner} from '@lib/components/ErrorBanner';
import {useIsLinkUp, useLightValue} from '@lib/hooks/useLight';

interface RestoreFactoryButtonProps {
  lightId: string;
  onRestore: (factoryThresholds: AmbientSettings) => void;
}

export function RestoreFactoryButton({
  lightId,
  onRestore,
}: RestoreFactoryButtonProps): ReactElement {
  const {t} = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isLinkUp = useIsLinkUp(lightId);
  const {
    data: factory,
    error,
    isPending,
    refetch,
  } = useLightValue(lightId, 'factory');

  return (
    <>
      <BarButton
        variant="text"
        label={t('thresholds.restoreFactory')}
        isDisabled={isPending || !isLinkUp}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <AppDialog
          title={t('thresholds.restoreTitle')}
          message={factory && t('thresholds.restoreMessage', factory)}
          confirmLabel={t('thresholds.restore')}
          isConfirmDisabled={!factory || !isLinkUp}
          onCancel={() => setIsDialogOpen(false)}
          onConfirm={() => {
            setIsDialogOpen(false);
            if (factory) {
              onRestore(factory);
            }
          }}>
          {error && (
            <ErrorBanner
              title={t('thresholds.factoryUnreadable')}
              errorCode={getErrorCode(error)}
              onRetry={refetch}
            />
          )}
        </AppDialog>
      )}
    </>
  );
}
