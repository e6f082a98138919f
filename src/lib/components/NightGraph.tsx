import {scaleLinear} from 'd3-scale';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {G, Line, Rect, Svg} from 'react-native-svg';

import {
  type Interval,
  type Night,
  REFERENCE_NIGHT,
  parseClockTime,
} from '@domain/nightAxis';
import {buildNightCurve} from '@domain/nightCurve';
import type {ProfileSettings} from '@domain/settings';

import {formatInterval} from '../format/settings';
import {useLayoutWidth} from '../hooks/useLayoutWidth';
import {PANEL_COLORS} from '../theme';
import {ChartLabel, LABEL_CHARACTER_WIDTH} from './ChartLabel';
import {StepLine} from './StepLine';

export const NIGHT_GRAPH_HEIGHT = 136;
const PLOT_TOP = 26;
const PLOT_BOTTOM = 114;
const AXIS_LABEL_Y = NIGHT_GRAPH_HEIGHT - 3;
const TICK_TIMES = ['21:00', '00:00', '03:00'];

/** A tick closer than this to an edge would collide with "Dusk" or "Dawn". */
const TICK_EDGE_MARGIN = 52;

interface NightGraphProps {
  profile: ProfileSettings;
  night?: Night;
  /** Drawn as faults. */
  overlaps?: Interval[];
}

/** Brightness from dusk to dawn, for the night-blue panel. */
export function NightGraph({
  profile,
  night = REFERENCE_NIGHT,
  overlaps = [],
}: NightGraphProps): ReactElement {
  const {t} = useTranslation();
  const [width, onLayout] = useLayoutWidth();
  const scaleX = scaleLinear([night.duskMin, night.dawnMin], [0, width]).clamp(
    true,
  );
  const scaleY = scaleLinear([0, 100], [PLOT_BOTTOM, PLOT_TOP]).clamp(true);
  const steps = buildNightCurve(profile, night).map(step => ({
    startX: scaleX(step.startMin),
    endX: scaleX(step.endMin),
    y: scaleY(step.brightnessPct),
    period: formatInterval(step),
    label:
      step.brightnessPct === 0
        ? t('common.off')
        : t('units.percent', {value: step.brightnessPct}),
  }));
  const labelledSteps = steps.filter(
    ({startX, endX, label}) =>
      endX - startX > label.length * LABEL_CHARACTER_WIDTH,
  );
  const ticks = TICK_TIMES.map(time => ({
    time,
    x: scaleX(parseClockTime(time)),
  })).filter(({x}) => x > TICK_EDGE_MARGIN && x < width - TICK_EDGE_MARGIN);
  const summary = steps.map(({period, label}) => `${period} ${label}`);

  return (
    <View
      accessible
      role="img"
      aria-label={t('profile.graphSummary', {steps: summary.join(', ')})}
      onLayout={onLayout}>
      <Svg width={width} height={NIGHT_GRAPH_HEIGHT}>
        <G stroke={PANEL_COLORS.panelTrack}>
          <Line x1={0} x2={width} y1={PLOT_BOTTOM} y2={PLOT_BOTTOM} />
          {ticks.map(({time, x}) => (
            <Line key={time} x1={x} x2={x} y1={PLOT_TOP} y2={PLOT_BOTTOM} />
          ))}
        </G>
        <StepLine steps={steps} top={PLOT_TOP} bottom={PLOT_BOTTOM} />
        {overlaps.map(({startMin, endMin}, index) => (
          <Rect
            key={index}
            x={scaleX(startMin)}
            y={PLOT_TOP}
            width={scaleX(endMin) - scaleX(startMin)}
            height={PLOT_BOTTOM - PLOT_TOP}
            fill={PANEL_COLORS.panelFault}
            fillOpacity={0.35}
            stroke={PANEL_COLORS.panelFault}
            strokeDasharray="3 3"
          />
        ))}
        {labelledSteps.map(({startX, endX, y, label}) => (
          <ChartLabel
            key={startX}
            x={(startX + endX) / 2}
            y={y - 7}
            isEmphasized>
            {label}
          </ChartLabel>
        ))}
        <ChartLabel x={0} y={AXIS_LABEL_Y} anchor="start">
          {t('schedule.anchor.dusk')}
        </ChartLabel>
        {ticks.map(({time, x}) => (
          <ChartLabel key={time} x={x} y={AXIS_LABEL_Y}>
            {time}
          </ChartLabel>
        ))}
        <ChartLabel x={width} y={AXIS_LABEL_Y} anchor="end">
          {t('schedule.anchor.dawn')}
        </ChartLabel>
      </Svg>
    </View>
  );
}
