import {scaleLinear, scaleLog} from 'd3-scale';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Svg} from 'react-native-svg';

import type {DraftValues} from '@domain/drafts';
import {clampToRange} from '@domain/range';
import {PERCENT_RANGE} from '@domain/segment';
import {HOLD_SEC_RANGE} from '@domain/settings';
import {AppIcon} from '@lib/components/AppIcon';
import {AppText} from '@lib/components/AppText';
import {ChartLabel} from '@lib/components/ChartLabel';
import {StepLine} from '@lib/components/StepLine';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {useLayoutWidth} from '@lib/hooks/useLayoutWidth';

const HEIGHT = 136;
const PLOT_TOP = 32;
const PLOT_BOTTOM = 114;
const AXIS_LABEL_Y = HEIGHT - 3;
const WALKER_SIZE = 32;

const scaleY = scaleLinear([0, 100], [PLOT_BOTTOM, PLOT_TOP]);
const scaleHoldToWidthFraction = scaleLog(
  [HOLD_SEC_RANGE.min, HOLD_SEC_RANGE.max],
  [0.25, 0.7],
);

export function MotionPreview({
  values: {motionEnabled, motionHoldSec: holdSec, motionIdlePct},
}: {
  values: DraftValues['motion'];
}): ReactElement {
  const {t} = useTranslation();
  const [width, onLayout] = useLayoutWidth();
  const idlePct = clampToRange(Number(motionIdlePct) || 0, PERCENT_RANGE);
  const idleY = motionEnabled ? scaleY(idlePct) : PLOT_TOP;
  const triggerX = (width * (1 - scaleHoldToWidthFraction(holdSec))) / 2;
  const releaseX = width - triggerX;
  const walkerPosition = {
    left: triggerX - WALKER_SIZE,
    top: idleY - WALKER_SIZE,
  };

  return (
    <SurfaceCard variant="panel">
      <AppText color="panelCaption">{t('motion.caption')}</AppText>
      <AppText variant="titleLarge" color="onPanel">
        {motionEnabled
          ? t('motion.summary', {holdSec, idlePct})
          : t('motion.offSummary')}
      </AppText>
      <View aria-hidden onLayout={onLayout}>
        <Svg width={width} height={HEIGHT}>
          <StepLine
            top={PLOT_TOP}
            bottom={PLOT_BOTTOM}
            steps={[
              {startX: 0, endX: triggerX, y: idleY},
              {startX: triggerX, endX: releaseX, y: PLOT_TOP},
              {startX: releaseX, endX: width, y: idleY},
            ]}
          />
          <ChartLabel x={width / 2} y={PLOT_TOP - 8} isEmphasized>
            {t('motion.profileLevel')}
          </ChartLabel>
          <ChartLabel x={0} y={AXIS_LABEL_Y} anchor="start">
            {motionEnabled ? t('motion.idle') : t('schedule.anchor.dusk')}
          </ChartLabel>
          {motionEnabled && (
            <ChartLabel x={width / 2} y={AXIS_LABEL_Y}>
              {t('units.seconds', {value: holdSec})}
            </ChartLabel>
          )}
          <ChartLabel x={width} y={AXIS_LABEL_Y} anchor="end">
            {motionEnabled ? t('motion.idle') : t('schedule.anchor.dawn')}
          </ChartLabel>
        </Svg>
        {motionEnabled && (
          <View style={[styles.walker, walkerPosition]}>
            <AppIcon name="walk" size={WALKER_SIZE} color="onPanel" />
          </View>
        )}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  walker: {position: 'absolute'},
});
