import type {TFunction} from 'i18next';

import type {Finding} from '@domain/log';
import {formatClockTime} from '@domain/nightAxis';
import type {IconName} from '@lib/components/AppIcon';
import {formatLightDate} from '@lib/format/dates';
import {formatMinutes, formatTemperature} from '@lib/format/units';
import type {Tone} from '@lib/theme';

export type FixRoute = 'Profile' | 'Thresholds' | 'Firmware';

export interface FindingText {
  tone: Tone;
  icon: IconName;
  title: string;
  evidence: string;
  advice?: string;
  fixRoute?: FixRoute;
}

/** `totalCount` is the number of nights in the log. */
export function describeFinding(
  t: TFunction,
  {code, evidence}: Finding,
  totalCount: number,
): FindingText {
  if (code === 'unknownFormat') {
    return {
      tone: 'warning',
      icon: 'file-question-outline',
      title: t('report.unreadableTitle'),
      evidence: t('report.unknownFormat'),
    };
  }
  const nightCount = 'nightCount' in evidence ? evidence.nightCount : 0;
  const time =
    'usualMinute' in evidence ? formatClockTime(evidence.usualMinute) : '';
  const advice = t(`findings.${code}.advice`);
  const depletion = {
    tone: 'error',
    icon: 'battery-alert-variant-outline',
    title: t('report.ranOut', {nightCount, totalCount}),
    advice,
  } as const;
  const warning = {tone: 'warning', advice} as const;

  switch (code) {
    case 'chargeDropped':
      return {
        ...depletion,
        ...(nightCount === 0 && {
          ...warning,
          title: t('findings.chargeDropped.title'),
        }),
        evidence: t('findings.chargeDropped.evidence', {
          context: nightCount > 0 ? 'depleted' : undefined,
          time,
          beforeWh: Math.round(evidence.beforeWh),
          afterWh: Math.round(evidence.afterWh),
          date: formatLightDate(evidence.sinceLocalMs),
        }),
      };
    case 'batteryCapacityLoss':
      return {
        ...depletion,
        evidence: t('findings.batteryCapacityLoss.evidence', {
          time,
          usableWh: Math.round(evidence.usableWh),
        }),
      };
    case 'highConsumption':
      return {
        ...depletion,
        evidence: t('findings.highConsumption.evidence', {
          time,
          dailyChargeWh: Math.round(evidence.dailyChargeWh),
        }),
        fixRoute: 'Profile',
      };
    case 'unexplainedDepletion':
      return {
        ...depletion,
        evidence: t('findings.unexplainedDepletion.evidence', {time}),
      };
    case 'lowTemperatureLockout':
      return {
        ...(nightCount > 0
          ? depletion
          : {...warning, title: t('findings.lowTemperatureLockout.title')}),
        icon: 'snowflake',
        evidence: t('findings.lowTemperatureLockout.evidence', {
          dayCount: evidence.dayCount,
          totalCount,
          temperature: formatTemperature(t, evidence.minTempC),
        }),
      };
    case 'earlyShutoff':
      return {
        ...warning,
        icon: 'lightbulb-off-outline',
        title: t('findings.earlyShutoff.title', {nightCount, totalCount}),
        evidence: t('findings.earlyShutoff.evidence', {
          time,
          duration: formatMinutes(t, Math.round(evidence.unlitHours * 60)),
        }),
        fixRoute: 'Profile',
      };
    case 'strayLight':
      return {
        ...warning,
        icon: 'car-light-high',
        title: t('findings.strayLight.title', {nightCount, totalCount}),
        evidence: t('findings.strayLight.evidence', {
          time,
          maxLux: evidence.maxLux,
        }),
        fixRoute: 'Thresholds',
      };
    case 'litInDaylight':
      return {
        ...warning,
        icon: 'white-balance-sunny',
        title: t('findings.litInDaylight.title'),
        evidence: t('findings.litInDaylight.evidence', {
          ...evidence,
          totalCount,
        }),
      };
    case 'frequentRestarts':
      return {
        ...warning,
        icon: 'restart-alert',
        title: t('findings.frequentRestarts.title'),
        evidence: t('findings.frequentRestarts.evidence', {
          ...evidence,
          totalCount,
        }),
        fixRoute: 'Firmware',
      };
    case 'logTooShort':
      return {
        ...warning,
        icon: 'timer-sand',
        title: t('findings.logTooShort.title'),
        evidence: t('findings.logTooShort.evidence', evidence),
      };
  }
}
