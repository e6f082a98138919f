import {format} from 'd3-format';
import type {TFunction} from 'i18next';

/** Uses the typographic minus sign. */
export function formatSignedNumber(value: number): string {
  return String(value).replace('-', '−');
}

/**
 * Rounds down to one decimal, so that a voltage just below a limit is never
 * shown as the limit itself.
 */
export function formatVoltage(t: TFunction, battV: number): string {
  const decivolts = Math.floor(Math.round(battV * 1000) / 100);
  return t('units.volts', {value: (decivolts / 10).toFixed(1)});
}

export function formatMinutes(t: TFunction, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours <= 0) {
    return t('units.minutes', {value: totalMinutes});
  }
  return minutes === 0
    ? t('units.hours', {value: hours})
    : t('units.hoursAndMinutes', {hours, minutes});
}

/** Groups thousands with commas. */
export const formatCount = format(',d');

export function formatFileSize(t: TFunction, sizeBytes: number): string {
  return sizeBytes < 1000
    ? t('units.bytes', {value: sizeBytes})
    : t('units.kilobytes', {value: formatCount(sizeBytes / 1000)});
}
