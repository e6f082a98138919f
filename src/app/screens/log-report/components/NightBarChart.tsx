import {extent, max, mean} from 'd3-array';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {G, Rect} from 'react-native-svg';

import {type NightSummary, splitIntoBuckets} from '@domain/log';
import {joinDetails} from '@lib/format/text';
import {PANEL_COLORS} from '@lib/theme';

import {formatPeriod} from '../chartData';
import {ChartPanel, type LegendEntry} from './ChartPanel';

const MAX_BUCKET_COUNT = 45;

/** The part of a bucket's width that its bars fill. */
const BAR_FILL_FRACTION = 0.8;

interface BarSeries extends LegendEntry {
  field: 'chargedWh' | 'consumedWh' | 'litHours';
}

interface NightBarChartProps {
  title: string;
  nights: NightSummary[];
  series: BarSeries[];
  formatValue: (value: number) => string;
}

/** The sums of an incomplete night would read as low values, so it has none. */
function listValues(nights: NightSummary[], {field}: BarSeries): number[] {
  return nights.filter(({isComplete}) => isComplete).map(night => night[field]);
}

/** A bar for several nights is solid up to their minimum and pale up to their maximum. */
export function NightBarChart({
  title,
  nights,
  series,
  formatValue,
}: NightBarChartProps): ReactElement {
  const {t} = useTranslation();
  const buckets = splitIntoBuckets(nights, MAX_BUCKET_COUNT);
  const bucketSize = buckets[0]?.length ?? 1;
  const maxValue = max(series.flatMap(entry => listValues(nights, entry))) || 1;

  function describePosition(position: number | null): string {
    const bucket =
      position === null
        ? undefined
        : buckets[Math.floor(position / bucketSize)];
    const values = series.map(entry => {
      const value = mean(listValues(bucket ?? nights, entry));
      return `${entry.label} ${value === undefined ? t('common.noValue') : formatValue(value)}`;
    });
    return joinDetails(
      bucket && formatPeriod(t, bucket),
      bucket?.length !== 1 && t('report.average'),
      ...values,
    );
  }

  return (
    <ChartPanel
      title={title}
      legend={series.length > 1 ? series : []}
      nights={nights}
      valueRange={[0, maxValue]}
      describePosition={describePosition}
      renderSeries={({scaleX, scaleY}) =>
        buckets.flatMap((bucket, bucketIndex) =>
          series.map((entry, seriesIndex) => {
            const [low = 0, high = 0] = extent(listValues(bucket, entry));
            const width =
              ((scaleX(bucket.length) - scaleX(0)) * BAR_FILL_FRACTION) /
              series.length;
            const bar = {
              x: scaleX(bucketIndex * bucketSize) + seriesIndex * width,
              width: width * 0.9,
              rx: 2,
            };
            return (
              <G
                key={`${bucketIndex}-${entry.field}`}
                fill={PANEL_COLORS[entry.color]}>
                {high > low && (
                  <Rect
                    {...bar}
                    y={scaleY(high)}
                    height={scaleY(0) - scaleY(high)}
                    opacity={0.45}
                  />
                )}
                <Rect
                  {...bar}
                  y={scaleY(low)}
                  height={scaleY(0) - scaleY(low)}
                />
              </G>
            );
          }),
        )
      }
    />
  );
}
