import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionButton} from '@lib/components/ActionButton';
import {IconAction} from '@lib/components/IconAction';
import {Row} from '@lib/components/Row';
import {SignalStrength} from '@lib/components/SignalStrength';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useReportedAction} from '@lib/hooks/useReportedAction';
import type {SetupRow} from '@store/setup/setupRun';

interface SetupRowActionsProps {
  row: SetupRow;
  name: string;
  /** Undefined if the light is out of range. */
  rssi: number | undefined;
}

export function SetupRowActions({
  row,
  name,
  rssi,
}: SetupRowActionsProps): ReactElement {
  const {t} = useTranslation();
  const queueSetupLight = useAppStore(state => state.queueSetupLight);
  const blinkSetupLight = useAppStore(state => state.blinkSetupLight);
  const blink = useReportedAction(blinkSetupLight, 'overview.blinking');
  const unqueueSetupLight = useAppStore(state => state.unqueueSetupLight);
  const isActive = useAppStore(
    state => state.setupActivity?.lightId === row.id,
  );
  const blinkButton = (
    <IconAction
      icon="lightbulb-on-outline"
      label={t('setup.blinkLight', {name})}
      color="primary"
      isDisabled={rssi === undefined || blink.isPending}
      onPress={() => blink.mutate(row.id)}
    />
  );

  switch (row.status) {
    case 'available':
      return (
        <Row gap="xs">
          {blinkButton}
          <ActionButton
            label={t('setup.setUp')}
            accessibilityLabel={t('setup.setUpLight', {name})}
            isCompact
            onPress={() => queueSetupLight(row.id)}
          />
        </Row>
      );
    case 'queued':
      // A light that was written to stays in the run, and so in its summary.
      return (
        <Row gap="xl">
          {!isActive && row.writtenGroups.length === 0 && (
            <IconAction
              icon="close"
              label={t('setup.unqueueLight', {name})}
              onPress={() => unqueueSetupLight(row.id)}
            />
          )}
          {rssi !== undefined && <SignalStrength rssi={rssi} />}
        </Row>
      );
    case 'failed':
      return (
        <ActionButton
          variant="text"
          label={t('common.retry')}
          accessibilityLabel={t('setup.retryLight', {name})}
          onPress={() => queueSetupLight(row.id)}
        />
      );
    case 'verified':
      return blinkButton;
  }
}
