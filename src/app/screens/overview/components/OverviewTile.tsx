import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {AppIcon, type IconName} from '@lib/components/AppIcon';
import {AppText, ReadoutText} from '@lib/components/AppText';
import {Row} from '@lib/components/Row';
import {StatusChip} from '@lib/components/StatusChip';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {SPACING} from '@lib/theme';

/** Scaled with the text size, so that large text gets one tile a row. */
const MIN_WIDTH = 130;

export interface OverviewTileProps {
  icon: IconName;
  title: string;
  detail: string;
  chip?: ComponentProps<typeof StatusChip> | null;
  onPress?: () => void;
}

export function OverviewTile({
  icon,
  title,
  detail,
  chip,
  onPress,
}: OverviewTileProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  return (
    <SurfaceCard
      onPress={onPress}
      accessible
      aria-label={[title, chip?.label, detail].filter(Boolean).join(', ')}
      highlight={chip?.tone === 'error' ? 'error' : null}
      style={[styles.tile, {minWidth: MIN_WIDTH * Math.min(fontScale, 2)}]}>
      <Row isSpread style={styles.iconRow}>
        <AppIcon name={icon} color="primary" />
        {chip ? <StatusChip {...chip} /> : <AppIcon name="chevron-right" />}
      </Row>
      <AppText variant="titleMedium" style={styles.title}>
        {title}
      </AppText>
      <ReadoutText color="onSurfaceVariant">{detail}</ReadoutText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, flexBasis: '40%'},
  iconRow: {marginBottom: SPACING.sm},
  // Lets "Ambient Thresholds" stay on one line at 390 dp.
  title: {letterSpacing: -0.4, marginRight: -SPACING.sm},
});
