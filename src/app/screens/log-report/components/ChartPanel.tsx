import {type ScaleLinear, scaleLinear} from 'd3-scale';
import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {G, Line, Svg} from 'react-native-svg';

import {DAY_MS, type NightSummary} from '@domain/log';
import {clampToRange} from '@domain/range';
import {AppIcon} from '@lib/components/AppIcon';
import {AppText, ReadoutText} from '@lib/components/AppText';
import {ChartLabel} from '@lib/components/ChartLabel';
import {Row} from '@lib/components/Row';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {formatLightDate} from '@lib/format/dates';
import {useLayoutWidth} from '@lib/hooks/useLayoutWidth';
import {PANEL_COLORS, SPACING} from '@lib/theme';

import {ChartTouchArea} from './ChartTouchArea';

const HEIGHT = 146;
const PLOT_LEFT = 38;
const PLOT_TOP = 14;
const PLOT_BOTTOM = 118;
const AXIS_LABEL_Y = HEIGHT - 3;
const Y_TICK_COUNT = 3;

/** Keeps a selection inside the last night. */
const FRACTION_RANGE = {min: 0, max: 0.9999};

export interface LegendEntry {
  label: string;
  color: keyof typeof PANEL_COLORS;
}

interface ChartScales {
  /** Takes a position in nights from the chart's start. */
  scaleX: ScaleLinear<number, number>;
  scaleY: ScaleLinear<number, number>;
}

interface ChartPanelProps {
  title: string;
  legend: LegendEntry[];
  nights: NightSummary[];
  valueRange: [number, number];
  tickUnit?: string;
  /** Describes the touched position, or the whole chart for null. */
  describePosition: (position: number | null) => string;
  renderSeries: (scales: ChartScales) => ReactNode;
}

export function ChartPanel({
  title,
  legend,
  nights,
  valueRange,
  tickUnit = '',
  describePosition,
  renderSeries,
}: ChartPanelProps): ReactElement {
  const [width, onLayout] = useLayoutWidth();
  const [selectedFraction, setSelectedFraction] = useState<number | null>(null);
  const nightCount = nights.length;
  const position =
    selectedFraction === null ? null : selectedFraction * nightCount;
  const scaleX = scaleLinear([0, nightCount], [PLOT_LEFT, width]);
  const scaleY = scaleLinear(valueRange, [PLOT_BOTTOM, PLOT_TOP]);
  const readout = describePosition(position);

  function selectPosition(nextPosition: number): void {
    setSelectedFraction(
      clampToRange(nextPosition / nightCount, FRACTION_RANGE),
    );
  }

  return (
    <SurfaceCard variant="panel">
      <Row isSpread canWrap>
        <AppText role="heading" variant="titleMedium" color="onPanel">
          {title}
        </AppText>
        <Row gap="sm" canWrap aria-hidden>
          {legend.map(({label, color}) => (
            <Row key={label} gap="xs">
              <AppIcon name="circle" size={10} color={color} />
              <AppText color="panelCaption">{label}</AppText>
            </Row>
          ))}
        </Row>
      </Row>
      <View onLayout={onLayout}>
        <ChartTouchArea
          label={title}
          valueText={readout}
          onTouch={x => selectPosition(scaleX.invert(x))}
          onStep={direction => selectPosition((position ?? -0.5) + direction)}>
          <Svg width={width} height={HEIGHT}>
            {scaleY.ticks(Y_TICK_COUNT).map(tick => (
              <G key={tick}>
                <Line
                  x1={PLOT_LEFT}
                  x2={width}
                  y1={scaleY(tick)}
                  y2={scaleY(tick)}
                  stroke={PANEL_COLORS.panelTrack}
                />
                <ChartLabel
                  x={0}
                  y={scaleY(tick) + 4}
                  anchor="start">{`${tick}${tickUnit}`}</ChartLabel>
              </G>
            ))}
            {renderSeries({scaleX, scaleY})}
            {position !== null && (
              <Line
                x1={scaleX(position)}
                x2={scaleX(position)}
                y1={PLOT_TOP}
                y2={PLOT_BOTTOM}
                stroke={PANEL_COLORS.onPanel}
              />
            )}
            <ChartLabel x={PLOT_LEFT} y={AXIS_LABEL_Y} anchor="start">
              {formatLightDate(nights[0]?.startLocalMs ?? 0)}
            </ChartLabel>
            <ChartLabel x={width} y={AXIS_LABEL_Y} anchor="end">
              {formatLightDate((nights.at(-1)?.startLocalMs ?? 0) + DAY_MS)}
            </ChartLabel>
          </Svg>
        </ChartTouchArea>
      </View>
      <ReadoutText
        color={position === null ? 'panelCaption' : 'onPanel'}
        style={styles.readout}>
        {readout}
      </ReadoutText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  readout: {marginTop: SPACING.sm},
});
