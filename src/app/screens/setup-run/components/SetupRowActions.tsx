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
}: SetupRowActionsProps): ReactElement | null {
  const {t} = useTranslation();
  const queueSetupLight = useAppStore(state => state.queueSetupLight);
  const blinkSetupLight = useAppStore(state => state.blinkSetupLight);
  const blink = useReportedAction(blinkSetupLight, 'overview.blinking');

  switch (row.status) {
    case 'available':
      return (
        <Row gap="xs">
          <IconAction
            icon="lightbulb-on-outline"
            label={t('setup.blinkLight', {name})}
            color="primary"
            isDisabled={rssi === undefined || blink.isPending}
            onPress={() => blink.mutate(row.id)}
          />
          <ActionButton
            label={t('setup.setUp')}
            accessibilityLabel={t('setup.setUpLight', {name})}
            isCompact
            onPress={() => queueSetupLight(row.id)}
          />
        </Row>
      );
    case 'queued':
      return rssi === undefined ? null : <SignalStrength rssi={rssi} />;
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
      return null;
  }
}
