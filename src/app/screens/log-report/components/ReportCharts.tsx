import {mean, min} from 'd3-array';
import {type ReactElement, memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {NightSummary} from '@domain/log';
import {CardStack} from '@lib/components/Screen';
import {SectionHeader} from '@lib/components/SectionHeader';
import {SegmentedChoice} from '@lib/components/SegmentedChoice';
import {StatRow} from '@lib/components/StatRow';
import {formatTemperature} from '@lib/format/units';

import {BatteryChart} from './BatteryChart';
import {NightBarChart} from './NightBarChart';

const RANGE_DAY_COUNTS = [3, 7, 30];
const MAX_SHORT_RANGE_COUNT = 2;

export const ReportCharts = memo(function ReportCharts({
  allNights,
}: {
  allNights: NightSummary[];
}): ReactElement {
  const {t} = useTranslation();
  const [dayCount, setDayCount] = useState(allNights.length);
  const nights = useMemo(
    () => allNights.slice(-dayCount),
    [allNights, dayCount],
  );
  const shortRanges = RANGE_DAY_COUNTS.filter(value => value < allNights.length)
    .slice(-MAX_SHORT_RANGE_COUNT)
    .map(value => ({value, label: t('report.lastDays', {dayCount: value})}));
  const completeNights = nights.filter(({isComplete}) => isComplete);
  const formatHours = (value: number): string =>
    t('units.hours', {value: value.toFixed(1)});
  const formatStat = (
    value: number | undefined,
    formatValue: (value: number) => string,
  ): string => (value === undefined ? t('common.noValue') : formatValue(value));

  return (
    <CardStack>
      {shortRanges.length > 0 && (
        <SegmentedChoice
          value={dayCount}
          onChange={setDayCount}
          options={[
            ...shortRanges,
            {value: allNights.length, label: t('report.allDays')},
          ]}
        />
      )}
      <BatteryChart nights={nights} />
      <NightBarChart
        title={t('report.energy')}
        nights={nights}
        formatValue={value => t('units.wattHours', {value: Math.round(value)})}
        series={[
          {
            label: t('report.charged'),
            color: 'panelAccent',
            field: 'chargedWh',
          },
          {
            label: t('report.used'),
            color: 'panelSecondSeries',
            field: 'consumedWh',
          },
        ]}
      />
      <NightBarChart
        title={t('report.litHours')}
        nights={nights}
        formatValue={formatHours}
        series={[
          {label: t('report.lit'), color: 'panelAccent', field: 'litHours'},
        ]}
      />
      <StatRow
        stats={[
          {
            label: t('report.litStat'),
            value: formatStat(
              mean(completeNights, night => night.litHours),
              formatHours,
            ),
          },
          {
            label: t('report.motionStat'),
            value: formatStat(
              mean(completeNights, night => night.motionCount),
              value => value.toFixed(0),
            ),
          },
          {
            label: t('report.coldestStat'),
            value: formatStat(
              min(nights, night => night.minTempC),
              value => formatTemperature(t, value),
            ),
          },
        ]}
      />
      <SectionHeader title={t('report.chartHint')} />
    </CardStack>
  );
});
