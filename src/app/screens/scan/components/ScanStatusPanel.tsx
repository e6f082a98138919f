import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppIcon} from '@lib/components/AppIcon';
import {AppText} from '@lib/components/AppText';
import {Pulse} from '@lib/components/Pulse';
import {Row, RowBody} from '@lib/components/Row';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {PANEL_COLORS, RADII} from '@lib/theme';

const BEACON_SIZE = 56;

interface ScanStatusPanelProps {
  lightCount: number;
  onSort: () => void;
}

export function ScanStatusPanel({
  lightCount,
  onSort,
}: ScanStatusPanelProps): ReactElement {
  const {t} = useTranslation();
  return (
    <SurfaceCard
      variant="panel"
      onPress={onSort}
      accessibilityHint={t('scan.sortHint')}>
      <Row gap="lg">
        <View style={styles.beacon}>
          <Pulse size={BEACON_SIZE + 10} />
          <Pulse size={BEACON_SIZE - 6} />
          <View style={styles.core}>
            <AppIcon name="bluetooth" size={18} color="onPanelAccent" />
          </View>
        </View>
        <RowBody>
          <AppText variant="titleLarge" color="onPanel">
            {t('scan.inRange', {count: lightCount})}
          </AppText>
          <AppText color="panelCaption">{t('scan.scanningHint')}</AppText>
        </RowBody>
      </Row>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  beacon: {
    width: BEACON_SIZE,
    height: BEACON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  core: {
    padding: 6,
    borderRadius: RADII.round,
    backgroundColor: PANEL_COLORS.panelAccent,
  },
});
