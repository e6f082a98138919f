import {extent, least} from 'd3-array';
import {line} from 'd3-shape';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Circle, Path} from 'react-native-svg';

import type {NightSummary} from '@domain/log';
import {formatLightDateTime} from '@lib/format/dates';
import {joinDetails} from '@lib/format/text';
import {PANEL_COLORS} from '@lib/theme';

import {buildBatteryPoints, buildCutoffPoints} from '../chartData';
import {ChartPanel} from './ChartPanel';

const VOLTAGE_MARGIN = 0.1;
const MARKER_RADIUS = 3.5;

export function BatteryChart({nights}: {nights: NightSummary[]}): ReactElement {
  const {t} = useTranslation();
  const points = useMemo(() => buildBatteryPoints(nights), [nights]);
  const cutoffs = buildCutoffPoints(nights);
  const [minBattV = 0, maxBattV = 0] = extent(points, ({row}) => row.battV);
  const bottomBattV = minBattV - VOLTAGE_MARGIN;
  const formatBattV = (battV: number): string =>
    t('units.volts', {value: battV.toFixed(2)});

  function describePosition(position: number | null): string {
    const nearest =
      position === null
        ? undefined
        : least(points, point => Math.abs(point.position - position));
    return nearest
      ? joinDetails(
          formatLightDateTime(nearest.row.localMs),
          formatBattV(nearest.row.battV),
        )
      : t('report.lowest', {voltage: formatBattV(minBattV)});
  }

  return (
    <ChartPanel
      title={t('report.battery')}
      legend={
        cutoffs.length > 0
          ? [{label: t('report.cutoff'), color: 'panelFault'}]
          : []
      }
      nights={nights}
      valueRange={[bottomBattV, maxBattV + VOLTAGE_MARGIN]}
      tickUnit={t('units.voltSymbol')}
      describePosition={describePosition}
      renderSeries={({scaleX, scaleY}) => (
        <>
          <Path
            d={
              line()(
                points.map(({position, row}) => [
                  scaleX(position),
                  scaleY(row.battV),
                ]),
              ) ?? ''
            }
            fill="none"
            stroke={PANEL_COLORS.panelAccent}
            strokeWidth={1.8}
            strokeLinejoin="round"
          />
          {cutoffs.map(({position}) => (
            <Circle
              key={position}
              cx={scaleX(position)}
              cy={scaleY(bottomBattV) + MARKER_RADIUS * 1.5}
              r={MARKER_RADIUS}
              fill={PANEL_COLORS.panelFault}
            />
          ))}
        </>
      )}
    />
  );
}
