import {format} from 'd3-format';
import type {TFunction} from 'i18next';

import type {Progress} from '@api/types';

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

export function formatSizeProgress(
  t: TFunction,
  {completedBytes, totalBytes}: Progress,
): string {
  return t('firmware.sizeProgress', {
    completed: formatFileSize(t, completedBytes),
    total: formatFileSize(t, totalBytes),
  });
}

/** Rounds to minutes from 90 s on. */
export function formatSeconds(t: TFunction, seconds: number): string {
  return seconds < 90
    ? t('units.seconds', {value: seconds})
    : formatMinutes(t, Math.round(seconds / 60));
}

export function formatTemperature(t: TFunction, tempC: number): string {
  return t('units.celsius', {value: formatSignedNumber(tempC)});
}
