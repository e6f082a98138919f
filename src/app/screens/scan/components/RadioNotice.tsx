import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RadioProblem} from '@api/light/scanController';
import type {SettingsPage} from '@api/types';
import {ActionButton} from '@lib/components/ActionButton';
import type {IconName} from '@lib/components/AppIcon';
import {EmptyState} from '@lib/components/EmptyState';
import {ScreenScrollView} from '@lib/components/Screen';
import {useAppStore, useRuntime} from '@lib/hooks/useAppStore';
import {useReportedAction} from '@lib/hooks/useReportedAction';

interface NoticeOptions {
  badge: IconName;
  settingsPage?: SettingsPage;
  /** The system sends no event when this problem ends. */
  needsRecheck?: boolean;
}

const NOTICE_OPTIONS: Record<RadioProblem, NoticeOptions> = {
  bluetoothOff: {badge: 'bluetooth-off', settingsPage: 'bluetooth'},
  permissionDenied: {badge: 'lock-outline', settingsPage: 'app'},
  bluetoothUnsupported: {badge: 'cellphone-remove'},
  locationOff: {
    badge: 'map-marker-off-outline',
    settingsPage: 'location',
    needsRecheck: true,
  },
  scanFailed: {
    badge: 'alert-outline',
    settingsPage: 'bluetooth',
    needsRecheck: true,
  },
};

export function RadioNotice({problem}: {problem: RadioProblem}): ReactElement {
  const {t} = useTranslation();
  const {systemSettings} = useRuntime().services;
  const openPage = useReportedAction(systemSettings.openPage);
  const refreshNearbyLights = useAppStore(state => state.refreshNearbyLights);
  const {badge, settingsPage, needsRecheck} = NOTICE_OPTIONS[problem];

  return (
    <ScreenScrollView>
      <EmptyState
        badge={badge}
        isLit={false}
        title={t(`radio.${problem}.title`)}
        message={t(`radio.${problem}.message`)}>
        {settingsPage && (
          <ActionButton
            label={t('radio.openSettings')}
            isDisabled={openPage.isPending}
            onPress={() => openPage.mutate(settingsPage)}
          />
        )}
        {needsRecheck && (
          <ActionButton
            variant="text"
            label={t('radio.checkAgain')}
            onPress={refreshNearbyLights}
          />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}
