import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {BarButton, BottomBar} from '@lib/components/BottomBar';
import {Screen, ScreenScrollView} from '@lib/components/Screen';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useIsLinkUp} from '@lib/hooks/useLight';
import {useReportedAction} from '@lib/hooks/useReportedAction';
import {useTransferGuard} from '@lib/hooks/useTransferGuard';
import {SPACING} from '@lib/theme';

import type {DrawerRouteProps} from '../../types';
import {FirmwareBanner, FirmwareTile} from './components/FirmwareStatus';
import {LightReadings} from './components/LightReadings';
import {LogsTile} from './components/LogsTile';
import {OverviewHeader} from './components/OverviewHeader';
import {ClockNotice, ReadFailureNotice} from './components/OverviewNotices';
import {ProfileTile} from './components/ProfileTile';
import {ReuseTiles} from './components/ReuseTiles';
import {MotionTile, ThresholdsTile} from './components/SettingTiles';

export function OverviewScreen({
  route,
}: DrawerRouteProps<'Overview'>): ReactElement | null {
  const {t} = useTranslation();
  const {lightId} = route.params;
  const light = useAppStore(state => state.savedLights[lightId]);
  const blinkLight = useAppStore(state => state.blinkLight);
  const disconnectLight = useAppStore(state => state.disconnectLight);
  const {runGuarded, guardDialog} = useTransferGuard();
  const isLinkUp = useIsLinkUp(lightId);
  const blink = useReportedAction(blinkLight, 'overview.blinking');

  if (!light) {
    return null;
  }
  return (
    <Screen>
      <OverviewHeader light={light} />
      <ScreenScrollView>
        <ReadFailureNotice lightId={lightId} />
        <FirmwareBanner light={light} />
        <ClockNotice lightId={lightId} />
        <LightReadings light={light} />
        <ProfileTile lightId={lightId} />
        <View style={styles.tiles}>
          <MotionTile lightId={lightId} />
          <ThresholdsTile lightId={lightId} />
          <LogsTile lightId={lightId} />
          <FirmwareTile light={light} />
          <ReuseTiles lightId={lightId} />
        </View>
      </ScreenScrollView>
      <BottomBar>
        <BarButton
          variant="tonal"
          icon="lightbulb-on-outline"
          label={t('overview.blink')}
          isDisabled={!isLinkUp}
          isBusy={blink.isPending}
          onPress={() => blink.mutate(lightId)}
        />
        <BarButton
          variant="outlined"
          icon="bluetooth-off"
          label={t('overview.disconnect')}
          onPress={() => runGuarded(disconnectLight)}
        />
      </BottomBar>
      {guardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
});
